import type { Encoding, Rung } from '../../adapters/ffmpeg/convert';
import { fit } from '../../adapters/ffmpeg/filters';
import type { Picture } from '../../adapters/ffmpeg/probe';
import type { Footage } from '../../adapters/ffmpeg/stills';

interface Step extends Pick<Rung, 'crf' | 'maxKbps' | 'preset' | 'thorough'> {
  lines: number;
  maxFps: number;
}

interface Plan {
  keyframeSec: number;
  /** Made first where the source cannot be copied, and replaced by the steps. */
  draft: Step;
  steps: Step[];
}

/** With its sound, the last step of each plays at 400 kb/s. docs/video.md gives the reasons for the rest. */
const plans: Record<Footage, Plan> = {
  slides: {
    keyframeSec: 8,
    draft: { lines: 720, maxFps: 5, crf: 28, maxKbps: 600, preset: 'ultrafast' },
    steps: [
      { lines: 1080, maxFps: 10, crf: 22, maxKbps: 1500, preset: 'veryfast' },
      { lines: 720, maxFps: 10, crf: 30, maxKbps: 190, preset: 'veryfast' },
    ],
  },
  camera: {
    keyframeSec: 4,
    draft: { lines: 360, maxFps: 30, crf: 27, maxKbps: 900, preset: 'ultrafast' },
    steps: [
      { lines: 720, maxFps: 30, crf: 23, maxKbps: 2800, preset: 'veryfast' },
      { lines: 360, maxFps: 30, crf: 24, maxKbps: 700, preset: 'veryfast', thorough: true },
      { lines: 240, maxFps: 30, crf: 27, maxKbps: 180, preset: 'veryfast', thorough: true },
    ],
  },
};

/** Under a copy of camera footage, which gives the full detail, this takes the place of the first step. */
const belowCopy: Step = { lines: 540, maxFps: 30, crf: 23, maxKbps: 1600, preset: 'veryfast' };

/** The source's rate divided by a whole number, so that motion stays even. */
const rateOf = ({ fps }: Picture, maxFps: number): number =>
  Number((fps / Math.ceil(fps / maxFps - 0.05)).toFixed(3));

const rungOf = (picture: Picture, { lines, maxFps, ...quality }: Step): Rung => ({
  ...fit(picture, lines),
  ...quality,
  fps: rateOf(picture, maxFps),
  file: `${lines}.mp4`,
});

export const draftOf = (picture: Picture, footage: Footage): Encoding => ({
  rungs: [rungOf(picture, plans[footage].draft)],
  keyframes: 4,
  draft: true,
});

/** `copy` is a rendition with the source's own packets. It stays as the best quality where `keyframes` is `source`. */
export function ladderOf(picture: Picture, footage: Footage, copy?: { bitsPerSec: number }): Encoding {
  const { steps, keyframeSec } = plans[footage];
  const keepsCopy = copy && footage === 'camera';
  const rungs = (keepsCopy ? steps.with(0, belowCopy) : steps).map((step) => rungOf(picture, step));
  const last = rungs.at(-1)!;
  if (keepsCopy) {
    const below = rungs.filter(
      (rung) =>
        rung.height <= 0.75 * picture.height || (rung === last && copy.bitsPerSec > last.maxKbps * 1000),
    );
    return { rungs: below, keyframes: 'source' };
  }
  // A small source gives several steps the same size. The best of them stays, and the last step.
  const distinct = rungs.filter(
    (rung, position) => rung === last || rung.height !== rungs[position - 1]?.height,
  );
  return { rungs: distinct, keyframes: keyframeSec };
}

import type { Ffmpeg } from '.';
import { deinterlace, fit, normalise } from './filters';
import type { Source } from './probe';
import { guardedInput, unlessBadMedia } from './run';

export type Footage = 'slides' | 'camera';

const POSTER_LINES = 360;
const [SAMPLE_WIDTH, SAMPLE_HEIGHT] = [320, 180];
const SAMPLE_BYTES = SAMPLE_WIDTH * SAMPLE_HEIGHT;

/** Starts at a keyframe near `seconds`, which costs no decoding. */
const inputNear = ({ path, jumps }: Source, seconds: number): string[] => [
  ...(seconds > 0 ? ['-noaccurate_seek', '-ss', seconds.toFixed(3)] : []),
  // A picture patched up after errors is grey and still. Broadcasts have no index, so their seeks always begin with some.
  ...(seconds > 0 && !jumps ? ['-xerror', '-err_detect', 'explode'] : []),
  ...guardedInput(path),
];

/** A JPEG from early in the lecture, past any fade from black, or else the cover picture. */
export async function makePoster(ffmpeg: Ffmpeg, source: Source): Promise<Buffer | undefined> {
  const { picture, cover } = source;
  const index = picture?.index ?? cover;
  if (index === undefined) return undefined;
  const filters = picture
    ? [...deinterlace(picture), ...normalise(picture, fit(picture, POSTER_LINES))]
    : ["scale='min(640,iw)':-2"];
  filters.push('scale=out_color_matrix=bt601:out_range=pc', 'format=yuvj420p');
  for (const seconds of picture ? [Math.min(30, picture.last / 10), 0] : [0]) {
    const output = ['-map', `0:${index}`, '-vf', filters.join(','), '-fps_mode', 'passthrough'];
    const jpeg = await ffmpeg
      .run([...inputNear(source, seconds), ...output, '-frames:v', '1', '-q:v', '4', '-f', 'mjpeg', '-'])
      .catch(unlessBadMedia);
    if (jpeg?.length) return jpeg;
  }
  return undefined;
}

/** A screen has wide areas of exactly one colour and hardly moves. A camera has neither, even on a tripod. */
function looksLikeScreen(frames: Buffer): boolean {
  const [before, after] = [frames.subarray(0, SAMPLE_BYTES), frames.subarray(-SAMPLE_BYTES)];
  let [moved, flat] = [0, 0];
  for (let at = 1; at < SAMPLE_BYTES; at++) {
    if (Math.abs(after[at]! - before[at]!) > 3) moved++;
    if (after[at] === after[at - 1]) flat++;
  }
  return moved < 0.001 * SAMPLE_BYTES || (moved < 0.08 * SAMPLE_BYTES && flat > 0.6 * SAMPLE_BYTES);
}

/** Judges by a moment at each of `places` evenly spread places. */
export async function footageOf(ffmpeg: Ffmpeg, source: Source, places: number): Promise<Footage> {
  const { picture } = source;
  if (!picture || picture.sparse) return 'slides';
  const sample = (place: number): Promise<Buffer | undefined> =>
    ffmpeg
      .run([
        ...['-threads', '1', ...inputNear(source, (picture.last * (place + 0.5)) / places)],
        ...['-map', `0:${picture.index}`, '-fps_mode', 'passthrough', '-frames:v', '5', '-pix_fmt', 'gray'],
        ...['-vf', `scale=${SAMPLE_WIDTH}:${SAMPLE_HEIGHT}:flags=neighbor`, '-f', 'rawvideo', '-'],
      ])
      .catch(unlessBadMedia);
  const samples = await Promise.all(Array.from({ length: places }, (_, place) => sample(place)));
  const verdicts = samples.flatMap((frames) => (frames?.length ? looksLikeScreen(frames) : []));
  return verdicts.filter(Boolean).length > 0.6 * verdicts.length ? 'slides' : 'camera';
}

import type { Fragment, FragmentedFile } from '../../adapters/ffmpeg/fragments';
import type { RenditionRow } from '../../db/tables/videos';

export type Rendition = Omit<RenditionRow, 'playlist'>;

export interface Segment {
  offset: number;
  bytes: number;
  seconds: number;
}

/**
 * No usual keyframe interval adds up to the picture's, so rounding cannot part renditions that have the same keyframes.
 * Sound can be cut anywhere, and a start or a seek waits for a whole segment of it.
 */
const MIN_SEGMENT_SEC: Record<Rendition['kind'], number> = { picture: 3.47, sound: 1.5 };

/** Joins fragments into segments. Their lengths come from the samples' own times, so a varying frame rate is safe. */
export function segmentsOf({ fragments, sizeBytes }: FragmentedFile, kind: Rendition['kind']): Segment[] {
  const firsts: Fragment[] = [];
  for (const fragment of fragments) {
    if (fragment.start - (firsts.at(-1)?.start ?? -Infinity) >= MIN_SEGMENT_SEC[kind]) firsts.push(fragment);
  }
  const end = { offset: sizeBytes, start: fragments.at(-1)?.end ?? 0 };
  // Players stumble over a last segment of a frame or two.
  if (firsts.length > 1 && end.start - firsts.at(-1)!.start < 0.5) firsts.pop();
  return firsts.map(({ offset, start }, position) => {
    const next = firsts[position + 1] ?? end;
    return { offset, bytes: next.offset - offset, seconds: Math.max(0.001, next.start - start) };
  });
}

const HEAD = ['#EXTM3U', '#EXT-X-VERSION:7', '#EXT-X-INDEPENDENT-SEGMENTS'];

/** The segments of one rendition, as byte ranges of its one file. */
export function mediaPlaylist(id: string, segments: Segment[]): string {
  return [
    ...HEAD,
    `#EXT-X-TARGETDURATION:${Math.max(1, ...segments.map(({ seconds }) => Math.round(seconds)))}`,
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXT-X-MAP:URI="${id}.mp4",BYTERANGE="${segments[0]?.offset}@0"`,
    ...segments.map(
      ({ offset, bytes, seconds }) =>
        `#EXTINF:${seconds.toFixed(4)},\n#EXT-X-BYTERANGE:${bytes}@${offset}\n${id}.mp4`,
    ),
    '#EXT-X-ENDLIST\n',
  ].join('\n');
}

/** What a player that starts now is offered. Pictures come lowest first, as players start with the first. */
export function offered(renditions: Rendition[]): { pictures: Rendition[]; sound?: Rendition } {
  const current = renditions.filter((rendition) => rendition.retiredAt === null);
  return {
    pictures: current
      .filter(({ kind }) => kind === 'picture')
      .sort((a, b) => a.height - b.height || a.bitsPerSec - b.bitsPerSec),
    sound: current.find(({ kind }) => kind === 'sound'),
  };
}

function variant(main: Rendition, sound?: Rendition): string {
  const attributes = [
    `BANDWIDTH=${main.peakBitsPerSec + (sound?.peakBitsPerSec ?? 0)}`,
    `AVERAGE-BANDWIDTH=${main.bitsPerSec + (sound?.bitsPerSec ?? 0)}`,
    `CODECS="${sound ? `${main.codec},${sound.codec}` : main.codec}"`,
    ...(main.kind === 'picture' ? [`RESOLUTION=${main.width}x${main.height}`] : []),
    ...(sound ? ['AUDIO="sound"'] : []),
    // Without this, iOS offers closed captions that are not there.
    'CLOSED-CAPTIONS=NONE',
  ];
  return `#EXT-X-STREAM-INF:${attributes.join(',')}\n${main.id}.m3u8`;
}

export function masterPlaylist({ pictures, sound }: ReturnType<typeof offered>): string {
  if (pictures.length === 0 && sound) return [...HEAD, variant(sound), ''].join('\n');
  const group = 'TYPE=AUDIO,GROUP-ID="sound",NAME="Sound",DEFAULT=YES,AUTOSELECT=YES';
  return [
    ...HEAD,
    ...(sound ? [`#EXT-X-MEDIA:${group},URI="${sound.id}.m3u8"`] : []),
    ...pictures.map((picture) => variant(picture, sound)),
    '',
  ].join('\n');
}

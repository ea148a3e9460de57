import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import type { Ffmpeg } from '../../adapters/ffmpeg';
import {
  copyStream,
  encodePicture,
  encodeSound,
  type Encoding,
  type OnProgress,
} from '../../adapters/ffmpeg/convert';
import { type FragmentedFile, readFragments } from '../../adapters/ffmpeg/fragments';
import type { Picture, Size, Sound, Source } from '../../adapters/ffmpeg/probe';
import { damaged, unlessBadMedia } from '../../adapters/ffmpeg/run';
import { flushWhile } from '../../adapters/storage/flush';
import { flag } from '../../db/columns';
import type { RenditionRow } from '../../db/tables/videos';
import { mediaPlaylist, segmentsOf } from '../media/playlists';

/** A source, and the local folder in which `ffmpeg` runs. */
export interface Workshop {
  ffmpeg: Ffmpeg;
  source: Source;
  folder: string;
}

/** A finished rendition that is still a local file. */
export type Made = Omit<RenditionRow, 'videoId' | 'storageKey' | 'retiredAt'> & { path: string };

const MAX_COPY_BITS_PER_SEC = 8_500_000;
const MAX_COPY_KEYFRAME_SEC = 12.5;
/** A copy is moved to start at zero. Up to this much, nobody sees that sound and picture have parted. */
const MAX_SHIFT_SEC = 0.1;
/** Rungs that play beside a copy share its frames' times, which must then be fairly even. */
const MAX_LASTING_FRAME_SEC = 0.25;
/** Richer sound would leave no room for a picture on a slow line. */
const MAX_LASTING_SOUND_BITS_PER_SEC = 140_000;

const endOf = ({ fragments }: FragmentedFile): number => fragments.at(-1)?.end ?? 0;

function describe(path: string, file: FragmentedFile, interim: boolean, size?: Size): Made {
  const id = randomBytes(8).toString('hex');
  const kind = size ? 'picture' : 'sound';
  const segments = segmentsOf(file, kind);
  const rates = segments.map(({ bytes, seconds }) => (8 * bytes) / Math.max(seconds, 2));
  const bitsPerSec = (8 * file.sizeBytes) / Math.max(endOf(file), 2);
  return {
    id,
    path,
    kind,
    sizeBytes: file.sizeBytes,
    codec: file.codec,
    width: size?.width ?? 0,
    height: size?.height ?? 0,
    fps: size ? file.fragments.reduce((sum, { samples }) => sum + samples, 0) / endOf(file) : 0,
    bitsPerSec: Math.round(bitsPerSec),
    peakBitsPerSec: Math.round(Math.max(bitsPerSec, ...rates)),
    interim: flag(interim),
    playlist: mediaPlaylist(id, segments),
  };
}

/** ffmpeg reports success for a file that it could read only part of. */
async function encoded(
  { source, folder }: Workshop,
  name: string,
  size?: Size,
  interim = false,
): Promise<Made> {
  const path = join(folder, name);
  const file = await readFragments(path);
  if (file.fragments.length === 0 || endOf(file) < source.durationSec - 2) {
    const part = size ? 'picture' : 'sound';
    throw damaged(`The ${part} in this file is damaged, and cannot be read to its end.`);
  }
  return describe(path, file, interim, size);
}

/** The stream with its own packets, if every player can start, seek and finish it that way. */
export async function tryCopy(
  { ffmpeg, source, folder }: Workshop,
  stream: Picture | Sound,
  onProgress?: OnProgress,
): Promise<Made | undefined> {
  const picture = 'width' in stream ? stream : undefined;
  const spansAll = Math.abs(stream.start) <= MAX_SHIFT_SEC && stream.end >= source.durationSec - 1;
  if (!stream.playable || !spansAll || (picture && source.bitsPerSec > MAX_COPY_BITS_PER_SEC))
    return undefined;
  const name = `copy-${stream.index}.mp4`;
  const path = join(folder, name);
  const file = await flushWhile(path, () =>
    copyStream(ffmpeg, source, stream, name, onProgress).then(() => readFragments(path)),
  ).catch(unlessBadMedia);
  if (!file) return undefined;
  const isWhole = file.fragments.length > 0 && Math.abs(endOf(file) - stream.end) <= 0.5;
  const plays = file.fragments.every(({ start, end, closed, longestSample }) =>
    // Browsers skip over a hole in the sound, which puts it ahead of the picture.
    picture ? closed && end - start <= MAX_COPY_KEYFRAME_SEC : longestSample <= 2 * MAX_SHIFT_SEC,
  );
  if (!isWhole || !plays) return undefined;
  const interim = picture
    ? file.fragments.some(({ longestSample }) => longestSample > MAX_LASTING_FRAME_SEC)
    : (8 * file.sizeBytes) / endOf(file) > MAX_LASTING_SOUND_BITS_PER_SEC;
  return describe(path, file, interim, picture);
}

export async function makeSound(shop: Workshop, sound: Sound, onProgress?: OnProgress): Promise<Made> {
  await encodeSound(shop.ffmpeg, shop.source, sound, 'sound.mp4', onProgress);
  return encoded(shop, 'sound.mp4');
}

export async function makePictures(
  shop: Workshop,
  picture: Picture,
  encoding: Encoding,
  onProgress?: OnProgress,
): Promise<Made[]> {
  if (encoding.rungs.length > 0) await encodePicture(shop.ffmpeg, shop.source, picture, encoding, onProgress);
  return Promise.all(encoding.rungs.map((rung) => encoded(shop, rung.file, rung, encoding.draft)));
}

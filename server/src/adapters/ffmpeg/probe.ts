import { stat } from 'node:fs/promises';
import { z } from 'zod';
import type { Ffmpeg } from '.';
import { BadMedia, damaged, guardedInput, unlessBadMedia } from './run';
import { type Extent, measureStreams } from './timing';

export interface Size {
  width: number;
  height: number;
}

/** Times are in seconds from the start of the lecture. */
interface Stream extends Extent {
  index: number;
  /** Players can take its packets as they are. */
  playable: boolean;
}

/** The size is as shown: after rotation, in square pixels. */
export interface Picture extends Stream, Size {
  fps: number;
  /** It has few frames, as when a recorder skips those that repeat. */
  sparse: boolean;
  interlaced: boolean;
  hdr?: 'pq' | 'hlg';
  matrix: 'bt709' | 'smpte170m' | 'bt2020nc';
}

export interface Sound extends Stream {
  channels: number;
}

export interface Source {
  path: string;
  durationSec: number;
  bitsPerSec: number;
  /** The format's clock may jump, as in a broadcast. */
  jumps: boolean;
  picture?: Picture;
  sound?: Sound;
  /** The index of a cover picture's stream. */
  cover?: number;
  /** Text subtitles, the default first. `lang` is as the file has it. */
  texts: { index: number; lang?: string }[];
}

const MAX_HOURS = 24;
/** A copy shows what was hidden. An encoder's lead-in, or a last frame, is too short to notice. */
const MAX_HIDDEN_SEC = 0.1;
const TEXT_CODECS = ['subrip', 'mov_text', 'webvtt', 'ass', 'ssa', 'text'];

const number = z.coerce.number().optional().catch(undefined);
const ratio = z
  .string()
  .transform((text) => text.split(/[:/]/).map(Number))
  .transform(([top = 0, bottom = 0]) => (top > 0 && bottom > 0 ? top / bottom : undefined))
  .optional();
const word = z.string().default('');

const streamReport = z.object({
  index: z.int(),
  ...{ codec_type: word, codec_name: word, codec_tag_string: word, profile: word },
  ...{ pix_fmt: word, field_order: word, color_space: word, color_transfer: word, color_range: word },
  ...{ width: number, height: number, level: number, channels: number, sample_rate: number },
  ...{ duration: number, nb_frames: number },
  ...{ sample_aspect_ratio: ratio, avg_frame_rate: ratio, r_frame_rate: ratio, time_base: ratio },
  disposition: z.record(z.string(), z.number()).default({}),
  tags: z.record(z.string(), z.string()).default({}),
  side_data_list: z.array(z.object({ side_data_type: word, rotation: number })).default([]),
});
type StreamReport = z.output<typeof streamReport>;

const report = z.object({
  streams: z.array(streamReport),
  format: z.object({ format_name: word, start_time: number, duration: number }),
});
type Format = z.output<typeof report>['format'];

function pictureOf(stream: StreamReport, extent: Extent): Picture {
  const { width = 0, height = 0, sample_aspect_ratio: aspect = 1, color_space: space } = stream;
  const rotation = Math.round(stream.side_data_list.find((data) => data.rotation)?.rotation ?? 0);
  const stored = { width: Math.round(width * aspect), height };
  const interlaced = ['tt', 'bb', 'tb', 'bt'].includes(stream.field_order);
  const hdr = ({ smpte2084: 'pq', 'arib-std-b67': 'hlg' } as const)[stream.color_transfer];
  // A rate in the thousands is the container's clock, given for want of a frame rate.
  const rate = [stream.avg_frame_rate, stream.r_frame_rate].find((given) => given && given <= 240) ?? 30;
  const sparse = rate < 8;
  const isSd = ['bt470bg', 'smpte170m'].includes(space) || (space !== 'bt709' && height < 720);
  return {
    ...extent,
    ...(Math.abs(rotation) % 180 === 90 ? { width: stored.height, height: stored.width } : stored),
    index: stream.index,
    // What moves between a recorder's pauses needs the rate at which it records, not the average.
    fps: sparse ? Math.min(30, Math.max(5, stream.r_frame_rate ?? 0)) : rate,
    sparse,
    interlaced,
    hdr,
    matrix: hdr || space.startsWith('bt2020') ? 'bt2020nc' : isSd ? 'smpte170m' : 'bt709',
    playable:
      stream.codec_name === 'h264' &&
      /^(Constrained Baseline|Baseline|Main|High)$/.test(stream.profile) &&
      stream.pix_fmt === 'yuv420p' &&
      stream.color_range !== 'pc' &&
      stored.width === width &&
      width * height <= 2560 * 1600 &&
      extent.hiddenSec < MAX_HIDDEN_SEC &&
      !(rotation || interlaced || hdr),
  };
}

const soundOf = (stream: StreamReport, extent: Extent): Sound => ({
  ...extent,
  index: stream.index,
  channels: stream.channels ?? 2,
  playable:
    stream.codec_name === 'aac' &&
    stream.profile === 'LC' &&
    (stream.channels ?? 2) <= 2 &&
    (stream.sample_rate ?? 0) <= 48_000 &&
    extent.hiddenSec < MAX_HIDDEN_SEC,
});

/** How long the header says that a stream is, in the formats that say so and do not estimate. */
function promisedSec(stream: StreamReport, format: Format): number {
  const [name] = format.format_name.split(',');
  if (name === 'avi' && stream.codec_type === 'video')
    return (stream.nb_frames ?? 0) * (stream.time_base ?? 0);
  if (name !== 'mov' && name !== 'matroska' && name !== 'flv') return 0;
  const tagged = stream.tags.DURATION?.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  return Math.min(stream.duration || tagged || Infinity, format.duration ?? 0);
}

/** The first ten seconds, and from the last keyframe on. */
const BOTH_ENDS = '%+10,99999999%';

/** Whether the packets at both ends of a long file bear out its header, so that the rest need not be read. */
function bearsOut({ duration = 0, start_time: start = 0 }: Format, extent?: Extent): boolean {
  return duration > 60 && extent !== undefined && extent.start < start + 10 && extent.end > duration - 10;
}

const clock = (seconds: number): string =>
  `${Math.floor(Math.round(seconds) / 60)}:${String(Math.round(seconds) % 60).padStart(2, '0')}`;

/** What a file holds, going by its packets wherever its header could be wrong. */
export async function probe(ffmpeg: Ffmpeg, path: string): Promise<Source> {
  const { size } = await stat(path);
  if (size === 0) throw damaged('This file is empty.');
  const [json, ends] = await Promise.all([
    ffmpeg.probe(['-show_streams', '-show_format', '-of', 'json', ...guardedInput(path)]),
    measureStreams(ffmpeg, path, { intervals: BOTH_ENDS }).catch(unlessBadMedia),
  ]);
  const { streams, format } = report.parse(JSON.parse(json.toString()));
  if (streams.some((stream) => /^(drm[si]|enc[av])$/.test(stream.codec_tag_string)))
    throw new BadMedia('This file is copy-protected, so it cannot be converted.');

  const rank = ({ disposition }: StreamReport): number =>
    (disposition.default ?? 0) - 2 * (disposition.forced ?? 0);
  const ranked = streams.toSorted((a, b) => rank(b) - rank(a));
  const isCover = ({ disposition }: StreamReport): boolean => disposition.attached_pic === 1;
  const video = ranked.find((stream) => stream.codec_type === 'video' && !isCover(stream));
  const audios = ranked.filter((stream) => stream.codec_type === 'audio');
  const audio = audios.find((stream) => stream.codec_name) ?? audios[0];
  const used = [video, audio].filter((stream) => stream !== undefined);

  const jumps = /^(mpegts|mpeg|ogg)$/.test(format.format_name);
  const endsWillDo = ends && !jumps && used.every(({ index }) => bearsOut(format, ends.get(index)));
  const extents = endsWillDo ? ends : await measureStreams(ffmpeg, path, { jumps });
  // ffmpeg moves the file's start to zero, and so do we.
  const zero = format.start_time ?? 0;
  const [seen, heard] = [video, audio].map((stream) => {
    const found = stream && extents.get(stream.index);
    return found && { ...found, start: found.start - zero, last: found.last - zero, end: found.end - zero };
  });

  const durationSec = Math.max(seen?.end ?? 0, heard?.end ?? 0);
  const promised = Math.max(0, ...used.map((stream) => promisedSec(stream, format))) - Math.max(0, zero);
  // Where the header gives no length to the last frame, it may be held for as long as any other.
  if (durationSec < promised - Math.max(1, 2 / (video?.avg_frame_rate ?? Infinity))) {
    throw damaged(
      `This file is cut short: it should run for ${clock(promised)}, but ends at ${clock(durationSec)}.`,
    );
  }
  if (durationSec <= 0) throw damaged('This file holds no picture and no sound.');
  if (durationSec > MAX_HOURS * 3600)
    throw new BadMedia(`This file runs for more than ${MAX_HOURS} hours. Split it, and upload the parts.`);
  if (video && seen && !video.width)
    throw damaged('The picture in this file cannot be read. It may be damaged, or larger than 8K.');

  return {
    path,
    durationSec,
    bitsPerSec: (size * 8) / durationSec,
    jumps,
    picture: video && seen && pictureOf(video, seen),
    sound: audio && heard && soundOf(audio, heard),
    cover: streams.find(isCover)?.index,
    texts: ranked
      .filter((stream) => TEXT_CODECS.includes(stream.codec_name))
      .map(({ index, tags }) => ({ index, lang: tags.language ?? tags.LANGUAGE })),
  };
}

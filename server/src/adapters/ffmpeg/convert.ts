import type { Ffmpeg } from '.';
import { colourOf, deinterlace, normalise } from './filters';
import type { Picture, Size, Sound, Source } from './probe';
import { guardedInput } from './run';

/** One H.264 rendition to make, in `file`. */
export interface Rung extends Size {
  file: string;
  fps: number;
  crf: number;
  maxKbps: number;
  preset: 'ultrafast' | 'veryfast';
  /** Searches harder for a few percent of the bytes, which is worth its CPU time only on a small picture. */
  thorough?: boolean;
}

export interface Encoding {
  /** Largest first; none has more frames a second than the one before it. */
  rungs: Rung[];
  /** Seconds between keyframes, or `source` for renditions that play beside a copy of the source. */
  keyframes: number | 'source';
  /** Gives up some quality for speed. */
  draft?: boolean;
}

/** Takes the share that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

const FRAGMENTED = 'empty_moov+default_base_moof+negative_cts_offsets+skip_trailer';
const bare = ['-map_metadata', '-1', '-map_chapters', '-1', '-f', 'mp4'];
const pictureFile = (file: string): string[] => [...bare, '-movflags', `${FRAGMENTED}+frag_keyframe`, file];
const soundFile = (file: string): string[] => [
  ...bare,
  ...['-movflags', FRAGMENTED, '-frag_duration', '1990000', file],
];

async function convert(
  ffmpeg: Ffmpeg,
  source: Source,
  { input = [], outputs }: { input?: string[]; outputs: string[] },
  onProgress?: OnProgress,
): Promise<void> {
  // In these formats ffmpeg takes time zero from the streams in use, which would part the sound from the picture.
  const keepClock = source.jumps ? ['-map', '0:v?', '-map', '0:a?', '-c', 'copy', '-f', 'null', '-'] : [];
  await ffmpeg.run(
    ['-progress', 'pipe:1', ...input, ...guardedInput(source.path), ...outputs, ...keepClock],
    {
      onLine(line) {
        const microseconds = /^out_time_us=(\d+)/.exec(line)?.[1];
        if (microseconds) onProgress?.(Math.min(1, Number(microseconds) / 1e6 / source.durationSec));
      },
    },
  );
}

/** Repacks one stream without decoding it. */
export function copyStream(
  ffmpeg: Ffmpeg,
  source: Source,
  stream: Picture | Sound,
  file: string,
  onProgress?: OnProgress,
): Promise<void> {
  const rest = 'channels' in stream ? ['-bsf:a', 'aac_adtstoasc', ...soundFile(file)] : pictureFile(file);
  return convert(
    ffmpeg,
    source,
    { outputs: ['-map', `0:${stream.index}`, '-c', 'copy', ...rest] },
    onProgress,
  );
}

/** Mono or stereo AAC, with silence wherever the source has no sound, so that it spans the whole lecture. */
export function encodeSound(
  ffmpeg: Ffmpeg,
  source: Source,
  sound: Sound,
  file: string,
  onProgress?: OnProgress,
): Promise<void> {
  const channels = Math.min(2, sound.channels);
  const silence = source.durationSec - sound.end + 0.1;
  const outputs = [
    ...['-map', `0:${sound.index}`, '-af', `aresample=async=1:first_pts=0,apad=pad_dur=${silence}`],
    ...['-c:a', 'aac', '-aac_coder', 'fast', '-ar', '48000', '-ac', String(channels)],
    ...['-b:a', channels === 1 ? '64k' : '96k', '-t', source.durationSec.toFixed(3), ...soundFile(file)],
  ];
  return convert(ffmpeg, source, { outputs }, onProgress);
}

/** Each rung is scaled from the one before it, so the source is decoded once and scaled once. */
function graphOf(source: Source, picture: Picture, { rungs, keyframes, draft }: Encoding): string {
  const chains = rungs.map((rung, position) => {
    const above = rungs[position - 1];
    const pace =
      keyframes === 'source'
        ? // Frames keep their own times and every keyframe stays, so that a player can switch without a skip.
          `select='key+gte(t-prev_selected_t,${(0.85 / rung.fps).toFixed(4)})'`
        : `fps=${rung.fps}:start_time=0:eof_action=pass`;
    const holdLast = `tpad=stop_mode=clone:stop_duration=${(source.durationSec - picture.last + 1).toFixed(3)}`;
    const filters = above
      ? [pace, `scale=${rung.width}:${rung.height}`, 'setsar=1']
      : [
          ...[...deinterlace(picture), pace, ...normalise(picture, rung, draft ? 'bilinear' : 'bicubic')],
          ...(keyframes === 'source' ? [] : [holdLast]),
        ];
    const ends =
      position + 1 < rungs.length ? `,split[out${position}][in${position + 1}]` : `[out${position}]`;
    return `[${above ? `in${position}` : `0:${picture.index}`}]${filters.join(',')}${ends}`;
  });
  return chains.join(';');
}

export function encodePicture(
  ffmpeg: Ffmpeg,
  source: Source,
  picture: Picture,
  encoding: Encoding,
  onProgress?: OnProgress,
): Promise<void> {
  const { rungs, keyframes, draft } = encoding;
  const timing =
    keyframes === 'source'
      ? ['-force_key_frames', 'source', '-fps_mode', 'passthrough', '-enc_time_base', '1:90000']
      : ['-force_key_frames', `expr:gte(t,n_forced*${keyframes})`, '-t', source.durationSec.toFixed(3)];
  const { matrix, primaries } = colourOf(picture);
  const outputs = rungs.flatMap((rung, position) => [
    ...['-map', `[out${position}]`, '-c:v', 'libx264', '-preset', rung.preset, '-crf', String(rung.crf)],
    ...['-maxrate', `${rung.maxKbps}k`, '-bufsize', `${rung.maxKbps * 2}k`],
    // Version 5 takes these from here, and later ones from the frames.
    ...['-colorspace', matrix, '-color_primaries', primaries, '-color_trc', 'bt709', '-color_range', 'tv'],
    ...[
      '-x264-params',
      `keyint=infinite:scenecut=0${draft ? '' : ':aq-mode=2'}${rung.thorough ? ':bframes=8:trellis=1' : ''}`,
      ...timing,
      ...pictureFile(rung.file),
    ],
  ]);
  // A recording of a window changes size as the window does. Filters that began afresh would lose their place.
  const input = ['-reinit_filter:v', '0', ...(draft ? ['-skip_loop_filter:v', 'all'] : [])];
  // Where most frames are dropped anyway, those that no other frame needs are not decoded.
  if (!picture.sparse && rungs.every(({ fps }) => 2.9 * fps <= picture.fps))
    input.push('-skip_frame:v', 'noref');
  const graph = ['-filter_complex', graphOf(source, picture, encoding)];
  return convert(ffmpeg, source, { input, outputs: [...graph, ...outputs] }, onProgress);
}

/** One text track, as SRT. */
export const extractText = (ffmpeg: Ffmpeg, source: Source, index: number): Promise<Buffer> =>
  ffmpeg.run([...guardedInput(source.path), '-map', `0:${index}`, '-f', 'srt', '-']);

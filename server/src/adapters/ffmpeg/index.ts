import { basename, dirname, resolve } from 'node:path';
import type { Config } from '../../config';
import { type Program, program } from './run';

export interface Ffmpeg {
  path: string;
  /** ffmpeg itself. */
  run: Program;
  /** ffprobe, which is looked for beside ffmpeg. */
  probe: Program;
}

export function createFfmpeg({ FFMPEG_PATH }: Pick<Config, 'FFMPEG_PATH'>): Ffmpeg {
  const name = basename(FFMPEG_PATH);
  const beside = (file: string): string =>
    name === FFMPEG_PATH ? file : resolve(dirname(FFMPEG_PATH), file);
  const ffmpeg = program(beside(name));
  return {
    path: FFMPEG_PATH,
    run: (args, options) => ffmpeg(['-nostdin', '-y', ...args], options),
    probe: program(beside(name.includes('ffmpeg') ? name.replace('ffmpeg', 'ffprobe') : 'ffprobe')),
  };
}

/** The same programs, with options that every call then has. */
export const withOptions = (ffmpeg: Ffmpeg, shared: Parameters<Program>[1]): Ffmpeg => ({
  path: ffmpeg.path,
  run: (args, options) => ffmpeg.run(args, { ...shared, ...options }),
  probe: (args, options) => ffmpeg.probe(args, { ...shared, ...options }),
});

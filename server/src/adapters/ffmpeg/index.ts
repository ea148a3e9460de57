import type { Config } from '../../config';

export interface Ffmpeg {
  path: string;
}

export const createFfmpeg = (config: Config): Ffmpeg => ({ path: config.FFMPEG_PATH });

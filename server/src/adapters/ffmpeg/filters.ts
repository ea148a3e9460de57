import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Picture, Size } from './probe';
import { toneMapTable } from './tone-map';

const TONE_MAP_FILE = 'tone-map.cube';

/** The largest even size of the same shape that is no larger, and fits a 16:9 screen of `lines`, held either way. */
export function fit({ width, height }: Size, lines: number): Size {
  const long = Math.max(width, height);
  const scale = Math.min(1, lines / Math.min(width, height), Math.ceil((lines * 16) / 9) / long);
  const even = (length: number): number =>
    Math.max(2, 2 * Math.min(Math.round((length * scale) / 2), Math.floor(length / 2)));
  return { width: even(width), height: even(height) };
}

/** Writes what the filters below read, into the folder that ffmpeg runs in. */
export async function prepareFilters(folder: string, picture?: Picture): Promise<void> {
  if (picture?.hdr) await writeFile(join(folder, TONE_MAP_FILE), toneMapTable(picture.hdr));
}

export const deinterlace = (picture: Picture): string[] => (picture.interlaced ? ['yadif=deint=all'] : []);

/** How a normalised picture's colours are to be read. */
export function colourOf(picture: Picture): { matrix: Picture['matrix']; primaries: string } {
  const matrix = picture.hdr ? 'bt709' : picture.matrix;
  return { matrix, primaries: matrix === 'bt2020nc' ? 'bt2020' : 'bt709' };
}

/** From any decoded picture to 8-bit 4:2:0 of this size, in square pixels, limited range and ordinary colour. */
export function normalise(picture: Picture, { width, height }: Size, scaler = 'bicubic'): string[] {
  const scale = `scale=${width}:${height}:flags=${scaler}:in_color_matrix=${picture.matrix}`;
  const { matrix, primaries } = colourOf(picture);
  const output = `out_color_matrix=${matrix}:out_range=tv`;
  const toneMapped = [scale, 'format=gbrp10le', `lut3d=${TONE_MAP_FILE}`, `scale=${output}`];
  return [
    ...(picture.hdr ? [...toneMapped, 'sidedata=delete'] : [`${scale}:${output}`]),
    'format=yuv420p',
    'setsar=1',
    `setparams=field_mode=prog:range=tv:colorspace=${matrix}:color_primaries=${primaries}:color_trc=bt709`,
  ];
}

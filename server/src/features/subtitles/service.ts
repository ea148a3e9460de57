import type { Track } from '@vlm/contract/subtitles';
import type { Context } from '../../context';

export const tracksOf = async (_ctx: Context, _videoId: string): Promise<Track[]> => [];

export const subtitledAmong = async (_ctx: Context, _videoIds: string[]): Promise<Set<string>> => new Set();

export async function importEmbedded(
  _ctx: Context,
  _videoId: string,
  _lang: string,
  _bytes: Buffer,
): Promise<void> {}

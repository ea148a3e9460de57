import type { Context } from '../../context';
import { prepare, type Prepared } from './prepare';
import { readSubtitles } from './read';

export const prepareFile = async (_ctx: Context, bytes: Buffer): Promise<Prepared> =>
  prepare(readSubtitles(bytes));

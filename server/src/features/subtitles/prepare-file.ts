import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startChild } from '../../adapters/child';
import type { Context } from '../../context';
import { unusableFile } from '../../errors';
import { prepare, type Prepared } from './prepare';
import { readSubtitles } from './read';

/** About 5,000 cues. More than this would hold other requests up for a noticeable time. */
const MOST_INLINE_BYTES = 400_000;

export type Outcome = { prepared: Prepared } | { refusal: string };

/** A subtitle file in the form that it is stored in, or a refusal. */
export async function prepareFile(ctx: Context, bytes: Buffer): Promise<Prepared> {
  if (bytes.length <= MOST_INLINE_BYTES) return prepare(readSubtitles(bytes));
  const path = join(ctx.scratchDir, randomUUID());
  try {
    await writeFile(path, bytes);
    const child = startChild('features/subtitles/subtitles', { path });
    const outcome = await new Promise<Outcome>((resolve, reject) => {
      child.process.once('message', resolve);
      void child.ended.then(reject);
    });
    if ('refusal' in outcome) throw unusableFile(outcome.refusal);
    return outcome.prepared;
  } finally {
    await rm(path, { force: true });
  }
}

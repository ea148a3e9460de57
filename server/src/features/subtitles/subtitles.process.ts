import { readFileSync } from 'node:fs';
import { joinParent } from '../../adapters/child';
import { Refusal } from '../../errors';
import { prepare } from './prepare';
import type { Outcome } from './prepare-file';
import { readSubtitles } from './read';

function read(path: string): Outcome {
  try {
    return { prepared: prepare(readSubtitles(readFileSync(path))) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.message };
    throw error;
  }
}

process.send!(read(joinParent<{ path: string }>().path), () => process.disconnect());

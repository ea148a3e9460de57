import type { Hop } from '../routing';

/** How many sentences of each priority a process decodes at once with one model. */
export const URGENT_ROWS = 8;
export const MOST_BULK_ROWS = 96;

export type Prompt = Pick<Hop, 'token' | 'sourceToken' | 'prefix'>;

/** One sentence for one model. */
export interface Request {
  id: number;
  /** The prepared model's folder. */
  folder: string;
  prompt: Prompt;
  text: string;
  /** A student is waiting for it at the playhead. */
  urgent: boolean;
  /** It follows up an earlier answer, so it has had its wait. */
  followUp?: boolean;
}

export interface Output {
  text: string;
  /** The sentence was too long, or the model repeated itself or did not stop, so `text` is only its start. */
  cutShort: boolean;
  /** The sentence's letters and symbols that the model does not have, and so has left out or guessed at. */
  unknown?: string;
}

export type Reply = { id: number } & (Output | { error: string });

export type ToEngine = { add: Request[] } | { cancel: number[] };

export interface EngineOptions {
  /** The most models that are in one process at once. */
  models: number;
  /** A model that has had no work for this long is unloaded. */
  idleMs: number;
}

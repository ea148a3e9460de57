import type { Logger } from 'pino';
import { Engine } from './client';
import { type EngineOptions, MOST_BULK_ROWS, type Output, type Request, URGENT_ROWS } from './messages';

/** A model is loaded into one more process only when those that have it are this many characters behind. */
const BACKLOG_TO_SPREAD = 2000;

/** With fewer rows than this, a step is mostly spent reading the weights. */
const FEWEST_BULK_ROWS = 32;

/**
 * How many of a job's sentences the engines hold at once: enough to fill their batches, few enough that jobs take turns.
 * A short job goes a quarter at a time, so that its slowest sentences and their second tries end before the rest runs
 * out, and the rest goes to whichever engine gets on fastest.
 */
export const windowFor = (sentences: number, engines: number): number =>
  Math.ceil(Math.min(1.5 * MOST_BULK_ROWS * engines, Math.max(FEWEST_BULK_ROWS * engines, sentences / 4)));

type Load = Pick<Engine, 'backlog' | 'urgent' | 'folders'>;

/** The engine that should take a sentence. Urgent ones ride together, as a few rows take no longer than one. */
export function chooseEngine<E extends Load>(
  engines: E[],
  { folder, urgent }: Pick<Request, 'folder' | 'urgent'>,
): E {
  const leastBusyFirst = engines.toSorted((a, b) => a.backlog - b.backlog);
  const warm = leastBusyFirst.filter((engine) => engine.folders.has(folder));
  const chosen = urgent
    ? (warm.find((engine) => engine.urgent > 0 && engine.urgent < URGENT_ROWS) ?? warm[0])
    : warm.find((engine) => engine.backlog < BACKLOG_TO_SPREAD);
  return chosen ?? leastBusyFirst[0]!;
}

/**
 * One process for each core. Threads that share a product wait for each other many times a token, so they crawl as soon
 * as something else, such as ffmpeg, takes a core from one of them. Separate batches never wait.
 */
export class EnginePool {
  private readonly engines: Engine[];

  constructor(size: number, options: EngineOptions, log: Logger) {
    this.engines = Array.from({ length: size }, () => new Engine(options, log));
  }

  run(sentence: Omit<Request, 'id'>, signal: AbortSignal): Promise<Output> {
    return chooseEngine(this.engines, sentence).run(sentence, signal);
  }

  async stop(): Promise<void> {
    await Promise.all(this.engines.map((engine) => engine.stop()));
  }
}

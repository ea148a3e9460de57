import type { Logger } from 'pino';
import { Engine } from './client';
import type { EngineOptions, Output, Request } from './messages';

/** A model is loaded into one more process only when those that have it are this many characters behind. */
const BACKLOG_TO_SPREAD = 2000;

const leastBusy = (engines: Engine[]): Engine | undefined =>
  engines.toSorted((a, b) => a.backlog - b.backlog)[0];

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
    const warm = leastBusy(this.engines.filter((engine) => engine.folders.has(sentence.folder)));
    const stays = warm && (sentence.urgent || warm.backlog < BACKLOG_TO_SPREAD);
    return (stays ? warm : leastBusy(this.engines)!).run(sentence, signal);
  }

  async stop(): Promise<void> {
    await Promise.all(this.engines.map((engine) => engine.stop()));
  }
}

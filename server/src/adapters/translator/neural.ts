import { availableParallelism, totalmem } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import type { Cue } from '@vlm/contract/subtitles';
import type { Logger } from 'pino';
import type { Config } from '../../config';
import { MINUTE } from '../clock';
import { Agenda, type Item } from './agenda';
import type { EngineOptions } from './engine/messages';
import { EnginePool, windowFor } from './engine/pool';
import { ModelStore } from './models/store';
import type { Hop, Routing } from './routing';
import { translateFaithfully } from './text/faithful';
import type { Task, Translator } from './translator';

/** How often a job hands over its finished cues and looks at the playheads. */
const TICK_MS = 200;
/** A job tops its sentences up at once when this share of its window is left. */
const REFILL_AT = 0.75;
/** Twice what a process takes with two of the largest models. */
const BYTES_PER_CORE = 4e9;

const engineOptions: EngineOptions = { models: 2, idleMs: 5 * MINUTE };

/** Leaves a core for the API, and half of the memory. */
function defaultCores(): number {
  const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  return Math.max(1, Math.min(4, availableParallelism() - 1, Math.floor(memory / BYTES_PER_CORE)));
}

async function prepareModels(store: ModelStore, hops: Hop[], task: Task): Promise<void> {
  if (hops.every((hop) => store.has(hop))) return;
  const preparations = hops.map((hop) => store.prepare(hop));
  const all = Promise.all(preparations.map((each) => each.folder));
  while (!(await Promise.race([all, setTimeout(2 * TICK_MS, false)]))) {
    task.signal.throwIfAborted();
    await task.onModelProgress(preparations.reduce((sum, each) => sum + each.share, 0) / hops.length);
  }
  await task.onModelProgress(1);
}

export function neuralTranslator(config: Config, routing: Routing, log: Logger): Translator {
  const store = new ModelStore(config);
  const cores = config.TRANSLATION_THREADS ?? defaultCores();
  const engine = new EnginePool(cores, engineOptions, log);

  async function translateSentence(text: string, hops: Hop[], urgent: boolean, signal: AbortSignal) {
    let asked = 0;
    for (const hop of hops) {
      const { token, sourceToken, prefix } = hop;
      const request = { folder: store.folderOf(hop), prompt: { token, sourceToken, prefix }, urgent };
      text = await translateFaithfully(text, (text) =>
        engine.run({ ...request, text, followUp: asked++ > 0 }, signal),
      );
    }
    return text;
  }

  async function* translate(task: Task): AsyncGenerator<Cue[]> {
    const hops = routing.route(task.source, task.target);
    if (!hops) throw new Error(`No route leads from ${task.source} to ${task.target}.`);
    await prepareModels(store, hops, task);
    const agenda = await Agenda.of(task.cues, task.source, task.finished);
    const window = windowFor(agenda.size, cores);
    const stopping = new AbortController();
    const ready: Cue[] = [];
    let running = 0;
    let wake = (): void => {};

    function start(item: Item, urgent: boolean): void {
      running++;
      translateSentence(item.text, hops!, urgent, stopping.signal)
        .then((text) => {
          ready.push(...agenda.finish(item, text));
          if (--running === Math.floor(REFILL_AT * window) || running === 0 || urgent || agenda.isDone)
            wake();
        })
        .catch((error: unknown) => stopping.abort(error));
    }

    try {
      while (!agenda.isDone || ready.length > 0) {
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const playheads = await task.playheads();
        for (const item of agenda.takeUrgent(playheads)) start(item, true);
        for (const item of agenda.takeNext(playheads, window - running)) start(item, false);
        if (!agenda.isDone) await Promise.race([woken, setTimeout(TICK_MS)]);
        if (ready.length > 0) yield ready.splice(0);
        task.signal.throwIfAborted();
        stopping.signal.throwIfAborted();
      }
    } finally {
      stopping.abort();
    }
  }

  return {
    engine: 'neural',
    routing,
    translate,
    close: async () => void (await Promise.all([store.close(), engine.stop()])),
  };
}

import { setImmediate } from 'node:timers/promises';
import type { Cue } from '@vlm/contract/subtitles';
import { type Part, type Sentence, sentencesOf, textOf } from './text/sentences';
import { cueText, share } from './text/share';

/** The sentences at a playhead that are urgent: this many at most, within this much of the video. */
const URGENT_SENTENCES = 3;
const URGENT_MS = 15_000;
/** One that is already in the long queue will usually be back in time, so it is urgent only when this close. */
const URGENT_AGAIN_MS = 4000;
/** This much of the video after a playhead is translated in its order. */
const NEAR_MS = 120_000;
const SENTENCES_BETWEEN_PAUSES = 1000;

export interface Item {
  text: string;
  sentence: Sentence;
  startMs: number;
  /** The latest end of its cues and of all before them, so that these rise even where cues overlap. */
  endMs: number;
  state: 'waiting' | 'started' | 'hurried' | 'done';
}

/** How long a sentence may take. One with a number is the likeliest to need more tries, one after another. */
const effortOf = ({ text }: Item): number => text.length * (/\p{Nd}/u.test(text) ? 2 : 1);

/** One track's sentences: which to translate next, and which cues that completes. */
export class Agenda {
  private readonly items: Item[] = [];
  /** Each unfinished cue's parts, in order. */
  private readonly parts = new Map<number, Part[]>();
  private readonly translated = new Set<Part>();
  /** Those that may still be waiting, the slowest last. */
  private byEffort: Item[] = [];

  private constructor(private readonly cues: Cue[]) {}

  static async of(cues: Cue[], lang: string, finished: ReadonlySet<number>): Promise<Agenda> {
    const agenda = new Agenda(cues);
    let endMs = 0;
    for (const sentence of sentencesOf(cues, lang)) {
      const wanted = sentence.filter((part) => !finished.has(cues[part.cue]!.index));
      for (const part of wanted) {
        if (!agenda.parts.has(part.cue)) agenda.parts.set(part.cue, []);
        agenda.parts.get(part.cue)!.push(part);
      }
      endMs = Math.max(endMs, ...sentence.map((part) => cues[part.cue]!.endMs));
      const { startMs } = cues[sentence[0]!.cue]!;
      const state = wanted.length > 0 ? 'waiting' : 'done';
      const count = agenda.items.push({ text: textOf(sentence), sentence, startMs, endMs, state });
      if (count % SENTENCES_BETWEEN_PAUSES === 0) await setImmediate();
    }
    agenda.byEffort = agenda.items.toSorted((a, b) => effortOf(b) - effortOf(a)).reverse();
    return agenda;
  }

  /** How many sentences the track has. */
  get size(): number {
    return this.items.length;
  }

  get isDone(): boolean {
    return this.parts.size === 0;
  }

  /** The place of the first sentence that is not over at `atMs`. */
  private placeAt(atMs: number): number {
    let [low, high] = [0, this.items.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.items[middle]!.endMs > atMs) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  /** The unfinished sentences that students are about to hear, even if they are already in the long queue. */
  takeUrgent(playheads: number[]): Item[] {
    return playheads.flatMap((atMs) => {
      const place = this.placeAt(atMs);
      const near = this.items.slice(place, place + URGENT_SENTENCES);
      const urgent = near.filter(({ startMs, state }) =>
        state === 'started'
          ? startMs <= atMs + URGENT_AGAIN_MS
          : state === 'waiting' && startMs <= atMs + URGENT_MS,
      );
      for (const item of urgent) item.state = 'hurried';
      return urgent;
    });
  }

  private *waitingNear(atMs: number): Generator<Item, undefined> {
    for (let place = this.placeAt(atMs); place < this.items.length; place++) {
      const item = this.items[place]!;
      if (item.startMs > atMs + NEAR_MS) return;
      if (item.state === 'waiting') yield item;
    }
  }

  private *inTurn(playheads: number[]): Generator<Item> {
    const turns = playheads.map((atMs) => this.waitingNear(atMs));
    for (let near; (near = turns.shift());) {
      const { value } = near.next();
      if (!value) continue;
      turns.push(near);
      yield value;
    }
    for (let item; (item = this.byEffort.pop());) if (item.state === 'waiting') yield item;
  }

  /**
   * Up to `count` more sentences: those near each playhead in turn, and then the slowest first. Sentences of one length
   * are encoded with little padding, and a job that ends on its quick ones keeps its batches full to the end.
   */
  takeNext(playheads: number[], count: number): Item[] {
    const taken: Item[] = [];
    if (count <= 0) return taken;
    for (const item of this.inTurn(playheads)) {
      item.state = 'started';
      if (taken.push(item) >= count) break;
    }
    return taken;
  }

  /** Records a translation, and returns the cues that it completes. */
  finish(item: Item, translation: string): Cue[] {
    if (item.state === 'done') return [];
    item.state = 'done';
    const texts = share(item.sentence, translation);
    return item.sentence.flatMap((part, at) => {
      part.text = texts[at]!;
      this.translated.add(part);
      const parts = this.parts.get(part.cue);
      if (!parts?.every((each) => this.translated.has(each))) return [];
      this.parts.delete(part.cue);
      const cue = this.cues[part.cue]!;
      return { ...cue, text: cueText(parts) || cue.text };
    });
  }
}

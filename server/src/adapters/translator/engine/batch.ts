import { Cache } from './cache';
import type { Model } from './model';

/** A sentence being translated. */
export interface Row {
  source: number[];
  /** What the decoder is given first, whatever it would choose. */
  forced: number[];
  /** The tokens that it has chosen since. */
  output: number[];
}

const closedPort = new MessageChannel().port1;
closedPort.close();

/** Frees a graph's output at once. Left to the collector, these set off a full collection every few steps. */
const discard = ({ buffer }: Float32Array): void => closedPort.postMessage(null, [buffer as ArrayBuffer]);

/**
 * Greedy decoding of many sentences at once, for every family of model. Each row is at its own position, so a finished
 * row's place goes to the next sentence and the batch stays full.
 */
export class Batch<R extends Row> {
  /** A finished row leaves a hole until a new sentence fills it, or the last row moves there. */
  private readonly slots: ({ row: R; position: number } | undefined)[] = [];
  private readonly source: Cache;
  private readonly target: Cache;

  constructor(
    private readonly model: Model,
    readonly size: number,
  ) {
    this.source = new Cache('source', model.manifest, size);
    this.target = new Cache('target', model.manifest, size);
  }

  get rows(): R[] {
    return this.slots.flatMap((slot) => (slot ? [slot.row] : []));
  }

  async add(rows: R[]): Promise<void> {
    const memory = await this.model.encode(rows.map((row) => row.source));
    let first = 0;
    for (const row of rows) {
      const hole = this.slots.indexOf(undefined);
      const at = hole < 0 ? this.slots.length : hole;
      this.slots[at] = { row, position: 0 };
      this.source.reset(at, 0);
      this.source.append(at, memory, first, row.source.length);
      // Place 0 stays zero: see buildDecoder.
      this.target.reset(at, 1);
      first += row.source.length;
    }
    discard(memory);
  }

  /** Takes out the rows that `isOver` picks, and returns them. */
  remove(isOver: (row: R) => boolean): R[] {
    return this.slots.flatMap((slot, at) => {
      if (!slot || !isOver(slot.row)) return [];
      this.slots[at] = undefined;
      return [slot.row];
    });
  }

  private closeHoles(): void {
    for (let hole; (hole = this.slots.indexOf(undefined)) >= 0;) {
      const last = this.slots.pop();
      if (!last) continue;
      this.slots[hole] = last;
      for (const cache of [this.source, this.target]) cache.move(this.slots.length, hole);
    }
  }

  /** Moves every row on by one token. */
  async step(): Promise<void> {
    this.closeHoles();
    const slots = this.slots.map((slot) => slot!);
    const { next, added } = await this.model.step(
      slots.map(({ row, position }) => ({ id: row.forced[position] ?? row.output.at(-1)!, position })),
      { ...this.source.inputs(slots.length), ...this.target.inputs(slots.length) },
    );
    slots.forEach((slot, at) => {
      this.target.append(at, added, at, 1);
      if (++slot.position >= slot.row.forced.length) slot.row.output.push(next[at]!);
    });
    discard(added);
  }
}

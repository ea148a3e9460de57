import { Batch, type Row } from './batch';
import { loopLength } from './loops';
import type { Reply, Request } from './messages';
import type { Model } from './model';
import { MAX_TOKENS } from './positions';

/** The encoder takes this many sentences at a time: enough to be efficient, few enough to let urgent work in. */
const GROUP = 4;
/** A script that the vocabulary spells letter by letter takes several tokens for each of the source. */
const outputLimit = (source: number[]): number => Math.min(MAX_TOKENS, 6 * source.length + 24);

type Sentence = Row & { request: Request; unknown?: string };

/** One model's requests of one priority: those that wait, and the batch that is being decoded. */
export class Lane {
  private waiting: Request[] = [];
  private batch?: Batch<Sentence>;

  constructor(
    private readonly sizeFor: (model: Model) => number,
    private readonly reply: (reply: Reply) => void,
  ) {}

  get busy(): boolean {
    return this.waiting.length > 0 || Boolean(this.batch?.rows.length);
  }

  /** Follow-ups go first. Left to the end of a job, they would run with the batch almost empty. */
  add(request: Request): void {
    if (request.followUp) this.waiting.unshift(request);
    else this.waiting.push(request);
  }

  cancel(ids: Set<number>): void {
    this.waiting = this.waiting.filter((request) => !ids.has(request.id));
    this.batch?.remove((row) => ids.has(row.request.id));
  }

  /** Frees the batch's memory. Sentences that were under way wait to start again. */
  unload(): void {
    this.waiting.unshift(...(this.batch?.rows.map((row) => row.request) ?? []));
    this.batch = undefined;
  }

  fail(error: string): void {
    this.unload();
    for (const { id } of this.waiting.splice(0)) this.reply({ id, error });
  }

  private rowFor(model: Model, request: Request): Sentence[] {
    try {
      const { text, unknown } = model.vocabulary.legible(request.text);
      const row = { ...model.vocabulary.encode(text, request.prompt), output: [], request, unknown };
      if (row.source.length <= MAX_TOKENS) return [row];
      this.reply({ id: request.id, text: '', cutShort: true });
    } catch (error) {
      this.reply({ id: request.id, error: (error as Error).message });
    }
    return [];
  }

  /** Does one short piece of work: encodes some waiting sentences if there is room, or decodes one token. */
  async advance(model: Model): Promise<void> {
    const batch = (this.batch ??= new Batch(model, this.sizeFor(model)));
    const group = this.waiting.slice(0, GROUP);
    if (group.length > 0 && batch.size - batch.rows.length >= group.length) {
      const rows = group.flatMap((request) => this.rowFor(model, request));
      if (rows.length > 0) await batch.add(rows);
      this.waiting.splice(0, group.length);
      return;
    }
    await batch.step();
    const ended = (row: Row): boolean => row.output.at(-1) === model.manifest.endId;
    const isOver = (row: Row): boolean =>
      ended(row) || loopLength(row.output) > 0 || row.output.length >= outputLimit(row.source);
    for (const row of batch.remove(isOver)) {
      const text = model.vocabulary.decode(row.output.slice(0, row.output.length - loopLength(row.output)));
      this.reply({ id: row.request.id, text, cutShort: !ended(row), unknown: row.unknown });
    }
  }
}

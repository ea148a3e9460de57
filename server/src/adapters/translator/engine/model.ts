import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { files, type Manifest } from '../manifest';
import { biasTable, positionTable } from './positions';
import { Vocabulary } from './vocabulary';

/** A token and its position in its sentence. */
export interface Placed {
  id: number;
  position: number;
}

/** A prepared model in memory. */
export class Model {
  private readonly positions: Float32Array;
  private readonly scales: Float32Array;
  private readonly embeddings: Int8Array | Float32Array;

  private constructor(
    readonly manifest: Manifest,
    readonly vocabulary: Vocabulary,
    private readonly encoder: InferenceSession,
    private readonly decoder: InferenceSession,
    { buffer, byteOffset, length }: Buffer,
  ) {
    const Values = manifest.precision === 'int8' ? Int8Array : Float32Array;
    const tokens = length / (4 + manifest.width * Values.BYTES_PER_ELEMENT);
    this.scales = new Float32Array(buffer, byteOffset, tokens);
    this.embeddings = new Values(buffer as ArrayBuffer, byteOffset + 4 * tokens, tokens * manifest.width);
    this.positions = positionTable(manifest);
  }

  static async load(folder: string): Promise<Model> {
    const json = async (name: string) => JSON.parse(await readFile(join(folder, name), 'utf8'));
    const session = (name: string): Promise<InferenceSession> =>
      InferenceSession.create(join(folder, name), {
        intraOpNumThreads: 1,
        // Sizes change at nearly every run, so a plan of memory made for one is no use to the next.
        enableMemPattern: false,
      });
    const manifest: Manifest = await json(files.manifest);
    return new Model(
      manifest,
      new Vocabulary(manifest, await json(files.vocabulary)),
      await session(files.encoder),
      await session(files.decoder),
      await readFile(join(folder, files.embeddings)),
    );
  }

  private embed(tokens: Placed[]): Float32Array {
    const { embeddings, positions } = this;
    const { width } = this.manifest;
    const embedded = new Float32Array(tokens.length * width);
    tokens.forEach(({ id, position }, at) => {
      const scale = this.scales[id]!;
      for (let i = 0; i < width; i++) {
        embedded[at * width + i] = embeddings[id * width + i]! * scale + positions[position * width + i]!;
      }
    });
    return embedded;
  }

  /** The keys and values that the decoder attends to, for the sentences' tokens end to end. */
  async encode(sentences: number[][]): Promise<Float32Array> {
    const { width, heads, encoderBias } = this.manifest;
    const lengths = Int32Array.from(sentences, (ids) => ids.length);
    const longest = Math.max(...lengths);
    const tokens = sentences.flatMap((ids, row) => ids.map((id, position) => ({ id, position, row })));
    const unpadded = Int32Array.from(tokens, ({ row, position }) => row * longest + position);
    const padded = new Int32Array(sentences.length * longest);
    unpadded.forEach((place, token) => (padded[place] = token));
    const dims: [number, number, number, number] = [1, heads, longest, longest];
    const bias = biasTable(encoderBias, dims, (_, query, key) => key - query);
    const { memory } = await this.encoder.run({
      embedded: new Tensor(this.embed(tokens), [tokens.length, width]),
      padded: new Tensor(padded, [sentences.length, longest]),
      unpadded: new Tensor(unpadded),
      lengths: new Tensor(lengths),
      bias: new Tensor(bias, dims),
    });
    return memory!.data as Float32Array;
  }

  /** Gives the decoder one token for each row. Returns each row's next token, and what to add to the target cache. */
  async step(
    tokens: Placed[],
    caches: Record<string, Tensor>,
  ): Promise<{ next: Int32Array; added: Float32Array }> {
    const { width, heads, decoderBias } = this.manifest;
    const places = Math.max(...tokens.map((token) => token.position)) + 1;
    const dims: [number, number, number, number] = [tokens.length, heads, 1, places];
    const bias = biasTable(decoderBias, dims, (row, _, place) => place && place - 1 - tokens[row]!.position);
    const { next, added } = await this.decoder.run({
      ...caches,
      embedded: new Tensor(this.embed(tokens), [tokens.length, 1, width]),
      bias: new Tensor(bias, dims),
      ownPlace: new Tensor(new Float32Array(places).fill(1, 0, 1)),
    });
    return { next: next!.data as Int32Array, added: added!.data as Float32Array };
  }

  async release(): Promise<void> {
    await Promise.all([this.encoder.release(), this.decoder.release()]);
  }
}

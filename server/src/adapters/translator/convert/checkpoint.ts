import { closeSync, openSync, readSync } from 'node:fs';
import yauzl from 'yauzl';
import { Call, type Name, readPickle } from './pickle';

export interface Tensor {
  shape: number[];
  values: Float32Array;
}

/** Where a tensor lies in the file. `strides` count elements. */
interface Place {
  type: string;
  offset: number;
  shape: number[];
  strides: number[];
}

type Read = (offset: number, length: number) => Buffer<ArrayBuffer>;
type StorageId = [kind: 'storage', type: Name, key: string, device: string, length: number];

/** More than the pickles at the start of a checkpoint take, which are some 100 bytes for each tensor. */
const HEAD_BYTES = 4 << 20;

const torchTypes: Record<string, string> = {
  'torch.FloatStorage': 'F32',
  'torch.HalfStorage': 'F16',
  'torch.BFloat16Storage': 'BF16',
  'torch.LongStorage': 'I64',
};

const bytesOf = (type: string): number => Number(type.replace(/\D+/, '')) / 8;
const product = (numbers: number[]): number => numbers.reduce((a, b) => a * b, 1);

const halves = Float32Array.from({ length: 65536 }, (_, bits) => {
  const exponent = (bits >> 10) & 31;
  const fraction = (bits & 1023) / 1024;
  const size = exponent === 0 ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15);
  return bits >> 15 ? -size : size;
});

function toFloats(type: string, { buffer }: Buffer<ArrayBuffer>): Float32Array {
  if (type === 'F32') return new Float32Array(buffer);
  const bits = new Uint16Array(buffer);
  if (type === 'F16') return new Float32Array(bits).map((value) => halves[value]!);
  if (type === 'BF16') return new Float32Array(new Uint32Array(bits).map((value) => value << 16).buffer);
  throw new Error(`Weights of type ${type} are not supported.`);
}

function safetensorsPlaces(read: Read): Map<string, Place> {
  const length = Number(read(0, 8).readBigUInt64LE());
  type Header = Record<string, { dtype: string; shape: number[]; data_offsets: [number, number] }>;
  const { __metadata__, ...header } = JSON.parse(read(8, length).toString()) as Header;
  return new Map(
    Object.entries(header).map(([name, { dtype, shape, data_offsets }]) => {
      const strides = shape.map((_, axis) => product(shape.slice(axis + 1)));
      return [name, { type: dtype, offset: 8 + length + data_offsets[0], shape, strides }];
    }),
  );
}

/** The arguments of each tensor in a pickled state dictionary. */
function pickledTensors(state: unknown): [name: string, args: [StorageId, number, number[], number[]]][] {
  const items = (state instanceof Call ? state.items : state) as Map<string, Call>;
  return [...items].map(([name, call]) => {
    const tensor = call.name === 'torch._utils._rebuild_parameter' ? (call.args[0] as Call) : call;
    if (tensor.name !== 'torch._utils._rebuild_tensor_v2') throw new Error(`${name} is not a tensor.`);
    return [name, tensor.args as [StorageId, number, number[], number[]]];
  });
}

const typeOf = ([, { name }]: StorageId): string => torchTypes[name] ?? name;

function torchPlaces(state: unknown, storageStarts: Map<string, number>): Map<string, Place> {
  return new Map(
    pickledTensors(state).map(([name, [storage, first, shape, strides]]) => {
      const type = typeOf(storage);
      return [name, { type, offset: storageStarts.get(storage[2])! + first * bytesOf(type), shape, strides }];
    }),
  );
}

/** PyTorch from 1.6 on: a zip, not compressed, of `data.pkl` and one file for each storage. */
async function zipPlaces(path: string, read: Read): Promise<Map<string, Place>> {
  const zip = await yauzl.openPromise(path, { autoClose: false });
  const starts = new Map<string, number>();
  for await (const entry of zip.eachEntry()) {
    if (entry.isCompressed()) throw new Error('The weights file was compressed after PyTorch wrote it.');
    const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
    starts.set(entry.fileName.replace(/^[^/]*\/(data\/)?/, ''), fileDataStart);
  }
  zip.close();
  return torchPlaces(readPickle(read(starts.get('data.pkl')!, HEAD_BYTES)).value, starts);
}

/** PyTorch before 1.6: five pickles, of which the last lists the storages, then each storage after its length. */
function legacyPlaces(read: Read): Map<string, Place> {
  const head = read(0, HEAD_BYTES);
  let offset = 0;
  const pickles = Array.from({ length: 5 }, () => {
    const { value, end } = readPickle(head, offset);
    offset = end;
    return value;
  });
  const [state, keys] = pickles.slice(3) as [unknown, string[]];
  const storages = new Map(pickledTensors(state).map(([, [storage]]) => [storage[2], storage]));
  const starts = new Map<string, number>();
  for (const key of keys) {
    const storage = storages.get(key)!;
    starts.set(key, (offset += 8));
    offset += storage[4] * bytesOf(typeOf(storage));
  }
  return torchPlaces(state, starts);
}

function readTensor(read: Read, { type, offset, shape, strides }: Place): Tensor {
  const span = shape.reduce((sum, size, axis) => sum + (size - 1) * strides[axis]!, 1);
  const stored = toFloats(type, read(offset, span * bytesOf(type)));
  const [columns, across, down] = [shape.at(-1)!, strides.at(-1)!, strides.at(-2) ?? 0];
  if (across === 1 && span === product(shape)) return { shape, values: stored };
  const values = new Float32Array(product(shape));
  return {
    shape,
    values: values.map((_, i) => stored[Math.floor(i / columns) * down + (i % columns) * across]!),
  };
}

/** Published weights, read one tensor at a time. Names leave out the `model.` that some files put before them. */
export interface Checkpoint {
  has(name: string): boolean;
  get(name: string): Tensor;
  close(): void;
}

export async function openCheckpoint(path: string): Promise<Checkpoint> {
  const file = openSync(path, 'r');
  const read: Read = (offset, length) => {
    const bytes = Buffer.alloc(length);
    readSync(file, bytes, 0, length, offset);
    return bytes;
  };
  const isZip = read(0, 2).toString() === 'PK';
  const named = path.endsWith('.safetensors')
    ? safetensorsPlaces(read)
    : isZip
      ? await zipPlaces(path, read)
      : legacyPlaces(read);
  const places = new Map([...named].map(([name, place]) => [name.replace(/^model\./, ''), place]));
  return {
    has: (name) => places.has(name),
    get(name) {
      const place = places.get(name);
      if (!place) throw new Error(`The weights file has no ${name}.`);
      return readTensor(read, place);
    },
    close: () => closeSync(file),
  };
}

const ROW_BYTES = 2 * 1024 * 1024;
const TOTAL_BYTES = 6 * 1024 * 1024;

export const rows = new Map<string, string>();

/** AsyncStorage with Android's limits: a write past 6 MB in all fails, and so does a read of a row over 2 MB. */
export const asyncStorage = {
  async getItem(key: string) {
    const value = rows.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ROW_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  },
  async setItem(key: string, value: string) {
    const after = [...new Map(rows).set(key, value).values()];
    if (after.reduce((sum, row) => sum + Buffer.byteLength(row), 0) > TOTAL_BYTES)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    rows.set(key, value);
  },
  removeItem: async (key: string) => void rows.delete(key),
  getAllKeys: async () => [...rows.keys()],
  multiGet: (keys: string[]) => Promise.all(keys.map(async (key) => [key, await asyncStorage.getItem(key)])),
  multiRemove: async (keys: string[]) => keys.forEach((key) => rows.delete(key)),
};

export const secrets = new Map<string, string>();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => secrets.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void secrets.set(key, value)),
  deleteItemAsync: async (key: string) => void secrets.delete(key),
};

/** The bytes of each file on the device, by URI. */
export const files = new Map<string, Buffer>();

type Part = string | { uri: string };

class Entry {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');
  }
  private inside = () =>
    [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  get name() {
    return decodeURIComponent(this.uri.split('/').at(-1)!);
  }
  get exists() {
    return this.inside().length > 0;
  }
  create() {}
  delete = () => this.inside().forEach((uri) => files.delete(uri));
  list = () => this.inside().map((uri) => new File(uri));
}

class File extends Entry {
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  write = (content: string | Uint8Array) => void files.set(this.uri, Buffer.from(content));
  text = async () => files.get(this.uri)!.toString();
  open() {
    if (!this.uri.startsWith('file:')) throw new Error('This method cannot be used with content URIs');
    const bytes = files.get(this.uri)!;
    return {
      offset: 0,
      readBytes(length: number) {
        return new Uint8Array(bytes.subarray(this.offset, (this.offset += length)));
      },
      close() {},
    };
  }
}

export const fileSystem = {
  File,
  Directory: Entry,
  Paths: { cache: new Entry('file:///cache'), document: new Entry('file:///documents') },
};

/** Other apps' files, by their content:// address. */
const documents = new Map<string, Buffer>();

export const documentPicker = { getDocumentAsync: jest.fn() };

/** What the user will choose in the next picker, by name. */
export function offerFiles(chosen: Record<string, Buffer>) {
  documentPicker.getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => ({
    assets: Object.entries(chosen).map(([name, bytes]) => {
      const uri = `${copyToCacheDirectory ? 'file:///cache/DocumentPicker' : 'content://media'}/${Math.random()}`;
      (copyToCacheDirectory ? files : documents).set(uri, bytes);
      return { name, uri, lastModified: 1 };
    }),
  }));
}

/** Script it to give the `status` and `bytes` of the next download. */
export const download = jest.fn();

export const legacyFileSystem = {
  FileSystemSessionType: { FOREGROUND: 1 },
  copyAsync: jest.fn(async ({ from, to }) => void files.set(to, documents.get(from)!)),
  createDownloadResumable: (url: string, uri: string) => ({
    async downloadAsync() {
      const { status = 200, bytes } = await download(url);
      files.set(uri, bytes);
      return { status, uri };
    },
  }),
};

import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import PQueue from 'p-queue';
import type { Config } from '../../../config';
import { architectureOf, vocabularyFiles } from '../convert/architecture';
import type { Conversion } from '../convert/convert';
import { startChild } from '../../child';
import { files, FORMAT } from '../manifest';
import type { ModelId } from '../routing';
import { download, findFile, type RemoteFile } from './hub';

/** The part of the progress that the download makes up. Conversion is the rest. */
const DOWNLOAD_SHARE = 0.9;

export interface Preparation {
  /** From 0 to 1. */
  share: number;
  folder: Promise<string>;
}

/** The prepared models in `MODELS_DIR`. A model's folder appears only when it is whole, by one rename. */
export class ModelStore {
  private readonly underWay = new Map<string, Preparation>();
  private readonly closing = new AbortController();
  /** One at a time, since a conversion holds a model's largest tensors in memory. */
  private readonly conversions = new PQueue({ concurrency: 1 });

  constructor(private readonly config: Pick<Config, 'MODELS_DIR' | 'MODELS_URL'>) {}

  folderOf({ model, revision, precision }: ModelId): string {
    return join(this.config.MODELS_DIR, `${model.replace('/', '--')}@${revision}.${precision}.v${FORMAT}`);
  }

  has(id: ModelId): boolean {
    return existsSync(join(this.folderOf(id), files.manifest));
  }

  /** Fetches and converts a model, unless it is there. Callers who ask together share the work. */
  prepare(id: ModelId): Preparation {
    const folder = this.folderOf(id);
    if (this.has(id)) return { share: 1, folder: Promise.resolve(folder) };
    const running = this.underWay.get(folder);
    if (running) return running;
    const preparation: Preparation = {
      share: 0,
      folder: this.build(id, (share) => (preparation.share = share))
        .catch((cause: unknown) => {
          // Another process that shares the folder may have finished first, and cleared the downloads away.
          if (!this.has(id))
            throw new Error(`Could not get ${id.model} from ${this.config.MODELS_URL}`, { cause });
        })
        .then(() => folder)
        .finally(() => this.underWay.delete(folder)),
    };
    this.underWay.set(folder, preparation);
    return preparation;
  }

  async close(): Promise<void> {
    this.closing.abort();
    await Promise.allSettled([...this.underWay.values()].map((preparation) => preparation.folder));
  }

  private async fetchFiles(
    id: ModelId,
    work: string,
    onShare: (share: number) => void,
  ): Promise<Pick<Conversion, 'commit' | 'from'>> {
    const { signal } = this.closing;
    let { revision } = id;
    const find = async (...names: string[]): Promise<RemoteFile> => {
      for (const name of names) {
        const file = await findFile(this.config.MODELS_URL, { ...id, revision }, name, signal);
        if (file) return file;
      }
      throw new Error(`It has no ${names.join(' or ')} at ${revision}.`);
    };
    const configFile = await find('config.json');
    revision = configFile.commit;
    await mkdir(work, { recursive: true });
    const config = await download(configFile, work, signal);
    const names = vocabularyFiles[architectureOf(await readFile(config, 'utf8')).family];
    const get = async (name: string): Promise<string> => download(await find(name), work, signal);
    const pieces = await get(names.pieces);
    const targetPieces = names.targetPieces && (await get(names.targetPieces));
    const ids = names.ids && (await get(names.ids));
    const weightsFile = await find('model.safetensors', 'pytorch_model.bin');
    const weights = await download(weightsFile, work, signal, (held) => onShare(held / weightsFile.size));
    return { commit: revision, from: { config, pieces, targetPieces, ids, weights } };
  }

  private async convert(conversion: Conversion): Promise<void> {
    const { signal } = this.closing;
    signal.throwIfAborted();
    const child = startChild('adapters/translator/convert', conversion);
    const kill = (): boolean => child.process.kill('SIGKILL');
    signal.addEventListener('abort', kill);
    const failure = await child.ended;
    signal.removeEventListener('abort', kill);
    if (failure) throw failure;
  }

  private async build(id: ModelId, onShare: (share: number) => void): Promise<void> {
    const folder = this.folderOf(id);
    const work = `${folder}.partial`;
    const fetched = await this.fetchFiles(id, work, (share) => onShare(share * DOWNLOAD_SHARE));
    const attempt = await mkdtemp(join(work, 'converting-'));
    const to = join(attempt, 'model');
    try {
      await mkdir(to);
      await this.conversions.add(() =>
        this.convert({ model: id.model, precision: id.precision, ...fetched, to }),
      );
      await rename(to, folder);
    } finally {
      await rm(attempt, { recursive: true, force: true });
    }
    await rm(work, { recursive: true, force: true });
  }
}

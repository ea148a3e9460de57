import { Lane } from './lane';
import { type EngineOptions, MOST_BULK_ROWS, type Reply, type ToEngine, URGENT_ROWS } from './messages';
import { Model } from './model';

/** A step reads every weight however few rows it has, so there are as many as keep the caches to about 400 MB. */
function bulkRows({ manifest }: Model): number {
  const floatsPerToken = manifest.decoderLayers * manifest.heads * manifest.headSize;
  return Math.max(32, Math.min(MOST_BULK_ROWS, Math.floor(300_000 / floatsPerToken)));
}

interface Station {
  folder: string;
  model?: Model;
  urgent: Lane;
  bulk: Lane;
  /** When it last had a turn. */
  usedAt: number;
}

const isBusy = (station: Station): boolean => station.urgent.busy || station.bulk.busy;

/**
 * Shares a core out among the models, one short step at a time. Urgent sentences have a small batch of their own and
 * always go first; otherwise the models take turns.
 */
export class Scheduler {
  private readonly stations = new Map<string, Station>();
  private readonly inbox: ToEngine[] = [];
  private wake = (): void => {};

  constructor(
    private readonly options: EngineOptions,
    private readonly send: (reply: Reply) => void,
  ) {}

  /** The folders of the models that are in memory. */
  get loaded(): string[] {
    return this.longestWaitingFirst().flatMap((station) => (station.model ? station.folder : []));
  }

  receive(message: ToEngine): void {
    this.inbox.push(message);
    this.wake();
  }

  private longestWaitingFirst(): Station[] {
    return [...this.stations.values()].sort((a, b) => a.usedAt - b.usedAt);
  }

  private stationOf(folder: string): Station {
    const station = this.stations.get(folder) ?? {
      folder,
      urgent: new Lane(() => URGENT_ROWS, this.send),
      bulk: new Lane(bulkRows, this.send),
      usedAt: 0,
    };
    this.stations.set(folder, station);
    return station;
  }

  private readInbox(): void {
    for (const message of this.inbox.splice(0)) {
      if ('add' in message) {
        for (const each of message.add)
          this.stationOf(each.folder)[each.urgent ? 'urgent' : 'bulk'].add(each);
      } else {
        const ids = new Set(message.cancel);
        for (const { urgent, bulk } of this.stations.values())
          [urgent, bulk].forEach((lane) => lane.cancel(ids));
      }
    }
  }

  private async unload(station: Station): Promise<void> {
    const { model } = station;
    station.model = undefined;
    station.urgent.unload();
    station.bulk.unload();
    await model?.release();
  }

  /** The lane whose turn it is, and the model that must first make room for it. Only urgent work displaces other work. */
  private nextTurn(): { station: Station; lane: Lane; displaced?: Station } | undefined {
    const stations = this.longestWaitingFirst();
    const loaded = stations.filter((station) => station.model);
    const idle = loaded.find((station) => !isBusy(station));
    for (const priority of ['urgent', 'bulk'] as const) {
      const displaced =
        idle ?? (priority === 'urgent' ? loaded.find((each) => !each.urgent.busy) : undefined);
      for (const station of stations.filter((each) => each[priority].busy)) {
        const lane = station[priority];
        if (station.model || loaded.length < this.options.models) return { station, lane };
        if (displaced) return { station, lane, displaced };
      }
    }
    return undefined;
  }

  /** Does one step of work. False if there was none. */
  async turn(): Promise<boolean> {
    this.readInbox();
    for (const station of this.stations.values()) {
      if (!isBusy(station) && performance.now() - station.usedAt >= this.options.idleMs)
        await this.unload(station);
    }
    const { station, lane, displaced } = this.nextTurn() ?? {};
    if (!station || !lane) return false;
    try {
      if (displaced) await this.unload(displaced);
      station.model ??= await Model.load(station.folder);
      await lane.advance(station.model);
    } catch (error) {
      lane.fail(`${station.folder}: ${(error as Error).message}`);
    }
    station.usedAt = performance.now();
    return true;
  }

  async run(): Promise<never> {
    for (;;) {
      if ((await this.turn()) || this.inbox.length > 0) continue;
      await new Promise<void>((resolve) => (this.wake = resolve));
    }
  }
}

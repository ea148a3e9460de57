import type { Logger } from 'pino';
import { type Child, startChild } from '../../child';
import type { EngineOptions, Output, Reply, Request, ToEngine } from './messages';

/** A sentence fails once the engine has died this often while it waited. */
const MOST_CRASHES = 3;

/** An urgent sentence shares its steps with few others, so it takes about this many times as much of the core. */
const URGENT_COST = 6;

const costOf = ({ text, urgent }: Request): number => text.length * (urgent ? URGENT_COST : 1);

interface Pending {
  request: Request;
  signal: AbortSignal;
  crashes: number;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * The models run in a child process, where they cannot block the server and a crash costs nothing. It starts with the
 * first sentence, starts again if it dies, and ends when idle, which gives all its memory back.
 */
export class Engine {
  /** The work that it has yet to do, in characters of a long job. */
  backlog = 0;
  /** How many of its sentences are urgent. */
  urgent = 0;
  /** The models that it has been given since it started. */
  readonly folders = new Set<string>();
  private readonly pending = new Map<number, Pending>();
  private readonly watched = new WeakSet<AbortSignal>();
  private unsent: Request[] = [];
  private child?: Child;
  private idleTimer?: NodeJS.Timeout;
  private lastId = 0;

  constructor(
    private readonly options: EngineOptions,
    private readonly log: Logger,
  ) {}

  async run(sentence: Omit<Request, 'id'>, signal: AbortSignal): Promise<Output> {
    signal.throwIfAborted();
    if (!this.watched.has(signal)) signal.addEventListener('abort', () => this.cancel(signal));
    this.watched.add(signal);
    clearTimeout(this.idleTimer);
    const request = { ...sentence, id: ++this.lastId };
    this.count(request, 1);
    this.folders.add(request.folder);
    return new Promise((resolve, reject) => {
      this.pending.set(request.id, { request, signal, crashes: 0, resolve, reject });
      this.enqueue(request);
    });
  }

  async stop(): Promise<void> {
    const { child } = this;
    clearTimeout(this.idleTimer);
    this.child = undefined;
    this.folders.clear();
    child?.process.kill('SIGKILL');
    await child?.ended;
  }

  private count(request: Request, sign: 1 | -1): void {
    this.backlog += sign * costOf(request);
    if (request.urgent) this.urgent += sign;
  }

  private enqueue(request: Request): void {
    if (this.unsent.push(request) > 1) return;
    setImmediate(() => {
      const add = this.unsent.splice(0).filter(({ id }) => this.pending.has(id));
      if (add.length === 0) return;
      this.child ??= this.start();
      this.send({ add });
    });
  }

  private send(message: ToEngine): void {
    // A message is lost only if the child has died, and then everything pending is sent again.
    this.child?.process.send(message, () => {});
  }

  private take(id: number): Pending | undefined {
    const pending = this.pending.get(id);
    if (pending) this.count(pending.request, -1);
    if (this.pending.delete(id) && this.pending.size === 0) {
      this.idleTimer = setTimeout(() => void this.stop(), this.options.idleMs).unref();
    }
    return pending;
  }

  private cancel(signal: AbortSignal): void {
    const cancel = [...this.pending].flatMap(([id, pending]) => (pending.signal === signal ? id : []));
    for (const id of cancel) this.take(id)!.reject(signal.reason);
    this.send({ cancel });
  }

  private start(): Child {
    const child = startChild('adapters/translator/translate', this.options);
    this.log.info({ enginePid: child.process.pid }, 'the translation engine started');
    child.process.on('message', (replies: Reply[]) => {
      for (const reply of replies) {
        const pending = this.take(reply.id);
        if ('error' in reply) pending?.reject(new Error(reply.error));
        else pending?.resolve(reply);
      }
    });
    void child.ended.then((err) => {
      if (this.child !== child) return;
      this.child = undefined;
      this.unsent = [];
      this.log.warn({ err }, 'the translation engine died');
      for (const [id, pending] of this.pending) {
        if (++pending.crashes < MOST_CRASHES) this.enqueue(pending.request);
        else this.take(id)!.reject(err);
      }
    });
    return child;
  }
}

/** One kind of work. It holds only keys, and may lose them: the database says what is still to do. */
export interface Queue {
  /** Leaves out any key that is waiting or running. */
  add(keys: string[]): Promise<void>;
  /** Takes no more work, and waits for what is running. */
  close(): Promise<void>;
}

export interface QueueOptions {
  name: string;
  concurrency: number;
  /** Never rejects. */
  run(key: string): Promise<void>;
  /** Called once a key that ran can be added again. */
  onReleased(): void;
  /** This process lost its hold on a running key, which another worker may now take. */
  onLost(key: string): void;
}

export interface Queues {
  open(options: QueueOptions): Queue;
  /** Call it after every queue has closed. */
  close(): Promise<void>;
}

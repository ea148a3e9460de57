/** One kind of work. It holds only keys, and may lose them: the database says what is still to do. */
export interface Queue {
  /** Does nothing while the same key is waiting or running. */
  add(key: string): Promise<void>;
  /** Takes no more work, and waits for what is running. */
  close(): Promise<void>;
}

export interface QueueOptions {
  name: string;
  concurrency: number;
  /** Never rejects. */
  run(key: string): Promise<void>;
  /** Called once the key that ran can be added again. */
  onReleased(key: string): void;
}

export type OpenQueue = (options: QueueOptions) => Queue;

import PQueue from 'p-queue';
import type { Queues } from './queue';

export const localQueues: Queues = {
  open({ concurrency, run, onReleased }) {
    const queue = new PQueue({ concurrency });
    const held = new Set<string>();
    return {
      async add(keys) {
        for (const key of keys) {
          if (held.has(key) || queue.isPaused) continue;
          held.add(key);
          void queue.add(async () => {
            await run(key);
            held.delete(key);
            onReleased();
          });
        }
      },
      async close() {
        queue.pause();
        queue.clear();
        await queue.onIdle();
      },
    };
  },
  close: async () => {},
};

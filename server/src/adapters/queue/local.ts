import PQueue from 'p-queue';
import type { OpenQueue } from './queue';

export const localQueue: OpenQueue = ({ concurrency, run, onReleased }) => {
  const queue = new PQueue({ concurrency });
  const held = new Set<string>();
  return {
    async add(key) {
      if (held.has(key) || queue.isPaused) return;
      held.add(key);
      void queue.add(async () => {
        await run(key);
        held.delete(key);
        onReleased(key);
      });
    },
    async close() {
      queue.pause();
      queue.clear();
      await queue.onIdle();
    },
  };
};

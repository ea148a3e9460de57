import { commonText } from '../../constants/common';
import { createStore } from '../../lib/listeners';
import { registerUserService } from '../../lib/userData';
import { Queue } from './queue';
import type { Queued, Write } from './writes';

const writes = createStore<Queued[]>([]);
let queue: Queue | undefined;

registerUserService({
  start: (userId) => (queue = new Queue(userId, writes)).start(),
  stop() {
    queue?.stop();
    queue = undefined;
  },
  unsent: () => writes.get().length,
});

function current(): Queue {
  if (!queue) throw new Error(commonText.signedOut);
  return queue;
}

/** Every chat, board and note write goes through here, online or not. */
export const outbox = {
  get: writes.get,
  subscribe: writes.subscribe,
  /** Resolves once the write is safe on the device. If it rejects, the text must stay where it was typed. */
  add: async (write: Write): Promise<void> => current().add(write),
  /** Keeps text that cannot be sent, as a draft. */
  keep: async (write: Write, refusal: string): Promise<void> => current().add({ ...write, refusal }),
  retry: async ({ refusal, ...write }: Queued): Promise<void> => current().add(write),
  discard: async (id: string): Promise<void> => current().remove(id),
};

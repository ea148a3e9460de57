import { getPriority, setPriority } from 'node:os';
import type { Reply, ToEngine } from './engine/messages';
import { Scheduler } from './engine/scheduler';
import { joinParent } from '../child';

// Behind the API, and ahead of a video's further qualities.
setPriority(Math.min(19, getPriority() + 5));

const replies: Reply[] = [];
const scheduler = new Scheduler(joinParent(), (reply) => {
  if (replies.push(reply) === 1) setImmediate(() => process.send!(replies.splice(0)));
});
process.on('message', (message: ToEngine) => scheduler.receive(message));
await scheduler.run();

import { fileURLToPath } from 'node:url';

export const RELEASES = fileURLToPath(new URL('../fixtures/releases', import.meta.url));

/** What every course file of a kept release holds, and how much of it the unfinished upload has. */
export const FILE = Buffer.from('Week 1: light. Week 2: sugar. 🌿\n');
export const HALF = 10;

/** A reply without its signed links, whose form a later release may change. */
export const lasting = (reply: unknown) =>
  JSON.parse(JSON.stringify(reply, (key, value) => (/url$|ExpiresAt$/i.test(key) ? undefined : value)));

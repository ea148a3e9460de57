import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore } from './listeners';
import { registerUserService, userKey } from './userData';

const subtitles = z.object({
  visible: z.boolean().catch(true),
  /** `null` is each video's own language. */
  lang: z.string().nullable().catch(null),
  size: z.enum(['small', 'medium', 'large', 'largest']).catch('medium'),
  /** Shows the original beneath another language. */
  both: z.boolean().catch(false),
  /** The languages chosen last, latest first. */
  recent: z.array(z.string()).catch([]),
});

const schema = z.object({
  speed: z.number().min(0.5).max(2).catch(1),
  /** A number is the greatest height to play. */
  quality: z.union([z.enum(['auto', 'saver']), z.int()]).catch('auto'),
  subtitles: subtitles.catch(() => subtitles.parse({})),
});

/** How the signed-in user likes to watch on this device. */
export type Preferences = z.output<typeof schema>;

const store = createStore(schema.parse({}));
let key: string | undefined;

export const preferences = {
  get: store.get,
  subscribe: store.subscribe,
  update(change: Partial<Preferences>): void {
    store.set({ ...store.get(), ...change });
    // Where storage refuses, the choice still holds until the app closes.
    if (key) AsyncStorage.setItem(key, JSON.stringify(store.get())).catch(() => undefined);
  },
};

registerUserService({
  async start(userId) {
    const own = (key = userKey(userId, 'preferences'));
    const saved = await AsyncStorage.getItem(own);
    if (key === own) store.set(schema.parse(JSON.parse(saved ?? '{}')));
  },
  stop() {
    key = undefined;
    store.set(schema.parse({}));
  },
});

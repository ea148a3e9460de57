import AsyncStorage from '@react-native-async-storage/async-storage';
import { outboxText } from '../../constants/discussion';
import { userKey } from '../../lib/userData';
import type { Queued } from './writes';

// Each write is a row of its own: no row outgrows what Android can read, and no browser tab overwrites another's.

export const rowPrefix = (userId: string): string => userKey(userId, 'outbox.');

export async function readWrites(userId: string): Promise<Queued[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(rowPrefix(userId)));
  const rows = await AsyncStorage.multiGet(keys);
  return rows.flatMap(([, json]) => (json ? [JSON.parse(json) as Queued] : []));
}

export const isStored = async (userId: string, id: string): Promise<boolean> =>
  (await AsyncStorage.getItem(rowPrefix(userId) + id)) !== null;

export async function storeWrite(userId: string, write: Queued): Promise<void> {
  const store = (): Promise<void> =>
    AsyncStorage.setItem(rowPrefix(userId) + write.id, JSON.stringify(write));
  await store().catch(async () => {
    // What is cached can be fetched again; what the user wrote cannot.
    await AsyncStorage.removeItem(userKey(userId, 'cache'));
    await store().catch(() => Promise.reject(new Error(outboxText.noRoom)));
  });
}

export const forgetWrite = (userId: string, id: string): Promise<void> =>
  AsyncStorage.removeItem(rowPrefix(userId) + id);

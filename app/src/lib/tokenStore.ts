import * as SecureStore from 'expo-secure-store';
import type { Unsubscribe } from './listeners';

const KEY = 'vlm.session';

export const readTokens = (): Promise<string | null> => SecureStore.getItemAsync(KEY);

export const writeTokens = (value: string | null): Promise<void> =>
  value === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, value);

/** Reports writes by another browser tab. A phone runs one copy of the app. */
export const watchTokens =
  (_listener: () => void): Unsubscribe =>
  () => {};

import * as SecureStore from 'expo-secure-store';
import type { Unsubscribe } from './listeners';

const KEY = 'vlm.session';
/** A refresh may finish just after the phone locks. No backup carries the tokens to another phone. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readTokens = (): Promise<string | null> => SecureStore.getItemAsync(KEY);

export const writeTokens = (value: string | null): Promise<void> =>
  value === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, value, options);

/** Reports writes by another browser tab. A phone runs one copy of the app. */
export const watchTokens =
  (_listener: () => void): Unsubscribe =>
  () => {};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

const KEY = 'vlm.server';

/** The web app talks to its own origin. A phone asks, unless the address was built in. */
export const asksForServer = Platform.OS !== 'web';

let address = process.env.EXPO_PUBLIC_SERVER_URL ?? (asksForServer ? '' : location.origin);

/** The whole URL of a path on the server, such as a signed link. A whole URL is returned as it is. */
export const serverUrl = (path = ''): string => (/^https?:/.test(path) ? path : address + path);

/** Resolves to whether this installation knows which server its tokens came from. */
export async function loadServerAddress(): Promise<boolean> {
  const saved = asksForServer ? await AsyncStorage.getItem(KEY) : address;
  address = saved ?? address;
  return saved !== null;
}

export async function saveServerAddress(value: string): Promise<void> {
  address = value;
  await AsyncStorage.setItem(KEY, value);
}

/** The origin in what a person typed or pasted. Without a scheme it is HTTPS, but for a numeric address. */
export function parseServerAddress(typed: string): string | undefined {
  const [, scheme, host] = /^(https?:\/\/)?([^\s/?#@:]+(?::\d+)?)(?:[/?#]\S*)?$/i.exec(typed.trim()) ?? [];
  if (!host) return undefined;
  return ((scheme ?? (/^[\d.:]+$/.test(host) ? 'http://' : 'https://')) + host).toLowerCase();
}

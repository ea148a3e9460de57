import type { Unsubscribe } from './listeners';

const KEY = 'vlm.session';

export const readTokens = async (): Promise<string | null> => localStorage.getItem(KEY);

export async function writeTokens(value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, value);
}

export function watchTokens(listener: () => void): Unsubscribe {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key === KEY || key === null) listener();
  };
  addEventListener('storage', onStorage);
  return () => removeEventListener('storage', onStorage);
}

import type { Unsubscribe } from './listeners';

export function watchOtherTabs(prefix: string, listener: () => void): Unsubscribe {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key === null || key.startsWith(prefix)) listener();
  };
  addEventListener('storage', onStorage);
  return () => removeEventListener('storage', onStorage);
}

export function askBeforeClosing(wouldLose: () => boolean): Unsubscribe {
  const onUnload = (event: Event): void => {
    if (wouldLose()) event.preventDefault();
  };
  addEventListener('beforeunload', onUnload);
  return () => removeEventListener('beforeunload', onUnload);
}

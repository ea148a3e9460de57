import { useSyncExternalStore } from 'react';
import { onlineStore } from '../lib/online';

/** Whether the server can be reached. */
export const useOnline = (): boolean => useSyncExternalStore(onlineStore.subscribe, onlineStore.get);

import { useSyncExternalStore } from 'react';
import { createStore } from '../lib/listeners';
import type { LoadedScreens } from './loadScreens';

const store = createStore<LoadedScreens>({});

// They arrive while the user types a password, and all at once, so that none is missing when the network goes.
import('./signedInScreens').then(
  ({ signedInScreens }) => store.set({ screens: signedInScreens }),
  () => store.set({ retry: () => location.reload() }),
);

export const useSignedInScreens = (): LoadedScreens => useSyncExternalStore(store.subscribe, store.get);

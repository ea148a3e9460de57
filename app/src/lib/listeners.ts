export type Unsubscribe = () => void;

/** One function that ends all of these subscriptions. */
export const together =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach((stop) => stop());

interface Signal<T> {
  subscribe(listener: (value: T) => void): Unsubscribe;
  emit(value: T): void;
}

export function createSignal<T = void>(): Signal<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}

/** A value outside React. Read it in a component with `useSyncExternalStore(store.subscribe, store.get)`. */
export interface Store<T> {
  get(): T;
  set(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

export function createStore<T>(current: T): Store<T> {
  const { subscribe, emit } = createSignal<T>();
  return {
    subscribe,
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      emit(value);
    },
  };
}

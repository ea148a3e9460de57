import { Keyboard } from 'react-native';
import type { Store } from './listeners';

/** Whether a phone's keyboard takes up part of the screen. */
export const keyboardStore: Omit<Store<boolean>, 'set'> = {
  get: () => Keyboard.isVisible(),
  subscribe(listener) {
    const watches = [
      Keyboard.addListener('keyboardDidShow', () => listener(true)),
      Keyboard.addListener('keyboardDidHide', () => listener(false)),
    ];
    return () => watches.forEach((watch) => watch.remove());
  },
};

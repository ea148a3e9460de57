import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { enterFullScreen } from '../lib/fullScreen';
import { watchKeys } from '../lib/keys';

export interface FullScreen {
  on: boolean;
  toggle(): void;
}

/** The player fills the screen when asked to, and by itself on a phone that is turned on its side. */
export function useFullScreen(possible: boolean): FullScreen {
  const { width, height } = useWindowDimensions();
  const shown = useIsFocused() && possible;
  const sideways = width > height && height < 500 && width < 1000;
  const [asked, setAsked] = useState(false);
  const [declined, setDeclined] = useState(false);

  useEffect(() => {
    if (!sideways) setDeclined(false);
  }, [sideways]);
  useEffect(() => {
    if (!shown) return setAsked(false);
    if (!asked) return;
    return enterFullScreen(() => {
      setAsked(false);
      setDeclined(true);
    });
  }, [asked, shown]);

  const on = shown && (asked || (sideways && !declined));
  return {
    on,
    toggle() {
      setAsked(!on);
      setDeclined(on && sideways);
    },
  };
}

/** Runs the action of a pressed key, while this screen is in front and nobody is typing. */
export function useShortcuts(actions: Record<string, (() => void) | undefined>): void {
  const focused = useIsFocused();
  const latest = useRef(actions);
  latest.current = actions;
  useEffect(() => {
    if (!focused) return;
    return watchKeys((key) => {
      const action = latest.current[key];
      action?.();
      return !!action;
    });
  }, [focused]);
}

/** Whether a phone's keyboard takes up part of the screen. */
export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const watches = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, []);
  return open;
}

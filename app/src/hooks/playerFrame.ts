import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { enterFullScreen, isHandheld } from '../lib/fullScreen';
import { keyboardStore } from '../lib/keyboard';
import { watchKeys } from '../lib/keys';
import { sizes, space } from '../lib/tokens';

export interface FullScreen {
  on: boolean;
  toggle(): void;
}

/** The player fills the screen when asked to, and by itself on a phone that is turned on its side. */
export function useFullScreen(possible: boolean): FullScreen {
  const { width, height } = useWindowDimensions();
  const shown = useIsFocused() && possible;
  const sideways = isHandheld() && width > height && height < 500 && width < 1000;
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

interface PlayerLayout {
  /** The transcript is beside the picture, and not beneath it. */
  beside: boolean;
  /** The buttons do not fit beneath the picture. */
  short: boolean;
  /** Too little would be left for the transcript, so the page scrolls. */
  cramped: boolean;
  stageWidth: number;
}

/** How the picture and the transcript share the window. The picture takes what its height allows. */
export function usePlayerLayout(controlsHeight: number): PlayerLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const beside = width > height && width >= 640;
  const short = height < 500;
  const around = sizes.header + controlsHeight + 2 * space.md + (short ? 0 : sizes.touch + space.ms);
  const inner = Math.min(width, sizes.wide + 2 * space.md) - 2 * space.md;
  const byHeight = ((beside ? height - around : height * 0.4) * 16) / 9;
  const byWidth = beside ? inner - space.md - Math.min(380, inner * 0.4) : inner;
  const stageWidth = Math.min(byWidth, Math.max(340, byHeight));
  return { beside, short, cramped: !beside && height / fontScale < 600, stageWidth };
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
export const useKeyboardOpen = (): boolean =>
  useSyncExternalStore(keyboardStore.subscribe, keyboardStore.get);

import type { Unsubscribe } from './listeners';

type Lockable = ScreenOrientation & { lock?(orientation: 'landscape'): Promise<void> };

/** The whole page goes full screen, as sheets render outside the player. Where that is refused, the player still fills the window. */
export function enterFullScreen(onLeft: () => void): Unsubscribe {
  const onChange = (): void => void (document.fullscreenElement || onLeft());
  document.addEventListener('fullscreenchange', onChange);
  document.documentElement
    .requestFullscreen?.()
    .then(() => (screen.orientation as Lockable).lock?.('landscape'))
    .catch(() => undefined);
  return () => {
    document.removeEventListener('fullscreenchange', onChange);
    if (document.fullscreenElement) void document.exitFullscreen();
  };
}

/** A zoomed or small window on a desktop has the size of a phone on its side, but not its touch screen. */
export const isHandheld = (): boolean => matchMedia('(pointer: coarse)').matches;

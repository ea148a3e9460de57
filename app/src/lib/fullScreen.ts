import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { BackHandler } from 'react-native';
import type { Unsubscribe } from './listeners';

const ignore = (): void => undefined;

/** The system's own full screen would hide our subtitles, so the player fills the screen and the screen turns. */
export function enterFullScreen(onLeft: () => void): Unsubscribe {
  lockAsync(OrientationLock.LANDSCAPE).catch(ignore);
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onLeft();
    return true;
  });
  return () => {
    back.remove();
    unlockAsync().catch(ignore);
  };
}

export const isHandheld = (): boolean => true;

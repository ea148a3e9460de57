import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from './listeners';

// Left alone, NetInfo would probe a Google host. We ask our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Reports that the device joined or left a network. */
export const watchNetwork = (listener: () => void): Unsubscribe => NetInfo.addEventListener(listener);

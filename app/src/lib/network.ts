import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from './listeners';

// Left alone, NetInfo would probe a Google host. We ask our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Reports that the device joined or left a network. */
export function watchNetwork(listener: () => void): Unsubscribe {
  let last: string | undefined;
  // Android also reports each change in the signal's strength.
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (network !== last) listener();
    last = network;
  });
}

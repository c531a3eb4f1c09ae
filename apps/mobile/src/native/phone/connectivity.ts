import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../device';

export function createConnectivity(): Connectivity {
  // Left to itself, NetInfo polls a Google address. This must come before any other use.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let online = true;

  // Without the polling, `isInternetReachable` is always false on iOS.
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = online;
    online = isConnected !== false;
    if (online !== wasOnline) listeners.forEach(listener => listener());
  });

  return {
    isOnline: () => online,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };
}

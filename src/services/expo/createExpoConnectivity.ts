import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../interfaces/device';

export function createExpoConnectivity(): Connectivity {
  // By default the library polls a Google URL. Without the poll `isInternetReachable` is always
  // false on iOS, so only the link state is used, and a request's own failure covers the rest.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

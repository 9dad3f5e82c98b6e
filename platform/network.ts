import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/types/platform';

export function createNetwork(): Network {
  // On iOS the default reachability check polls a Google server. The app contacts only its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown. Trying the server is then the better guess.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

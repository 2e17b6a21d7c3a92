import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../network';

export function createNetwork(): Network {
  // The reachability probe contacts a third party, and says nothing about the API's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // An unknown state (null) counts as online, so that requests are attempted.
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    onChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Connectivity } from './connectivity';

export const deviceConnectivity: Connectivity = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  subscribeToReconnect(listener) {
    let wasReachable = false;
    const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
      // Android repeats the event whenever a capability of the same network changes.
      if (isInternetReachable && !wasReachable) listener();
      wasReachable = isInternetReachable;
    });
    return () => subscription.remove();
  },
};

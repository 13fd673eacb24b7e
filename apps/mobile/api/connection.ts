import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { SECOND_MS } from '@voucher/core';
import { AppState } from 'react-native';
import { API_URL } from '@/constants/apiUrl';

/** Tells the query cache when the server can be reached, and when the app is in front. */
export function watchConnection(): void {
  // Left to itself, netinfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityShortTimeout: 2 * SECOND_MS,
    reachabilityLongTimeout: 30 * SECOND_MS,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    // Reachability is null until the first probe ends, which must not read as offline.
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // netinfo misses changes that happen while the app is in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}

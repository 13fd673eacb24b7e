import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@voucher/core';

interface Polling {
  refetchInterval: (query: { state: { data: unknown } }) => number | false;
  subscribed: boolean;
}

/** Query options that poll while the screen is in view, and read afresh on coming back to it. */
export function usePolling(intervalMs = 2 * SECOND_MS): Polling {
  return {
    // Polling after a failed first load would flash between the error and the skeleton.
    refetchInterval: ({ state }) => state.data !== undefined && intervalMs,
    subscribed: useIsFocused(),
  };
}

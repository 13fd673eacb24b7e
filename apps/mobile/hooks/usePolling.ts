import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@voucher/core';

/** Query options that poll while the screen is in view, and read afresh on coming back to it. */
export function usePolling(intervalMs = 2 * SECOND_MS): {
  refetchInterval: number;
  subscribed: boolean;
} {
  return { refetchInterval: intervalMs, subscribed: useIsFocused() };
}

import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** The spinner shows only for a pull, never for polling. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      // Offline, a query waits for the network, and the spinner would wait with it.
      if (!refresh || !onlineManager.isOnline()) return;
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}

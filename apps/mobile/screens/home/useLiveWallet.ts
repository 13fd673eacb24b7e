import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Wallet } from '@voucher/core/api';
import { useEffect, useRef } from 'react';
import { walletQuery } from '@/api/wallet';
import { usePolling } from '@/hooks/usePolling';

/** Only the wallet polls. When it changes, a gift or a card payment has come, so all else reloads. */
export function useLiveWallet(): UseQueryResult<Wallet> {
  const queryClient = useQueryClient();
  const wallet = useQuery({ ...walletQuery, ...usePolling() });
  const shown = useRef(wallet.data);

  useEffect(() => {
    // An equal reply keeps its identity, so this runs only on a real change.
    if (shown.current && shown.current !== wallet.data)
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== walletQuery.queryKey[0],
      });
    shown.current = wallet.data;
  }, [queryClient, wallet.data]);

  return wallet;
}

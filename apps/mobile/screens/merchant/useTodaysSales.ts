import type { UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS } from '@voucher/core';
import type { Sale, TodaysSales } from '@voucher/core/api';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/client';
import { refreshMerchants, useMerchantQuery } from '@/api/merchants';
import { showToast } from '@/components';
import { useOnline } from '@/hooks/useOnline';
import { haptics } from '@/services/haptics';

const POLL_MS = 1.5 * SECOND_MS;

/** Keeps today's sales live, and signals each new payment. */
export function useTodaysSales(
  id: string,
  { withToast }: { withToast: boolean },
): UseQueryResult<TodaysSales> {
  const { t } = useTranslation();
  const today = useMerchantQuery('GET /me/merchants/:id/today', id, POLL_MS);
  const { data, error } = today;
  const seen = useRef<TodaysSales>(undefined);

  const signal = useEffectEvent(({ amount }: Sale) => {
    haptics.success();
    if (withToast) showToast(t('merchant.today.newSale', { amount }));
  });

  useEffect(() => {
    const before = seen.current;
    seen.current = data;
    if (!before || !data || before === data) return;
    void refreshMerchants('GET /me/merchants/:id/sales');
    const newest = data.latest;
    if (newest?.status === 'Approved' && newest.id !== before.latest?.id) signal(newest);
  }, [data]);

  // The user was removed or the shop suspended: reading the user's shops again closes the mode.
  const isShutOut = isRefusal(error);
  useEffect(() => {
    if (isShutOut) void refreshMerchants();
  }, [isShutOut]);

  return today;
}

/** False once the sales have stopped arriving. */
export function useIsLive(today: UseQueryResult<TodaysSales>): boolean {
  return useOnline() && !today.error;
}

import { useQuery } from '@tanstack/react-query';
import { MAX_WRONG_TRIES, SECOND_MS } from '@voucher/core';
import { useTranslation } from 'react-i18next';
import { meQuery } from '@/api/me';

const LOCK_POLL_MS = 5 * SECOND_MS;

interface Tries {
  lockedUntil: string | null;
  /** Set once a try has been wrong. */
  warning: string | null;
}

/** The server says when a lock is over, since the phone's clock may be wrong. */
export function useTries(): Tries {
  const { t } = useTranslation();
  const { data: me } = useQuery({
    ...meQuery,
    refetchInterval: ({ state }) => (state.data?.lockedUntil ? LOCK_POLL_MS : false),
  });
  const triesLeft = me?.triesLeft ?? MAX_WRONG_TRIES;
  return {
    lockedUntil: me?.lockedUntil ?? null,
    warning:
      triesLeft < MAX_WRONG_TRIES ? t('authMethods.prompt.triesLeft', { count: triesLeft }) : null,
  };
}

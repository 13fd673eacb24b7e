import { checkResetAllowance } from '@voucher/core';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';

interface ResetLimit {
  /** States the limit, when it allows less than `availableWon`. */
  hint: string | null;
  /** States it, when `amountWon` is over it. */
  error: string | null;
}

/** The limit on payments and gifts that follows a password reset, in words for an amount step. */
export function useResetLimit(amountWon: number, availableWon: number): ResetLimit {
  const { t } = useTranslation();
  const allowance = useMe().data?.resetAllowance ?? null;
  const noteAbove = (won: number): string | null => {
    const refusal = checkResetAllowance(allowance, won);
    return refusal && t('common.amount.afterReset', { replace: refusal.details });
  };
  return { hint: noteAbove(availableWon), error: noteAbove(amountWon) };
}

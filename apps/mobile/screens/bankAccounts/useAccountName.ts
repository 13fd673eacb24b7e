import { bankName } from '@voucher/core';
import type { AccountLabel } from '@voucher/core/api';
import { useLanguage } from '@/stores/language';

/** Names an account by its bank and mask: 신한은행 ****5678. */
export function useAccountName(): (account: AccountLabel) => string {
  const language = useLanguage();
  return ({ bankCode, maskedNumber }) => `${bankName(bankCode, language)} ${maskedNumber}`;
}

import { SECOND_MS, bankName, type Language } from '@voucher/core';
import type { Settlement } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components';
import type { Formats } from '@/utils/format';

export const SETTLEMENT_POLL_MS = 5 * SECOND_MS;

export function periodText({ periodStart, periodEnd }: Settlement, format: Formats): string {
  return [...new Set([periodStart, periodEnd])].map(format.day).join(' ~ ');
}

export function accountText(
  account: NonNullable<Settlement['account']>,
  language: Language,
): string {
  return `${bankName(account.bankCode, language)} ${account.maskedNumber}`;
}

export function SettlementBadge({ settlement }: { settlement: Settlement }): ReactElement {
  const { t } = useTranslation();
  const { status, needsAccount } = settlement;
  if (needsAccount)
    return <StatusBadge tone="danger" label={t('merchant.settlements.needsAccount')} />;
  return (
    <StatusBadge
      tone={status === 'Paid' ? 'success' : 'warning'}
      label={t(`merchant.settlements.status.${status}`)}
    />
  );
}

import { bankName } from '@voucher/core';
import type { BankAccount } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components';
import { useLanguage } from '@/stores/language';
import { BankMark } from './BankMark';
import { useAccountName } from './useAccountName';

interface AccountRow {
  leading: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** What a list row or a choice row shows of an account. */
export function useAccountRow(): (account: BankAccount) => AccountRow {
  const { t } = useTranslation();
  const language = useLanguage();
  const nameOf = useAccountName();
  return (account) => ({
    leading: <BankMark bankCode={account.bankCode} />,
    title: account.nickname ?? bankName(account.bankCode, language),
    subtitle: account.nickname ? nameOf(account) : account.maskedNumber,
    children: account.verified ? (
      account.isDefault && <StatusBadge tone="info" label={t('bankAccounts.default')} />
    ) : (
      <StatusBadge tone="danger" label={t('bankAccounts.closed')} />
    ),
  });
}

import { useQuery } from '@tanstack/react-query';
import { MAX_BANK_ACCOUNTS } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bankAccountsQuery } from '@/api/bankAccounts';
import type { ScreenProps } from '@/app/routes';
import {
  Card,
  EmptyState,
  ListRow,
  OfflineBanner,
  QueryView,
  Screen,
  Section,
  Text,
} from '@/components';
import { AccountSheet } from './AccountSheet';
import { AddAccountButton } from './AddAccountButton';
import { useAccountRow } from './useAccountRow';

export function BankAccountsScreen({ navigation }: ScreenProps<'BankAccounts'>): ReactElement {
  const { t } = useTranslation();
  const rowOf = useAccountRow();
  const query = useQuery(bankAccountsQuery);
  const [openId, setOpenId] = useState<string>();
  const opened = query.data?.find(({ id }) => id === openId);

  return (
    <Screen
      title={t('bankAccounts.title')}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <AddAccountButton
            accountCount={query.data.length}
            onPress={() => navigation.navigate('AddBankAccount')}
          />
        )
      }
    >
      <OfflineBanner query={query} />
      <QueryView query={query}>
        {(accounts) =>
          accounts.length === 0 ? (
            <EmptyState
              icon="business-outline"
              title={t('bankAccounts.empty.title')}
              body={t('bankAccounts.empty.body', { limit: MAX_BANK_ACCOUNTS })}
            />
          ) : (
            <Section
              title={t('bankAccounts.count', { number: accounts.length, limit: MAX_BANK_ACCOUNTS })}
            >
              <Text color="secondary">{t('bankAccounts.listHint')}</Text>
              <Card flush>
                {accounts.map((account) => (
                  <ListRow
                    key={account.id}
                    {...rowOf(account)}
                    onPress={() => setOpenId(account.id)}
                  />
                ))}
              </Card>
            </Section>
          )
        }
      </QueryView>
      {opened && <AccountSheet account={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

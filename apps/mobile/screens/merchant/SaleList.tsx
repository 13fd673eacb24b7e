import { useNavigation } from '@react-navigation/native';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page, Sale } from '@voucher/core/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, PagedList, StatusBadge, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';

interface SaleListProps {
  query: UseInfiniteQueryResult<InfiniteData<Page<Sale>>>;
  header: ReactNode;
}

export function SaleList({ query, header }: SaleListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <PagedList
      query={query}
      header={header}
      groupBy={(sale) => format.day(sale.approvedAt)}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('merchant.sales.empty')}
          body={t('merchant.sales.emptyBody')}
        />
      }
      renderItem={({ id, approvedAt, channel, amount, status }) => (
        <ListRow
          title={format.time(approvedAt)}
          subtitle={t(`merchant.sales.channels.${channel}`)}
          value={
            <Text variant="title" color={status === 'Cancelled' ? 'faint' : 'text'}>
              {format.won(amount)}
            </Text>
          }
          onPress={() => navigation.navigate('SaleDetail', { id })}
        >
          {status === 'Cancelled' && (
            <StatusBadge tone="neutral" label={t('merchant.sales.cancelled')} />
          )}
        </ListRow>
      )}
    />
  );
}

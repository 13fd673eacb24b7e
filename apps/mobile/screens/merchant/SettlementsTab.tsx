import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMerchantPages } from '@/api/merchants';
import { EmptyState, ListRow, PagedList, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { PayoutAccount } from './PayoutAccount';
import { SETTLEMENT_POLL_MS, SettlementBadge, periodText } from './settlementParts';

export function SettlementsTab({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useMerchantPages('GET /me/merchants/:id/settlements', id, SETTLEMENT_POLL_MS)}
      header={<PayoutAccount id={id} />}
      groupBy={(settlement) => format.month(settlement.periodEnd)}
      empty={
        <EmptyState
          icon="cash-outline"
          title={t('merchant.settlements.empty')}
          body={t('merchant.settlements.emptyBody')}
        />
      }
      renderItem={(settlement) => (
        <ListRow
          title={periodText(settlement, format)}
          value={<Text variant="title">{format.won(settlement.netPaid)}</Text>}
          onPress={() => navigation.navigate('SettlementDetail', { id: settlement.id })}
        >
          <SettlementBadge settlement={settlement} />
        </ListRow>
      )}
    />
  );
}

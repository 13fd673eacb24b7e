import type { Settlement } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMerchantPages, useMerchantQuery } from '@/api/merchants';
import type { ScreenProps } from '@/app/routes';
import { Banner, Card, DetailRows, Divider, QueryView, Screen, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/stores/language';
import { PayoutAccount } from './PayoutAccount';
import { SaleList } from './SaleList';
import { SETTLEMENT_POLL_MS, SettlementBadge, accountText, periodText } from './settlementParts';

export function SettlementDetailScreen({ route }: ScreenProps<'SettlementDetail'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useMerchantQuery('GET /settlements/:id', id, SETTLEMENT_POLL_MS);
  const sales = useMerchantPages('GET /settlements/:id/sales', id);
  return (
    <Screen title={t('merchant.settlements.detail')} scroll={!query.data}>
      <QueryView query={query}>
        {(settlement) => <SaleList query={sales} header={<Summary settlement={settlement} />} />}
      </QueryView>
    </Screen>
  );
}

function Summary({ settlement }: { settlement: Settlement }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { account, paidAt } = settlement;
  return (
    <>
      <Card>
        <SettlementBadge settlement={settlement} />
        <Text variant="figure">{format.won(settlement.netPaid)}</Text>
        <Divider />
        <DetailRows
          rows={[
            { label: t('merchant.settlements.period'), value: periodText(settlement, format) },
            { label: t('merchant.settlements.gross'), value: format.won(settlement.grossSales) },
            { label: t('merchant.settlements.fees'), value: format.won(settlement.fees) },
            account && {
              label: t('merchant.settlements.account'),
              value: accountText(account, language),
            },
            paidAt !== null && {
              label: t('merchant.settlements.paidAt'),
              value: format.dateTime(paidAt),
            },
          ]}
        />
      </Card>
      {settlement.needsAccount && (
        <>
          <Banner tone="warning" body={t('merchant.settlements.needsAccountBody')} />
          <PayoutAccount id={settlement.merchantId} />
        </>
      )}
      <Text variant="title" heading={2}>
        {t('merchant.settlements.sales', { count: settlement.paymentCount })}
      </Text>
    </>
  );
}

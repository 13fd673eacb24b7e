import type { Sale } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMerchantQuery } from '@/api/merchants';
import type { ScreenProps } from '@/app/routes';
import {
  Card,
  DetailRows,
  Divider,
  OfflineBanner,
  QueryView,
  Reference,
  Screen,
  StatusBadge,
  Text,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useMoneyAction } from '@/hooks/useMoneyAction';
import { MoneyButton } from '@/screens/confirmation/MoneyButton';

export function SaleDetailScreen({ route }: ScreenProps<'SaleDetail'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useMerchantQuery('GET /sales/:id', id);
  const cancel = useMoneyAction('POST /sales/:id/cancel', 'SaleDetail');
  const sale = cancel.record ?? query.data;

  return (
    <Screen
      title={t('merchant.sales.detail')}
      footer={
        sale?.cancellable && (
          <MoneyButton
            action={cancel}
            variant="danger"
            label={t('merchant.sales.cancel')}
            onPress={() =>
              cancel.start(
                { params: { id }, body: { expectedAmount: sale.amount } },
                {
                  title: t('merchant.sales.cancel'),
                  amount: sale.amount,
                  detail: t('merchant.sales.cancelDetail'),
                },
              )
            }
          />
        )
      }
    >
      <OfflineBanner query={query} />
      <QueryView query={query}>{(read) => <SaleCard sale={sale ?? read} />}</QueryView>
    </Screen>
  );
}

function SaleCard({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isPaid = sale.status === 'Approved';
  return (
    <>
      <Card>
        <StatusBadge
          tone={isPaid ? 'success' : 'neutral'}
          label={t(isPaid ? 'merchant.sales.paid' : 'merchant.sales.cancelled')}
        />
        <Text variant="figure">{format.won(sale.amount)}</Text>
        <Divider />
        <DetailRows
          rows={[
            { label: t('merchant.sales.price'), value: format.won(sale.price) },
            sale.promoDiscount > 0 && {
              label: t('merchant.sales.discount'),
              value: `−${format.won(sale.promoDiscount)}`,
            },
            {
              label: t('merchant.sales.channel'),
              value: t(`merchant.sales.channels.${sale.channel}`),
            },
            { label: t('merchant.sales.approvedAt'), value: format.dateTime(sale.approvedAt) },
            sale.endedAt !== null && {
              label: t('merchant.sales.cancelledAt'),
              value: format.dateTime(sale.endedAt),
            },
          ]}
        />
        <Divider />
        <Reference value={sale.id} />
      </Card>
      {isPaid && <Text color="secondary">{t('merchant.sales.cancelRule')}</Text>}
    </>
  );
}

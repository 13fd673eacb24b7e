import type { UseQueryResult } from '@tanstack/react-query';
import type { Sale, TodaysSales } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, DetailRows, Text } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, space, tones } from '@/theme';
import { useIsLive } from './useTodaysSales';

export function TodayCard({ query }: { query: UseQueryResult<TodaysSales> }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isLive = useIsLive(query);
  const today = query.data;
  if (!today) return null;
  return (
    <Card>
      {today.latest ? (
        <LatestSale sale={today.latest} isNew={isLive && today.latestIsNew} />
      ) : (
        isLive && <Text color="secondary">{t('merchant.today.waiting')}</Text>
      )}
      <DetailRows
        rows={[
          {
            label: `${t('merchant.today.title')} · ${t('merchant.today.count', { count: today.count })}`,
            value: format.won(today.total),
            strong: true,
          },
        ]}
      />
    </Card>
  );
}

/** Large enough to read across a stall, and green only while new, so an old payment cannot pass for this one. */
function LatestSale({ sale, isNew }: { sale: Sale; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCancelled = sale.status === 'Cancelled';
  const state = isCancelled ? 'lastCancelled' : isNew ? 'justPaid' : 'lastPaid';
  const { tint, text } = tones[state === 'justPaid' ? 'success' : 'neutral'];
  useAnnouncement(
    state === 'justPaid' ? t('merchant.today.newSale', { amount: sale.amount }) : null,
  );

  return (
    <View role="status" style={[styles.sale, { backgroundColor: colors[tint] }]}>
      <Text
        variant="label"
        color={text}
        center
      >{`${t(`merchant.today.${state}`)} · ${format.time(sale.approvedAt)}`}</Text>
      <Text
        variant="giant"
        color={isCancelled ? 'faint' : 'text'}
        center
        style={isCancelled && styles.struck}
      >
        {format.won(sale.amount)}
      </Text>
      {sale.promoDiscount > 0 && (
        <Text color={text} center>
          {t('merchant.today.withDiscount', { price: sale.price, discount: sale.promoDiscount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sale: {
    marginTop: -space.sm,
    marginHorizontal: -space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
  },
  struck: { textDecorationLine: 'line-through' },
});

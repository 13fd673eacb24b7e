import { refundThreshold } from '@voucher/core';
import type { TopUp } from '@voucher/core/api';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, DetailRows, Divider, ProgressBar, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { POLICY_FIGURES } from './Policy';

/** What the user can do with the rest of a top-up, or what stands in the way. */
function outlook(t: TFunction, topUp: TopUp): { title: string; notes: (string | false)[] } {
  const { action, spendingToRefund, usedAmount, reservedAmount, leftAmount } = topUp;
  const deadline = { ...POLICY_FIGURES, at: topUp.cancelDeadline };
  const reserved = reservedAmount > 0 && t('topUps.detail.reserved', { amount: reservedAmount });

  if (action)
    return {
      title: t(`topUps.${action.kind}.available`, { amount: action.amount }),
      notes: [
        action.kind === 'cancel'
          ? t('topUps.detail.cancelUntil', deadline)
          : t('topUps.detail.noDeadline'),
      ],
    };
  if (leftAmount === 0) return { title: t('topUps.detail.nothingLeft'), notes: [reserved] };
  if (spendingToRefund === null) return { title: t('topUps.detail.spendOnly'), notes: [reserved] };

  const fromThis = refundThreshold(topUp.faceAmount) - usedAmount + reservedAmount;
  return {
    title: t('topUps.detail.spendMore', { amount: spendingToRefund }),
    notes: [
      spendingToRefund > fromThis &&
        t('topUps.detail.spentFirst', { amount: spendingToRefund - fromThis }),
      reserved,
      leftAmount === topUp.faceAmount && t('topUps.detail.cancelEnded', deadline),
    ],
  };
}

export function UsageCard({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { faceAmount, usedAmount, refundedAmount, leftAmount } = topUp;
  const { title, notes } = outlook(t, topUp);

  return (
    <Card>
      <DetailRows
        rows={[
          { label: t('topUps.usage.used'), value: format.won(usedAmount), color: 'deep' },
          refundedAmount > 0 && {
            label: t('topUps.usage.refunded'),
            value: format.won(refundedAmount),
          },
          { label: t('topUps.usage.left'), value: format.won(leftAmount), strong: true },
        ]}
      />
      <View style={styles.bar}>
        <ProgressBar
          label={t('topUps.usage.bar', { used: usedAmount, face: faceAmount })}
          fraction={usedAmount / faceAmount}
          mark={POLICY_FIGURES.share}
        />
        <Text variant="caption" color="secondary" center style={styles.mark}>
          {t('topUps.usage.mark', { ...POLICY_FIGURES, amount: refundThreshold(faceAmount) })}
        </Text>
      </View>
      <Divider />
      <View style={styles.outlook}>
        <Text variant="label">{title}</Text>
        {notes.map(
          (note) =>
            note && (
              <Text key={note} color="secondary">
                {note}
              </Text>
            ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingTop: space.xs },
  // Centres the caption under the mark.
  mark: { marginLeft: `${(2 * POLICY_FIGURES.share - 1) * 100}%` },
  outlook: { gap: space.xs },
});

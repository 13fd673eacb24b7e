import type { TopUp } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRows, Divider, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';

interface RefundBreakdownProps {
  topUp: Pick<
    TopUp,
    'faceAmount' | 'usedAmount' | 'refundedAmount' | 'leftAmount' | 'discountRate'
  >;
  /** What goes back to the bank. */
  amount: number;
}

export function RefundBreakdown({ topUp, amount }: RefundBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { faceAmount, usedAmount, refundedAmount, leftAmount, discountRate } = topUp;
  const less = (label: string, won: number): { label: string; value: string } | false =>
    won > 0 && { label, value: `−${format.won(won)}` };

  return (
    <Card>
      <DetailRows
        rows={[
          { label: t('topUps.faceAmount'), value: format.won(faceAmount) },
          less(t('topUps.usage.used'), usedAmount),
          less(t('topUps.usage.refunded'), refundedAmount),
          leftAmount < faceAmount && {
            label: t('topUps.usage.left'),
            value: format.won(leftAmount),
          },
          less(t('topUps.request.discountBack', { rate: discountRate }), leftAmount - amount),
        ]}
      />
      <Divider />
      <DetailRows
        rows={[{ label: t('topUps.request.paidBack'), value: format.won(amount), strong: true }]}
      />
      <Text variant="caption" color="faint">
        {t('topUps.request.whyLess')}
      </Text>
    </Card>
  );
}

import { useQuery } from '@tanstack/react-query';
import type { Payment } from '@voucher/core/api';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { paymentQuery } from '@/api/payments';
import { ResultView } from '@/components';
import { usePolling } from '@/hooks/usePolling';
import { haptics } from '@/services/haptics';
import { useReceipt } from './useReceipt';

interface PaymentResultProps {
  payment: Payment;
  onDone: () => void;
}

/** The screen that the customer shows to the stallholder. It follows a release or a cancel live. */
export function PaymentResult({ payment: made, onDone }: PaymentResultProps): ReactElement {
  const { t } = useTranslation();
  const { data: payment = made } = useQuery({
    ...paymentQuery(made.id),
    ...usePolling(),
    initialData: made,
  });
  const { tone, headline, explanation, rows } = useReceipt(payment);
  const isPaid = payment.status === 'Approved';
  useEffect(() => (isPaid ? haptics.success() : haptics.error()), [isPaid]);

  return (
    <ResultView
      tone={tone}
      title={headline}
      subject={payment.merchantName}
      amount={payment.amount}
      body={explanation}
      rows={rows}
      reference={payment.id}
      share={isPaid}
      action={{ label: t('common.done'), onPress: onDone }}
    />
  );
}

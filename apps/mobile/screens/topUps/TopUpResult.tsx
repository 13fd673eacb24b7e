import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { TopUp } from '@voucher/core/api';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopUp } from '@/api/topUps';
import { walletQuery } from '@/api/wallet';
import { goToTab } from '@/app/navigation';
import { ResultView } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useAccountName } from '@/screens/bankAccounts/useAccountName';
import { POLICY_FIGURES } from './Policy';
import { usePriceRows } from './usePriceRows';

interface TopUpResultProps {
  record: TopUp;
  onRetry: () => void;
  onEdit: () => void;
}

/** Follows the record, so a top-up that is pending or held turns into its receipt by itself. */
export function TopUpResult({ record, onRetry, onEdit }: TopUpResultProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const topUp = useTopUp(record.id).data ?? record;
  const { data: wallet, refetch, isFetching } = useQuery(walletQuery);
  const price = usePriceRows(topUp);
  const account = { label: t('topUps.fromAccount'), value: useAccountName()(topUp.account) };
  const { id, status, faceAmount, failureReason, cancelDeadline } = topUp;
  useEffect(() => void refetch(), [status, refetch]);

  if (failureReason)
    return (
      <ResultView
        tone="danger"
        title={t('topUps.result.failed')}
        body={`${t(`topUps.failure.${failureReason}`)} ${t('topUps.result.notCharged')}`}
        rows={[price.face, account]}
        action={
          failureReason === 'closedAccount'
            ? { label: t('topUps.result.otherAccount'), onPress: onEdit }
            : { label: t('common.retry'), onPress: onRetry }
        }
        secondaryAction={
          failureReason === 'closedAccount'
            ? undefined
            : { label: t('topUps.result.edit'), onPress: onEdit }
        }
      />
    );

  const common = {
    amount: faceAmount,
    reference: id,
    action: { label: t('common.goHome'), onPress: () => goToTab('Home') },
    secondaryAction: {
      label: t('topUps.result.details'),
      onPress: () => navigation.dispatch(StackActions.replace('TopUpDetail', { id })),
    },
  };
  if (status === 'Pending' || status === 'Held')
    return (
      <ResultView
        {...common}
        tone="warning"
        title={t(`topUps.waiting.${status}.title`)}
        body={t(`topUps.waiting.${status}.body`)}
        rows={[price.discount, price.charge, account]}
      />
    );

  return (
    <ResultView
      {...common}
      share
      tone="success"
      title={t('topUps.result.done')}
      body={
        cancelDeadline
          ? t('topUps.detail.cancelUntil', { ...POLICY_FIGURES, at: cancelDeadline })
          : undefined
      }
      rows={[
        price.discount,
        price.charge,
        account,
        { label: t('topUps.date'), value: format.dateTime(topUp.createdAt) },
        wallet &&
          !isFetching && { label: t('topUps.result.balance'), value: format.won(wallet.balance) },
      ]}
    />
  );
}

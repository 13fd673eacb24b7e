import {
  TOP_UP_STEP_WON,
  chargeFor,
  checkTopUpAmount,
  fractionToBps,
  monthlyRoom,
} from '@voucher/core';
import type { Wallet } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry, Card, DetailRows, EmptyState } from '@/components';
import { errorText } from '@/locales/errorText';
import { usePriceRows } from './usePriceRows';

interface TopUpAmountProps {
  wallet: Wallet;
  value: number;
  onChange: (faceAmount: number) => void;
}

export function TopUpAmount({ wallet, value, onChange }: TopUpAmountProps): ReactElement {
  const { t } = useTranslation();
  const { discountRate, monthTopUp, monthlyLimit } = wallet;
  const rows = usePriceRows({
    faceAmount: value,
    discountRate,
    chargedAmount: chargeFor(value, fractionToBps(discountRate)),
  });
  const room = monthlyRoom(monthTopUp);

  if (room === 0)
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('topUps.enter.noRoom')}
        body={t('topUps.enter.noRoomHint', { limit: monthlyLimit })}
      />
    );

  // Every amount passes through the small ones as it is typed, so those get a hint and no error.
  const isPartial = value < TOP_UP_STEP_WON;
  const refusal = isPartial ? null : checkTopUpAmount(value, monthTopUp);
  return (
    <AmountEntry
      label={t('topUps.enter.question')}
      value={value}
      onChange={onChange}
      hint={
        isPartial && value > 0
          ? t('topUps.enter.step', { step: TOP_UP_STEP_WON })
          : t('topUps.enter.room', { room })
      }
      error={refusal && errorText(t, refusal)}
    >
      <Card>
        <DetailRows rows={[rows.discount, rows.charge]} />
      </Card>
    </AmountEntry>
  );
}

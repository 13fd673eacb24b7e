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
import { goToTab } from '@/app/navigation';
import {
  AmountEntry,
  AmountKeypad,
  Button,
  Card,
  DetailRows,
  EmptyState,
  Screen,
} from '@/components';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useOnline } from '@/hooks/useOnline';
import { errorText } from '@/locales/errorText';
import { AccountPicker } from '@/screens/bankAccounts/AccountPicker';
import type { AccountChoice } from '@/screens/bankAccounts/useAccountChoice';
import { usePriceRows } from './usePriceRows';

interface TopUpAmountProps {
  wallet: Wallet;
  choice: AccountChoice;
  value: number;
  onChange: (faceAmount: number) => void;
  onNext: () => void;
}

export function TopUpAmount(props: TopUpAmountProps): ReactElement {
  const { wallet, choice, value, onChange, onNext } = props;
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isShort = useIsShortScreen();
  const { discountRate, monthTopUp } = wallet;
  const rows = usePriceRows({
    faceAmount: value,
    discountRate,
    chargedAmount: chargeFor(value, fractionToBps(discountRate)),
  });
  const room = monthlyRoom(monthTopUp);
  if (wallet.fdsHold || room === 0) return <CannotTopUp wallet={wallet} />;

  const refusal = checkTopUpAmount(value, monthTopUp);
  // Every amount passes through the small ones as it is typed, so those get a hint and no error.
  const isPartial = value < TOP_UP_STEP_WON;
  const needsAccount = choice.query.data !== undefined && !choice.account;
  const breakdown = <DetailRows tight={isShort} rows={[rows.discount, rows.charge]} />;
  return (
    <Screen
      title={t('topUps.title')}
      footer={
        <>
          <AmountKeypad value={value} onChange={onChange} />
          <Button
            label={t(needsAccount ? 'topUps.enter.addAccount' : 'common.next')}
            disabled={refusal !== null || !choice.query.data}
            disabledReason={isOnline ? null : t('common.offline.moneyDisabled')}
            onPress={choice.account ? onNext : choice.add}
          />
        </>
      }
    >
      {/* A short screen needs the account's place. The review step shows it anyway. */}
      {(!isShort || choice.query.isError) && (
        <AccountPicker label={t('topUps.fromAccount')} choice={choice} />
      )}
      <AmountEntry
        label={t('topUps.enter.question')}
        value={value}
        onChange={onChange}
        hint={
          isPartial && value > 0
            ? t('topUps.enter.step', { step: TOP_UP_STEP_WON })
            : t('topUps.enter.room', { room })
        }
        error={refusal && !isPartial ? errorText(t, refusal) : null}
      >
        {isShort ? breakdown : <Card>{breakdown}</Card>}
      </AmountEntry>
    </Screen>
  );
}

/** No amount would be taken, so a keypad would only mislead. */
function CannotTopUp({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('topUps.title')}
      footer={<Button label={t('common.goHome')} onPress={() => goToTab('Home')} />}
    >
      {wallet.fdsHold ? (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={t('topUps.enter.underReview')}
          body={t('common.refusals.UNDER_REVIEW')}
        />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('topUps.enter.noRoom')}
          body={t('topUps.enter.noRoomHint', { limit: wallet.monthlyLimit })}
        />
      )}
    </Screen>
  );
}

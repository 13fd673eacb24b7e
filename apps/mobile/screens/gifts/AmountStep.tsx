import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { DAILY_GIFT_LIMIT_WON, checkGiftAllowance, formatPhone, type Refusal } from '@voucher/core';
import type { GiftRecipient } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { giftQueries } from '@/api/gifts';
import { walletQuery } from '@/api/wallet';
import {
  AmountEntry,
  AmountKeypad,
  Avatar,
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Text,
} from '@/components';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useResetLimit } from '@/hooks/useResetLimit';
import { errorText } from '@/locales/errorText';
import { LaterStep } from './LaterStep';

interface AmountStepProps {
  recipient: GiftRecipient;
  amount: number;
  onChange: (amount: number) => void;
  onBack: () => void;
  onNext: () => void;
}

export function AmountStep(props: AmountStepProps): ReactElement {
  const { recipient, amount, onChange, onBack, onNext } = props;
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const allowance = useQuery(giftQueries.allowance);
  const wallet = useQuery(walletQuery).data;

  const refusalOf = (amountWon: number): Refusal | null | undefined =>
    wallet?.fdsHold
      ? { code: 'UNDER_REVIEW' }
      : allowance.data && checkGiftAllowance(allowance.data, amountWon);
  const blocker = refusalOf(1);
  const refusal = refusalOf(amount);
  const most = allowance.data ? Math.min(allowance.data.giftable, allowance.data.leftToday) : 0;
  const afterReset = useResetLimit(amount, most);
  const receivedNote = wallet?.giftReceivedUnspent
    ? t('gifts.amount.receivedStays', { amount: wallet.giftReceivedUnspent })
    : undefined;

  const entry = (): ReactElement => (
    <AmountEntry
      label={t('gifts.amount.question')}
      value={amount}
      onChange={onChange}
      hint={afterReset.hint ?? t('gifts.amount.upTo', { amount: most })}
      error={
        afterReset.error ??
        (refusal?.code === 'INSUFFICIENT_BALANCE'
          ? t('gifts.amount.tooMuch', { replace: refusal.details })
          : refusal && errorText(t, refusal))
      }
    >
      {receivedNote && (
        <Text variant="caption" color="secondary" center>
          {receivedNote}
        </Text>
      )}
    </AmountEntry>
  );

  return (
    <LaterStep
      title={isShort ? t('gifts.giftTo', { name: recipient.name }) : undefined}
      onBack={onBack}
      footer={
        allowance.data &&
        !blocker && (
          <>
            <AmountKeypad value={amount} onChange={onChange} />
            <Button
              label={t('common.next')}
              disabled={amount === 0 || refusal !== null || afterReset.error !== null}
              onPress={onNext}
            />
          </>
        )
      }
    >
      {(!isShort || blocker) && (
        <Card flush>
          <ListRow
            leading={<Avatar name={recipient.name} />}
            title={recipient.name}
            subtitle={formatPhone(recipient.phone)}
            trailing={
              <IconButton
                icon="pencil"
                color="deep"
                label={t('gifts.recipient.change')}
                onPress={onBack}
              />
            }
          />
        </Card>
      )}
      {blocker ? (
        <CannotGift blocker={blocker} receivedNote={receivedNote} />
      ) : (
        <QueryView query={allowance}>{entry}</QueryView>
      )}
    </LaterStep>
  );
}

/** Not even one won can go, so a keypad would only mislead. */
function CannotGift({
  blocker,
  receivedNote,
}: {
  blocker: Refusal;
  receivedNote?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (blocker.code === 'INSUFFICIENT_BALANCE')
    return (
      <EmptyState
        icon="wallet-outline"
        title={t('gifts.amount.nothing')}
        body={receivedNote ?? t('gifts.amount.nothingBody')}
        action={{ label: t('gifts.amount.topUp'), onPress: () => navigation.navigate('TopUp') }}
      />
    );

  return (
    <EmptyState
      icon="time-outline"
      tone="warning"
      title={t(`gifts.amount.${blocker.code === 'UNDER_REVIEW' ? 'underReview' : 'notToday'}`)}
      body={
        blocker.code === 'DAILY_GIFT_LIMIT'
          ? t('gifts.amount.limitReached', { limit: DAILY_GIFT_LIMIT_WON })
          : errorText(t, blocker)
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  DAILY_GIFT_LIMIT_WON,
  checkGiftAllowance,
  formatPhone,
  type GiftAllowance,
  type Refusal,
} from '@voucher/core';
import type { GiftRecipient } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { giftQueries } from '@/api/gifts';
import { walletQuery } from '@/api/wallet';
import {
  AmountEntry,
  Avatar,
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Text,
} from '@/components';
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
  const allowance = useQuery(giftQueries.allowance);
  const wallet = useQuery(walletQuery).data;

  const refusalOf = (amountWon: number): Refusal | null | undefined =>
    wallet?.fdsHold
      ? { code: 'UNDER_REVIEW' }
      : allowance.data && checkGiftAllowance(allowance.data, amountWon);
  const blocker = refusalOf(1);
  const refusal = refusalOf(amount);
  const receivedNote = wallet?.giftReceivedUnspent
    ? t('gifts.amount.receivedStays', { amount: wallet.giftReceivedUnspent })
    : undefined;

  const entry = ({ giftable, leftToday }: GiftAllowance): ReactElement => (
    <AmountEntry
      label={t('gifts.amount.question')}
      value={amount}
      onChange={onChange}
      hint={t('gifts.amount.upTo', { amount: Math.min(giftable, leftToday) })}
      error={
        refusal?.code === 'INSUFFICIENT_BALANCE'
          ? t('gifts.amount.tooMuch', { replace: refusal.details })
          : refusal && errorText(t, refusal)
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
      onBack={onBack}
      footer={
        !blocker && (
          <Button
            label={t('common.next')}
            disabled={amount === 0 || refusal !== null}
            onPress={onNext}
          />
        )
      }
    >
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

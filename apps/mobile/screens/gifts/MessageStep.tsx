import {
  GIFT_LIFE_DAYS,
  MAX_GIFT_MESSAGE_LENGTH,
  characterCount,
  formatPhone,
  isValidGiftMessage,
} from '@voucher/core';
import type { GiftRecipient } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, DetailRows, Pills, TextField } from '@/components';
import type { MoneyActionStatus } from '@/hooks/useMoneyAction';
import { MoneyButton } from '@/screens/confirmation/MoneyButton';
import { LaterStep } from './LaterStep';
import { Voucher } from './Voucher';

const SUGGESTIONS = ['thanks', 'birthday', 'health'] as const;

interface MessageStepProps {
  recipient: GiftRecipient;
  amount: number;
  message: string;
  sending: MoneyActionStatus;
  onChange: (message: string) => void;
  onBack: () => void;
  onSend: () => void;
}

export function MessageStep(props: MessageStepProps): ReactElement {
  const { recipient, amount, message, sending, onChange, onBack, onSend } = props;
  const { t } = useTranslation();
  const max = MAX_GIFT_MESSAGE_LENGTH;
  const length = characterCount(message.trim());
  const isValid = isValidGiftMessage(message);
  const suggestions = SUGGESTIONS.map((key): string => t(`gifts.message.${key}`));

  return (
    <LaterStep
      onBack={onBack}
      footer={
        <MoneyButton
          action={sending}
          label={t('gifts.message.send', { name: recipient.name, amount })}
          disabled={!isValid}
          onPress={onSend}
        />
      }
    >
      <Voucher title={t('gifts.to', { name: recipient.name })} amount={amount}>
        <DetailRows
          rows={[{ label: t('gifts.detail.phone'), value: formatPhone(recipient.phone) }]}
        />
      </Voucher>
      <TextField
        label={t('gifts.message.label')}
        multiline
        value={message}
        onChangeText={onChange}
        hint={t('gifts.message.counter', { length, max })}
        error={isValid ? null : t('gifts.message.tooLong', { max, extra: length - max })}
      />
      {/* Hidden once there are words of the sender's own, which a tap would replace. */}
      {(length === 0 || suggestions.includes(message)) && (
        <Pills
          label={t('gifts.message.suggestions')}
          options={suggestions.map((text) => ({ value: text, label: text }))}
          value={message}
          onChange={onChange}
        />
      )}
      <Banner body={t('gifts.message.terms', { days: GIFT_LIFE_DAYS })} />
    </LaterStep>
  );
}

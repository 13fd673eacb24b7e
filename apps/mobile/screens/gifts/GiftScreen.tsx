import type { GiftRecipient } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import type { ScreenProps } from '@/app/routes';
import { useMoneyAction } from '@/hooks/useMoneyAction';
import { AmountStep } from './AmountStep';
import { GiftResult } from './GiftResult';
import { MessageStep } from './MessageStep';
import { RecipientStep } from './RecipientStep';
import { readRecipient } from './readRecipient';
import { recipientLine } from './wording';

/** Three questions, one to a page. Going back keeps every answer. */
export function GiftScreen({ route }: ScreenProps<'Gift'>): ReactElement {
  const { t } = useTranslation();
  const ownPhone = useMe().data?.phone;
  const sending = useMoneyAction('POST /gifts', 'GiftDetail');
  const [typed, setTyped] = useState<GiftRecipient>({
    name: route.params?.name ?? '',
    phone: route.params?.phone ?? '',
  });
  const [amount, setAmount] = useState(0);
  const [message, setMessage] = useState('');
  const { recipient, errors } = readRecipient(t, typed, ownPhone);
  const [step, setStep] = useState<'recipient' | 'amount' | 'message'>(
    recipient ? 'amount' : 'recipient',
  );

  if (sending.record)
    return (
      <GiftResult
        gift={sending.record}
        onFixName={() => {
          sending.reset();
          setStep('recipient');
        }}
      />
    );

  if (step === 'recipient' || !recipient)
    return (
      <RecipientStep
        typed={typed}
        errors={errors}
        onChange={setTyped}
        onNext={() => setStep('amount')}
      />
    );

  if (step === 'amount')
    return (
      <AmountStep
        recipient={recipient}
        amount={amount}
        onChange={setAmount}
        onBack={() => setStep('recipient')}
        onNext={() => setStep('message')}
      />
    );

  return (
    <MessageStep
      recipient={recipient}
      amount={amount}
      message={message}
      sending={sending}
      onChange={setMessage}
      onBack={() => setStep('amount')}
      onSend={() =>
        sending.start(
          {
            body: {
              recipientName: recipient.name,
              recipientPhone: recipient.phone,
              amount,
              message,
              expectedAmount: amount,
            },
          },
          { title: t('gifts.message.summary'), amount, detail: recipientLine(recipient) },
        )
      }
    />
  );
}

import { SECOND_MS, SMS_CODE_LENGTH, formatPhone, typedDigits } from '@voucher/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text, TextField, showToast } from '@/components';
import { errorText } from '@/locales/errorText';
import { Step } from './Step';
import type { SmsCode } from './useSmsCode';

interface CodeStepProps {
  phone: string;
  sms: SmsCode;
  /** The call that `onCode` starts. */
  check: { isPending: boolean; error: Error | null; reset(): void };
  onCode: (code: string) => void;
  onBack: () => void;
}

function readCode(typed: string): string | null {
  const digits = typedDigits(typed);
  return digits?.length === SMS_CODE_LENGTH ? digits : null;
}

/** Reads the clock at each tick, since timers stop while the user is in the messages app. */
function useSecondsUntil(deadline: number | undefined): number | undefined {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return deadline && Math.max(0, Math.floor((deadline - now) / SECOND_MS));
}

export function CodeStep({ phone, sms, check, onCode, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [isMalformed, setMalformed] = useState(false);
  const seconds = useSecondsUntil(sms.expiresAt);
  const clock = seconds && `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

  function submit(text: string): void {
    const code = readCode(text);
    setMalformed(!code);
    if (code && !check.isPending) onCode(code);
  }

  function change(text: string): void {
    setTyped(text);
    setMalformed(false);
    if (readCode(text)) submit(text);
  }

  function resend(): void {
    change('');
    check.reset();
    sms.request(phone, () => showToast(t('signIn.code.resent')));
  }

  const failure = check.error ?? sms.error ?? (seconds === 0 && { code: 'CODE_EXPIRED' });
  return (
    <Step
      onBack={onBack}
      icon="chatbubble-ellipses-outline"
      title={t('signIn.code.title')}
      body={t('signIn.code.body', { phone: formatPhone(phone) })}
      footer={
        <Button label={t('common.confirm')} busy={check.isPending} onPress={() => submit(typed)} />
      }
    >
      <TextField
        label={t('signIn.code.label')}
        hint={t('signIn.code.hint')}
        error={isMalformed ? t('signIn.code.malformed') : failure ? errorText(t, failure) : null}
        trailing={
          clock ? (
            <Text
              variant="label"
              color="deep"
              role="timer"
              aria-label={t('signIn.code.timeLeft', { time: clock })}
            >
              {clock}
            </Text>
          ) : null
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={typed}
        onChangeText={change}
        onSubmitEditing={() => submit(typed)}
      />
      <Button
        compact
        variant="secondary"
        label={t('signIn.code.resend')}
        busy={sms.isRequesting}
        onPress={resend}
      />
    </Step>
  );
}

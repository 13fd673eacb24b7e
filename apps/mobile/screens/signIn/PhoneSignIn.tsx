import { useMutation } from '@tanstack/react-query';
import { readPhone } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { Banner, Button, Text, TextField } from '@/components';
import { errorText } from '@/locales/errorText';
import { chooseLanguage, useLanguage } from '@/stores/language';
import { startSession, useSession } from '@/stores/session';
import { CodeStep } from './CodeStep';
import { Step } from './Step';
import { useSmsCode } from './useSmsCode';

/** Each language is offered in its own words, for someone who cannot read the other. */
const OTHER_LANGUAGE = {
  ko: { code: 'en', name: 'English' },
  en: { code: 'ko', name: '한국어' },
} as const;

/** From a phone number to tokens. */
export function PhoneSignIn(): ReactElement {
  const { t } = useTranslation();
  const other = OTHER_LANGUAGE[useLanguage()];
  const { deviceSecret, endReason } = useSession();
  const sms = useSmsCode();
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const [sentTo, setSentTo] = useState<string>();
  const { phone, problem } = readPhone(typed);

  const verify = useMutation({
    mutationFn: async (body: { phone: string; code: string }) =>
      startSession(await call('POST /auth/otp/verify', { body: { ...body, deviceSecret } })),
  });

  if (sentTo)
    return (
      <CodeStep
        phone={sentTo}
        sms={sms}
        check={verify}
        onCode={(code) => verify.mutate({ phone: sentTo, code })}
        onBack={() => setSentTo(undefined)}
      />
    );

  function submit(): void {
    setTried(true);
    verify.reset();
    if (phone) sms.request(phone, () => setSentTo(phone));
  }

  const error = problem
    ? t(`signIn.phone.problems.${problem}`)
    : sms.error && errorText(t, sms.error);
  return (
    <Step
      header={
        <Text variant="title" color="deep" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </Text>
      }
      headerRight={
        <Button
          compact
          variant="quiet"
          icon="globe-outline"
          label={other.name}
          onPress={() => chooseLanguage(other.code)}
        />
      }
      icon="storefront-outline"
      title={t('signIn.phone.title')}
      body={t('signIn.phone.body')}
      footer={<Button label={t('signIn.phone.send')} busy={sms.isRequesting} onPress={submit} />}
    >
      {endReason === 'expired' && <Banner body={t('common.sessionExpired')} />}
      <TextField
        label={t('signIn.phone.label')}
        placeholder="010-0000-0000"
        inputMode="tel"
        autoComplete="tel"
        error={hasTried ? error : null}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setTried(false);
        }}
        onSubmitEditing={submit}
      />
    </Step>
  );
}

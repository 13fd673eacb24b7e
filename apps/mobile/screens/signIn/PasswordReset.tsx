import { AFTER_RESET_LIMIT_WON, typedDigits } from '@voucher/core';
import type { Me, RouteInput } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMe } from '@/api/authMethods';
import { call, isRefusal } from '@/api/client';
import { Banner, Button, TextField, showToast } from '@/components';
import { errorText } from '@/locales/errorText';
import { biometrics } from '@/services/biometrics';
import { useSession } from '@/stores/session';
import { CodeStep } from './CodeStep';
import { NewPasswordStep } from './NewPasswordStep';
import { Step } from './Step';
import { useIdentityFields, type Identity } from './useIdentityFields';
import { useSmsCode } from './useSmsCode';

interface PasswordResetProps {
  me: Me;
  /** Runs on giving up, and after a reset. */
  onLeave: () => void;
}

/** The SMS code comes last, so that its three minutes are not spent on looking for a bank book. */
export function PasswordReset({ me, onLeave }: PasswordResetProps): ReactElement {
  const { t } = useTranslation();
  const deviceSecret = useSession((state) => state.deviceSecret);
  const sms = useSmsCode();
  const { fields, validate } = useIdentityFields();
  const [typedAccount, setTypedAccount] = useState('');
  const [hasTried, setTried] = useState(false);
  const [identity, setIdentity] = useState<Identity | null>(null);
  const [password, setPassword] = useState<string | null>(null);
  const accountNumber = typedDigits(typedAccount) ?? undefined;
  const lacksAccount = me.resetNeedsAccountNumber && !accountNumber;

  const reset = useChangeMe(async (input: RouteInput<'POST /auth/password-reset'>) => {
    try {
      const changed = await call('POST /auth/password-reset', input);
      void biometrics.forget();
      showToast(t('signIn.reset.done'));
      return changed;
    } catch (error) {
      if (isRefusal(error, 'RESET_MISMATCH') || isRefusal(error, 'RESET_LOCKED')) startOver();
      throw error;
    }
  });

  function startOver(): void {
    setIdentity(null);
    setPassword(null);
  }

  function submitIdentity(): void {
    const valid = validate();
    setTried(true);
    reset.reset();
    if (!lacksAccount) setIdentity(valid);
  }

  if (identity && password)
    return (
      <CodeStep
        phone={me.phone}
        sms={sms}
        check={reset}
        onBack={startOver}
        onCode={(code) =>
          reset.mutate(
            { body: { ...identity, accountNumber, password, code, deviceSecret } },
            { onSuccess: onLeave },
          )
        }
      />
    );

  if (identity)
    return (
      <NewPasswordStep
        birthDate={identity.birthDate}
        onBack={startOver}
        onChosen={(chosen) => {
          setPassword(chosen);
          sms.request(me.phone);
        }}
      />
    );

  return (
    <Step
      onBack={onLeave}
      title={t('signIn.reset.title')}
      body={t('signIn.reset.body')}
      footer={<Button label={t('common.next')} onPress={submitIdentity} />}
    >
      {reset.error && <Banner tone="danger" body={errorText(t, reset.error)} />}
      {fields}
      {me.resetNeedsAccountNumber && (
        <TextField
          label={t('signIn.reset.accountNumber')}
          hint={t('signIn.reset.accountNumberHint')}
          error={hasTried && lacksAccount ? t('signIn.reset.accountNumberWrong') : null}
          inputMode="numeric"
          autoComplete="off"
          value={typedAccount}
          onChangeText={setTypedAccount}
        />
      )}
      <Banner body={t('signIn.reset.consequences', { limit: AFTER_RESET_LIMIT_WON })} />
    </Step>
  );
}

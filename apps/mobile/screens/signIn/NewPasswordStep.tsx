import { checkPasswordStrength } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/locales/errorText';
import { PasswordPad } from '@/screens/confirmation/PasswordPad';
import { useEnteredTwice } from '@/screens/authMethods/useEnteredTwice';
import { Step, type StepFrame } from './Step';

interface NewPasswordStepProps extends StepFrame {
  birthDate: string;
  onChosen: (password: string) => void;
  /** The call that `onChosen` starts. */
  save?: { isPending: boolean; error: Error | null };
}

export function NewPasswordStep({
  birthDate,
  onChosen,
  save,
  ...frame
}: NewPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const { isRepeating, isMismatch, enter } = useEnteredTwice(onChosen);
  const [weakness, setWeakness] = useState<ReturnType<typeof checkPasswordStrength>>(null);

  function complete(password: string): void {
    const found = isRepeating ? null : checkPasswordStrength(password, birthDate);
    setWeakness(found);
    if (!found) enter(password);
  }

  function problem(): string | null {
    if (weakness) return errorText(t, weakness);
    if (isMismatch) return t('authMethods.password.mismatch');
    return save?.error && !isRepeating ? errorText(t, save.error) : null;
  }

  const stage = isRepeating || save?.isPending ? 'repeat' : 'choose';
  return (
    <Step
      {...frame}
      low
      title={t(`authMethods.password.${stage}`)}
      body={t(`authMethods.password.${stage}Body`)}
    >
      <PasswordPad
        hint={isRepeating ? null : t('authMethods.password.rules')}
        error={problem()}
        busy={save?.isPending}
        onComplete={complete}
      />
    </Step>
  );
}

import type { Me } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMe } from '@/api/authMethods';
import { call, isRefusal } from '@/api/client';
import { Button } from '@/components';
import { errorText } from '@/locales/errorText';
import { PasswordPad } from '@/screens/confirmation/PasswordPad';
import { useTries } from '@/screens/confirmation/useTries';
import { useSession } from '@/stores/session';
import { PasswordReset } from './PasswordReset';
import { Step, type StepFrame } from './Step';

export function NewDeviceStep({ me, ...frame }: StepFrame & { me: Me }): ReactElement {
  const { t } = useTranslation();
  const deviceSecret = useSession((state) => state.deviceSecret);
  const { lockedUntil, warning } = useTries();
  const [isResetting, setResetting] = useState(false);
  const enrol = useChangeMe((password: string) =>
    call('POST /auth/device', { body: { password, deviceSecret } }),
  );

  if (isResetting) return <PasswordReset me={me} onLeave={() => setResetting(false)} />;

  const forgot = (
    <Button
      compact
      variant="quiet"
      label={t('authMethods.prompt.forgot')}
      onPress={() => setResetting(true)}
    />
  );

  if (lockedUntil)
    return (
      <Step
        {...frame}
        icon="lock-closed-outline"
        title={t('authMethods.prompt.locked')}
        body={t('signIn.refusals.AUTH_LOCKED', { lockedUntil })}
      >
        {forgot}
      </Step>
    );

  return (
    <Step {...frame} low title={t('signIn.newDevice.title')} body={t('signIn.newDevice.body')}>
      <PasswordPad
        hint={warning}
        error={
          enrol.error && !isRefusal(enrol.error, 'AUTH_LOCKED') ? errorText(t, enrol.error) : null
        }
        busy={enrol.isPending}
        onComplete={enrol.mutate}
      />
      {forgot}
    </Step>
  );
}

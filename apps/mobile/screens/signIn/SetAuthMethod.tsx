import type { Me } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMe } from '@/api/authMethods';
import { call } from '@/api/client';
import { Button } from '@/components';
import { OptionalMethods } from '@/screens/authMethods/OptionalMethods';
import { setOnboarding, useSession } from '@/stores/session';
import { NewPasswordStep } from './NewPasswordStep';
import { Step, type StepFrame } from './Step';

/** The password, and then the offer of a pattern and biometrics. */
export function SetAuthMethod({ me, ...frame }: StepFrame & { me: Me }): ReactElement {
  const { t } = useTranslation();
  const deviceSecret = useSession((state) => state.deviceSecret);
  const save = useChangeMe((password: string) => {
    setOnboarding(true);
    return call('PUT /me/password', { body: { password, deviceSecret } });
  });

  if (me.step === 'password')
    return (
      <NewPasswordStep
        {...frame}
        birthDate={me.birthDate ?? ''}
        save={save}
        onChosen={save.mutate}
      />
    );

  return (
    <Step
      icon="shield-checkmark-outline"
      title={t('signIn.extras.title')}
      body={t('signIn.extras.body')}
      footer={<Button label={t('signIn.extras.start')} onPress={() => setOnboarding(false)} />}
    >
      <OptionalMethods
        methods={me.authMethods}
        password={save.isSuccess ? save.variables : undefined}
      />
    </Step>
  );
}

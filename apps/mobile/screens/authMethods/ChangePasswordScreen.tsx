import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMe } from '@/api/authMethods';
import { call } from '@/api/client';
import { useMe } from '@/api/me';
import type { ScreenProps } from '@/app/routes';
import { showToast } from '@/components';
import { NewPasswordStep } from '@/screens/signIn/NewPasswordStep';
import { askConfirmation } from '@/stores/authPrompt';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const save = useChangeMe(async (password: string) => {
    const changed = await askConfirmation(
      {
        title: t('authMethods.password.change'),
        detail: t('authMethods.password.confirmWithCurrent'),
      },
      (auth) =>
        call('PUT /me/password', { body: { password, deviceSecret: auth.deviceSecret, auth } }),
    );
    if (changed) {
      showToast(t('authMethods.password.changed'));
      navigation.goBack();
    }
    return changed;
  });

  return <NewPasswordStep birthDate={me?.birthDate ?? ''} save={save} onChosen={save.mutate} />;
}

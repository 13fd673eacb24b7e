import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import type { ScreenProps } from '@/app/routes';
import { Card, Divider, ListRow, Screen, Text } from '@/components';
import { OptionalMethods } from './OptionalMethods';

export function AuthMethodsScreen({ navigation }: ScreenProps<'AuthMethods'>): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();
  return (
    <Screen title={t('authMethods.title')}>
      <Text color="secondary">{t('authMethods.intro')}</Text>
      <Card flush>
        <ListRow
          icon="keypad-outline"
          title={t('authMethods.password.change')}
          subtitle={t('authMethods.password.changeNote')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Divider />
        <ListRow
          icon="help-buoy-outline"
          title={t('authMethods.password.reset')}
          subtitle={t('authMethods.password.resetNote')}
          onPress={() => navigation.navigate('PasswordReset')}
        />
      </Card>
      <OptionalMethods methods={me?.authMethods ?? []} />
    </Screen>
  );
}

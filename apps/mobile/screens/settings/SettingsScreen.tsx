import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@voucher/core';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/api/me';
import { Avatar, Card, ListRow, Screen, Section, Text } from '@/components';
import { MerchantSettingsRow } from '@/screens/merchant/MerchantSettingsRow';
import { PromoPushRow } from '@/screens/notifications/PromoPushRow';
import { space } from '@/theme';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data: me } = useMe();
  const version = Constants.expoConfig?.version;

  return (
    <Screen title={t('settings.title')}>
      {me?.name && (
        <Card>
          <View style={styles.profile}>
            <Avatar name={me.name} size={60} />
            <View style={styles.names}>
              <Text variant="title">{me.name}</Text>
              <Text color="secondary">{formatPhone(me.phone)}</Text>
            </View>
          </View>
          <Text variant="caption" color="faint">
            {t('settings.profileNote')}
          </Text>
        </Card>
      )}

      <Section title={t('settings.wallet')}>
        <Card flush>
          <ListRow
            icon="business-outline"
            title={t('settings.bankAccounts')}
            onPress={() => navigate('BankAccounts')}
          />
          <ListRow
            icon="card-outline"
            title={t('settings.cards')}
            onPress={() => navigate('Cards')}
          />
          <ListRow
            icon="gift-outline"
            title={t('settings.gifts')}
            onPress={() => navigate('Gifts')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('settings.refundPolicy')}
            onPress={() => navigate('RefundPolicy')}
          />
          <MerchantSettingsRow />
        </Card>
      </Section>

      <Section title={t('settings.app')}>
        <Card flush>
          <ListRow
            icon="lock-closed-outline"
            title={t('settings.authMethods')}
            subtitle={t('settings.authMethodsNote')}
            onPress={() => navigate('AuthMethods')}
          />
          <ListRow
            icon="options-outline"
            title={t('settings.permissions.title')}
            onPress={() => navigate('Permissions')}
          />
          <PromoPushRow />
          <LanguageRow />
        </Card>
      </Section>

      <Card flush>
        <SignOutRow />
      </Card>

      {version && (
        <Text variant="caption" color="faint" center>
          {`${t('common.appName')} ${version}`}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  names: { flex: 1 },
});

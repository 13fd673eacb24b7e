import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Card, IconTile, Screen, StatusBadge, Text, type IconName } from '@/components';
import type { PermissionName, PermissionState } from '@/services/permissions';
import { usePermission } from '@/services/usePermission';
import { space, type Tone } from '@/theme';

const ICONS: Record<PermissionName, IconName> = {
  notifications: 'notifications-outline',
  camera: 'camera-outline',
  photos: 'images-outline',
  location: 'location-outline',
  contacts: 'people-outline',
};

const TONES: Record<PermissionState, Tone> = {
  granted: 'success',
  askable: 'neutral',
  blocked: 'warning',
  unavailable: 'neutral',
};

function PermissionCard({ name }: { name: PermissionName }): ReactElement {
  const { t } = useTranslation();
  const { state, allow } = usePermission(name);
  const title = t(`settings.permissions.${name}.title`);
  // A page cannot open the browser's settings.
  const isBlockedByBrowser = state === 'blocked' && Platform.OS === 'web';
  const label = t(state === 'blocked' ? 'common.openSettings' : 'settings.permissions.allow');

  return (
    <Card>
      <View style={styles.top}>
        <IconTile name={ICONS[name]} />
        <View style={styles.name}>
          <Text variant="label" heading={2}>
            {title}
          </Text>
          {state && (
            <StatusBadge tone={TONES[state]} label={t(`settings.permissions.states.${state}`)} />
          )}
        </View>
      </View>
      <Text color="secondary">{t(`settings.permissions.${name}.purpose`)}</Text>
      {isBlockedByBrowser ? (
        <Text variant="caption" color="amberText">
          {t('settings.permissions.inBrowser')}
        </Text>
      ) : (
        (state === 'askable' || state === 'blocked') && (
          <Button
            variant="secondary"
            compact
            label={label}
            accessibilityLabel={`${title} ${label}`}
            onPress={allow}
          />
        )
      )}
    </Card>
  );
}

export function PermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.permissions.title')}>
      <Text color="secondary">{t('settings.permissions.intro')}</Text>
      {(Object.keys(ICONS) as PermissionName[]).map((name) => (
        <PermissionCard key={name} name={name} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, alignItems: 'flex-start', gap: 2 },
});

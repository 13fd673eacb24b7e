import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { useOnline } from '@/hooks/useOnline';
import { colors, radius, space } from '@/theme';

const TWO_ROWS_ABOVE = 1.25;

export function HomeActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isOnline = useOnline();
  const offlineReason = isOnline ? undefined : t('common.offline.moneyDisabled');

  const actions = [
    { name: 'topUp', icon: 'add', open: () => navigation.navigate('TopUp') },
    {
      name: 'pay',
      icon: 'qr-code-outline',
      open: () => navigation.navigate('Tabs', { screen: 'PayQr' }),
    },
    { name: 'gift', icon: 'gift-outline', open: () => navigation.navigate('Gift') },
    { name: 'malls', icon: 'bag-handle-outline', open: () => navigation.navigate('Malls') },
  ] as const;

  return (
    <View style={styles.frame}>
      <View style={[styles.actions, !isOnline && styles.off]}>
        {actions.map(({ name, icon, open }) => (
          <Touchable
            key={name}
            aria-label={t(`home.actions.${name}`)}
            accessibilityHint={offlineReason}
            disabled={!isOnline}
            onPress={open}
            style={[styles.action, fontScale > TWO_ROWS_ABOVE && styles.half]}
          >
            <View style={styles.disc}>
              <Icon name={icon} size={24} color="onBrand" />
            </View>
            <Text variant="label" color="onBrand" center>
              {t(`home.actions.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {offlineReason && (
        <Text variant="caption" color="onBrand" center>
          {offlineReason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginHorizontal: -space.md,
  },
  off: { opacity: 0.45 },
  action: { flexGrow: 1, minWidth: '24%', alignItems: 'center', gap: 6 },
  half: { minWidth: '45%' },
  disc: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.glass,
  },
});

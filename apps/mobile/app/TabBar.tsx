import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { colors, radius, raised, space } from '@/theme';
import type { TabParams } from './routes';

const ICONS = {
  History: 'receipt',
  PayQr: 'qr-code',
  Home: 'home',
  Nearby: 'location',
  Settings: 'settings',
} as const;
const ICON_SIZE = 24;
const HOME_SIZE = 56;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isActive = index === state.index;
        const color = isActive ? 'deep' : 'faint';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            // Five labels cannot grow far, so iOS shows a large one on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {name === 'Home' ? (
              <View style={[styles.home, isActive && styles.homeActive]}>
                <Icon name={ICONS.Home} size={ICON_SIZE} color="onBrand" />
              </View>
            ) : (
              <Icon
                name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
                size={ICON_SIZE}
                color={color}
              />
            )}
            <Text
              variant={isActive ? 'tag' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  home: {
    ...raised,
    width: HOME_SIZE,
    height: HOME_SIZE,
    marginTop: ICON_SIZE - HOME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
    borderColor: colors.card,
    borderWidth: 4,
    borderRadius: radius.round,
  },
  homeActive: { backgroundColor: colors.deep },
});

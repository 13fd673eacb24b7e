import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TAB_ICON_SIZE, Tab, TabList } from '@/components';
import { colors, radius, raised } from '@/theme';
import type { TabParams } from './routes';

const ICONS = {
  History: 'receipt',
  PayQr: 'qr-code',
  Home: 'home',
  Nearby: 'location',
  Settings: 'settings',
} as const;
const HOME_SIZE = 56;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TabList style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isOpen = index === state.index;
        return (
          <Tab
            key={route.key}
            label={t(`common.tabs.${name}`)}
            icon={ICONS[name]}
            isOpen={isOpen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {name === 'Home' ? (
              <View style={[styles.home, isOpen && styles.homeOpen]}>
                <Icon name={ICONS.Home} size={TAB_ICON_SIZE} color="onBrand" />
              </View>
            ) : null}
          </Tab>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  home: {
    ...raised,
    width: HOME_SIZE,
    height: HOME_SIZE,
    marginTop: TAB_ICON_SIZE - HOME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
    borderColor: colors.card,
    borderWidth: 4,
    borderRadius: radius.round,
  },
  homeOpen: { backgroundColor: colors.deep },
});

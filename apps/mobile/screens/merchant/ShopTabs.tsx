import type { Workplace } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '@/components';
import { colors, space } from '@/theme';

const ICONS = {
  Till: 'home',
  Sales: 'receipt',
  Settlements: 'cash',
  Employees: 'people',
  StoreInfo: 'storefront',
} as const;
export type ShopTab = keyof typeof ICONS;

const TABS: Record<Workplace['role'], ShopTab[]> = {
  Owner: ['Till', 'Sales', 'Settlements', 'Employees', 'StoreInfo'],
  Staff: ['Till', 'Sales'],
};

interface ShopTabsProps {
  role: Workplace['role'];
  value: ShopTab;
  onChange: (tab: ShopTab) => void;
}

export function ShopTabs({ role, value, onChange }: ShopTabsProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      aria-label={t('merchant.mode.title')}
      // The screen keeps clear of the home bar, but the white runs on beneath it.
      style={[styles.bar, { marginBottom: -bottom, paddingBottom: bottom }]}
    >
      {TABS[role].map((tab) => {
        const isOpen = tab === value;
        const color = isOpen ? 'deep' : 'faint';
        const label = t(`merchant.tabs.${tab}`);
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isOpen}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onChange(tab)}
            style={styles.tab}
          >
            <Icon name={isOpen ? ICONS[tab] : `${ICONS[tab]}-outline`} size={24} color={color} />
            <Text
              variant="tag"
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
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  // Equal fifths of a small phone would cut "Settlements" short.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});

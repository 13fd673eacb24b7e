import type { Workplace } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tab, TabList } from '@/components';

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
    <TabList
      aria-label={t('merchant.mode.title')}
      // The screen keeps clear of the home bar, but the white runs on beneath it.
      style={{ marginBottom: -bottom, paddingBottom: bottom }}
    >
      {TABS[role].map((tab) => (
        <Tab
          key={tab}
          label={t(`merchant.tabs.${tab}`)}
          icon={ICONS[tab]}
          isOpen={tab === value}
          onPress={() => onChange(tab)}
          style={styles.tab}
        />
      ))}
    </TabList>
  );
}

// Equal fifths of a small phone would cut "Settlements" short.
const styles = StyleSheet.create({ tab: { flexGrow: 1, flexShrink: 1 } });

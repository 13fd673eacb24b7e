import type { Workplace } from '@voucher/core/api';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goToTab } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Button, EmptyState, Pills, QueryView, Screen, Text } from '@/components';
import { useMode } from '@/stores/mode';
import { space } from '@/theme';
import { EmployeesTab } from './EmployeesTab';
import { SalesTab } from './SalesTab';
import { SettlementsTab } from './SettlementsTab';
import { StoreInfoTab } from './StoreInfoTab';
import { TillTab } from './TillTab';
import { useMyMerchants } from './useMyMerchants';
import { useTodaysSales } from './useTodaysSales';

const TABS = {
  Owner: ['Till', 'Sales', 'Settlements', 'Employees', 'StoreInfo'],
  Staff: ['Till', 'Sales'],
} as const;
type Tab = (typeof TABS.Owner)[number];

const toPersonalMode = (): void => goToTab('Home');

export function MerchantHomeScreen({ route }: ScreenProps<'MerchantHome'>): ReactElement {
  const { t } = useTranslation();
  const mine = useMyMerchants();
  const wantedId = route.params?.id;
  const workplace = mine.data?.workplaces.find(({ id }) => id === (wantedId ?? id));

  if (workplace) return <OpenShop key={workplace.id} workplace={workplace} />;
  return (
    <Screen title={t('merchant.mode.title')}>
      <QueryView query={mine}>
        {() => (
          <EmptyState
            icon="storefront-outline"
            title={t('merchant.mode.closed')}
            body={t('merchant.mode.closedBody')}
            action={{ label: t('merchant.mode.toPersonal'), onPress: toPersonalMode }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function OpenShop({ workplace }: { workplace: Workplace }): ReactElement {
  const { t } = useTranslation();
  const { id, name, role } = workplace;
  const [tab, setTab] = useState<Tab>('Till');
  const today = useTodaysSales(id, { withToast: tab !== 'Till' && tab !== 'Sales' });

  useEffect(() => {
    useMode.setState({ merchantId: id });
    return () => void useMode.setState({ merchantId: null });
  }, [id]);

  return (
    <Screen
      scroll={false}
      onBack={null}
      header={
        <View style={styles.title}>
          <Text
            variant="tag"
            color="deep"
          >{`${t('merchant.mode.title')} · ${t(`merchant.roles.${role}`)}`}</Text>
          <Text variant="title" heading={1} numberOfLines={2}>
            {name}
          </Text>
        </View>
      }
      headerRight={
        <Button
          variant="secondary"
          compact
          label={t('merchant.mode.personal')}
          onPress={toPersonalMode}
          style={styles.leave}
        />
      }
    >
      <View style={styles.tabs}>
        <Pills
          tabs
          label={t('merchant.mode.title')}
          options={TABS[role].map((value) => ({ value, label: t(`merchant.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'Till' && <TillTab workplace={workplace} today={today} />}
      {tab === 'Sales' && <SalesTab id={id} today={today} />}
      {tab === 'Settlements' && <SettlementsTab id={id} />}
      {tab === 'Employees' && <EmployeesTab id={id} />}
      {tab === 'StoreInfo' && <StoreInfoTab id={id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: space.sm },
  leave: { marginRight: space.md },
  tabs: { paddingHorizontal: space.edge, paddingBottom: space.sm },
});

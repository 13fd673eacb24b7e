import type { Workplace } from '@voucher/core/api';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goToTab } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Button, EmptyState, QueryView, Screen, Text } from '@/components';
import { useMode } from '@/stores/mode';
import { space } from '@/theme';
import { EmployeesTab } from './EmployeesTab';
import { SalesTab } from './SalesTab';
import { SettlementsTab } from './SettlementsTab';
import { ShopTabs, type ShopTab } from './ShopTabs';
import { StoreInfoTab } from './StoreInfoTab';
import { TillTab } from './TillTab';
import { useMyMerchants } from './useMyMerchants';
import { useTodaysSales } from './useTodaysSales';

/** The header never scrolls away, so large text there would crowd out the sales. */
const HEADER_GROWTH = 1.2;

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
  const [tab, setTab] = useState<ShopTab>('Till');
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
          <Text variant="tag" color="deep" maxFontSizeMultiplier={HEADER_GROWTH}>
            {t('merchant.mode.title')}
          </Text>
          <Text variant="title" heading={1} numberOfLines={2} maxFontSizeMultiplier={HEADER_GROWTH}>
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
      <View style={styles.page}>
        {tab === 'Till' && <TillTab workplace={workplace} today={today} />}
        {tab === 'Sales' && <SalesTab id={id} today={today} />}
        {tab === 'Settlements' && <SettlementsTab id={id} />}
        {tab === 'Employees' && <EmployeesTab id={id} />}
        {tab === 'StoreInfo' && <StoreInfoTab id={id} />}
      </View>
      <ShopTabs role={role} value={tab} onChange={setTab} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: space.sm },
  leave: { marginRight: space.md },
  page: { flex: 1, paddingTop: space.xs },
});

import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/api/me';
import { Avatar, Banner, OfflineBanner, QueryView, Screen, Skeleton, Text } from '@/components';
import { UnfinishedActionBanner } from '@/screens/confirmation/UnfinishedActionBanner';
import { ReceivedGiftCards } from '@/screens/gifts/ReceivedGiftCards';
import { RecentRecipients } from '@/screens/gifts/RecentRecipients';
import { ModeSwitch } from '@/screens/merchant/ModeSwitch';
import { InboxBell } from '@/screens/notifications/InboxBell';
import { PermissionBanner } from '@/screens/notifications/PermissionBanner';
import { radius, space } from '@/theme';
import { BalanceCard } from './BalanceCard';
import { RecentActivity } from './RecentActivity';
import { useLiveWallet } from './useLiveWallet';

const BALANCE_CARD_HEIGHT = 296;

function Greeting(): ReactElement {
  const { t } = useTranslation();
  const name = useMe().data?.name ?? '';
  return (
    <View style={styles.greeting}>
      <Avatar name={name} />
      <View style={styles.names}>
        <Text variant="caption" color="secondary">
          {t('home.greeting')}
        </Text>
        <Text variant="title" heading={1} numberOfLines={1}>
          {t('home.name', { name })}
        </Text>
      </View>
    </View>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const wallet = useLiveWallet();

  return (
    <Screen
      header={<Greeting />}
      headerRight={<InboxBell />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <OfflineBanner query={wallet} />
      <UnfinishedActionBanner />
      {wallet.data?.fdsHold && (
        <Banner
          tone="warning"
          icon="shield-half"
          title={t('home.underReview.title')}
          body={t('home.underReview.body')}
        />
      )}
      <ModeSwitch />
      <QueryView
        query={wallet}
        skeleton={<Skeleton height={BALANCE_CARD_HEIGHT} corner={radius.sheet} />}
      >
        {(data) => <BalanceCard wallet={data} />}
      </QueryView>
      <ReceivedGiftCards />
      <PermissionBanner />
      <RecentRecipients />
      {/* When the wallet cannot load, one message and one Retry are enough. */}
      {(wallet.data || wallet.isLoading) && <RecentActivity />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  names: { flex: 1 },
});

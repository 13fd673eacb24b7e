import type { TopUp } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTopUp } from '@/api/topUps';
import type { ScreenProps } from '@/app/routes';
import {
  Banner,
  Button,
  Card,
  DetailRows,
  Divider,
  OfflineBanner,
  QueryView,
  Reference,
  Screen,
  Section,
  StatusBadge,
  Text,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useAccountName } from '@/screens/bankAccounts/useAccountName';
import { space, type Tone } from '@/theme';
import { PayoutProgress } from './PayoutProgress';
import { PolicyLink } from './Policy';
import { UsageCard } from './UsageCard';
import { usePriceRows } from './usePriceRows';
import { UsesList } from './UsesList';

const STATUS_TONES: Record<TopUp['status'], Tone> = {
  Pending: 'warning',
  Held: 'warning',
  Completed: 'success',
  Failed: 'danger',
  Cancelled: 'neutral',
  Refunded: 'neutral',
};

export function TopUpDetailScreen({ route, navigation }: ScreenProps<'TopUpDetail'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { id } = route.params;
  const query = useTopUp(id);
  const action = query.data?.action;

  return (
    <Screen
      title={t('topUps.detail.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'Failed' ? (
          <Button label={t('topUps.detail.again')} onPress={() => navigation.navigate('TopUp')} />
        ) : (
          action && (
            <Button
              variant="secondary"
              label={t(`topUps.${action.kind}.open`)}
              disabledReason={isOnline ? null : t('common.offline.needsConnection')}
              onPress={() => navigation.navigate('RefundRequest', { id })}
            />
          )
        )
      }
    >
      <OfflineBanner query={query} />
      <QueryView query={query}>{(topUp) => <Detail topUp={topUp} />}</QueryView>
    </Screen>
  );
}

function Detail({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const price = usePriceRows(topUp);
  const accountName = useAccountName()(topUp.account);
  const { status, failureReason } = topUp;

  return (
    <>
      <View style={styles.top}>
        <StatusBadge tone={STATUS_TONES[status]} label={t(`topUps.status.${status}`)} />
        <Text variant="figure">{format.won(topUp.faceAmount)}</Text>
      </View>
      {(status === 'Pending' || status === 'Held') && (
        <Banner
          tone="warning"
          title={t(`topUps.waiting.${status}.title`)}
          body={t(`topUps.waiting.${status}.body`)}
        />
      )}
      {failureReason && (
        <Banner
          tone="danger"
          title={t(`topUps.failure.${failureReason}`)}
          body={t('topUps.result.notCharged')}
        />
      )}
      {[...topUp.payouts].reverse().map((payout) => (
        <PayoutProgress key={payout.id} payout={payout} />
      ))}
      {(status === 'Completed' || status === 'Refunded') && <UsageCard topUp={topUp} />}
      {topUp.usedAmount > 0 && <UsesList topUp={topUp} />}
      <Section title={t('topUps.detail.purchase')}>
        <Card>
          <DetailRows
            rows={[
              price.face,
              !failureReason && price.discount,
              !failureReason && price.charge,
              { label: t('topUps.fromAccount'), value: accountName },
              { label: t('topUps.date'), value: format.dateTime(topUp.createdAt) },
            ]}
          />
          <Divider />
          <Reference value={topUp.id} />
        </Card>
      </Section>
      <PolicyLink />
    </>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start', gap: space.xs } });

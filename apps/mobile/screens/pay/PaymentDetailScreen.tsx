import { useQuery } from '@tanstack/react-query';
import type { Payment } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { paymentQuery } from '@/api/payments';
import type { ScreenProps } from '@/app/routes';
import {
  Banner,
  Card,
  DetailRows,
  Divider,
  OfflineBanner,
  QueryView,
  Reference,
  Screen,
  StatusBadge,
  Text,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { usePolling } from '@/hooks/usePolling';
import { space } from '@/theme';
import { useReceipt } from './useReceipt';

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ ...paymentQuery(route.params.id), ...usePolling() });
  return (
    <Screen title={t('pay.receipt.title')} onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryView query={query}>{(payment) => <PaymentDetail payment={payment} />}</QueryView>
    </Screen>
  );
}

function PaymentDetail({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tone, headline, explanation, rows } = useReceipt(payment);
  return (
    <>
      <View style={styles.top}>
        <Text variant="title" heading={2} center>
          {payment.merchantName}
        </Text>
        <Text variant="figure" center>
          {format.won(payment.amount)}
        </Text>
        <StatusBadge tone={tone} label={headline} />
      </View>
      {explanation ? <Banner tone={tone} body={explanation} /> : null}
      <Card>
        <DetailRows rows={rows} />
        <Divider />
        <Reference value={payment.id} />
      </Card>
      {payment.status === 'Approved' && (
        <Text variant="caption" color="secondary" center>
          {t('pay.receipt.cancelHelp')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg },
});

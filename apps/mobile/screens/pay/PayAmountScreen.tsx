import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/errors';
import { payeeQuery } from '@/api/payments';
import { walletQuery } from '@/api/wallet';
import { goToTab } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Button, EmptyState, QueryView, Screen, SkeletonRows } from '@/components';
import { useMoneyAction } from '@/hooks/useMoneyAction';
import { usePolling } from '@/hooks/usePolling';
import { errorText } from '@/locales/errorText';
import { PaymentResult } from './PaymentResult';
import { PriceForm } from './PriceForm';
import { ShopCard } from './ShopCard';

export function PayAmountScreen({ route }: ScreenProps<'PayAmount'>): ReactElement {
  // A link to another shop reuses this screen, and must not inherit a price or a result.
  return <PayShop key={route.params.merchantCode} merchantCode={route.params.merchantCode} />;
}

function PayShop({ merchantCode }: { merchantCode: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payment = useMoneyAction('POST /payments', 'PaymentDetail');
  const payee = useQuery({ ...payeeQuery(merchantCode), enabled: !payment.record });
  const wallet = useQuery({ ...walletQuery, ...usePolling(), enabled: !payment.record });

  if (payment.record)
    return <PaymentResult payment={payment.record} onDone={() => goToTab('Home')} />;

  const title = t('pay.price.title');
  if (isRefusal(payee.error) && payee.error.code !== 'TOO_MANY_REQUESTS')
    return (
      <Screen
        title={title}
        footer={<Button label={t('pay.scan.again')} onPress={() => goToTab('PayQr')} />}
      >
        <EmptyState
          icon="storefront-outline"
          tone="danger"
          title={t('pay.price.cannotPay')}
          body={errorText(t, payee.error)}
        />
      </Screen>
    );

  // A saved balance of 0 may be out of date, and must not turn the user away before it is checked.
  const isCheckingZero =
    wallet.data?.balance === 0 && wallet.isFetching && !wallet.isFetchedAfterMount;
  if (!payee.data || !wallet.data || isCheckingZero)
    return (
      <Screen title={title}>
        <QueryView<unknown> query={payee.data ? wallet : payee}>{() => <SkeletonRows />}</QueryView>
      </Screen>
    );

  // While a payment's outcome is open, the balance may be 0 because that payment went through.
  if (wallet.data.balance === 0 && !payment.busy && !payment.isUnfinished)
    return (
      <Screen
        title={title}
        footer={<Button label={t('pay.topUp')} onPress={() => navigation.navigate('TopUp')} />}
      >
        <ShopCard shop={payee.data} />
        <EmptyState
          icon="wallet-outline"
          tone="warning"
          title={t('pay.price.empty')}
          body={t('pay.price.emptyBody')}
        />
      </Screen>
    );

  return <PriceForm shop={payee.data} wallet={wallet.data} payment={payment} />;
}

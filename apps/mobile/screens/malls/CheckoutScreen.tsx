import { useQuery } from '@tanstack/react-query';
import { checkBalance } from '@voucher/core';
import type { Checkout, Wallet } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/errors';
import { checkoutQuery } from '@/api/malls';
import { walletQuery } from '@/api/wallet';
import type { ScreenProps } from '@/app/routes';
import {
  Banner,
  Button,
  Card,
  DetailRows,
  EmptyState,
  QueryView,
  Screen,
  Text,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useMoneyAction } from '@/hooks/useMoneyAction';
import { useResetLimit } from '@/hooks/useResetLimit';
import { errorText } from '@/locales/errorText';
import { MoneyButton } from '@/screens/confirmation/MoneyButton';
import { PaymentResult } from '@/screens/pay/PaymentResult';

function Order({ order, wallet }: { order: Checkout; wallet?: Wallet }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { merchantName, title, price, promoDiscount, amount, expiresAt } = order;
  return (
    <>
      <Text variant="heading" heading={2}>
        {merchantName}
      </Text>
      <Card>
        <DetailRows
          rows={[
            { label: t('malls.checkout.order'), value: title },
            promoDiscount > 0 && { label: t('pay.receipt.price'), value: format.won(price) },
            promoDiscount > 0 && {
              label: t('pay.receipt.discount'),
              value: `−${format.won(promoDiscount)}`,
              color: 'greenText',
            },
            { label: t('pay.receipt.amount'), value: format.won(amount), strong: true },
            wallet && { label: t('malls.checkout.balance'), value: format.won(wallet.balance) },
          ]}
        />
      </Card>
      <Text color="secondary">{t('malls.checkout.deadline', { expiresAt })}</Text>
    </>
  );
}

/** The shop and every figure here come from the server. The mall's page gave only the id. */
export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const { params } = route;
  const payment = useMoneyAction('POST /malls/:mallId/payment-requests/:id/pay', 'PaymentDetail');
  const checkout = useQuery({ ...checkoutQuery(params), enabled: !payment.record });
  const { data: wallet } = useQuery(walletQuery);
  const resetLimit = useResetLimit(checkout.data?.amount ?? 0, 0);
  if (payment.record) return <PaymentResult payment={payment.record} onDone={navigation.goBack} />;

  const title = t('pay.price.title');
  // While the outcome is open, this very payment may be what used the request and the balance.
  const isOutcomeOpen = payment.busy || payment.isUnfinished;
  const { data: order, error } = checkout;
  if (isRefusal(error) && error.code !== 'TOO_MANY_REQUESTS' && !(order && isOutcomeOpen))
    return (
      <Screen
        title={title}
        footer={<Button label={t('malls.checkout.back')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="bag-handle-outline"
          tone="danger"
          title={t('malls.checkout.cannotPay')}
          body={errorText(t, error)}
        />
      </Screen>
    );

  const shortfall = order && wallet && !isOutcomeOpen && checkBalance(wallet.balance, order.amount);
  const pay = ({ merchantName, amount, title: detail }: Checkout): void =>
    payment.start(
      { params, body: { expectedAmount: amount } },
      { title: t('pay.price.summary', { shop: merchantName }), amount, detail },
    );

  return (
    <Screen
      title={title}
      footer={
        shortfall ? (
          <>
            <Banner tone="danger" body={errorText(t, shortfall)} />
            <Button
              icon="add"
              label={t('pay.topUp')}
              onPress={() => navigation.navigate('TopUp')}
            />
          </>
        ) : (
          order && (
            <MoneyButton
              action={payment}
              label={t('pay.price.pay', { amount: order.amount })}
              disabledReason={
                wallet?.fdsHold ? errorText(t, { code: 'UNDER_REVIEW' }) : resetLimit.error
              }
              onPress={() => pay(order)}
            />
          )
        )
      }
    >
      <QueryView query={checkout}>{(shown) => <Order order={shown} wallet={wallet} />}</QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { checkBalance, quotePrice } from '@voucher/core';
import type { Payee, Wallet } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry, Button, DetailRows, Screen } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { MoneyAction } from '@/hooks/useMoneyAction';
import { errorText } from '@/locales/errorText';
import { MoneyButton } from '@/screens/confirmation/MoneyButton';
import { ShopCard } from './ShopCard';

interface PriceFormProps {
  shop: Payee;
  wallet: Wallet;
  payment: MoneyAction<'POST /payments'>;
}

export function PriceForm({ shop, wallet, payment }: PriceFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isShort = useIsShortScreen();
  const [price, setPrice] = useState(0);
  const { promoDiscount, amount } = quotePrice(price, shop.promotions);
  const shortfall =
    payment.busy || payment.isUnfinished ? null : checkBalance(wallet.balance, amount);

  function pay(): void {
    payment.start(
      { body: { merchantCode: shop.merchantCode, price, expectedAmount: amount } },
      {
        title: t('pay.price.summary', { shop: shop.name }),
        amount,
        detail: promoDiscount
          ? t('pay.price.discounted', { price, discount: promoDiscount })
          : undefined,
      },
    );
  }

  return (
    <Screen
      title={isShort ? shop.name : t('pay.price.title')}
      footer={
        shortfall ? (
          <Button
            variant="secondary"
            icon="add"
            label={t('pay.topUp')}
            onPress={() => navigation.navigate('TopUp')}
          />
        ) : (
          <MoneyButton
            action={payment}
            label={price ? t('pay.price.pay', { amount }) : t('pay.price.title')}
            disabled={!price}
            disabledReason={wallet.fdsHold ? errorText(t, { code: 'UNDER_REVIEW' }) : null}
            onPress={pay}
          />
        )
      }
    >
      {!isShort && <ShopCard shop={shop} />}
      <AmountEntry
        value={price}
        onChange={setPrice}
        label={t('pay.price.question')}
        hint={t('pay.price.balance', { balance: wallet.balance })}
        error={shortfall && errorText(t, shortfall)}
      >
        {shop.promotions.length > 0 && (
          <DetailRows
            rows={[
              {
                label: t('pay.receipt.discount'),
                value: `${promoDiscount ? '−' : ''}${format.won(promoDiscount)}`,
                color: 'greenText',
              },
              { label: t('pay.receipt.amount'), value: format.won(amount), strong: true },
            ]}
          />
        )}
      </AmountEntry>
    </Screen>
  );
}

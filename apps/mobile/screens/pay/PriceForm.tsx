import { useNavigation } from '@react-navigation/native';
import { checkBalance, quotePrice } from '@voucher/core';
import type { Payee, Wallet } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry, AmountKeypad, Button, DetailRows, Screen } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { MoneyAction } from '@/hooks/useMoneyAction';
import { useResetLimit } from '@/hooks/useResetLimit';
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
  // While its outcome is open, this very payment may be what lowered the balance.
  const toCheck = payment.busy || payment.isUnfinished ? 0 : amount;
  const shortfall = checkBalance(wallet.balance, toCheck);
  const afterReset = useResetLimit(toCheck, wallet.balance);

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
        <>
          {!payment.isUnfinished && <AmountKeypad value={price} onChange={setPrice} />}
          {shortfall && !afterReset.error ? (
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
              disabled={!price || afterReset.error !== null}
              disabledReason={wallet.fdsHold ? errorText(t, { code: 'UNDER_REVIEW' }) : null}
              onPress={pay}
            />
          )}
        </>
      }
    >
      {!isShort && <ShopCard shop={shop} />}
      <AmountEntry
        value={price}
        onChange={setPrice}
        label={t('pay.price.question')}
        hint={afterReset.hint ?? t('pay.price.balance', { balance: wallet.balance })}
        error={afterReset.error ?? (shortfall && errorText(t, shortfall))}
      >
        {shop.promotions.length > 0 && (
          <DetailRows
            tight={isShort}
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

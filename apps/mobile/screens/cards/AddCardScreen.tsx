import { maskAccountNumber, readCardNumber } from '@voucher/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Banner, LeaveGuard, Screen, Text, TextField, showToast } from '@/components';
import { useMoneyAction } from '@/hooks/useMoneyAction';
import { MoneyButton } from '@/screens/confirmation/MoneyButton';

export function AddCardScreen({ navigation }: ScreenProps<'AddCard'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);
  const add = useMoneyAction('POST /cards', 'Cards', () => showToast(t('cards.form.done')));
  const cardNumber = readCardNumber(typed);

  // After the render that lifts the leave guard.
  useEffect(() => {
    if (add.record) navigation.popTo('Cards');
  }, [add.record, navigation]);

  function submit(): void {
    setSubmitted(true);
    if (!cardNumber) return;
    Keyboard.dismiss();
    const detail = t('cards.name', { mask: maskAccountNumber(cardNumber) });
    add.start({ body: { cardNumber } }, { title: t('cards.add'), detail });
  }

  return (
    <Screen
      title={t('cards.add')}
      footer={<MoneyButton action={add} label={t('cards.form.submit')} onPress={submit} />}
    >
      <Text variant="heading" heading={2}>
        {t('cards.form.heading')}
      </Text>
      <TextField
        label={t('cards.form.number')}
        hint={t('cards.form.numberHint')}
        error={wasSubmitted && !cardNumber ? t('cards.form.badNumber') : null}
        value={typed}
        onChangeText={setTyped}
        inputMode="numeric"
        autoComplete="cc-number"
      />
      <Banner icon="shield-checkmark" body={t('cards.form.warning')} />
      <LeaveGuard when={typed !== '' && !add.record} />
    </Screen>
  );
}

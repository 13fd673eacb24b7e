import { useMutation } from '@tanstack/react-query';
import {
  MAX_ACCOUNT_DIGITS,
  MIN_ACCOUNT_DIGITS,
  isValidNickname,
  readAccountNumber,
  type RefusalCode,
} from '@voucher/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addBankAccount } from '@/api/bankAccounts';
import { isRefusal } from '@/api/errors';
import { useMe } from '@/api/me';
import type { ScreenProps } from '@/app/routes';
import { Banner, Button, LeaveGuard, Screen, Text, TextField, showToast } from '@/components';
import { useOnline } from '@/hooks/useOnline';
import { errorText } from '@/locales/errorText';
import { BankPicker } from './BankPicker';
import { NicknameField } from './NicknameField';

/** These are put right by changing the number, so they show beside it. */
const ABOUT_THE_NUMBER: RefusalCode[] = [
  'ACCOUNT_UNKNOWN',
  'ACCOUNT_CLOSED',
  'ACCOUNT_DUPLICATE',
  'HOLDER_MISMATCH',
];

export function AddBankAccountScreen({ navigation }: ScreenProps<'AddBankAccount'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const name = useMe().data?.name;
  const [bankCode, setBankCode] = useState<string>();
  const [accountNumber, setAccountNumber] = useState('');
  const [nickname, setNickname] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);
  const add = useMutation({
    mutationFn: addBankAccount,
    onSuccess: () => showToast(t('bankAccounts.form.done')),
  });

  // After the render that lifts the leave guard.
  useEffect(() => {
    if (add.isSuccess) navigation.goBack();
  }, [add.isSuccess, navigation]);

  const isReadable = readAccountNumber(accountNumber) !== null;
  const failure = add.error && errorText(t, add.error);
  const isAboutNumber = ABOUT_THE_NUMBER.some((code) => isRefusal(add.error, code));
  const formatError =
    wasSubmitted && !isReadable
      ? t('bankAccounts.form.badNumber', { min: MIN_ACCOUNT_DIGITS, max: MAX_ACCOUNT_DIGITS })
      : null;

  const edit = (set: (typed: string) => void) => (typed: string) => {
    if (add.isError) add.reset();
    set(typed);
  };
  const submit = (): void => {
    setSubmitted(true);
    if (bankCode && isReadable && isValidNickname(nickname))
      add.mutate({ bankCode, accountNumber, nickname });
  };

  return (
    <Screen
      title={t('bankAccounts.add')}
      footer={
        <>
          {failure && !isAboutNumber ? <Banner tone="danger" body={failure} /> : null}
          <Button
            label={t(add.isPending ? 'bankAccounts.form.checking' : 'bankAccounts.form.submit')}
            busy={add.isPending}
            disabledReason={isOnline ? null : t('common.offline.needsConnection')}
            onPress={submit}
          />
        </>
      }
    >
      <Text variant="heading" heading={2}>
        {t('bankAccounts.form.heading')}
      </Text>
      <Text color="secondary">{t('bankAccounts.form.ownOnly', { name })}</Text>
      <BankPicker
        bankCode={bankCode}
        error={wasSubmitted && !bankCode ? t('bankAccounts.bank.missing') : null}
        onPick={edit(setBankCode)}
      />
      <TextField
        label={t('bankAccounts.form.number')}
        hint={t('bankAccounts.form.numberHint')}
        error={isAboutNumber ? failure : formatError}
        value={accountNumber}
        onChangeText={edit(setAccountNumber)}
        inputMode="numeric"
        autoComplete="off"
      />
      <NicknameField value={nickname} onChangeText={setNickname} />
      <LeaveGuard when={accountNumber !== '' && !add.isSuccess} />
    </Screen>
  );
}

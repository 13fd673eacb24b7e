import { useMutation } from '@tanstack/react-query';
import { isValidNickname } from '@voucher/core';
import type { BankAccount } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeBankAccount, deleteBankAccount } from '@/api/bankAccounts';
import { Banner, Button, ConfirmSheet, DetailRows, Sheet, showToast } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { errorText } from '@/locales/errorText';
import { NicknameField } from './NicknameField';
import { useAccountName } from './useAccountName';

interface AccountSheetProps {
  account: BankAccount;
  onClose: () => void;
}

/** Everything that can be done with one account. */
export function AccountSheet({ account, onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useAccountName()(account);
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const [nickname, setNickname] = useState(account.nickname ?? '');
  const change = useMutation({
    mutationFn: ({ run }: { run: () => Promise<unknown>; doneText: string }) => run(),
    onSuccess: (_, { doneText }) => {
      showToast(doneText);
      onClose();
    },
  });
  const error = change.error && errorText(t, change.error);
  const show = (next: typeof step): void => {
    change.reset();
    setStep(next);
  };
  const question = { open: true, busy: change.isPending, error, onClose: () => show('menu') };

  if (step === 'delete')
    return (
      <ConfirmSheet
        {...question}
        key={step}
        danger
        title={t('bankAccounts.remove.title')}
        body={t('bankAccounts.remove.body', { account: name })}
        confirmLabel={t('common.delete')}
        onConfirm={() =>
          change.mutate({
            run: () => deleteBankAccount(account.id),
            doneText: t('bankAccounts.remove.done'),
          })
        }
      />
    );

  if (step === 'rename')
    return (
      <ConfirmSheet
        {...question}
        key={step}
        title={t('bankAccounts.nickname.change')}
        body={name}
        confirmLabel={t('common.save')}
        onConfirm={() => {
          if (isValidNickname(nickname))
            change.mutate({
              run: () => changeBankAccount(account.id, { nickname }),
              doneText: t('bankAccounts.nickname.done'),
            });
        }}
      >
        <NicknameField value={nickname} onChangeText={setNickname} />
      </ConfirmSheet>
    );

  return (
    <Sheet open title={account.nickname ?? name} onClose={onClose}>
      <DetailRows
        rows={[
          account.nickname !== null && { label: t('bankAccounts.account'), value: name },
          { label: t('bankAccounts.holder'), value: account.holderName },
          { label: t('bankAccounts.addedOn'), value: format.date(account.createdAt) },
        ]}
      />
      {!account.verified && (
        <Banner tone="warning" icon="alert-circle" body={t('bankAccounts.closedHint')} />
      )}
      {error ? <Banner tone="danger" body={error} /> : null}
      {account.verified && !account.isDefault && (
        <Button
          icon="star-outline"
          label={t('bankAccounts.makeDefault')}
          busy={change.isPending}
          onPress={() =>
            change.mutate({
              run: () => changeBankAccount(account.id, { isDefault: true }),
              doneText: t('bankAccounts.madeDefault'),
            })
          }
        />
      )}
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('bankAccounts.nickname.change')}
        onPress={() => show('rename')}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('bankAccounts.remove.action')}
        onPress={() => show('delete')}
      />
    </Sheet>
  );
}

import { checkAccountLimit } from '@voucher/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components';
import { errorText } from '@/locales/errorText';

interface AddAccountButtonProps extends Pick<ButtonProps, 'onPress' | 'variant'> {
  accountCount: number;
}

export function AddAccountButton({ accountCount, ...button }: AddAccountButtonProps): ReactElement {
  const { t } = useTranslation();
  const refusal = checkAccountLimit(accountCount);
  return (
    <Button
      icon="add"
      label={t('bankAccounts.add')}
      disabledReason={refusal && errorText(t, refusal)}
      {...button}
    />
  );
}

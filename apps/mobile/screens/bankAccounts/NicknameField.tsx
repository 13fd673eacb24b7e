import { MAX_NICKNAME_LENGTH, isValidNickname } from '@voucher/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';

interface NicknameFieldProps {
  value: string;
  onChangeText: (typed: string) => void;
}

export function NicknameField(field: NicknameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('bankAccounts.nickname.label')}
      placeholder={t('bankAccounts.nickname.example')}
      error={
        isValidNickname(field.value)
          ? null
          : t('bankAccounts.nickname.tooLong', { max: MAX_NICKNAME_LENGTH })
      }
      returnKeyType="done"
      {...field}
    />
  );
}

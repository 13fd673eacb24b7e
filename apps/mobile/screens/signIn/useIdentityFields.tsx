import { MAX_NAME_LENGTH, isValidName, tidyName } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { readBirthDate } from './birthDate';

export interface Identity {
  name: string;
  birthDate: string;
}

interface IdentityFields {
  fields: ReactElement;
  /** Null, with the errors now shown, until both fields are right. */
  validate(): Identity | null;
}

/** Name and birth date, which both sign-up and a password reset ask for. */
export function useIdentityFields(): IdentityFields {
  const { t } = useTranslation();
  const format = useFormat();
  const [name, setName] = useState('');
  const [typedDate, setTypedDate] = useState('');
  const [hasTried, setTried] = useState(false);
  const birthDate = readBirthDate(typedDate, new Date());
  const nameProblem = tidyName(name) ? 'signIn.profile.nameTooLong' : 'signIn.profile.nameMissing';

  return {
    validate() {
      setTried(true);
      return isValidName(name) && birthDate ? { name: tidyName(name), birthDate } : null;
    },
    fields: (
      <>
        <TextField
          label={t('signIn.profile.name')}
          error={hasTried && !isValidName(name) ? t(nameProblem, { most: MAX_NAME_LENGTH }) : null}
          autoComplete="name"
          value={name}
          onChangeText={setName}
        />
        <TextField
          label={t('signIn.profile.birthDate')}
          hint={birthDate ? format.date(birthDate) : t('signIn.profile.birthDateHint')}
          error={hasTried && !birthDate ? t('signIn.profile.birthDateWrong') : null}
          inputMode="numeric"
          value={typedDate}
          onChangeText={setTypedDate}
        />
      </>
    ),
  };
}

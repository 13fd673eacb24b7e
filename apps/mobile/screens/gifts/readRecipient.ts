import {
  MAX_NAME_LENGTH,
  checkGiftRecipient,
  isValidName,
  readPhone,
  tidyName,
} from '@voucher/core';
import type { GiftRecipient } from '@voucher/core/api';
import type { TFunction } from 'i18next';
import { errorText } from '@/locales/errorText';

export type RecipientErrors = Record<keyof GiftRecipient, string | null>;

function nameError(t: TFunction, typed: string): string | null {
  if (isValidName(typed)) return null;
  return tidyName(typed)
    ? t('gifts.recipient.longName', { max: MAX_NAME_LENGTH })
    : t('gifts.recipient.noName');
}

/** The recipient as the server will read it, or what is wrong with each field. */
export function readRecipient(
  t: TFunction,
  typed: GiftRecipient,
  ownPhone = '',
): { recipient: GiftRecipient | null; errors: RecipientErrors } {
  const name = nameError(t, typed.name);
  const { phone, problem } = readPhone(typed.phone);
  if (problem !== undefined)
    return {
      recipient: null,
      errors: {
        name,
        phone: t(
          problem === 'notANumber' ? 'gifts.recipient.noPhone' : `signIn.phone.problems.${problem}`,
        ),
      },
    };

  const refusal = checkGiftRecipient(ownPhone, phone);
  return {
    recipient: name || refusal ? null : { name: tidyName(typed.name), phone },
    errors: { name, phone: refusal && errorText(t, refusal) },
  };
}

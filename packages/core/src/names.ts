import { plainText } from './text';

export const MAX_NAME_LENGTH = 60;

/** The form in which a name is stored and shown. */
export function tidyName(typed: string): string {
  return plainText(typed).replace(/\s+/g, ' ').trim();
}

export function isValidName(typed: string): boolean {
  const { length } = tidyName(typed);
  return length > 0 && length <= MAX_NAME_LENGTH;
}

/** Equal for two spellings of one name. */
export function nameKey(name: string): string {
  return plainText(name).replace(/\s/g, '').toLowerCase().normalize('NFC');
}

export function namesMatch(one: string, other: string): boolean {
  return nameKey(one) === nameKey(other);
}

import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { plainText } from './text';

export type PhoneProblem = 'notANumber' | 'foreign' | 'notMobile' | 'wrongLength';

export type PhoneReading =
  { phone: string; problem?: undefined } | { phone?: undefined; problem: PhoneProblem };

/** Reads a Korean mobile number however it is written, into the stored form: 01023456789. */
export function readPhone(typed: string): PhoneReading {
  const parsed = parsePhoneNumberFromString(plainText(typed).replace(/[()]/g, '').trim(), {
    defaultCountry: 'KR',
    extract: false,
  });
  if (!parsed || parsed.ext) return { problem: 'notANumber' };
  if (parsed.countryCallingCode !== '82') return { problem: 'foreign' };

  const phone = `0${parsed.nationalNumber.replace(/^0/, '')}`;
  if (!/^01[016-9]/.test(phone)) return { problem: 'notMobile' };
  // The library takes a 010 number that is a digit short; only the older prefixes had those.
  if (!/^(010\d{8}|01[16-9]\d{7,8})$/.test(phone)) return { problem: 'wrongLength' };
  return { phone };
}

/** 01023456789 → 010-2345-6789 */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{3})(\d{3,4})(\d{4})$/, '$1-$2-$3');
}

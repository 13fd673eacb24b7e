import { typedDigits } from './text';

export const MERCHANT_CODE_LENGTH = 8;

// Damm's table catches every single wrong digit and every swap of two neighbours.
const DAMM = [
  '0317598642',
  '7092154863',
  '4206871359',
  '1750983426',
  '6123045978',
  '3674209581',
  '5869720134',
  '8945362017',
  '9438617205',
  '2581436790',
];

function checkDigit(digits: string): string {
  return [...digits].reduce((interim, digit) => DAMM[Number(interim)]!.charAt(Number(digit)), '0');
}

/** The code for a seven-digit serial number. */
export function merchantCodeFor(serial: number): string {
  const digits = String(serial).padStart(MERCHANT_CODE_LENGTH - 1, '0');
  return digits + checkDigit(digits);
}

/** The code as typed by hand; null if it has a slip. */
export function readMerchantCode(typed: string): string | null {
  const digits = typedDigits(typed);
  return digits?.length === MERCHANT_CODE_LENGTH && checkDigit(digits) === '0' ? digits : null;
}

/** 12345678 → 1234-5678 */
export function formatMerchantCode(merchantCode: string): string {
  return merchantCode.replace(/^(\d{4})/, '$1-');
}

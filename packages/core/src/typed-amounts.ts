import type { RowProblem } from './company-gifts';
import { MAX_AMOUNT_WON } from './money';
import { plainText } from './text';

type AmountReading =
  { amount: number; problem?: undefined } | { amount?: undefined; problem: RowProblem };

/** CP949 has the won sign where other encodings have the backslash. */
const CURRENCY = /^(?:₩|\\|krw)\s*|\s*(?:원정?|won|krw|₩)$/g;
const FIGURE = /^(\d+|\d{1,3}(?:[, '’]\d{3})+)(?:\.0{1,2})?$/;
const IN_KOREAN_UNITS = /^(?:(\d{1,4})만)?\s*(?:(\d{1,4})천)?$/;

/** 50.000 is fifty or fifty thousand, and 5E+04 has lost its last digits. */
const UNCLEAR = /^\d{1,3}(?:\.\d{3})+(?:,\d+)?$|^\d+,\d{1,2}$|^[\d.]+e\+?\d+$/;

/** Reads 50000, 50,000원, ₩50,000 and 5만 원 alike. */
export function readAmount(typed: string): AmountReading {
  const bare = plainText(typed).trim().toLowerCase().replace(CURRENCY, '');
  if (bare === '') return { problem: 'noAmount' };
  if (UNCLEAR.test(bare)) return { problem: 'unclearAmount' };

  const [, digits] = FIGURE.exec(bare) ?? [];
  const [, tenThousands = 0, thousands = 0] = IN_KOREAN_UNITS.exec(bare) ?? [];
  const amount = digits
    ? Number(digits.replace(/\D/g, ''))
    : Number(tenThousands) * 10_000 + Number(thousands) * 1000;
  return amount >= 1 && amount <= MAX_AMOUNT_WON ? { amount } : { problem: 'badAmount' };
}

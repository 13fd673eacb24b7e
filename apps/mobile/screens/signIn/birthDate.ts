import { koreanDay, plainText } from '@voucher/core';
import { isExists } from 'date-fns/isExists';

const EARLIEST = '1900-01-01';
const RUN_TOGETHER = /^(\d{4}|\d{2})(\d{2})(\d{2})$/;
const SEPARATED = /^(\d{4}|\d{2})[\s./년-]+(\d{1,2})[\s./월-]+(\d{1,2})[.일]?$/;

/**
 * Reads 19550301, 1955. 3. 1. or 1955년 3월 1일 into YYYY-MM-DD; null if it is no past date.
 * Six digits, as on a resident's card, mean the latest such day.
 */
export function readBirthDate(typed: string, now: Date): string | null {
  const text = plainText(typed).trim();
  const [, year, month, day] = RUN_TOGETHER.exec(text) ?? SEPARATED.exec(text) ?? [];
  if (!year || !month || !day) return null;

  const years = year.length === 4 ? [year] : [`20${year}`, `19${year}`];
  return (
    years
      .filter((each) => isExists(Number(each), Number(month) - 1, Number(day)))
      .map((each) => `${each}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
      .find((date) => date >= EARLIEST && date <= koreanDay(now)) ?? null
  );
}

import { KOREA, formatPhone, formatWon, type Language } from '@voucher/core';
import { useTranslation } from 'react-i18next';

export interface Formats {
  won(amountWon: number): string;
  number(count: number): string;
  /** 0.1 → 10% */
  percent(fraction: number): string;
  phone(phone: string): string;
  /** Dates are in Korean time, wherever the operator is. */
  date(instant: string): string;
  dateTime(instant: string): string;
}

function formatsFor(language: Language): Formats {
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const { format } = new Intl.DateTimeFormat(language, { timeZone: KOREA, ...options });
    return (instant: string) => format(new Date(instant));
  };
  return {
    won: (amountWon) => formatWon(amountWon, language),
    number: new Intl.NumberFormat(language).format,
    percent: new Intl.NumberFormat(language, { style: 'percent', maximumFractionDigits: 2 }).format,
    phone: formatPhone,
    date: dates({ dateStyle: 'medium' }),
    dateTime: dates({ dateStyle: 'medium', timeStyle: 'short', hourCycle: 'h23' }),
  };
}

export const FORMATS: Record<Language, Formats> = { ko: formatsFor('ko'), en: formatsFor('en') };

export function useFormat(): Formats {
  return FORMATS[useTranslation().i18n.language as Language];
}

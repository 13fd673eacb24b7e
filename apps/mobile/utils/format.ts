import { KOREA_OFFSET, formatWon, type Language } from '@voucher/core';
import { formatInTimeZone } from 'date-fns-tz';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

type Instant = Date | string | number;

const PATTERNS = {
  time: { ko: 'a h:mm', en: 'h:mm a' },
  day: { ko: 'M월 d일 (EEE)', en: 'EEE, MMM d' },
  shortDay: { ko: 'M월 d일', en: 'MMM d' },
  fullDay: { ko: 'yyyy년 M월 d일 (EEE)', en: 'EEE, MMM d, yyyy' },
  date: { ko: 'yyyy년 M월 d일', en: 'MMM d, yyyy' },
  dayTime: { ko: 'M월 d일 a h:mm', en: 'MMM d, h:mm a' },
  dateTime: { ko: 'yyyy년 M월 d일 a h:mm', en: 'MMM d, yyyy, h:mm a' },
  month: { ko: 'yyyy년 M월', en: 'MMMM yyyy' },
} as const;
type DateStyle = keyof typeof PATTERNS;

/** Dates are in Korean time, wherever the phone is. They also take YYYY-MM-DD and YYYY-MM. */
export type Formats = Record<DateStyle, (instant: Instant) => string> & {
  /** 15,000원 or ₩15,000 */
  won: (amountWon: number) => string;
  /** 0.1 → 10% */
  percent: (fraction: number) => string;
};

function formatsFor(language: Language): Formats {
  const locale = language === 'ko' ? ko : enUS;
  const dates = (style: DateStyle) => (instant: Instant) =>
    formatInTimeZone(new Date(instant), KOREA_OFFSET, PATTERNS[style][language], { locale });
  return {
    time: dates('time'),
    day: dates('day'),
    shortDay: dates('shortDay'),
    fullDay: dates('fullDay'),
    date: dates('date'),
    dayTime: dates('dayTime'),
    dateTime: dates('dateTime'),
    month: dates('month'),
    won: (amountWon) => formatWon(amountWon, language),
    percent: (fraction) => `${Number((fraction * 100).toFixed(2))}%`,
  };
}

export const FORMATS: Record<Language, Formats> = { ko: formatsFor('ko'), en: formatsFor('en') };

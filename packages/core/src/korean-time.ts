import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

export const KOREA = 'Asia/Seoul';
/** Given a zone's name, date-fns-tz asks `Intl` each time, which is slow and uneven on phones. */
export const KOREA_OFFSET = '+09:00';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** From `start` up to, but not including, `end`. */
export interface Period {
  start: Date;
  end: Date;
}

/** A negative `durationMs` goes back. */
export function later(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** YYYY-MM-DD */
export function koreanDay(instant: Date): string {
  return formatInTimeZone(instant, KOREA_OFFSET, 'yyyy-MM-dd');
}

/** YYYY-MM */
export function koreanMonth(instant: Date): string {
  return formatInTimeZone(instant, KOREA_OFFSET, 'yyyy-MM');
}

export function dayPeriod(day: string): Period {
  const start = fromZonedTime(`${day}T00:00:00`, KOREA_OFFSET);
  // Korea has no summer time, so every day is 24 hours long.
  return { start, end: later(start, DAY_MS) };
}

export function monthPeriod(month: string): Period {
  const { start } = dayPeriod(`${month}-01`);
  const nextMonth = koreanMonth(later(start, 32 * DAY_MS));
  return { start, end: dayPeriod(`${nextMonth}-01`).start };
}

/** A time zone look-up is slow, and nearly every call falls in the same period as the last. */
function remembering(periodAround: (instant: Date) => Period): (instant: Date) => Period {
  let last: Period | undefined;
  return (instant) =>
    last && instant >= last.start && instant < last.end ? last : (last = periodAround(instant));
}

export const dayAround = remembering((instant) => dayPeriod(koreanDay(instant)));
export const monthAround = remembering((instant) => monthPeriod(koreanMonth(instant)));

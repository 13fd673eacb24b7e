import { koreanMonth, later, monthPeriod } from '@voucher/core';

/** Every Korean month, as YYYY-MM, from that of `last` back to that of `first`. */
export function monthsBetween(first: Date, last: Date): string[] {
  const months = [koreanMonth(last)];
  for (let { start } = monthPeriod(koreanMonth(last)); start > first;) {
    const month = koreanMonth(later(start, -1));
    months.push(month);
    ({ start } = monthPeriod(month));
  }
  return months;
}

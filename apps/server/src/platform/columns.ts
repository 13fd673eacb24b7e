import { bigint, timestamp } from 'drizzle-orm/pg-core';

export const won = (): ReturnType<typeof bigint<'number'>> => bigint({ mode: 'number' });

/** To the millisecond, like a Date, so that a page's cursor can name a row exactly. */
export const instant = (): ReturnType<typeof timestamp<'date'>> =>
  timestamp({ withTimezone: true, precision: 3, mode: 'date' });

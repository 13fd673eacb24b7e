import { koreanMonth, monthPeriod } from '@voucher/core';
import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Queries } from '../platform/database';
import type { Lookup } from '../platform/lookups';
import type { Reader } from '../platform/operation';

/** What counts against a month's limit, for each key in an array. */
function totals(keys: SQL): SQL {
  return sql`select asked as key,
      (select coalesce(sum(face_amount), 0) from top_ups
       where user_id = split_part(asked, ' ', 1)::uuid and status not in ('Failed', 'Cancelled')
         and created_at >= split_part(asked, ' ', 2)::timestamptz
         and created_at < split_part(asked, ' ', 3)::timestamptz) total
    from unnest(${keys}::text[]) asked`;
}

function keyOf(userId: string, now: Date): string {
  const { start, end } = monthPeriod(koreanMonth(now));
  return `${userId} ${start.toISOString()} ${end.toISOString()}`;
}

const monthTotals: Lookup<{ total: number }> = {
  name: 'month totals',
  text: new PgDialect().sqlToQuery(totals(sql`$1`)).sql,
};

export async function monthTopUp(db: Queries, userId: string, now: Date): Promise<number> {
  const { rows } = await db.execute<{ total: number }>(totals(sql`array[${keyOf(userId, now)}]`));
  return rows[0]!.total;
}

/** The same inside an operation, where concurrent top-ups share one query. */
export async function loadMonthTopUp({ find, now }: Reader, userId: string): Promise<number> {
  const [row] = await find(monthTotals, keyOf(userId, now));
  return row!.total;
}

import { monthAround } from '@voucher/core';
import type { Lookup } from '../platform/lookups';
import type { Reader } from '../platform/operation';

/** A key is a user's id, and the start and the end of a month. */
const monthTotals: Lookup<{ total: number }> = {
  name: 'month totals',
  text: `select asked as key,
           (select coalesce(sum(face_amount), 0) from top_ups
            where user_id = split_part(asked, ' ', 1)::uuid and status not in ('Failed', 'Cancelled')
              and created_at >= split_part(asked, ' ', 2)::timestamptz
              and created_at < split_part(asked, ' ', 3)::timestamptz) total
         from unnest($1::text[]) asked`,
};

/** What counts against this month's limit. */
export async function loadMonthTopUp(
  { find, now }: Pick<Reader, 'find' | 'now'>,
  userId: string,
): Promise<number> {
  const { start, end } = monthAround(now);
  const [row] = await find(monthTotals, `${userId} ${start.toISOString()} ${end.toISOString()}`);
  return row!.total;
}

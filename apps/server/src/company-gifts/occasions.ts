import { DAY_MS, RECENT_GIFT_DAYS, later } from '@voucher/core';
import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db, Queries } from '../platform/database';
import { giftListRows, giftLists, occasionGifts } from './tables';

/**
 * A number gets one gift on each occasion. Files are never compared, so their format, their order
 * and the corrections in them make no difference.
 */

export type StoredList = typeof giftLists.$inferSelect;

export function rowsToSend(listId: string): SQL {
  const { problem, alreadyGifted } = giftListRows;
  return and(eq(giftListRows.listId, listId), isNull(problem), eq(alreadyGifted, false))!;
}

/** Whether the row's number has a gift that has not come back. One that is only queued counts. */
function hasGift({ companyId }: StoredList, condition: SQL): SQL {
  // `offset 0` keeps this a lookup by number, whatever the planner believes about a new list's size.
  return sql`exists (
    select from occasion_gifts given
    where given.phone = gift_list_rows.phone and given.company_id = ${companyId} and ${condition}
      and (select status from gifts where gifts.id = given.gift_id) is distinct from 'Returned'
    offset 0)`;
}

/** Works out which rows a list would send now, and makes it a draft with their totals. */
export async function review(db: Db, list: StoredList): Promise<StoredList> {
  const alreadyGifted = hasGift(list, sql`given.occasion_key = ${list.occasionKey}`);
  await db
    .update(giftListRows)
    .set({ alreadyGifted: sql`not already_gifted` })
    .where(
      and(
        eq(giftListRows.listId, list.id),
        isNull(giftListRows.problem),
        sql`already_gifted <> ${alreadyGifted}`,
      ),
    );
  const [totals] = await db
    .select({ giftCount: count(), amount: sql<number>`coalesce(sum(amount), 0)` })
    .from(giftListRows)
    .where(rowsToSend(list.id));
  const [draft] = await db
    .update(giftLists)
    .set({ ...totals, status: 'Draft' })
    .where(eq(giftLists.id, list.id))
    .returning();
  return draft!;
}

/** Call it straight after `review`, under the company's lock. */
export async function takeNumbers(db: Db, list: StoredList, now: Date): Promise<void> {
  await db.execute(sql`
    insert into ${occasionGifts} (phone, company_id, occasion_key, gift_id, created_at)
    select phone, ${list.companyId}::uuid, ${list.occasionKey}::text, gift_id, ${now.toISOString()}::timestamptz
    from ${giftListRows} where ${rowsToSend(list.id)}
    on conflict (phone, company_id, occasion_key)
    do update set gift_id = excluded.gift_id, created_at = excluded.created_at`);
}

/** Catches the same list uploaded under a second name for the same occasion. */
export async function countRecentlyGifted(
  db: Queries,
  list: StoredList,
  now: Date,
): Promise<number> {
  const since = later(now, -RECENT_GIFT_DAYS * DAY_MS).toISOString();
  const lately = sql`given.occasion_key <> ${list.occasionKey} and given.created_at > ${since}`;
  const [row] = await db
    .select({ people: count() })
    .from(giftListRows)
    .where(and(rowsToSend(list.id), hasGift(list, lately)));
  return row!.people;
}

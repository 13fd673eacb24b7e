import type { RowOutcome } from '@voucher/core';
import { PAGE_SIZE, type ListRow, type Page, type RowGroup } from '@voucher/core/api';
import { and, count, eq, getTableColumns, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { gifts } from '../gifts/tables';
import type { Context } from '../platform/context';
import type { StoredList } from './occasions';
import { giftListRows } from './tables';

/** A row's result is read from its gift, so it follows later claims and returns. */
function groupOf(list: StoredList, now: Date): SQL<RowGroup> {
  return sql`case
    when ${giftListRows.problem} is not null then 'problem'
    when ${giftListRows.alreadyGifted} then 'alreadyGifted'
    when ${gifts.id} is null then ${list.status === 'Draft' ? 'ready' : 'queued'}
    when ${gifts.status} = 'Claimed' then 'claimed'
    when ${gifts.status} = 'Sent' and ${gt(gifts.expiresAt, now)} then 'waiting'
    else 'returned' end`;
}

const itsGift = eq(gifts.id, giftListRows.giftId);

export async function countRows(
  { db, clock }: Context,
  list: StoredList,
): Promise<Map<RowGroup, number>> {
  const counts = await db
    .select({ group: groupOf(list, clock.now()), rows: count() })
    .from(giftListRows)
    .leftJoin(gifts, itsGift)
    .where(eq(giftListRows.listId, list.id))
    .groupBy(sql`1`);
  return new Map(counts.map(({ group, rows }) => [group, rows]));
}

export async function readRows(
  { db, clock }: Context,
  list: StoredList,
  { group, cursor = '0' }: { group?: RowGroup; cursor?: string },
  pageSize = PAGE_SIZE,
): Promise<Page<ListRow>> {
  const itsGroup = groupOf(list, clock.now());
  const remaining = and(eq(giftListRows.listId, list.id), gt(giftListRows.row, Number(cursor)));
  // Until a new list has statistics, PostgreSQL would join all its remaining rows before it limits.
  const nextRows = db
    .select({ row: giftListRows.row })
    .from(giftListRows)
    .where(remaining)
    .orderBy(giftListRows.row)
    .limit(pageSize + 1);
  const rows = await db
    .select({ ...getTableColumns(giftListRows), group: itsGroup, returnReason: gifts.returnReason })
    .from(giftListRows)
    .leftJoin(gifts, itsGift)
    .where(and(remaining, group ? eq(itsGroup, group) : inArray(giftListRows.row, nextRows)))
    .orderBy(giftListRows.row)
    .limit(pageSize + 1);

  const items = rows.slice(0, pageSize).map((row) => {
    const whyReturned = row.returnReason === 'nameMismatch' ? 'nameMismatch' : 'expired';
    const outcome =
      row.problem ?? (row.group === 'returned' ? whyReturned : (row.group as RowOutcome));
    return { ...row, outcome };
  });
  return { items, nextCursor: rows.length > pageSize ? String(items.at(-1)!.row) : null };
}

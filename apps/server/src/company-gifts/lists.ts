import { ROW_GROUPS, type GiftList, type GiftListDetail, type Page } from '@voucher/core/api';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { found } from '../platform/refused';
import { readCompany } from './companies';
import { countRecentlyGifted, type StoredList } from './occasions';
import { countRows } from './rows';
import { giftLists } from './tables';

const isStored = ne(giftLists.status, 'Reading');

function toGiftList(list: StoredList): GiftList {
  return {
    ...list,
    status: list.status as GiftList['status'],
    createdAt: list.createdAt.toISOString(),
  };
}

export async function loadList(db: Queries, id: string): Promise<StoredList> {
  const [list] = await db
    .select()
    .from(giftLists)
    .where(and(eq(giftLists.id, id), isStored));
  return found(list);
}

export async function listLists(
  db: Queries,
  companyId: string,
  cursor?: string,
): Promise<Page<GiftList>> {
  const { id, createdAt } = giftLists;
  const lists = await db
    .select()
    .from(giftLists)
    .where(and(eq(giftLists.companyId, companyId), isStored, beyondCursor(cursor, createdAt, id)))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_ROWS);
  return toPage(lists, (list) => list.createdAt, toGiftList);
}

export async function readListDetail(context: Context, id: string): Promise<GiftListDetail> {
  const { db, clock } = context;
  const list = await loadList(db, id);
  const counts = await countRows(context, list);
  return {
    ...toGiftList(list),
    ignoredColumns: list.ignoredColumns,
    company: await readCompany(db, list.companyId),
    rowCounts: Object.fromEntries(
      ROW_GROUPS.map((group) => [group, counts.get(group) ?? 0]),
    ) as GiftListDetail['rowCounts'],
    recentlyGifted: list.status === 'Draft' ? await countRecentlyGifted(db, list, clock.now()) : 0,
  };
}

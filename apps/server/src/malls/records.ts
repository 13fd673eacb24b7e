import type { ManagedMall, Page } from '@voucher/core/api';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { merchants } from '../merchants/tables';
import type { Queries } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { onWire } from '../platform/wire';
import { malls } from './tables';

export const TAKES_PAYMENTS = eq(merchants.status, 'Approved');

export async function listMalls(
  db: Queries,
  which: SQL | undefined,
  cursor?: string,
): Promise<Page<ManagedMall>> {
  const { id, createdAt, keyIssuedAt } = malls;
  const { name, description, merchantCode, status } = merchants;
  const mallUrl = sql<string>`${merchants.mallUrl}`;
  const rows = await db
    .select({
      id,
      createdAt,
      keyIssuedAt,
      name,
      description,
      merchantCode,
      status,
      mallUrl,
    })
    .from(malls)
    .innerJoin(merchants, eq(merchants.id, id))
    .where(and(which, beyondCursor(cursor, createdAt, id, 'oldestFirst')))
    .orderBy(createdAt, id)
    .limit(PAGE_ROWS);
  return toPage(rows, (row) => row.createdAt, onWire);
}

/** The mall, unless it was removed or its merchant is suspended. */
export async function findOpenMall(db: Queries, id: string): Promise<ManagedMall | undefined> {
  return (await listMalls(db, and(eq(malls.id, id), TAKES_PAYMENTS))).items[0];
}

import { readPhone, tidyName } from '@voucher/core';
import type { FoundUser, Page } from '@voucher/core/api';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { wallets } from '../ledger/tables';
import type { Queries } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { found } from '../platform/refused';
import { users } from '../sign-in/tables';

/** Someone who never finished signing up is not a user yet. */
async function pageOfUsers(db: Queries, condition: SQL, cursor?: string): Promise<Page<FoundUser>> {
  const { id, phone, name, birthDate, createdAt } = users;
  const rows = await db
    .select({
      id,
      phone,
      name,
      birthDate,
      createdAt,
      balance: wallets.balance,
      fdsHold: wallets.fdsHold,
    })
    .from(users)
    .innerJoin(wallets, eq(wallets.userId, id))
    .where(and(condition, isNotNull(name), beyondCursor(cursor, createdAt, id)))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_ROWS);
  return toPage(
    rows,
    (row) => row.createdAt,
    (row) => ({ ...row, name: row.name!, createdAt: row.createdAt.toISOString() }),
  );
}

export function findUsers(db: Queries, search: string, cursor?: string): Promise<Page<FoundUser>> {
  const { phone } = readPhone(search);
  const hasName = sql`lower(replace(${users.name}, ' ', '')) = lower(replace(${tidyName(search)}, ' ', ''))`;
  return pageOfUsers(db, phone ? eq(users.phone, phone) : hasName, cursor);
}

export async function readUser(db: Queries, userId: string): Promise<FoundUser> {
  return found((await pageOfUsers(db, eq(users.id, userId))).items[0]);
}

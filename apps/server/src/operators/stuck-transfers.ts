import { MINUTE_MS, later } from '@voucher/core';
import type { Page, StuckTransfer } from '@voucher/core/api';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { bankAccounts } from '../bank-accounts/tables';
import type { Context } from '../platform/context';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { users } from '../sign-in/tables';
import { transfers } from '../transfers/tables';

const STUCK_AFTER_MS = 5 * MINUTE_MS;

export async function listStuckTransfers(
  { db, clock }: Context,
  cursor?: string,
): Promise<Page<StuckTransfer>> {
  // A record has one transfer under way at most, so its id can mark the page.
  const { createdAt, recordId } = transfers;
  const rows = await db
    .select({
      id: recordId,
      transfer: transfers,
      user: { userName: users.name, userPhone: users.phone },
      account: { bankCode: bankAccounts.bankCode, maskedNumber: bankAccounts.maskedNumber },
    })
    .from(transfers)
    .innerJoin(users, eq(users.id, transfers.userId))
    .innerJoin(bankAccounts, eq(bankAccounts.id, transfers.accountId))
    .where(
      and(
        sql`${transfers.status} = 'Pending'`,
        lte(createdAt, later(clock.now(), -STUCK_AFTER_MS)),
        beyondCursor(cursor, createdAt, recordId),
      ),
    )
    .orderBy(desc(createdAt), desc(recordId))
    .limit(PAGE_ROWS);
  return toPage(
    rows,
    ({ transfer }) => transfer.createdAt,
    ({ transfer, user, account }) => ({
      ...transfer,
      ...user,
      ...account,
      nextTryAt: transfer.dueAt.toISOString(),
      createdAt: transfer.createdAt.toISOString(),
    }),
  );
}

import { formatPhone } from '@voucher/core';
import type { Hold, Page, ParsedInput } from '@voucher/core/api';
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import { bankAccounts } from '../bank-accounts/tables';
import { gifts } from '../gifts/tables';
import { wallets } from '../ledger/tables';
import { merchants } from '../merchants/tables';
import { payments } from '../payments/tables';
import type { Queries } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { found } from '../platform/refused';
import { onWire } from '../platform/wire';
import { users } from '../sign-in/tables';
import { topUps } from '../top-ups/tables';
import { holds } from './tables';

async function selectHolds(db: Queries, which: SQL | undefined, order = asc): Promise<Hold[]> {
  const rows = await db
    .select({
      hold: holds,
      recipientPhone: gifts.recipientPhone,
      user: {
        id: users.id,
        name: sql<string>`${users.name}`,
        phone: users.phone,
        createdAt: users.createdAt,
        balance: wallets.balance,
      },
      action: {
        amount: sql<number>`coalesce(${payments.amount}, ${topUps.faceAmount}, ${gifts.amount})`,
        counterparty: sql<string>`coalesce(${merchants.name}, ${bankAccounts.maskedNumber}, ${gifts.recipientName})`,
        status: sql<
          Hold['action']['status']
        >`coalesce(${payments.status}, ${topUps.status}, ${gifts.status})`,
      },
    })
    .from(holds)
    .innerJoin(users, eq(users.id, holds.userId))
    .innerJoin(wallets, eq(wallets.userId, holds.userId))
    .leftJoin(payments, eq(payments.id, holds.id))
    .leftJoin(merchants, eq(merchants.id, payments.merchantId))
    .leftJoin(topUps, eq(topUps.id, holds.id))
    .leftJoin(bankAccounts, eq(bankAccounts.id, topUps.accountId))
    .leftJoin(gifts, eq(gifts.id, holds.id))
    .where(which)
    .orderBy(order(holds.createdAt), order(holds.id))
    .limit(PAGE_ROWS);

  return rows.map(({ hold, user, action, recipientPhone }) => {
    const { decision, operatorName, note, reviewedAt, ...facts } = onWire(hold);
    const review = decision && {
      decision,
      operatorName: operatorName!,
      note: note!,
      reviewedAt: reviewedAt!,
    };
    const counterparty = recipientPhone
      ? `${action.counterparty} ${formatPhone(recipientPhone)}`
      : action.counterparty;
    return { ...facts, user: onWire(user), action: { ...action, counterparty }, review };
  });
}

export async function readHold(db: Queries, id: string): Promise<Hold> {
  return found((await selectHolds(db, eq(holds.id, id)))[0]);
}

export async function listHolds(
  db: Queries,
  { state, cursor }: ParsedInput<'GET /operator/holds'>['query'],
): Promise<Page<Hold>> {
  const isClosed = state === 'closed';
  const beyond = beyondCursor(
    cursor,
    holds.createdAt,
    holds.id,
    isClosed ? 'newestFirst' : 'oldestFirst',
  );
  const rows = await selectHolds(db, and(eq(holds.state, state), beyond), isClosed ? desc : asc);
  return toPage(
    rows,
    (hold) => new Date(hold.createdAt),
    (hold) => hold,
  );
}

import type { Page, Settlement } from '@voucher/core/api';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { accountLabel, loadAccounts, usableAccount } from '../bank-accounts/records';
import { bankAccounts } from '../bank-accounts/tables';
import { admitOwner } from '../merchants/access';
import { toMerchant } from '../merchants/records';
import { listSales } from '../merchants/sales';
import { merchants } from '../merchants/tables';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { found } from '../platform/refused';
import type { Feature } from '../platform/serve';
import { onWire } from '../platform/wire';
import { redirectPayout } from '../transfers/payouts';
import { payouts } from '../transfers/tables';
import { readDue, runSettlements } from './run';
import { settlements } from './tables';

async function listSettlements(
  db: Queries,
  scope: SQL | undefined,
  cursor?: string,
): Promise<Page<Settlement>> {
  const { id, createdAt } = settlements;
  const rows = await db
    .select({
      ...getTableColumns(settlements),
      merchantName: merchants.name,
      payoutStatus: payouts.status,
      paidAt: payouts.paidAt,
      account: accountLabel,
    })
    .from(settlements)
    .innerJoin(merchants, eq(merchants.id, settlements.merchantId))
    .innerJoin(payouts, eq(payouts.sourceId, id))
    .leftJoin(bankAccounts, eq(bankAccounts.id, payouts.accountId))
    .where(and(scope, beyondCursor(cursor, createdAt, id)))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_ROWS);
  return toPage(
    rows,
    (row) => row.createdAt,
    (row) => ({
      ...onWire(row),
      status: row.payoutStatus === 'Paid' ? 'Paid' : 'Scheduled',
      needsAccount: row.payoutStatus === 'NeedsAccount',
    }),
  );
}

async function readOwnSettlement(db: Queries, userId: string, id: string): Promise<Settlement> {
  const settlement = found((await listSettlements(db, eq(settlements.id, id))).items[0]);
  await admitOwner(db, userId, settlement.merchantId);
  return settlement;
}

function pickPayoutAccount(
  { runner }: Context,
  userId: string,
  merchantId: string,
  accountId: string,
): Promise<void> {
  return runner.run({
    lane: 'merchants',
    wallets: [userId],
    load: ({ db }) =>
      Promise.all([
        loadAccounts(db, userId),
        db
          .select(getTableColumns(payouts))
          .from(settlements)
          .innerJoin(payouts, eq(payouts.sourceId, settlements.id))
          .where(and(eq(settlements.merchantId, merchantId), eq(payouts.status, 'NeedsAccount'))),
      ]),
    decide(books, [accounts, waiting]) {
      const { id } = usableAccount(accounts, accountId);
      books.write((db) =>
        db.update(merchants).set({ payoutAccountId: id }).where(eq(merchants.id, merchantId)),
      );
      for (const payout of waiting) redirectPayout(books, payout, id);
    },
  });
}

export const settlementsFeature: Feature = {
  routes(serve, context) {
    const { db, clock } = context;
    serve('GET /me/merchants/:id/settlements', async ({ caller, params: { id }, query }) => {
      await admitOwner(db, caller.userId, id);
      return listSettlements(db, eq(settlements.merchantId, id), query.cursor);
    });
    serve(
      'PUT /me/merchants/:id/payout-account',
      async ({ caller: { userId }, params: { id }, body: { accountId } }) => {
        const merchant = await admitOwner(db, userId, id);
        await pickPayoutAccount(context, userId, id, accountId);
        return toMerchant({ ...merchant, payoutAccountId: accountId });
      },
    );
    serve('GET /settlements/:id', ({ caller, params }) =>
      readOwnSettlement(db, caller.userId, params.id),
    );
    serve('GET /settlements/:id/sales', async ({ caller, params, query }) => {
      const { id } = await readOwnSettlement(db, caller.userId, params.id);
      return listSales(
        db,
        { role: 'Owner', now: clock.now() },
        eq(payments.settlementId, id),
        query.cursor,
      );
    });
    serve('GET /operator/settlements', ({ query }) => listSettlements(db, undefined, query.cursor));
    serve('GET /operator/settlements/due', () => readDue(context));
    serve('POST /operator/settlement-runs', ({ caller }) =>
      runSettlements(context, caller.operatorId),
    );
  },
};

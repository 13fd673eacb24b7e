import { KOREA, splitSettlement, startOfDay } from '@voucher/core';
import type { RouteReply, SettlementRun } from '@voucher/core/api';
import { and, count, countDistinct, eq, gt, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { NIL } from 'uuid';
import { bankAccounts } from '../bank-accounts/tables';
import { isUsable } from '../bank-accounts/records';
import { leg, post } from '../ledger/post';
import { merchants } from '../merchants/tables';
import { notify, wonText } from '../notifications/notify';
import { logAction } from '../operators/action-log';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import { newId } from '../platform/ids';
import type { Books } from '../platform/operation';
import { readSettings } from '../platform/settings';
import { startPayout } from '../transfers/payouts';
import { settlements } from './tables';

const CHUNK_SHOPS = 500;

type Settled = typeof settlements.$inferSelect;
type Stamped = Omit<Settled, 'fees' | 'netPaid' | 'createdAt'>;
type Shop = { id: string; ownerId: string };
type Payee = { ownerId: string; account: typeof bankAccounts.$inferSelect | null };

function dueBy(cutoff: Date): SQL {
  return and(
    isNull(payments.settlementId),
    eq(payments.status, 'Approved'),
    lt(payments.approvedAt, cutoff),
  )!;
}

export async function readDue({
  db,
  clock,
}: Context): Promise<RouteReply<'GET /operator/settlements/due'>> {
  const [due] = await db
    .select({
      merchantCount: countDistinct(payments.merchantId),
      paymentCount: count(),
      grossSales: sql`coalesce(sum(${payments.amount}), 0)`.mapWith(Number),
    })
    .from(payments)
    .where(dueBy(startOfDay(clock.now())));
  return due!;
}

/** Walks the unsettled payments, so a shop with nothing due costs nothing and its owner is not locked. */
function nextShopsDue(db: Queries, after: string, cutoff: Date): Promise<Shop[]> {
  // The settlement is null in every row. Naming it lets the index give the order.
  const { settlementId, merchantId } = payments;
  const due = db
    .selectDistinct({ settlementId, merchantId })
    .from(payments)
    .where(and(dueBy(cutoff), gt(merchantId, after)))
    .orderBy(settlementId, merchantId)
    .limit(CHUNK_SHOPS)
    .as('due');
  return db
    .select({ id: merchants.id, ownerId: merchants.ownerId })
    .from(due)
    .innerJoin(merchants, eq(merchants.id, due.merchantId))
    .orderBy(merchants.id);
}

/** Stamps and sums in one statement, so that a settlement pays for exactly the rows that it took. */
async function stampPayments(db: Queries, merchantIds: string[], cutoff: Date): Promise<Stamped[]> {
  const planned = JSON.stringify(merchantIds.map((shop) => ({ shop, settlement: newId() })));
  const { rows } = await db.execute<Stamped>(sql`
    with stamped as (
      update payments set settlement_id = planned.settlement
      from json_to_recordset(${planned}) as planned(shop uuid, settlement uuid)
      where merchant_id = planned.shop and ${inArray(payments.merchantId, merchantIds)} and ${dueBy(cutoff)}
      returning settlement_id, merchant_id, amount, approved_at)
    select settlement_id id, merchant_id "merchantId", count(*)::int "paymentCount", sum(amount)::float8 "grossSales",
      to_char(min(approved_at) at time zone ${KOREA}, 'YYYY-MM-DD') "periodStart",
      to_char(max(approved_at) at time zone ${KOREA}, 'YYYY-MM-DD') "periodEnd"
    from stamped group by 1, 2`);
  return rows;
}

function settle(
  books: Books,
  stamped: Stamped,
  { ownerId, account }: Payee,
  feeRateBps: number,
): Settled {
  const { id, merchantId, grossSales } = stamped;
  const { fees, netPaid } = splitSettlement(grossSales, feeRateBps);
  const settlement = { ...stamped, fees, netPaid, createdAt: books.now };
  const accountId = account && isUsable(account) ? account.id : null;
  books.insert(settlements, settlement);
  post(books, id, 'settle', [
    leg('merchant', merchantId, -grossSales),
    leg('fees', null, fees),
    leg('payout', ownerId, netPaid),
  ]);
  startPayout(books, {
    userId: ownerId,
    kind: 'settlement',
    sourceId: id,
    accountId,
    faceAmount: grossSales,
    amount: netPaid,
  });
  if (!accountId) {
    const won = wonText(netPaid);
    notify(books, ownerId, {
      type: 'Payment',
      subject: 'settlement',
      subjectId: id,
      text: {
        ko: `정산금 ${won.ko}을 받을 계좌를 골라 주세요.`,
        en: `Choose an account for your settlement of ${won.en}.`,
      },
    });
  }
  return settlement;
}

/** The owners' wallets are locked, so that no account is deleted or picked while it decides. */
function settleChunk(
  { runner }: Context,
  shops: Shop[],
  cutoff: Date,
  feeRateBps: number,
): Promise<Settled[]> {
  const ids = shops.map(({ id }) => id);
  return runner.run({
    lane: 'settlements',
    wallets: [...new Set(shops.map(({ ownerId }) => ownerId))],
    // The stamp is a write, so `decide` must never refuse: only an error rolls it back.
    load: ({ db }) =>
      Promise.all([
        stampPayments(db, ids, cutoff),
        db
          .select({ id: merchants.id, ownerId: merchants.ownerId, account: bankAccounts })
          .from(merchants)
          .leftJoin(bankAccounts, eq(bankAccounts.id, merchants.payoutAccountId))
          .where(inArray(merchants.id, ids)),
      ]),
    decide(books, [stamped, payees]) {
      const payeeOf = new Map(payees.map((payee) => [payee.id, payee]));
      return stamped.map((each) => settle(books, each, payeeOf.get(each.merchantId)!, feeRateBps));
    },
  });
}

export async function runSettlements(context: Context, operatorId: string): Promise<SettlementRun> {
  const { db, clock } = context;
  const cutoff = startOfDay(clock.now());
  const { feeRateBps } = await readSettings(db);
  // Logged first, so that an interrupted run is on record too.
  await logAction(db, { operatorId, action: 'runSettlements', at: clock.now() });

  const run = { merchantCount: 0, paymentCount: 0, grossSales: 0, fees: 0, netPaid: 0 };
  for (let after: string = NIL; ;) {
    const shops = await nextShopsDue(db, after, cutoff);
    if (shops.length === 0) return run;
    for (const settled of await settleChunk(context, shops, cutoff, feeRateBps)) {
      run.merchantCount++;
      for (const figure of ['paymentCount', 'grossSales', 'fees', 'netPaid'] as const)
        run[figure] += settled[figure];
    }
    after = shops.at(-1)!.id;
  }
}

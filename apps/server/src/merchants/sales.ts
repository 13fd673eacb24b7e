import {
  MINUTE_MS,
  checkExpectedAmount,
  checkSaleCancel,
  koreanDay,
  later,
  startOfDay,
} from '@voucher/core';
import type { MoneyCall, Page, Sale, TodaysSales } from '@voucher/core/api';
import { and, count, desc, eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
import { runMoneyCall } from '../confirmation/money-call';
import { cancelPayment, loadStoredPayment, payerOf } from '../payments/conclude';
import type { PaymentRow } from '../payments/records';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { ensure, found } from '../platform/refused';
import { onWire } from '../platform/wire';
import type { Caller } from '../sign-in/guard';
import { admitEmployee, admitOwner } from './access';

interface Viewer {
  role: 'Owner' | 'Staff';
  now: Date;
}

/** A held or declined payment never was a sale, and staff see only today's. */
function visibleTo({ role, now }: Viewer): SQL {
  return role === 'Owner'
    ? isNotNull(payments.approvedAt)
    : gte(payments.approvedAt, startOfDay(now));
}

function toSale(row: PaymentRow, { role, now }: Viewer): Sale {
  return {
    ...onWire(row),
    approvedAt: row.approvedAt!.toISOString(),
    price: row.amount + row.promoDiscount,
    cancellable: role === 'Owner' && !checkSaleCancel(row, now),
  };
}

function newestSales(db: Queries, where: SQL | undefined, limit: number): Promise<PaymentRow[]> {
  return db
    .select()
    .from(payments)
    .where(where)
    .orderBy(desc(payments.approvedAt), desc(payments.id))
    .limit(limit);
}

export async function listSales(
  db: Queries,
  viewer: Viewer,
  scope: SQL | undefined,
  cursor?: string,
): Promise<Page<Sale>> {
  const rows = await newestSales(
    db,
    and(scope, visibleTo(viewer), beyondCursor(cursor, payments.approvedAt, payments.id)),
    PAGE_ROWS,
  );
  return toPage(
    rows,
    (row) => row.approvedAt!,
    (row) => toSale(row, viewer),
  );
}

/** Reads only today's range of the shop's index, however long its history is. */
export async function readToday(
  db: Queries,
  viewer: Viewer,
  merchantId: string,
): Promise<TodaysSales> {
  const { now } = viewer;
  const today = and(eq(payments.merchantId, merchantId), gte(payments.approvedAt, startOfDay(now)));
  const [latest] = await newestSales(db, today, 1);
  const [totals] = await db
    .select({ total: sql`coalesce(sum(${payments.amount}), 0)`.mapWith(Number), count: count() })
    .from(payments)
    .where(and(today, eq(payments.status, 'Approved')));
  return {
    ...totals!,
    day: koreanDay(now),
    latest: latest ? toSale(latest, viewer) : null,
    latestIsNew: latest !== undefined && latest.approvedAt! > later(now, -MINUTE_MS),
  };
}

export async function readSale({ db, clock }: Context, userId: string, id: string): Promise<Sale> {
  const [payment] = await db.select().from(payments).where(eq(payments.id, id));
  const { role } = await admitEmployee(db, userId, found(payment).merchantId);
  const { items } = await listSales(db, { role, now: clock.now() }, eq(payments.id, id));
  return found(items[0]);
}

export async function cancelSale(
  context: Context,
  caller: Caller,
  id: string,
  call: MoneyCall,
): Promise<Sale> {
  await runMoneyCall(context, caller, call, {
    lane: 'sales',
    target: ['cancelSale', id],
    moreWallets: async (reader) =>
      (await payerOf(reader, id)).filter((payer) => payer !== caller.userId),
    async load(reader) {
      const stored = await loadStoredPayment(reader, id);
      await admitOwner(reader.db, caller.userId, stored.payment.merchantId);
      return stored;
    },
    decide(books, stored) {
      ensure(checkSaleCancel(stored.payment, books.now));
      ensure(checkExpectedAmount(call.expectedAmount, stored.payment.amount));
      return cancelPayment(books, stored);
    },
  });
  return readSale(context, caller.userId, id);
}

import {
  MINUTE_MS,
  checkExpectedAmount,
  checkSaleCancel,
  koreanDay,
  later,
  startOfDay,
} from '@voucher/core';
import type { MoneyCall, Page, Sale, TodaysSales } from '@voucher/core/api';
import { and, desc, eq, gte, isNotNull, type SQL } from 'drizzle-orm';
import { runMoneyCall } from '../confirmation/money-call';
import { cancelPayment, loadStoredPayment, payerOf } from '../payments/conclude';
import type { PaymentRow } from '../payments/records';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import type { Find, Lookup } from '../platform/lookups';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { ensure, found } from '../platform/refused';
import { onWire } from '../platform/wire';
import type { Caller } from '../sign-in/guard';
import { admitEmployee, admitOwner } from './access';

type SaleRow = Pick<PaymentRow, (keyof Sale & keyof PaymentRow) | 'settlementId'>;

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

function toSale(row: SaleRow, { role, now }: Viewer): Sale {
  return {
    ...onWire(row),
    approvedAt: row.approvedAt!.toISOString(),
    price: row.amount + row.promoDiscount,
    cancellable: role === 'Owner' && !checkSaleCancel(row, now),
  };
}

export async function listSales(
  db: Queries,
  viewer: Viewer,
  scope: SQL | undefined,
  cursor?: string,
): Promise<Page<Sale>> {
  const rows = await db
    .select()
    .from(payments)
    .where(and(scope, visibleTo(viewer), beyondCursor(cursor, payments.approvedAt, payments.id)))
    .orderBy(desc(payments.approvedAt), desc(payments.id))
    .limit(PAGE_ROWS);
  return toPage(
    rows,
    (row) => row.approvedAt!,
    (row) => toSale(row, viewer),
  );
}

/** A key is a shop's id and the start of a day. A shop with no sale since then has no row. */
const salesSince: Lookup<SaleRow & Pick<TodaysSales, 'total' | 'count'>> = {
  name: 'sales since',
  text: `select asked as key, latest.*, totals.*
         from (select asked, split_part(asked, ' ', 1)::uuid shop, split_part(asked, ' ', 2)::timestamptz since
               from unnest($1::text[]) asked) keys,
           lateral (select id, merchant_id "merchantId", channel, amount, promo_discount "promoDiscount", status,
                      settlement_id "settlementId", approved_at "approvedAt", ended_at "endedAt"
                    from payments where merchant_id = shop and approved_at >= since
                    order by approved_at desc, id desc limit 1) latest,
           lateral (select coalesce(sum(amount), 0) total, count(*) from payments
                    where merchant_id = shop and approved_at >= since and status = 'Approved') totals`,
};

/** Every open Merchant Home polls this. It reads only today's range of the shop's index. */
export async function readToday(
  find: Find,
  viewer: Viewer,
  merchantId: string,
): Promise<TodaysSales> {
  const { now } = viewer;
  const [latest] = await find(salesSince, `${merchantId} ${startOfDay(now).toISOString()}`);
  return {
    day: koreanDay(now),
    total: latest?.total ?? 0,
    count: latest?.count ?? 0,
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

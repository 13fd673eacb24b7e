import type { Payment } from '@voucher/core/api';
import { and, eq } from 'drizzle-orm';
import { merchants } from '../merchants/tables';
import type { Queries } from '../platform/database';
import { found } from '../platform/refused';
import { onWire } from '../platform/wire';
import { payments } from './tables';

export type PaymentRow = typeof payments.$inferSelect;

export function toPayment(row: PaymentRow, merchantName: string): Payment {
  return Object.assign(onWire(row), { merchantName, price: row.amount + row.promoDiscount });
}

export async function readPayment(db: Queries, userId: string, id: string): Promise<Payment> {
  const [row] = await db
    .select({ payment: payments, merchantName: merchants.name })
    .from(payments)
    .innerJoin(merchants, eq(merchants.id, payments.merchantId))
    .where(and(eq(payments.id, id), eq(payments.userId, userId)));
  const { payment, merchantName } = found(row);
  return toPayment(payment, merchantName);
}

import { and, eq } from 'drizzle-orm';
import type { Queries } from '../platform/database';
import { found, refuse } from '../platform/refused';
import type { MerchantRow } from './records';
import { employees, merchants } from './tables';

/** Read on every request, so that a removal or a suspension takes effect at the next one. */
export async function admitEmployee(
  db: Queries,
  userId: string,
  merchantId: string,
): Promise<{ merchant: MerchantRow; role: 'Owner' | 'Staff' }> {
  const [row] = await db
    .select({ merchant: merchants, role: employees.role })
    .from(employees)
    .innerJoin(merchants, eq(merchants.id, employees.merchantId))
    .where(
      and(
        eq(employees.userId, userId),
        eq(employees.merchantId, merchantId),
        eq(employees.status, 'Active'),
      ),
    );
  const post = found(row);
  return post.merchant.status === 'Approved' ? post : refuse('MERCHANT_NOT_APPROVED');
}

export async function admitOwner(
  db: Queries,
  userId: string,
  merchantId: string,
): Promise<MerchantRow> {
  const { merchant, role } = await admitEmployee(db, userId, merchantId);
  return role === 'Owner' ? merchant : refuse('OWNER_ONLY');
}

/** The lock under which a shop's status and its limits are decided. */
export function merchantLock(merchantId: string): string {
  return `merchant:${merchantId}`;
}

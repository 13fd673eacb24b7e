import { encodeStoreQr } from '@voucher/core';
import type { Merchant, RouteReply } from '@voucher/core/api';
import { and, desc, eq } from 'drizzle-orm';
import type { Queries } from '../platform/database';
import { onWire } from '../platform/wire';
import { employees, merchants } from './tables';

export type MerchantRow = typeof merchants.$inferSelect;

export function toMerchant(row: MerchantRow): Merchant {
  return {
    ...onWire(row),
    qrCode: encodeStoreQr(row),
    licencePhotoPath: `/api/operator/merchants/${row.id}/licence`,
  };
}

export async function readMyMerchants(
  db: Queries,
  userId: string,
): Promise<RouteReply<'GET /me/merchants'>> {
  const [application] = await db
    .select()
    .from(merchants)
    .where(eq(merchants.ownerId, userId))
    .orderBy(desc(merchants.createdAt), desc(merchants.id))
    .limit(1);
  const posts = await db
    .select({
      id: merchants.id,
      name: merchants.name,
      merchantCode: merchants.merchantCode,
      role: employees.role,
    })
    .from(employees)
    .innerJoin(merchants, eq(merchants.id, employees.merchantId))
    .where(
      and(
        eq(employees.userId, userId),
        eq(employees.status, 'Active'),
        eq(merchants.status, 'Approved'),
      ),
    )
    .orderBy(employees.role, employees.createdAt);
  return {
    application: application ? toMerchant(application) : null,
    workplaces: posts.map((post) => ({ ...post, qrCode: encodeStoreQr(post) })),
  };
}

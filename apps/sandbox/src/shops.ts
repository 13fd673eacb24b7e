import { randomInt, randomUUID } from 'node:crypto';
import {
  DAY_MS,
  encodeStoreQr,
  later,
  merchantCodeFor,
  readBizRegNo,
  type Benefit,
} from '@voucher/core';
import { employees, merchants, promotions } from '@voucher/server/merchants/tables';
import type { User } from './client';
import type { Sandbox } from './sandbox';

type PromotionPlan = Benefit & Partial<typeof promotions.$inferInsert>;

export interface ShopPlan extends Partial<Omit<typeof merchants.$inferInsert, 'ownerId'>> {
  /** Unless told otherwise, each starts now and runs for ten years. */
  promotions?: PromotionPlan[];
  staff?: User[];
}

export type Shop = typeof merchants.$inferSelect & { qrCode: string; owner: User };

let bizRegSerial = randomInt(1e9, 9e9);

/** A made-up registration number whose check digit holds, new to this process. */
export function newBizRegNo(): string {
  for (;;) {
    const bizRegNo = readBizRegNo(String(bizRegSerial++));
    if (bizRegNo) return bizRegNo;
  }
}

/** Writes an approved shop straight into the tables, with no application or licence. */
export async function insertShop(
  { db, clock }: Pick<Sandbox['context'], 'db' | 'clock'>,
  owner: User,
  { promotions: offers = [], staff = [], ...plan }: ShopPlan,
): Promise<Shop> {
  const now = clock.now();
  const id = plan.id ?? randomUUID();

  return db.transaction(async (tx) => {
    const [shop] = await tx
      .insert(merchants)
      .values({
        id,
        ownerId: owner.id,
        merchantCode: merchantCodeFor(randomInt(2_000_000, 10_000_000)),
        name: '중앙떡집',
        bizRegNo: newBizRegNo(),
        category: 'grocery',
        province: '서울',
        district: '종로구',
        address: '시장길 1',
        lat: 37.57,
        lng: 126.9996,
        status: 'Approved',
        createdAt: now,
        ...plan,
      })
      .returning();
    await tx.insert(employees).values(
      [owner, ...staff].map((person) => ({
        id: randomUUID(),
        merchantId: id,
        userId: person.id,
        phone: person.phone,
        role: person === owner ? ('Owner' as const) : ('Staff' as const),
        status: 'Active' as const,
        createdAt: now,
      })),
    );
    for (const offer of offers)
      await tx.insert(promotions).values({
        id: randomUUID(),
        merchantId: id,
        title: '장날 할인',
        startsAt: now,
        endsAt: later(now, 3650 * DAY_MS),
        ...offer,
      });
    return { ...shop!, qrCode: encodeStoreQr(shop!), owner };
  });
}

import { MAX_OPEN_PROMOTIONS, endOfDays } from '@voucher/core';
import type { ParsedInput, Promotion } from '@voucher/core/api';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import type { Reader } from '../platform/operation';
import { found, refuse } from '../platform/refused';
import { onWire } from '../platform/wire';
import { merchantLock } from './access';
import { promotions } from './tables';

export async function listPromotions(
  { db, now }: Pick<Reader, 'db' | 'now'>,
  merchantId: string,
): Promise<Promotion[]> {
  const rows = await db
    .select()
    .from(promotions)
    .where(and(eq(promotions.merchantId, merchantId), gt(promotions.endsAt, now)))
    .orderBy(promotions.endsAt, promotions.id);
  return rows.map(onWire);
}

export function addPromotion(
  { runner }: Context,
  merchantId: string,
  { days, ...offer }: ParsedInput<'POST /me/merchants/:id/promotions'>['body'],
): Promise<Promotion> {
  return runner.run({
    lane: 'merchants',
    names: [merchantLock(merchantId)],
    wallets: [],
    load: (reader) => listPromotions(reader, merchantId),
    decide(books, open) {
      if (open.length >= MAX_OPEN_PROMOTIONS)
        refuse('PROMOTION_LIMIT', { limit: MAX_OPEN_PROMOTIONS });
      const row = {
        ...offer,
        id: newId(),
        merchantId,
        startsAt: books.now,
        endsAt: endOfDays(books.now, days),
      };
      books.insert(promotions, row);
      return onWire(row);
    },
  });
}

export async function endPromotion(
  { db, clock }: Context,
  merchantId: string,
  id: string,
): Promise<void> {
  const [ended] = await db
    .update(promotions)
    .set({ endsAt: sql`least(${promotions.endsAt}, ${clock.now().toISOString()})` })
    .where(and(eq(promotions.id, id), eq(promotions.merchantId, merchantId)))
    .returning();
  found(ended);
}

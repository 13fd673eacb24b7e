import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { promoConsents } from './tables';

export async function hasPromoConsent(db: Db, userId: string): Promise<boolean> {
  return (await db.$count(promoConsents, eq(promoConsents.userId, userId))) > 0;
}

export async function setPromoConsent(
  { db, clock }: Context,
  userId: string,
  isGiven: boolean,
): Promise<void> {
  await (isGiven
    ? db.insert(promoConsents).values({ userId, createdAt: clock.now() }).onConflictDoNothing()
    : db.delete(promoConsents).where(eq(promoConsents.userId, userId)));
}

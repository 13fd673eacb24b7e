import { eq } from 'drizzle-orm';
import type { Queries } from '../platform/database';
import type { Keys } from '../platform/keys';
import { cardTransactions, cards } from './tables';

export type CardRow = typeof cards.$inferSelect;
export type TransactionRow = typeof cardTransactions.$inferSelect;

export function cardFingerprint(keys: Keys, cardNumber: string): string {
  return keys.fingerprint('cardNumber', cardNumber);
}

/** While this is held, the card cannot join a wallet. */
export function cardLock(fingerprint: string): string {
  return `card:${fingerprint}`;
}

export function transactionLock(transactionId: string): string {
  return `cardTransaction:${transactionId}`;
}

export function loadCards(db: Queries, userId: string): Promise<CardRow[]> {
  return db
    .select()
    .from(cards)
    .where(eq(cards.userId, userId))
    .orderBy(cards.registeredAt, cards.id);
}

export async function findCard(db: Queries, fingerprint: string): Promise<CardRow | undefined> {
  return (await db.select().from(cards).where(eq(cards.fingerprint, fingerprint)))[0];
}

export async function findTransaction(
  db: Queries,
  id: string,
): Promise<TransactionRow | undefined> {
  return (await db.select().from(cardTransactions).where(eq(cardTransactions.id, id)))[0];
}

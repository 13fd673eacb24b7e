import { sql, type SQL } from 'drizzle-orm';
import { loadDraws } from '../ledger/reads';
import type { Reader } from '../platform/operation';
import type { ReservedGift } from './delivery';
import { gifts } from './tables';

/** A literal, so that a prepared plan can use the indexes on unclaimed gifts. */
export const IS_UNCLAIMED = sql`${gifts.status} = 'Sent'`;

export async function loadGifts(reader: Reader, which: SQL | undefined): Promise<ReservedGift[]> {
  const rows = await reader.db.select().from(gifts).where(which).orderBy(gifts.createdAt, gifts.id);
  return Promise.all(rows.map(async (gift) => ({ gift, draws: await loadDraws(reader, gift.id) })));
}

export function sendersOf(rows: readonly { senderId: string | null }[]): string[] {
  return [...new Set(rows.flatMap(({ senderId }) => senderId ?? []))];
}

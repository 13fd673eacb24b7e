import { SECOND_MS } from '@voucher/core';
import { and, inArray, lte } from 'drizzle-orm';
import type { Job } from '../platform/jobs';
import { phoneLock } from '../platform/operation';
import { returnGift } from './delivery';
import { IS_UNCLAIMED, loadGifts, sendersOf } from './reserved';
import { gifts } from './tables';

/** Its senders cannot pay until a chunk commits, so it stays small. */
const CHUNK = 200;

export const returnExpiredGifts: Job = {
  name: 'return expired gifts',
  everyMs: 10 * SECOND_MS,
  async run({ db, clock, runner }) {
    const due = await db
      .select({ id: gifts.id, senderId: gifts.senderId, phone: gifts.recipientPhone })
      .from(gifts)
      .where(and(IS_UNCLAIMED, lte(gifts.expiresAt, clock.now())))
      .orderBy(gifts.expiresAt)
      .limit(CHUNK);
    if (due.length === 0) return false;

    await runner.run({
      lane: 'giftExpiry',
      names: due.map(({ phone }) => phoneLock(phone)),
      wallets: sendersOf(due),
      load: (reader) =>
        loadGifts(
          reader,
          inArray(
            gifts.id,
            due.map(({ id }) => id),
          ),
        ),
      decide(books, loaded) {
        for (const reserved of loaded)
          if (reserved.gift.status === 'Sent') returnGift(books, reserved, 'expired');
      },
    });
    return true;
  },
};

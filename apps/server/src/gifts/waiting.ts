import { giftStatusAt } from '@voucher/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Books, Reader } from '../platform/operation';
import { deliverGift, returnGift, type ReservedGift } from './delivery';
import type { Holder } from './holders';
import { IS_UNCLAIMED, loadGifts, sendersOf } from './reserved';
import { gifts } from './tables';

/** The gifts that wait for a number, for the operation that registers it under the number's lock. */

function waitingFor(phone: string): SQL | undefined {
  return and(IS_UNCLAIMED, eq(gifts.recipientPhone, phone));
}

/** For an operation's `moreWallets`. */
export async function waitingGiftSenders({ db }: Reader, phone: string): Promise<string[]> {
  return sendersOf(
    await db.selectDistinct({ senderId: gifts.senderId }).from(gifts).where(waitingFor(phone)),
  );
}

export function loadWaitingGifts(reader: Reader, phone: string): Promise<ReservedGift[]> {
  return loadGifts(reader, waitingFor(phone));
}

export function claimWaitingGifts(
  books: Books,
  waiting: readonly ReservedGift[],
  holder: Holder,
): void {
  for (const reserved of waiting) {
    if (giftStatusAt(reserved.gift, books.now) === 'Expired')
      returnGift(books, reserved, 'expired');
    else deliverGift(books, reserved, holder);
  }
}

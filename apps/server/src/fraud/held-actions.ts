import type { FraudRule } from '@voucher/core';
import { eq } from 'drizzle-orm';
import { deliverGift, returnGift } from '../gifts/delivery';
import { holderWallets, loadHolders } from '../gifts/holders';
import { loadGifts } from '../gifts/reserved';
import { gifts } from '../gifts/tables';
import { declineHeldPayment, loadStoredPayment, releaseHeldPayment } from '../payments/conclude';
import type { Context } from '../platform/context';
import { phoneLock, type Books, type LockedReader, type Operation } from '../platform/operation';
import { found } from '../platform/refused';
import { loadHeldTopUp, rejectHeldTopUp, releaseHeldTopUp } from '../top-ups/held';

export type Decision = 'release' | 'reject';

/** What a review needs of the thing that was held: its locks, and a way to end it for each decision. */
interface HeldAction extends Pick<Operation<unknown, unknown>, 'names' | 'moreWallets'> {
  load(reader: LockedReader): Promise<Record<Decision, (books: Books) => unknown>>;
}

export const HELD_ACTIONS: Record<
  FraudRule,
  (context: Context, id: string) => Promise<HeldAction>
> = {
  paymentBurst: async (_, id) => ({
    async load(reader) {
      const stored = await loadStoredPayment(reader, id);
      // An overdue payment is declined already, and only the hold on its user is left to decide.
      const isHeld = stored.payment.status === 'Held';
      return {
        release: (books) => isHeld && releaseHeldPayment(books, stored),
        reject: (books) => isHeld && declineHeldPayment(books, stored),
      };
    },
  }),

  topUpAfterNewAccount: async (_, id) => ({
    async load(reader) {
      const held = await loadHeldTopUp(reader, id);
      return {
        release: (books) => releaseHeldTopUp(books, held),
        reject: (books) => rejectHeldTopUp(books, held),
      };
    },
  }),

  async giftFromNewDevice({ db }, id) {
    const [row] = await db
      .select({ phone: gifts.recipientPhone })
      .from(gifts)
      .where(eq(gifts.id, id));
    const { phone } = found(row);
    return {
      names: [phoneLock(phone)],
      moreWallets: (reader) => holderWallets(reader, [phone]),
      async load(reader) {
        const [[reserved], holders] = await Promise.all([
          loadGifts(reader, eq(gifts.id, id)),
          loadHolders(reader, [phone]),
        ]);
        return {
          release: (books) => deliverGift(books, reserved!, holders.get(phone)),
          reject: (books) => returnGift(books, reserved!, 'rejected'),
        };
      },
    };
  },
};

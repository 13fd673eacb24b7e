import { MINUTE_MS, SECOND_MS, giftStatusAt } from '@voucher/core';
import { inArray, lte, sql } from 'drizzle-orm';
import type { Job } from '../platform/jobs';
import { giftSmsText } from './sms-text';
import { giftTexts, gifts } from './tables';

const CHUNK = 50;
/** The wait starts at a minute and doubles, up to about an hour. */
const MAX_DOUBLINGS = 6;

export const sendGiftTexts: Job = {
  name: 'send gift texts',
  everyMs: SECOND_MS / 2,
  async run({ db, clock, sendSms }) {
    const now = clock.now();
    const due = db
      .select({ giftId: giftTexts.giftId })
      .from(giftTexts)
      .where(lte(giftTexts.dueAt, now))
      .orderBy(giftTexts.dueAt)
      .limit(CHUNK)
      .for('update', { skipLocked: true });
    // Booking the next try is also the lease, so a crash loses no text.
    const leased = await db
      .update(giftTexts)
      .set({
        tries: sql`${giftTexts.tries} + 1`,
        dueAt: sql`${now.toISOString()}::timestamptz + ${MINUTE_MS} * interval '1 ms' * 2 ^ least(${giftTexts.tries}, ${MAX_DOUBLINGS})`,
      })
      .where(sql`${giftTexts.giftId} = any(array(${due}))`)
      .returning({ giftId: giftTexts.giftId });
    if (leased.length === 0) return false;

    const rows = await db
      .select()
      .from(gifts)
      .where(
        inArray(
          gifts.id,
          leased.map(({ giftId }) => giftId),
        ),
      );
    const finished = await Promise.all(
      rows.map(async (gift) => {
        if (giftStatusAt(gift, now) !== 'Sent') return [gift.id];
        const outcome = await sendSms({
          messageId: gift.id,
          phone: gift.recipientPhone,
          text: giftSmsText(gift),
        });
        return outcome === 'unavailable' ? [] : [gift.id];
      }),
    );
    await db.delete(giftTexts).where(inArray(giftTexts.giftId, finished.flat()));
    return true;
  },
};

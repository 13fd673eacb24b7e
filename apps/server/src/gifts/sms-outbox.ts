import { DAY_MS, MINUTE_MS, SECOND_MS, giftStatusAt } from '@voucher/core';
import { inArray, lte, sql } from 'drizzle-orm';
import { countAttempt } from '../platform/attempts';
import type { Context } from '../platform/context';
import type { Job } from '../platform/jobs';
import { Refused } from '../platform/refused';
import { giftSmsText } from './sms-text';
import { giftTexts, gifts, type GiftRow } from './tables';

const CHUNK = 50;
/** The wait starts at a minute and doubles, up to about an hour. */
const MAX_DOUBLINGS = 6;

/** A gift can be one won and can be taken back, so without this anyone could flood a number for free. */
const TEXTS_TO_ONE_NUMBER = { max: 5, windowMs: DAY_MS };

async function isFlood(context: Context, { senderId, recipientPhone }: GiftRow): Promise<boolean> {
  if (!senderId) return false;
  try {
    await countAttempt(context, `gift texts ${senderId} ${recipientPhone}`, TEXTS_TO_ONE_NUMBER);
    return false;
  } catch (error) {
    if (error instanceof Refused) return true;
    throw error;
  }
}

export const sendGiftTexts: Job = {
  name: 'send gift texts',
  everyMs: SECOND_MS / 2,
  async run(context) {
    const { db, clock, sendSms } = context;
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
      .returning();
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
    const firstTries = new Set(
      leased.filter(({ tries }) => tries === 1).map(({ giftId }) => giftId),
    );
    const finished = await Promise.all(
      rows.map(async (gift) => {
        if (giftStatusAt(gift, now) !== 'Sent') return [gift.id];
        if (firstTries.has(gift.id) && (await isFlood(context, gift))) return [gift.id];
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

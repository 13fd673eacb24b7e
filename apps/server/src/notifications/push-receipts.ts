import { DAY_MS, HOUR_MS, MINUTE_MS, later } from '@voucher/core';
import { inArray, lte } from 'drizzle-orm';
import { RECEIPT_BATCH, createPush } from '../gateways/push';
import type { Job } from '../platform/jobs';
import { heedFailures } from './push-tokens';
import { pushTickets } from './tables';

/** Expo keeps a receipt this long. */
const RECEIPT_LIFE_MS = DAY_MS;

/** A ticket says only that Expo took a push. Its receipt says whether Apple or Google did. */
export const readPushReceipts: Job = {
  name: 'read push receipts',
  everyMs: MINUTE_MS,
  async run(context) {
    const { db, clock, config, log } = context;
    const now = clock.now();
    const due = db
      .select({ id: pushTickets.id })
      .from(pushTickets)
      .where(lte(pushTickets.dueAt, now))
      .limit(RECEIPT_BATCH)
      .for('update', { skipLocked: true });
    const tickets = await db
      .update(pushTickets)
      .set({ dueAt: later(now, HOUR_MS) })
      .where(inArray(pushTickets.id, due))
      .returning();
    if (tickets.length === 0) return false;

    const receipts =
      (await createPush(config.push, log).receipts(tickets.map(({ id }) => id))) ?? {};
    await heedFailures(
      context,
      tickets.flatMap(({ id, token }) => (receipts[id] ? [{ token, outcome: receipts[id] }] : [])),
    );
    const over = tickets.filter(
      ({ id, createdAt }) => receipts[id] || later(createdAt, RECEIPT_LIFE_MS) <= now,
    );
    await db.delete(pushTickets).where(
      inArray(
        pushTickets.id,
        over.map(({ id }) => id),
      ),
    );
    return true;
  },
};

import { DAY_MS, HOUR_MS, MINUTE_MS, later } from '@voucher/core';
import { eq, inArray, lte } from 'drizzle-orm';
import { createPush } from '../gateways/push';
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
      .limit(1)
      .for('update', { skipLocked: true });
    const [request] = await db
      .update(pushTickets)
      .set({ dueAt: later(now, HOUR_MS) })
      .where(inArray(pushTickets.id, due))
      .returning();
    if (!request) return false;
    const { tickets, createdAt } = request;

    const receipts = (await createPush(config.push, log).receipts(tickets.map(([id]) => id))) ?? {};
    await heedFailures(
      context,
      tickets.flatMap(([id, token]) => (receipts[id] ? [{ token, outcome: receipts[id] }] : [])),
    );
    const unread = tickets.filter(([id]) => !receipts[id]);
    const row = eq(pushTickets.id, request.id);
    await (unread.length > 0 && later(createdAt, RECEIPT_LIFE_MS) > now
      ? db.update(pushTickets).set({ tickets: unread }).where(row)
      : db.delete(pushTickets).where(row));
    return true;
  },
};

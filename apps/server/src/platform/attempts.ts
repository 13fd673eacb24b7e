import { HOUR_MS, later, type RefusalCode } from '@voucher/core';
import { lte, sql } from 'drizzle-orm';
import type { Context } from './context';
import type { Job } from './jobs';
import { refuse } from './refused';
import { attempts } from './tables';

export interface AttemptLimit {
  max: number;
  windowMs: number;
  code?: RefusalCode;
}

/** Counts one attempt, across all servers, and refuses past the limit with the time to wait for. */
export async function countAttempt(
  { db, clock }: Context,
  subject: string,
  limit: AttemptLimit,
): Promise<void> {
  const now = clock.now();
  const isOver = lte(attempts.windowEndsAt, now);
  const [row] = await db
    .insert(attempts)
    .values({ subject, count: 1, windowEndsAt: later(now, limit.windowMs) })
    .onConflictDoUpdate({
      target: attempts.subject,
      set: {
        count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
        windowEndsAt: sql`case when ${isOver} then excluded.window_ends_at else ${attempts.windowEndsAt} end`,
      },
    })
    .returning();
  if (row!.count > limit.max)
    refuse(limit.code ?? 'TOO_MANY_REQUESTS', { retryAt: row!.windowEndsAt.toISOString() });
}

export const forgetOldAttempts: Job = {
  name: 'forget old attempts',
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    await db.delete(attempts).where(lte(attempts.windowEndsAt, clock.now()));
    return false;
  },
};

import { SECOND_MS } from '@voucher/core';
import { and, lte, sql } from 'drizzle-orm';
import type { Job } from '../platform/jobs';
import { declineHeldPayment, heldPaymentCutoff, loadStoredPayment } from './conclude';
import { payments } from './tables';

const CHUNK = 100;

export const declineOverduePayments: Job = {
  name: 'decline overdue held payments',
  everyMs: 10 * SECOND_MS,
  async run({ db, clock, runner }) {
    const overdue = await db
      .select({ id: payments.id, userId: payments.userId })
      .from(payments)
      .where(
        and(
          sql`${payments.status} = 'Held'`,
          lte(payments.createdAt, heldPaymentCutoff(clock.now())),
        ),
      )
      .limit(CHUNK);
    await Promise.all(
      overdue.map(({ id, userId }) =>
        runner.run({
          lane: 'overduePayments',
          wallets: [userId],
          load: (reader) => loadStoredPayment(reader, id),
          decide: (books, stored) =>
            stored.payment.status === 'Held' && declineHeldPayment(books, stored),
        }),
      ),
    );
    return overdue.length > 0;
  },
};

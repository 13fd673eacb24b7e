import { DAY_MS, later } from '@voucher/core';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';

const IDS_A_ROW = 100;
const LEASED_IDS = 500;
/** After this, an alert is no news. It stays in the inbox. */
const GIVE_UP_MS = DAY_MS;

/** The statement that queues pushes for the notifications which a query gives. */
export function queuePushes(notifications: string): string {
  return `insert into push_outbox (notification_ids, can_wait, due_at, created_at)
          select array_agg(id), can_wait, created_at, created_at
          from (select id, type <> 'Payment' can_wait, created_at, (row_number() over () - 1) / ${IDS_A_ROW} part
                from (${notifications}) added) numbered
          group by can_wait, created_at, part`;
}

export interface Lease {
  rowIds: number[];
  /** Those that are still worth a push. */
  notificationIds: string[];
}

/**
 * Null when nothing is due. Payment alerts go ahead of an announcement's backlog. The lease is also
 * the back-off: it lasts as long as the row is old, from two minutes to thirty.
 */
export async function leaseOutbox({ db, clock }: Context): Promise<Lease | null> {
  const now = sql`${clock.now()}::timestamptz`;
  const { rows } = await db.execute<{ id: number; ids: string[]; isFresh: boolean }>(sql`
    update push_outbox
    set due_at = ${now} + least(greatest(${now} - created_at, interval '2 minutes'), interval '30 minutes')
    where id = any(array(
      select id from (
        select id, sum(size) over (order by can_wait, due_at, id) - size ahead from (
          select id, can_wait, due_at, cardinality(notification_ids) size from push_outbox
          where due_at <= ${now} order by can_wait, due_at limit ${IDS_A_ROW} for update skip locked) due) counted
      where ahead < ${LEASED_IDS}))
    returning id, to_json(notification_ids) ids, created_at > ${later(clock.now(), -GIVE_UP_MS)} "isFresh"`);
  if (rows.length === 0) return null;
  return {
    rowIds: rows.map(({ id }) => id),
    notificationIds: rows.flatMap(({ ids, isFresh }) => (isFresh ? ids : [])),
  };
}

/** Keeps only the unsent notifications, which come due again when the lease ends. */
export async function endLease(db: Db, { rowIds }: Lease, unsentIds: string[]): Promise<void> {
  const leased = sql`id = any(${sql.param(rowIds)})`;
  const unsent = sql`${sql.param(unsentIds)}::uuid[]`;
  await db.execute(sql`
    with kept as (
      update push_outbox set notification_ids = array(select unnest(notification_ids) intersect select unnest(${unsent}))
      where ${leased} and notification_ids && ${unsent})
    delete from push_outbox where ${leased} and not notification_ids && ${unsent}`);
}

import { SECOND_MS } from '@voucher/core';
import type { Announcement, Page, ParsedInput } from '@voucher/core/api';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import { logAction } from '../operators/action-log';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { newId } from '../platform/ids';
import type { Job } from '../platform/jobs';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { refuse } from '../platform/refused';
import { onWire } from '../platform/wire';
import { queuePushes } from './outbox';
import { announcements } from './tables';

export const USERS_PER_CHUNK = 2000;
/** The characters of an id that hold its time and its version. */
const ID_TIME_LENGTH = 15;

const WORTH_A_PUSH = `select * from delivered
  where (select true from push_tokens where user_id = delivered.user_id limit 1)
    and (type <> 'Promo' or (select true from promo_consents where user_id = delivered.user_id))`;

type Draft = ParsedInput<'POST /operator/announcements'>['body'];

/** Only stores it. A job fills the inboxes. */
export async function announce(
  { db, clock }: Context,
  operatorId: string,
  draft: Draft,
): Promise<Announcement> {
  const at = clock.now();
  return db.transaction(async (tx) => {
    const [created] = await tx
      .insert(announcements)
      .values({ ...draft, lastUserId: NIL, createdAt: at })
      .onConflictDoNothing()
      .returning();
    if (created) {
      await logAction(tx, {
        operatorId,
        action: 'announce',
        subjectId: draft.id,
        details: { note: draft.bodyKo },
        at,
      });
      return onWire(created);
    }
    const [same] = await tx
      .select()
      .from(announcements)
      .where(
        and(
          eq(announcements.id, draft.id),
          eq(announcements.type, draft.type),
          eq(announcements.bodyKo, draft.bodyKo),
          eq(announcements.bodyEn, draft.bodyEn),
        ),
      );
    return onWire(same ?? refuse('KEY_REUSED'));
  });
}

export async function listAnnouncements(db: Db, cursor?: string): Promise<Page<Announcement>> {
  const rows = await db
    .select()
    .from(announcements)
    .where(beyondCursor(cursor, announcements.createdAt, announcements.id))
    .orderBy(desc(announcements.createdAt), desc(announcements.id))
    .limit(PAGE_ROWS);
  return toPage(rows, (row) => row.createdAt, onWire);
}

/** Each chunk commits with the place that it reached, so a restart neither skips nor repeats a user. */
export const deliverAnnouncements: Job = {
  name: 'deliver announcements',
  everyMs: 2 * SECOND_MS,
  run: ({ db, clock }) =>
    db.transaction(async (tx) => {
      const [next] = await tx
        .select()
        .from(announcements)
        .where(isNull(announcements.finishedAt))
        .orderBy(announcements.createdAt)
        .limit(1)
        .for('update', { skipLocked: true });
      if (!next) return false;

      const now = clock.now();
      // Wholly random ids would rewrite pages all over the inbox's index, which every payment writes to.
      const timePart = newId().slice(0, ID_TIME_LENGTH);
      const { rows } = await tx.execute<{ userId: string }>(sql`
        with delivered as (
          insert into notifications (id, user_id, type, body_ko, body_en, created_at)
          select overlay(gen_random_uuid()::text placing ${timePart} from 1)::uuid, id, ${next.type}, ${next.bodyKo}, ${next.bodyEn}, ${now}
          from users where id > ${next.lastUserId} and name is not null order by id limit ${USERS_PER_CHUNK}
          returning id, user_id, type, created_at),
        queued as (${sql.raw(queuePushes(WORTH_A_PUSH))})
        select user_id "userId" from delivered order by 1`);
      await tx
        .update(announcements)
        .set({
          lastUserId: rows.at(-1)?.userId,
          recipients: next.recipients + rows.length,
          finishedAt: rows.length < USERS_PER_CHUNK ? now : null,
        })
        .where(eq(announcements.id, next.id));
      return true;
    }),
};

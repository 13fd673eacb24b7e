import type { Language } from '@voucher/core';
import type { Notification, Page } from '@voucher/core/api';
import { and, count, desc, eq, not } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { found } from '../platform/refused';
import { onWire } from '../platform/wire';
import { notifications } from './tables';

/** A busy shop's owner has a huge inbox, and an index of unread rows would slow every payment. */
const COUNTED_ROWS = 500;
const NEWEST_FIRST = [desc(notifications.createdAt), desc(notifications.id)];

export function bodyIn(
  language: Language,
  { bodyKo, bodyEn }: { bodyKo: string; bodyEn: string },
): string {
  return (language === 'en' && bodyEn) || bodyKo;
}

export async function readInbox(
  db: Db,
  userId: string,
  language: Language,
  cursor?: string,
): Promise<Page<Notification>> {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        beyondCursor(cursor, notifications.createdAt, notifications.id),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_ROWS);
  return toPage(
    rows,
    (row) => row.createdAt,
    (row) => ({ ...onWire(row), body: bodyIn(language, row) }),
  );
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const newest = db
    .select({ read: notifications.read })
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(...NEWEST_FIRST)
    .limit(COUNTED_ROWS)
    .as('newest');
  const [unread] = await db.select({ count: count() }).from(newest).where(not(newest.read));
  return unread!.count;
}

export async function markRead(db: Db, userId: string, id: string): Promise<void> {
  const [marked] = await db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.id, id), eq(notifications.userId, userId)))
    .returning({ id: notifications.id });
  found(marked);
}

export async function markAllRead(db: Db, userId: string): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), not(notifications.read)));
}

import { giftStatusAt } from '@voucher/core';
import type { Gift, GiftRecipient, Page, ParsedInput, RouteReply } from '@voucher/core/api';
import { and, desc, eq, inArray, not, or, sql } from 'drizzle-orm';
import { lots } from '../ledger/tables';
import type { Context } from '../platform/context';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { found } from '../platform/refused';
import { onWire } from '../platform/wire';
import { gifts, type GiftRow } from './tables';

const CARDS_ON_HOME = 2;
const RECENT_RECIPIENTS = 8;
const GIFTS_SEARCHED_FOR_RECIPIENTS = 100;

const WITH_UNSPENT = { gift: gifts, unspent: sql<number | null>`${lots.face} - ${lots.used}` };
const ITS_LOT = eq(lots.id, gifts.id);

export function toGift(
  { gift, unspent }: { gift: GiftRow; unspent: number | null },
  userId: string,
  now: Date,
): Gift {
  const isRecipient = gift.recipientUserId === userId;
  return {
    ...onWire(gift),
    status: giftStatusAt(gift, now),
    direction: isRecipient ? 'received' : 'sent',
    unspent: isRecipient ? unspent : null,
  };
}

export async function readGift({ db, clock }: Context, userId: string, id: string): Promise<Gift> {
  const [row] = await db
    .select(WITH_UNSPENT)
    .from(gifts)
    .leftJoin(lots, ITS_LOT)
    .where(
      and(eq(gifts.id, id), or(eq(gifts.senderId, userId), eq(gifts.recipientUserId, userId))),
    );
  return toGift(found(row), userId, clock.now());
}

export async function listGifts(
  { db, clock }: Context,
  userId: string,
  { direction, cursor }: ParsedInput<'GET /gifts'>['query'],
): Promise<Page<Gift>> {
  const [owner, time] =
    direction === 'sent'
      ? ([gifts.senderId, 'createdAt'] as const)
      : ([gifts.recipientUserId, 'claimedAt'] as const);
  const rows = await db
    .select({ ...WITH_UNSPENT, id: gifts.id })
    .from(gifts)
    .leftJoin(lots, ITS_LOT)
    .where(and(eq(owner, userId), beyondCursor(cursor, gifts[time], gifts.id)))
    .orderBy(desc(gifts[time]), desc(gifts.id))
    .limit(PAGE_ROWS);
  return toPage(
    rows,
    ({ gift }) => gift[time]!,
    (row) => toGift(row, userId, clock.now()),
  );
}

export async function listNewGifts(
  { db, clock }: Context,
  userId: string,
): Promise<RouteReply<'GET /new-gifts'>> {
  const rows = await db
    .select({ ...WITH_UNSPENT, total: sql<number>`count(*) over ()` })
    .from(lots)
    .innerJoin(gifts, ITS_LOT)
    .where(and(eq(lots.userId, userId), sql`${lots.open}`, not(gifts.dismissed)))
    .orderBy(desc(gifts.claimedAt), desc(gifts.id))
    .limit(CARDS_ON_HOME);
  return { items: rows.map((row) => toGift(row, userId, clock.now())), total: rows[0]?.total ?? 0 };
}

export async function dismissGift({ db }: Context, userId: string, id: string): Promise<void> {
  const [row] = await db
    .update(gifts)
    .set({ dismissed: true })
    .where(and(eq(gifts.id, id), eq(gifts.recipientUserId, userId)))
    .returning({ id: gifts.id });
  found(row);
}

/** Leaves out returned gifts, whose name or number was often a slip. */
export async function listRecipients({ db }: Context, userId: string): Promise<GiftRecipient[]> {
  const rows = await db
    .select({ name: gifts.recipientName, phone: gifts.recipientPhone })
    .from(gifts)
    .where(and(eq(gifts.senderId, userId), inArray(gifts.status, ['Sent', 'Claimed'])))
    .orderBy(desc(gifts.createdAt), desc(gifts.id))
    .limit(GIFTS_SEARCHED_FOR_RECIPIENTS);
  return rows
    .filter((row, index) => rows.findIndex(({ phone }) => phone === row.phone) === index)
    .slice(0, RECENT_RECIPIENTS);
}

import {
  DAILY_GIFT_LIMIT_WON,
  MAX_NAME_MISMATCHES_A_DAY,
  balanceOf,
  dayPeriod,
  koreanDay,
  ofKind,
  type GiftAllowance,
  type Lot,
} from '@voucher/core';
import { and, eq, gte, sql } from 'drizzle-orm';
import { loadLots } from '../ledger/reads';
import type { Reader } from '../platform/operation';
import { gifts } from './tables';

/** Returned gifts count against no limit. */
export const GIFTED_WON = sql<number>`coalesce(sum(${gifts.amount}) filter (where ${gifts.status} <> 'Returned'), 0)`;

/** With the lots that a gift may draw on. */
export async function loadAllowance(
  reader: Reader,
  userId: string,
): Promise<GiftAllowance & { lots: Lot[] }> {
  const [openLots, [today]] = await Promise.all([
    loadLots(reader, userId),
    reader.db
      .select({
        gifted: GIFTED_WON,
        mismatches: sql<number>`count(*) filter (where ${gifts.returnReason} = 'nameMismatch')`,
      })
      .from(gifts)
      .where(
        and(
          eq(gifts.senderId, userId),
          gte(gifts.createdAt, dayPeriod(koreanDay(reader.now)).start),
        ),
      ),
  ]);
  const lots = ofKind(openLots, 'topUp');
  return {
    lots,
    giftable: balanceOf(lots),
    leftToday: DAILY_GIFT_LIMIT_WON - today!.gifted,
    mismatchesLeftToday: Math.max(0, MAX_NAME_MISMATCHES_A_DAY - today!.mismatches),
  };
}

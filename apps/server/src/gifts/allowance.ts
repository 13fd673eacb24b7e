import {
  DAILY_GIFT_LIMIT_WON,
  MAX_NAME_MISMATCHES_A_DAY,
  balanceOf,
  dayAround,
  ofKind,
  type GiftAllowance,
  type Lot,
} from '@voucher/core';
import { loadLots } from '../ledger/reads';
import type { Lookup } from '../platform/lookups';
import type { Reader } from '../platform/operation';

/** Returned gifts count against no limit. */
export const GIFTED_WON = `coalesce(sum(amount) filter (where status <> 'Returned'), 0)`;

/** A key is a user's id and the start of a day. */
const dayTotals: Lookup<{ gifted: number; mismatches: number }> = {
  name: 'gift totals of a day',
  text: `select asked as key, totals.* from unnest($1::text[]) asked,
           lateral (select ${GIFTED_WON} gifted, count(*) filter (where return_reason = 'nameMismatch') mismatches from gifts
                    where sender_id = split_part(asked, ' ', 1)::uuid
                      and created_at >= split_part(asked, ' ', 2)::timestamptz) totals`,
};

/** With the lots that a gift may draw on. */
export async function loadAllowance(
  reader: Pick<Reader, 'find' | 'now'>,
  userId: string,
): Promise<GiftAllowance & { lots: Lot[] }> {
  const [openLots, [today]] = await Promise.all([
    loadLots(reader, userId),
    reader.find(dayTotals, `${userId} ${dayAround(reader.now).start.toISOString()}`),
  ]);
  const lots = ofKind(openLots, 'topUp');
  return {
    lots,
    giftable: balanceOf(lots),
    leftToday: DAILY_GIFT_LIMIT_WON - today!.gifted,
    mismatchesLeftToday: Math.max(0, MAX_NAME_MISMATCHES_A_DAY - today!.mismatches),
  };
}

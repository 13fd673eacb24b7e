import {
  checkExpectedAmount,
  checkGiftAllowance,
  checkGiftRecipient,
  checkResetAllowance,
  planDraws,
  screenGift,
} from '@voucher/core';
import type { Gift, ParsedInput } from '@voucher/core/api';
import { and, eq, gt, sql } from 'drizzle-orm';
import { runMoneyCall } from '../confirmation/money-call';
import { loadResetAllowance } from '../confirmation/reset-limit';
import { checkNotUnderReview, holdForReview } from '../fraud/hold';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { phoneLock, type LockedReader } from '../platform/operation';
import { ensure, refuseIfHeld } from '../platform/refused';
import type { User } from '../sign-in/guard';
import { alertAbout } from './alerts';
import { GIFTED_WON, loadAllowance } from './allowance';
import { deliverGift, reserveGift } from './delivery';
import { holderWallets, loadHolders } from './holders';
import { readGift, toGift } from './records';
import { gifts } from './tables';

/** What this device has gifted that no operator has reviewed; null once the device is no longer new. */
async function loadNewDeviceTotal(
  reader: LockedReader,
  { userId, deviceId, newUntil }: User,
): Promise<number | null> {
  if (newUntil && newUntil <= reader.now) return null;
  const { reviewedAt } = await reader.wallet(userId);
  const [row] = await reader.db
    .select({ gifted: sql<number>`${sql.raw(GIFTED_WON)}` })
    .from(gifts)
    .where(
      and(
        eq(gifts.senderId, userId),
        eq(gifts.deviceId, deviceId),
        reviewedAt ? gt(gifts.createdAt, reviewedAt) : undefined,
      ),
    );
  return row!.gifted;
}

export async function sendGift(
  context: Context,
  caller: User,
  body: ParsedInput<'POST /gifts'>['body'],
): Promise<Gift> {
  const { userId, deviceId } = caller;
  const { recipientPhone, amount } = body;

  const { id, made } = await runMoneyCall(context, caller, body, {
    lane: 'gifts',
    names: [phoneLock(recipientPhone)],
    moreWallets: (reader) => holderWallets(reader, [recipientPhone]),
    load: (reader) =>
      Promise.all([
        loadAllowance(reader, userId),
        loadHolders(reader, [recipientPhone]),
        loadResetAllowance(reader, userId),
        loadNewDeviceTotal(reader, caller),
      ]),
    decide(books, [allowance, holders, afterReset, newDeviceTotal]) {
      ensure(
        checkNotUnderReview(books.wallet(userId)) ??
          checkGiftRecipient(caller.phone, recipientPhone) ??
          checkExpectedAmount(body.expectedAmount, amount) ??
          checkGiftAllowance(allowance, amount) ??
          checkResetAllowance(afterReset, amount),
      );

      const sender = { senderId: userId, companyId: null, senderName: caller.name, deviceId };
      const reserved = reserveGift(
        books,
        sender,
        { ...body, id: newId() },
        planDraws(allowance.lots, amount),
      );
      const rule = screenGift((newDeviceTotal ?? 0) + amount, newDeviceTotal !== null);
      if (!rule) return deliverGift(books, reserved, holders.get(recipientPhone));

      // The name is not compared before the release, so a held gift tells a thief nothing.
      holdForReview(books, userId, reserved.gift.id, rule);
      alertAbout(books, reserved.gift);
      return reserved.gift;
    },
  });
  const now = context.clock.now();
  return refuseIfHeld(
    made ? toGift({ gift: made, unspent: null }, userId, now) : await readGift(context, userId, id),
  );
}

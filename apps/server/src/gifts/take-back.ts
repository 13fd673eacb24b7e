import { checkExpectedAmount, checkTakeBack, giftStatusAt } from '@voucher/core';
import type { Gift, MoneyCall } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { runMoneyCall } from '../confirmation/money-call';
import type { Context } from '../platform/context';
import { phoneLock } from '../platform/operation';
import { ensure, found, refuse } from '../platform/refused';
import type { User } from '../sign-in/guard';
import { returnGift } from './delivery';
import { readGift } from './records';
import { loadGifts } from './reserved';
import { gifts } from './tables';

export async function takeBackGift(
  context: Context,
  caller: User,
  giftId: string,
  body: MoneyCall,
): Promise<Gift> {
  const { senderId, recipientPhone } = await readGift(context, caller.userId, giftId);
  if (senderId !== caller.userId) refuse('FORBIDDEN');

  await runMoneyCall(context, caller, body, {
    lane: 'giftTakeBacks',
    target: giftId,
    names: [phoneLock(recipientPhone)],
    load: (reader) => loadGifts(reader, eq(gifts.id, giftId)),
    decide(books, [loaded]) {
      const reserved = found(loaded);
      ensure(
        checkTakeBack(giftStatusAt(reserved.gift, books.now)) ??
          checkExpectedAmount(body.expectedAmount, reserved.gift.amount),
      );
      return returnGift(books, reserved, 'takenBack');
    },
  });
  return readGift(context, caller.userId, giftId);
}

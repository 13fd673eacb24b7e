import {
  NEW_ACCOUNT_MS,
  chargeFor,
  checkExpectedAmount,
  checkTopUpAmount,
  screenTopUp,
  screenedSince,
} from '@voucher/core';
import type { ParsedInput } from '@voucher/core/api';
import { accountsEver, usableAccount } from '../bank-accounts/records';
import { runMoneyCall } from '../confirmation/money-call';
import { checkNotUnderReview, holdForReview } from '../fraud/hold';
import type { Context } from '../platform/context';
import type { KeyedResult } from '../platform/idempotency';
import { newId } from '../platform/ids';
import type { Lookup } from '../platform/lookups';
import type { Books } from '../platform/operation';
import { ensure } from '../platform/refused';
import type { Caller } from '../sign-in/guard';
import { orderTransfer, type Sender, type Transfer } from '../transfers/order';
import { alertAbout } from './conclude';
import { loadMonthTopUp } from './monthly-total';
import type { TopUpRow } from './records';
import { topUps } from './tables';

/** A committed call on a top-up, with the transfer that its request is to deliver. */
export type Ordered = KeyedResult<{ id: string; transfer: Transfer | null }>;

const discountRate: Lookup<{ discountRateBps: number }> = {
  name: 'discount rate',
  text: `select asked as key, (select discount_rate_bps from settings where "only") "discountRateBps" from unnest($1::text[]) asked`,
};

export function orderCharge(
  books: Books,
  { id, userId, accountId, chargedAmount }: TopUpRow,
  sender: Sender,
): Transfer {
  return orderTransfer(
    books,
    { userId, direction: 'withdraw', recordId: id, accountId, amount: chargedAmount },
    sender,
  );
}

export function buyTopUp(
  context: Context,
  caller: Caller,
  body: ParsedInput<'POST /top-ups'>['body'],
): Promise<Ordered> {
  const { userId } = caller;
  const { accountId, faceAmount } = body;
  return runMoneyCall(context, caller, body, {
    lane: 'topUps',
    load: (reader) =>
      Promise.all([
        reader.find(accountsEver, userId),
        loadMonthTopUp(reader, userId),
        reader.find(discountRate, 'now'),
      ]),
    decide(books, [accounts, monthTotal, [setting]]) {
      const { discountRateBps } = setting!;
      const wallet = books.wallet(userId);
      const chargedAmount = chargeFor(faceAmount, discountRateBps);
      ensure(
        checkNotUnderReview(wallet) ??
          checkTopUpAmount(faceAmount, monthTotal) ??
          checkExpectedAmount(body.expectedAmount, chargedAmount),
      );
      usableAccount(accounts, accountId);

      // Deleted accounts count too, or deleting one would get round the fraud rule.
      const since = screenedSince(books.now, NEW_ACCOUNT_MS, wallet.reviewedAt);
      const rule = screenTopUp(
        faceAmount,
        accounts.some(({ createdAt }) => createdAt > since),
      );
      const topUp: TopUpRow = {
        id: newId(),
        userId,
        accountId,
        faceAmount,
        discountRateBps,
        chargedAmount,
        status: rule ? 'Held' : 'Pending',
        failureReason: null,
        createdAt: books.now,
        completedAt: null,
      };
      books.insert(topUps, topUp);
      if (!rule) return { id: topUp.id, transfer: orderCharge(books, topUp, 'caller') };

      holdForReview(books, userId, topUp.id, rule);
      alertAbout(books, topUp, 'Held');
      return { id: topUp.id, transfer: null };
    },
  });
}

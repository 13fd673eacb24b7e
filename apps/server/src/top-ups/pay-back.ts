import { checkExpectedAmount, leftIn, openAction, type TopUpAction } from '@voucher/core';
import type { ParsedInput } from '@voucher/core/api';
import { isUsable, loadAccounts, usableAccount, type AccountRow } from '../bank-accounts/records';
import { runMoneyCall } from '../confirmation/money-call';
import { leg, post, refundLot } from '../ledger/post';
import type { Context } from '../platform/context';
import { ensure, refuse } from '../platform/refused';
import type { Call } from '../platform/serve';
import { startPayout } from '../transfers/payouts';
import type { Ordered } from './buy';
import { loadTopUp, updateTopUp, type StoredTopUp } from './records';

const KINDS = {
  cancel: { status: 'Cancelled', movement: 'cancelTopUp', notOpen: 'CANCEL_NOT_ALLOWED' },
  refund: { status: 'Refunded', movement: 'refund', notOpen: 'REFUND_NOT_ALLOWED' },
} as const;

type PayBackCall = ParsedInput<'POST /top-ups/:id/refund'> &
  Pick<Call<'POST /top-ups/:id/refund'>, 'caller'>;

function destinationOf(
  source: StoredTopUp['account'],
  accounts: AccountRow[],
  pickedId: string | undefined,
): string {
  if (!isUsable(source))
    return usableAccount(accounts, pickedId ?? refuse('PAYOUT_ACCOUNT_NEEDED')).id;
  return (pickedId ?? source.id) === source.id ? source.id : refuse('PAYOUT_ACCOUNT_FIXED');
}

/** Cancels or refunds: the vouchers leave the balance now, and the money is owed until the bank takes it. */
export function payBack(
  context: Context,
  kind: TopUpAction['kind'],
  { caller, params: { id }, body }: PayBackCall,
): Promise<Ordered> {
  const { userId } = caller;
  const { status, movement, notOpen } = KINDS[kind];
  return runMoneyCall(context, caller, body, {
    lane: 'topUps',
    target: [kind, id],
    load: (reader) => Promise.all([loadTopUp(reader, userId, id), loadAccounts(reader.db, userId)]),
    decide(books, [{ topUp, account, lot }, accounts]) {
      const action = lot && openAction(lot, topUp.discountRateBps, books.now);
      if (!lot || action?.kind !== kind) refuse(notOpen);
      const { amount } = action;
      ensure(checkExpectedAmount(body.expectedAmount, amount));
      const accountId = destinationOf(account, accounts, body.accountId);

      const faceAmount = leftIn(lot);
      const payout = startPayout(
        books,
        { userId, kind, sourceId: id, accountId, faceAmount, amount },
        'caller',
      );
      // Booked under the payout, since one top-up can be refunded more than once.
      post(books, payout.id, movement, [
        refundLot(userId, id, faceAmount),
        leg('payout', userId, amount),
        leg('discount', null, faceAmount - amount),
      ]);
      updateTopUp(books, id, { status });
      return { id, transfer: payout.transfer };
    },
  });
}

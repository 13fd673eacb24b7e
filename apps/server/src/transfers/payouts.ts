import type { Language } from '@voucher/core';
import type { Payout } from '@voucher/core/api';
import { eq, type SQL } from 'drizzle-orm';
import { accountLabel } from '../bank-accounts/records';
import { bankAccounts } from '../bank-accounts/tables';
import type { TransferRefusal } from '../gateways/bank';
import { leg, post } from '../ledger/post';
import { notify, wonText } from '../notifications/notify';
import { bulkWrite } from '../platform/bulk-write';
import type { Queries } from '../platform/database';
import { newId } from '../platform/ids';
import type { Lookup } from '../platform/lookups';
import type { Books, Reader } from '../platform/operation';
import { found } from '../platform/refused';
import { onWire } from '../platform/wire';
import { orderTransfer, type Sender, type Transfer } from './order';
import { payouts } from './tables';

export type PayoutRow = typeof payouts.$inferSelect;

type NewPayout = Pick<
  PayoutRow,
  'userId' | 'kind' | 'sourceId' | 'accountId' | 'faceAmount' | 'amount'
>;

const NAMES: Record<PayoutRow['kind'], Record<Language, string>> = {
  cancel: { ko: '충전 취소 금액', en: 'cancelled top-up' },
  refund: { ko: '환불 금액', en: 'refund' },
  settlement: { ko: '정산금', en: 'settlement' },
};

function orderDeposit(
  books: Books,
  { id, userId, amount }: Pick<PayoutRow, 'id' | 'userId' | 'amount'>,
  accountId: string,
  sender: Sender,
): Transfer {
  return orderTransfer(
    books,
    { userId, direction: 'deposit', recordId: id, accountId, amount },
    sender,
  );
}

type Progress = Pick<PayoutRow, 'id' | 'accountId' | 'status' | 'refusal' | 'paidAt'>;

const saveProgress = bulkWrite<Progress>(
  'save payout progress',
  { id: 'uuid', accountId: 'uuid', status: 'text', refusal: 'text', paidAt: 'timestamptz' },
  (
    given,
  ) => `update payouts set account_id = "accountId", status = given.status, refusal = given.refusal, paid_at = "paidAt"
     from ${given} where payouts.id = given.id`,
);

function updatePayout(books: Books, payout: PayoutRow, change: Partial<Progress>): void {
  books.writeBulk(saveProgress, { ...payout, ...change });
}

/**
 * Owes money to a user's bank account; without a usable account it waits for one. The caller posts
 * the amount to the `payout` ledger account. Many in one operation share one insert.
 */
export function startPayout(
  books: Books,
  payout: NewPayout,
  sender: Sender = 'job',
): { id: string; transfer: Transfer | null } {
  const { accountId } = payout;
  const id = newId();
  books.insert(payouts, {
    ...payout,
    id,
    status: accountId ? 'Sending' : 'NeedsAccount',
    createdAt: books.now,
  });
  return {
    id,
    transfer: accountId ? orderDeposit(books, { ...payout, id }, accountId, sender) : null,
  };
}

/** Only for a payout that needs an account, read under its user's lock: this makes a new transfer id. */
export function redirectPayout(
  books: Books,
  payout: PayoutRow,
  accountId: string,
  sender: Sender = 'job',
): Transfer {
  if (payout.status !== 'NeedsAccount') throw new Error('The bank may still pay this payout.');
  updatePayout(books, payout, { accountId, status: 'Sending', refusal: null });
  return orderDeposit(books, payout, accountId, sender);
}

export function concludePayout(
  books: Books,
  payout: PayoutRow,
  refusal: TransferRefusal | null,
): void {
  const { id, userId, kind, amount } = payout;
  const [name, won] = [NAMES[kind], wonText(amount)];
  const about = {
    type: 'Payment',
    subject: kind === 'settlement' ? kind : 'topUp',
    subjectId: payout.sourceId,
  } as const;

  if (refusal) {
    updatePayout(books, payout, { status: 'NeedsAccount', refusal });
    return notify(books, userId, {
      ...about,
      text: {
        ko: `${name.ko} ${won.ko}을 입금하지 못했어요. 받을 계좌를 골라 주세요.`,
        en: `The bank did not take ${won.en} for your ${name.en}. Choose an account for it.`,
      },
    });
  }
  updatePayout(books, payout, { status: 'Paid', paidAt: books.now });
  post(books, id, 'payOut', [leg('payout', userId, -amount), leg('bank', null, amount)]);
  notify(books, userId, {
    ...about,
    text: {
      ko: `${name.ko} ${won.ko}을 계좌에 입금했어요.`,
      en: `${won.en} for your ${name.en} is in your bank account.`,
    },
  });
}

const storedPayouts: Lookup<PayoutRow> = {
  name: 'payouts',
  text: `select id as key, id, user_id "userId", kind, source_id "sourceId", account_id "accountId", face_amount "faceAmount",
           amount, status, refusal, created_at "createdAt", paid_at "paidAt"
         from payouts where id = any($1::uuid[])`,
};

export async function loadPayout({ find }: Reader, userId: string, id: string): Promise<PayoutRow> {
  return found((await find(storedPayouts, id)).find((payout) => payout.userId === userId));
}

/** Oldest first. */
export async function readPayouts(db: Queries, where: SQL): Promise<Payout[]> {
  const rows = await db
    .select({ payout: payouts, account: accountLabel })
    .from(payouts)
    .leftJoin(bankAccounts, eq(bankAccounts.id, payouts.accountId))
    .where(where)
    .orderBy(payouts.createdAt, payouts.id);
  return rows.map(({ payout, account }) => ({ ...onWire(payout), account }));
}

import { MINUTE_MS, SECOND_MS, later } from '@voucher/core';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { accountsEver, updateAccount } from '../bank-accounts/records';
import type { BankReply, TransferRefusal } from '../gateways/bank';
import { bulkWrite } from '../platform/bulk-write';
import type { Context } from '../platform/context';
import type { Job } from '../platform/jobs';
import type { Lookup } from '../platform/lookups';
import { concludeTopUp } from '../top-ups/conclude';
import { loadTopUp } from '../top-ups/records';
import { LEASE_MS, type Transfer } from './order';
import { concludePayout, loadPayout } from './payouts';
import { transfers } from './tables';

const CHUNK = 100;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

const statuses: Lookup<Pick<Transfer, 'status'>> = {
  name: 'transfer statuses',
  text: 'select id as key, status from transfers where id = any($1::text[])',
};

const endTransfers = bulkWrite<Pick<Transfer, 'id' | 'status' | 'refusal'>>(
  'end transfers',
  { id: 'text', status: 'text', refusal: 'text' },
  (given) =>
    `update transfers set status = given.status, refusal = given.refusal from ${given} where transfers.id = given.id`,
);

/** After a first attempt it asks before it sends, and only ever sends the same id. */
async function askBank(
  context: Context,
  transfer: Transfer,
): Promise<BankReply<'transfer'> | null> {
  const { id: transferId, direction, amount } = transfer;
  if (transfer.attempts > 1) {
    const known = await context.bank('inquiry', { transferId });
    if (known?.outcome !== 'notFound') return known;
  }
  const accounts = await context.find(accountsEver, transfer.userId);
  const account = accounts.find(({ id }) => id === transfer.accountId);
  const accountNumber = context.keys.decrypt(account!.encryptedNumber);
  return context.bank('transfer', {
    transferId,
    direction,
    amount,
    bankCode: account!.bankCode,
    accountNumber,
  });
}

function recordOutcome(
  { runner }: Context,
  transfer: Transfer,
  refusal: TransferRefusal | null,
): Promise<void> {
  const { id, userId, recordId } = transfer;
  return runner.run({
    lane: 'transfers',
    wallets: [userId],
    load: (reader) =>
      Promise.all([
        reader.find(statuses, id),
        transfer.direction === 'withdraw'
          ? loadTopUp(reader, userId, recordId)
          : loadPayout(reader, userId, recordId),
      ]),
    decide(books, [[stored], record]) {
      if (stored!.status !== 'Pending') return;
      books.writeBulk(endTransfers, { id, status: refusal ? 'Refused' : 'Done', refusal });
      if (refusal === 'closedAccount')
        updateAccount(books, transfer.accountId, { closedAt: books.now });
      if ('topUp' in record) concludeTopUp(books, record.topUp, refusal);
      else concludePayout(books, record, refusal);
    },
  });
}

/** One attempt at a leased transfer, holding no connection while the bank answers. Unknown is not failed. */
export async function deliver(context: Context, transfer: Transfer): Promise<void> {
  const reply = await askBank(context, transfer);
  if (reply?.outcome === 'done') return recordOutcome(context, transfer, null);
  if (reply?.outcome === 'refused') return recordOutcome(context, transfer, reply.reason);

  const waitMs = Math.min(LONGEST_WAIT_MS, SECOND_MS * 2 ** (transfer.attempts - 1));
  await context.db
    .update(transfers)
    .set({ dueAt: later(context.clock.now(), waitMs) })
    .where(eq(transfers.id, transfer.id));
}

export const finishTransfers: Job = {
  name: 'finish transfers',
  everyMs: SECOND_MS,
  async run(context) {
    const { db, clock, log } = context;
    const now = clock.now();
    const due = db.$with('due').as(
      db
        .select({ id: transfers.id })
        .from(transfers)
        .where(and(sql`${transfers.status} = 'Pending'`, lte(transfers.dueAt, now)))
        .orderBy(transfers.dueAt)
        .limit(CHUNK)
        .for('update', { skipLocked: true }),
    );
    const leased = await db
      .with(due)
      .update(transfers)
      .set({ dueAt: later(now, LEASE_MS), attempts: sql`${transfers.attempts} + 1` })
      .where(inArray(transfers.id, db.select().from(due)))
      .returning();

    // One that throws comes due again when its lease ends, and must not stop its neighbours.
    await Promise.all(
      leased.map((transfer) =>
        deliver(context, transfer).catch((error: unknown) =>
          log.error({ err: error, transferId: transfer.id }, 'A transfer attempt failed'),
        ),
      ),
    );
    return leased.length > 0;
  },
};

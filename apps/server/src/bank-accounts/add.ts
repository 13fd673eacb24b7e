import {
  HOUR_MS,
  checkAccountLimit,
  maskAccountNumber,
  namesMatch,
  type Refusal,
  type RefusalCode,
} from '@voucher/core';
import type { BankAccount, ParsedInput } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { countAttempt } from '../platform/attempts';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { ensure, found, refuse } from '../platform/refused';
import { users } from '../sign-in/tables';
import { loadAccounts, toBankAccount, type AccountRow } from './records';
import { bankAccounts } from './tables';

export const HOLDER_CHECKS_PER_HOUR = 30;

const HOLDER_REFUSALS = {
  noAccount: 'ACCOUNT_UNKNOWN',
  closedAccount: 'ACCOUNT_CLOSED',
  unavailable: 'BANK_UNAVAILABLE',
} satisfies Record<string, RefusalCode>;

type NewAccount = ParsedInput<'POST /bank-accounts'>['body'];

/** Gives the name as the bank spells it, if it is the user's. */
async function checkHolder(
  context: Context,
  userId: string,
  { bankCode, accountNumber }: NewAccount,
): Promise<string> {
  await countAttempt(context, `holderCheck:${userId}`, {
    max: HOLDER_CHECKS_PER_HOUR,
    windowMs: HOUR_MS,
    code: 'HOLDER_CHECK_LIMIT',
  });
  const [user] = await context.db.select().from(users).where(eq(users.id, userId));
  const askerName = found(user?.name);
  const reply = await context.bank('holder', {
    bankCode,
    accountNumber,
    askerName,
    askerBirthDate: found(user?.birthDate),
  });
  if (reply?.outcome !== 'found') refuse(HOLDER_REFUSALS[reply?.outcome ?? 'unavailable']);
  return namesMatch(reply.holderName, askerName) ? reply.holderName : refuse('HOLDER_MISMATCH');
}

export async function addAccount(
  context: Context,
  userId: string,
  wanted: NewAccount,
): Promise<BankAccount> {
  const { db, keys, runner } = context;
  const { bankCode, accountNumber, nickname = null } = wanted;
  const id = newId();
  const numberFingerprint = keys.fingerprint('accountNumber', accountNumber);
  const checkRoom = (accounts: AccountRow[]): Refusal | null =>
    accounts.some(
      (account) => account.bankCode === bankCode && account.numberFingerprint === numberFingerprint,
    )
      ? { code: 'ACCOUNT_DUPLICATE' }
      : checkAccountLimit(accounts.length);

  // This first look only spares the bank a call. The one under the lock decides.
  ensure(checkRoom(await loadAccounts(db, userId)));
  const holderName = await checkHolder(context, userId, wanted);

  return runner.run({
    lane: 'bankAccounts',
    wallets: [userId],
    load: (reader) => loadAccounts(reader.db, userId),
    decide(books, accounts) {
      ensure(checkRoom(accounts));
      const account: AccountRow = {
        id,
        userId,
        bankCode,
        numberFingerprint,
        holderName,
        nickname,
        encryptedNumber: keys.encrypt(accountNumber),
        maskedNumber: maskAccountNumber(accountNumber),
        preferred: false,
        createdAt: books.now,
        closedAt: null,
        deletedAt: null,
      };
      books.insert(bankAccounts, account);
      return toBankAccount(account, [...accounts, account]);
    },
  });
}

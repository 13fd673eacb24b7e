import { AUTH_METHODS, MAX_WRONG_TRIES, checkNotLocked } from '@voucher/core';
import type { Me } from '@voucher/core/api';
import { and, eq, exists, isNull } from 'drizzle-orm';
import { bankAccounts } from '../bank-accounts/tables';
import { storedVerifier } from '../confirmation/confirm';
import { readResetAllowance } from '../confirmation/reset-limit';
import { wallets } from '../ledger/tables';
import type { Context } from '../platform/context';
import { stepOf, type Caller } from './guard';
import { users } from './tables';

export async function readMe({ db, find, clock }: Context, caller: Caller): Promise<Me> {
  const accounts = db
    .select()
    .from(bankAccounts)
    .where(and(eq(bankAccounts.userId, caller.userId), isNull(bankAccounts.deletedAt)));
  const [row] = await db
    .select({
      wallet: wallets,
      createdAt: users.createdAt,
      hasAccount: exists(accounts).mapWith(Boolean),
    })
    .from(users)
    .innerJoin(wallets, eq(wallets.userId, users.id))
    .where(eq(users.id, caller.userId));
  const { wallet, createdAt, hasAccount } = row!;
  const now = clock.now();
  const step = stepOf(caller);
  const isLocked = checkNotLocked(wallet, now) !== null;
  // Name and birth date would let whoever holds the number reset the password.
  const isTrusted = step !== 'enrolDevice';

  return {
    id: caller.userId,
    phone: caller.phone,
    name: isTrusted ? caller.name : null,
    birthDate: isTrusted ? caller.birthDate : null,
    createdAt: createdAt.toISOString(),
    language: caller.language,
    step,
    authMethods: AUTH_METHODS.filter((method) => storedVerifier(caller, method) !== null),
    triesLeft: isLocked ? 0 : MAX_WRONG_TRIES - wallet.wrongTries,
    lockedUntil: isLocked ? wallet.lockedUntil!.toISOString() : null,
    fdsHold: isTrusted && wallet.fdsHold,
    resetNeedsAccountNumber: hasAccount,
    resetAllowance: await readResetAllowance({ find, now }, caller.userId, wallet.passwordResetAt),
  };
}

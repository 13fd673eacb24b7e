import { DAY_MS, checkPasswordStrength, namesMatch, typedDigits } from '@voucher/core';
import type { ParsedInput } from '@voucher/core/api';
import { and, eq, isNull } from 'drizzle-orm';
import { bankAccounts } from '../bank-accounts/tables';
import { hashPassword } from '../confirmation/password-hash';
import { wallets } from '../ledger/tables';
import { notify } from '../notifications/notify';
import { countAttempt, type AttemptLimit } from '../platform/attempts';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { ensure, refuse } from '../platform/refused';
import { replacePassword } from './auth-methods';
import { changeCredentials } from './devices';
import type { Caller } from './guard';
import { spendSmsCode, trySmsCode } from './sms-codes';
import { devices } from './tables';

type Reset = ParsedInput<'POST /auth/password-reset'>['body'];

const RESET_TRIES: AttemptLimit = { max: 5, windowMs: DAY_MS, code: 'RESET_LOCKED' };

const NOTICE = {
  ko: '시장상품권 비밀번호가 재설정됐어요. 본인이 아니라면 바로 고객센터에 알려 주세요.',
  en: 'Your Market Voucher password was reset. If it was not you, tell the help desk now.',
};

async function knowsTheUser({ db, keys }: Context, caller: Caller, reset: Reset): Promise<boolean> {
  const accounts = await db
    .select({ fingerprint: bankAccounts.numberFingerprint })
    .from(bankAccounts)
    .where(and(eq(bankAccounts.userId, caller.userId), isNull(bankAccounts.deletedAt)));
  const given = keys.fingerprint('accountNumber', typedDigits(reset.accountNumber ?? '') ?? '');
  const knowsAnAccount =
    accounts.length === 0 || accounts.some(({ fingerprint }) => fingerprint === given);
  return (
    knowsAnAccount &&
    namesMatch(caller.name ?? '', reset.name) &&
    caller.birthDate === reset.birthDate
  );
}

export async function resetPassword(context: Context, caller: Caller, reset: Reset): Promise<void> {
  const { userId, phone } = caller;
  if (!caller.hasPassword) refuse('SIGN_IN_UNFINISHED', { step: 'password' });
  // Against the date given, so that this refusal cannot confirm the real one.
  ensure(checkPasswordStrength(reset.password, reset.birthDate));
  const code = await trySmsCode(context, phone, reset.code);
  await countAttempt(context, `resets of ${userId}`, RESET_TRIES);
  // The refusal does not say which detail was wrong.
  if (!(await knowsTheUser(context, caller, reset))) refuse('RESET_MISMATCH');
  await spendSmsCode(context, code);

  const passwordHash = await hashPassword(context.keys, reset.password);
  await changeCredentials(context, caller, (books, current) => {
    replacePassword(books, context.keys, current, reset, passwordHash);
    books.write((db) =>
      db
        .update(devices)
        .set({ patternVerifier: null, biometricVerifier: null })
        .where(eq(devices.userId, userId)),
    );
    books.write((db) =>
      db
        .update(wallets)
        .set({ passwordResetAt: books.now, wrongTries: 0 })
        .where(eq(wallets.userId, userId)),
    );
    notify(books, userId, { type: 'Notice', text: NOTICE });
    return null;
  });
  await context.sendSms({ messageId: newId(), phone, text: NOTICE[caller.language] });
}

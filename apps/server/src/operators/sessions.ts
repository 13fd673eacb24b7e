import { randomBytes } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, later } from '@voucher/core';
import type { RouteReply } from '@voucher/core/api';
import { eq, lte } from 'drizzle-orm';
import { hashPassword, isPassword } from '../confirmation/password-hash';
import { countAttempt, type AttemptLimit } from '../platform/attempts';
import type { Context } from '../platform/context';
import { refuse } from '../platform/refused';
import { attempts } from '../platform/tables';
import { logAction } from './action-log';
import { hashToken, type Operator } from './guard';
import { operatorSessions, operators } from './tables';

const SESSION_LIFE_MS = 8 * HOUR_MS;
const TRIES: AttemptLimit = { max: 5, windowMs: 15 * MINUTE_MS, code: 'OPERATOR_LOCKED' };

export async function signIn(
  context: Context,
  { username, password }: { username: string; password: string },
): Promise<RouteReply<'POST /operator/session'>> {
  const { db, keys, clock } = context;
  // Counted before the check, so that racing guesses cannot share a try. Hashed, since people
  // sometimes type their password into this field.
  const subject = `operator ${keys.fingerprint('operatorName', username)}`;
  await countAttempt(context, subject, TRIES);

  const [operator] = await db.select().from(operators).where(eq(operators.username, username));
  if (!operator?.passwordHash) {
    // Takes as long as a real check, which hides whether the username exists.
    await hashPassword(keys, password);
    refuse('WRONG_OPERATOR_PASSWORD');
  }
  if (!(await isPassword(keys, operator.passwordHash, password))) refuse('WRONG_OPERATOR_PASSWORD');

  const accessToken = randomBytes(32).toString('base64url');
  const at = clock.now();
  await db.transaction(async (transaction) => {
    await transaction.delete(attempts).where(eq(attempts.subject, subject));
    await transaction.delete(operatorSessions).where(lte(operatorSessions.expiresAt, at));
    await transaction.insert(operatorSessions).values({
      tokenHash: hashToken(keys, accessToken),
      operatorId: operator.id,
      expiresAt: later(at, SESSION_LIFE_MS),
    });
    await logAction(transaction, { operatorId: operator.id, action: 'signIn', at });
  });
  return { username, accessToken };
}

export async function signOut({ db }: Context, { tokenHash }: Operator): Promise<void> {
  await db.delete(operatorSessions).where(eq(operatorSessions.tokenHash, tokenHash));
}

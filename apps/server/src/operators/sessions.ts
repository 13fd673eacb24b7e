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

type Credentials = { username: string; password: string };

async function operatorIdFor(
  { db, keys }: Context,
  { username, password }: Credentials,
): Promise<string | null> {
  const [operator] = await db.select().from(operators).where(eq(operators.username, username));
  if (operator?.passwordHash)
    return (await isPassword(keys, operator.passwordHash, password)) ? operator.id : null;
  // Takes as long as a real check, which hides whether the username exists.
  await hashPassword(keys, password);
  return null;
}

export async function signIn(
  context: Context,
  credentials: Credentials,
): Promise<RouteReply<'POST /operator/session'>> {
  const { db, keys, clock } = context;
  const { username } = credentials;
  const operatorId = await operatorIdFor(context, credentials);
  // Hashed, since people sometimes type their password into this field.
  const subject = `operator ${keys.fingerprint('operatorName', username)}`;
  const accessToken = randomBytes(32).toString('base64url');
  const at = clock.now();

  // The count's row stays locked until the commit, so racing tries are judged one at a time: a
  // right one clears the count before the next sees it, and past the limit all get the same answer.
  await db.transaction(async (transaction) => {
    await countAttempt({ ...context, db: transaction }, subject, TRIES);
    if (!operatorId) return;
    await transaction.delete(attempts).where(eq(attempts.subject, subject));
    await transaction.delete(operatorSessions).where(lte(operatorSessions.expiresAt, at));
    await transaction.insert(operatorSessions).values({
      tokenHash: hashToken(keys, accessToken),
      operatorId,
      expiresAt: later(at, SESSION_LIFE_MS),
    });
    await logAction(transaction, { operatorId, action: 'signIn', at });
  });
  return operatorId ? { username, accessToken } : refuse('WRONG_OPERATOR_PASSWORD');
}

export async function signOut({ db }: Context, { tokenHash }: Operator): Promise<void> {
  await db.delete(operatorSessions).where(eq(operatorSessions.tokenHash, tokenHash));
}

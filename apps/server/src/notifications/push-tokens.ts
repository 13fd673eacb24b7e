import type { ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller } from '../sign-in/guard';
import { pushTokens } from './tables';

/** A phone that another user signs in on stops getting the first one's alerts. */
export async function registerPushToken(
  db: Db,
  { userId, sessionId }: Caller,
  token: string,
): Promise<void> {
  await db
    .insert(pushTokens)
    .values({ token, userId, sessionId })
    .onConflictDoUpdate({ target: pushTokens.token, set: { userId, sessionId } });
  await db
    .delete(pushTokens)
    .where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
}

export interface PushOutcome {
  token: string;
  outcome: ExpoPushTicket | ExpoPushReceipt;
}

export function failureOf({ outcome }: PushOutcome): string | null {
  return outcome.status === 'ok' ? null : (outcome.details?.error ?? 'Unknown');
}

/** Drops the tokens of uninstalled apps. Other failures, such as bad credentials, need an operator. */
export async function heedFailures({ db, log }: Context, outcomes: PushOutcome[]): Promise<void> {
  const dead = outcomes.filter((outcome) => failureOf(outcome) === 'DeviceNotRegistered');
  if (dead.length > 0)
    await db.delete(pushTokens).where(
      inArray(
        pushTokens.token,
        dead.map(({ token }) => token),
      ),
    );

  // Only the codes: Expo's messages quote the token.
  const failures = outcomes
    .map(failureOf)
    .filter((failure) => failure && failure !== 'DeviceNotRegistered');
  if (failures.length > 0)
    log.warn(
      { failures: [...new Set(failures)], count: failures.length },
      'Expo refused some pushes',
    );
}

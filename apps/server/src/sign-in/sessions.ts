import { HOUR_MS, later, type Language } from '@voucher/core';
import type { Tokens } from '@voucher/core/api';
import { and, between, eq, lte } from 'drizzle-orm';
import { wallets } from '../ledger/tables';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import type { Job } from '../platform/jobs';
import type { Keys } from '../platform/keys';
import { refuse } from '../platform/refused';
import { devices, sessions, smsCodes, users } from './tables';
import { SESSION_LIFE_MS, issueTokens, readToken } from './tokens';

export function hashDeviceSecret(keys: Keys, deviceSecret: string): string {
  return keys.fingerprint('deviceSecret', deviceSecret);
}

/** For someone who has shown that they hold the number. A new number gets its user and wallet here. */
export async function startSession(
  context: Context,
  phone: string,
  language: Language,
  deviceSecret?: string,
): Promise<Tokens> {
  const createdAt = context.clock.now();
  const secretHash = deviceSecret ? hashDeviceSecret(context.keys, deviceSecret) : null;
  const sessionId = newId();

  await context.db.transaction(async (tx) => {
    // Each update changes nothing: it is there to return the existing row.
    const [user] = await tx
      .insert(users)
      .values({ id: newId(), phone, language, createdAt })
      .onConflictDoUpdate({ target: users.phone, set: { createdAt: users.createdAt } })
      .returning({ userId: users.id });
    await tx.insert(wallets).values(user!).onConflictDoNothing();
    const [device] = await tx
      .insert(devices)
      .values({ id: newId(), ...user!, secretHash, createdAt })
      .onConflictDoUpdate({
        target: [devices.userId, devices.secretHash],
        set: { createdAt: devices.createdAt },
      })
      .returning({ deviceId: devices.id });
    await tx.insert(sessions).values({
      id: sessionId,
      ...device!,
      generation: 1,
      expiresAt: later(createdAt, SESSION_LIFE_MS),
    });
  });
  return issueTokens(context, { sessionId, generation: 1 });
}

export async function endSession({ db }: Context, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

/**
 * The token before the newest still works, since the reply that replaced it may have been lost.
 * An older one means that two parties hold the session, which ends it.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const { sessionId, generation } = readToken(context, 'refreshToken', refreshToken);
  const { rowCount } = await context.db
    .update(sessions)
    .set({ generation: generation + 1, expiresAt: later(context.clock.now(), SESSION_LIFE_MS) })
    .where(
      and(eq(sessions.id, sessionId), between(sessions.generation, generation, generation + 1)),
    );
  if (rowCount === 1) return issueTokens(context, { sessionId, generation: generation + 1 });
  await endSession(context, sessionId);
  refuse('UNAUTHENTICATED');
}

export const forgetExpiredSignIns: Job = {
  name: 'forget expired sessions and codes',
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
    await db.delete(smsCodes).where(lte(smsCodes.expiresAt, clock.now()));
    return false;
  },
};

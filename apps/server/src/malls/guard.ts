import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import type { Keys } from '../platform/keys';
import { refuse } from '../platform/refused';
import { bearerToken } from '../platform/serve';
import { malls } from './tables';

export function mallKeyFingerprint(keys: Keys, key: string): string {
  return keys.fingerprint('mallKey', key);
}

export async function mallGuard(
  { db, keys }: Context,
  request: FastifyRequest,
): Promise<{ mallId: string }> {
  const [caller] = await db
    .select({ mallId: malls.id })
    .from(malls)
    .where(eq(malls.keyFingerprint, mallKeyFingerprint(keys, bearerToken(request))));
  return caller ?? refuse('UNAUTHENTICATED');
}

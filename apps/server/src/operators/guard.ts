import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import type { Keys } from '../platform/keys';
import { refuse } from '../platform/refused';
import { bearerToken } from '../platform/serve';
import { operatorSessions, operators } from './tables';

export interface Operator {
  operatorId: string;
  username: string;
  tokenHash: string;
}

export function hashToken(keys: Keys, token: string): string {
  return keys.fingerprint('operatorToken', token);
}

/** An operator's token is a random string, and a user's is signed, so neither passes for the other. */
export async function operatorGuard(
  { db, keys, clock }: Context,
  request: FastifyRequest,
): Promise<Operator> {
  const tokenHash = hashToken(keys, bearerToken(request));
  const [operator] = await db
    .select({ operatorId: operators.id, username: operators.username })
    .from(operatorSessions)
    .innerJoin(operators, eq(operators.id, operatorSessions.operatorId))
    .where(
      and(
        eq(operatorSessions.tokenHash, tokenHash),
        gt(operatorSessions.expiresAt, clock.now()),
        isNotNull(operators.passwordHash),
      ),
    );
  return operator ? { ...operator, tokenHash } : refuse('UNAUTHENTICATED');
}

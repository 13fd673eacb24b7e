import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS, later } from '@voucher/core';
import type { Access } from '@voucher/core/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from './context';
import { refuse } from './refused';

/** For each user, or each address before sign-in, on each server process. */
export const REQUESTS_PER_MINUTE = 1200;
const CALLERS_REMEMBERED = 50_000;

export async function createRateLimit(
  http: FastifyInstance,
  { config, clock }: Context,
): Promise<(request: FastifyRequest, access: Access) => Promise<void>> {
  await http.register(rateLimit, { global: false, cache: CALLERS_REMEMBERED });
  const count = http.createRateLimit({
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) =>
      (request.caller as { userId: string } | undefined)?.userId ?? request.ip,
  });
  // In the sandbox every request comes from one address. The scheme's own partners are not limited.
  const limited = new Set<Access>(
    config.mode === 'production' ? ['user', 'device', 'public'] : ['user', 'device'],
  );

  return async (request, access) => {
    if (!limited.has(access)) return;
    const limit = await count(request);
    if (!limit.isAllowed && limit.isExceeded)
      refuse('TOO_MANY_REQUESTS', { retryAt: later(clock.now(), limit.ttl).toISOString() });
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@voucher/core';
import { isSigned } from '@voucher/server/gateways/signing';
import type { Clock } from '@voucher/server/platform/clock';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

/** Cuts the connection in place of an answer. */
export const NO_ANSWER = Symbol('no answer');
export type Answer<Reply> = Reply | typeof NO_ANSWER;

export interface SignedRouteOptions {
  key: string;
  /** Without the server's own clock, a request's age is not checked. */
  clock?: Clock;
  latencyMs: number;
}

export type ServeSigned = <Request, Reply>(
  operation: string,
  protocol: { request: z.ZodType<Request>; reply: z.ZodType<Reply> },
  handler: (request: Request) => NoInfer<Answer<Reply> | Promise<Answer<Reply>>>,
) => void;

/** Turns `scope` into the provider's end of a gateway protocol. */
export function signedRoutes(
  scope: FastifyInstance,
  { key, clock, latencyMs }: SignedRouteOptions,
): ServeSigned {
  // The signature covers the body's exact text.
  scope.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  return (operation, protocol, handler) => {
    scope.post<{ Body: string }>(`/${operation}`, async ({ body, headers, socket }, reply) => {
      const now = clock?.now() ?? new Date(Number(headers['x-timestamp']) * SECOND_MS);
      if (!isSigned(key, { operation, body }, headers, now))
        return reply.code(401).send({ title: 'The signature is wrong or too old.' });

      const answer = await handler(protocol.request.parse(JSON.parse(body)));
      if (latencyMs) await sleep(latencyMs);
      if (answer !== NO_ANSWER) return answer;
      reply.hijack();
      socket.destroy();
    });
  };
}

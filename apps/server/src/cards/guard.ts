import type { FastifyRequest } from 'fastify';
import { isSigned } from '../gateways/signing';
import type { Context } from '../platform/context';
import { refuse } from '../platform/refused';

export async function cardNetworkGuard(
  { config, clock }: Context,
  { routeOptions, rawBody, headers }: FastifyRequest,
): Promise<undefined> {
  const request = { operation: routeOptions.url!.split('/').at(-1)!, body: rawBody };
  if (!isSigned(config.cardNetworkKey, request, headers, clock.now())) refuse('UNAUTHENTICATED');
}

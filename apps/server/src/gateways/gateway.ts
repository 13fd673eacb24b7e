import type { Logger } from 'pino';
import { request } from 'undici';
import type { z } from 'zod';
import type { Clock } from '../platform/clock';
import type { GatewayConfig } from '../platform/config';
import { signedHeaders } from './signing';

/** Null means that no valid answer came, which says nothing about what the other side did. */
export type Gateway = <Reply>(
  operation: string,
  payload: object,
  reply: z.ZodType<Reply>,
) => Promise<Reply | null>;

export function createGateway(
  { url, key, timeoutMs }: GatewayConfig,
  clock: Clock,
  log: Logger,
): Gateway {
  return async (operation, payload, reply) => {
    const body = JSON.stringify(payload);
    try {
      const response = await request(`${url}/${operation}`, {
        method: 'POST',
        headers: signedHeaders(key, { operation, body }, clock.now()),
        body,
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await response.body.text();
      if (response.statusCode !== 200) throw new Error(`HTTP ${response.statusCode}`);
      return reply.parse(JSON.parse(text));
    } catch (error) {
      log.warn({ err: error, operation }, 'A gateway gave no valid answer');
      return null;
    }
  };
}

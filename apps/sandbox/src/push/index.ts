import { randomUUID } from 'node:crypto';
import { createGunzip } from 'node:zlib';
import Fastify from 'fastify';
import { z } from 'zod';
import type { Extension } from '../extension';
import { guardLocalRoutes } from '../local-only';

const KEPT_MESSAGES = 1000;

const message = z.looseObject({ to: z.string(), title: z.string(), body: z.string() });
export type ReceivedPush = z.infer<typeof message> & { id: string };

const NOT_REGISTERED = {
  status: 'error',
  message: 'The recipient is not registered',
  details: { error: 'DeviceNotRegistered' },
};

/**
 * Stands in for Expo's push service, and delivers nothing. A word in the token picks its fate:
 * `unregistered` fails in the ticket, `uninstalled` only in the receipt, and `foreign` belongs to
 * another Expo project.
 */
export async function startPush(): Promise<Extension & { config: { push: { url: string } } }> {
  const received: ReceivedPush[] = [];
  let outages = 0;

  const http = Fastify({ forceCloseConnections: true });
  guardLocalRoutes(http);
  http.addHook('preParsing', async (request, _reply, body) => {
    if (request.headers['content-encoding'] !== 'gzip') return body;
    const receivedEncodedLength = Number(request.headers['content-length']);
    return Object.assign(body.pipe(createGunzip()), { receivedEncodedLength });
  });
  http.addHook('preHandler', async (_request, reply) => {
    if (outages === 0) return;
    outages -= 1;
    return reply.code(503).send({ errors: [{ code: 'UNAVAILABLE', message: 'Try again later' }] });
  });

  http.post('/--/api/v2/push/send', async ({ body }, reply) => {
    const pushes = z.array(message).max(100).parse(body);
    const details: Record<string, string[]> = {};
    for (const { to } of pushes)
      (details[to.includes('foreign') ? '@other/app' : '@our/app'] ??= []).push(to);
    if (Object.keys(details).length > 1)
      return reply.code(400).send({
        errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed projects', details }],
      });

    const data = pushes.map((push) => {
      if (push.to.includes('unregistered')) return NOT_REGISTERED;
      const id = randomUUID();
      received.push({ ...push, id });
      return { status: 'ok', id };
    });
    received.splice(0, received.length - KEPT_MESSAGES);
    return { data };
  });

  http.post('/--/api/v2/push/getReceipts', async ({ body }) => {
    const { ids } = z.object({ ids: z.array(z.string()).max(1000) }).parse(body);
    const receipts = received
      .filter(({ id }) => ids.includes(id))
      .map(({ id, to }) => [id, to.includes('uninstalled') ? NOT_REGISTERED : { status: 'ok' }]);
    return { data: Object.fromEntries(receipts) };
  });

  return {
    config: { push: { url: await http.listen({ host: '127.0.0.1', port: 0 }) } },
    serve(api) {
      api.get('/push', async () => ({ items: received.toReversed() }));
      api.post('/push/faults', async ({ body }, reply) => {
        outages = z.object({ count: z.int().min(0) }).parse(body).count;
        return reply.code(204).send();
      });
    },
    close: () => http.close(),
  };
}

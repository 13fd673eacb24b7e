import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Helmet's headers are the same for every request, so it is asked once. */
export function addSecurityHeaders(http: FastifyInstance): void {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({ frameguard: { action: 'deny' } })(sample.req, sample, () => undefined);
  const headers = { ...sample.getHeaders(), 'cache-control': 'no-store' };
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

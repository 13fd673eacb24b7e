import cluster from 'node:cluster';
import { SECOND_MS } from '@voucher/core';
import { count, eq, min } from 'drizzle-orm';
import fastify, { type FastifyInstance } from 'fastify';
import { AggregatorRegistry, Gauge, Histogram, collectDefaultMetrics, register } from 'prom-client';
import type { Context } from '../platform/context';
import { transfers } from '../transfers/tables';
import { listen } from './listen';
import type { Address } from './settings';
import type { Running } from './workers';

/** Constructing it makes each worker answer the primary's requests for metrics. */
const allWorkers = new AggregatorRegistry();

export function measureRequests(http: FastifyInstance): void {
  const duration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // The route's pattern, never its address, which holds ids and would make endless series.
    const labels = { method, route: routeOptions.url ?? 'none', status: statusCode };
    duration.observe(labels, elapsedTime / SECOND_MS);
    done();
  });
}

export function measureBacklog({ db, clock }: Context): void {
  collectDefaultMetrics();
  new Gauge({
    name: 'voucher_pending_transfers',
    help: 'Bank transfers whose outcome is not known yet: how many, and the age of the oldest',
    labelNames: ['measure'],
    aggregator: 'max',
    async collect() {
      // With the database away, this gauge goes missing and the other metrics stay.
      const [pending] = await db
        .select({ count: count(), oldest: min(transfers.createdAt) })
        .from(transfers)
        .where(eq(transfers.status, 'Pending'))
        .catch(() => []);
      this.reset();
      if (!pending) return;
      const ageMs = pending.oldest ? clock.now().getTime() - pending.oldest.getTime() : 0;
      this.set({ measure: 'count' }, pending.count);
      this.set({ measure: 'oldest_seconds' }, ageMs / SECOND_MS);
    },
  });
}

/** Serves /metrics on a port of its own, so that whatever publishes the API does not publish it. */
export async function serveMetrics({ host, port }: Address): Promise<Running> {
  const http = fastify().get('/metrics', (_request, reply) => {
    reply.type(register.contentType);
    const hasWorkers = Object.keys(cluster.workers ?? {}).length > 0;
    return hasWorkers ? allWorkers.clusterMetrics() : register.metrics();
  });
  return { port: await listen(http, host, port), close: () => http.close() };
}

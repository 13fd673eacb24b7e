import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { features } from './features';
import { createBank } from './gateways/bank';
import { createGateway } from './gateways/gateway';
import { createSms } from './gateways/sms';
import { guards } from './guards';
import type { Clock } from './platform/clock';
import type { Config } from './platform/config';
import type { Context } from './platform/context';
import { createPool, drizzleOn } from './platform/database';
import { createHttp } from './platform/http';
import { createJobs, type Jobs } from './platform/jobs';
import { createKeys } from './platform/keys';
import { createFinder } from './platform/lookups';
import { createRunner } from './platform/runner';
import { createServe } from './platform/serve';
import { claimDatabase } from './platform/settings';

export interface ServerOptions {
  config: Config;
  clock: Clock;
  log: Logger;
  /** Adds hooks that must cover every route, before any route exists. */
  prepare?(http: FastifyInstance): Promise<void> | void;
}

export interface Server {
  /** Not yet listening. */
  http: FastifyInstance;
  context: Context;
  /** Not yet started. */
  jobs: Jobs;
  /** Finishes the requests and jobs under way. */
  close(): Promise<void>;
}

/** The database must be migrated. */
export async function createServer({
  config,
  clock,
  log,
  prepare,
}: ServerOptions): Promise<Server> {
  const pool = createPool(config.database, log);
  const context: Context = {
    config,
    clock,
    log,
    keys: createKeys(config.secretKey),
    db: drizzleOn(pool),
    // Waiting for the end of this turn of the event loop gathers the requests that came together.
    find: createFinder(pool, () => clock.now(), setImmediate),
    runner: createRunner(pool, clock),
    bank: createBank(createGateway(config.bank, clock, log)),
    sendSms: createSms(createGateway(config.sms, clock, log)),
  };
  try {
    await claimDatabase(context);
  } catch (error) {
    await pool.end();
    throw error;
  }

  const http = await createHttp(context, prepare);
  const serve = await createServe(http, context, guards);
  for (const feature of features) feature.routes(serve, context);
  const jobs = createJobs(
    context,
    features.flatMap((feature) => feature.jobs ?? []),
  );

  return {
    http,
    context,
    jobs,
    async close() {
      await Promise.all([http.close(), jobs.stop()]);
      await pool.end();
    },
  };
}

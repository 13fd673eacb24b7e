import { join } from 'node:path';
import { SECOND_MS } from '@voucher/core';
import { createLog, createServer, migrate, type Server } from '@voucher/server';
import type { Config } from '@voucher/server/platform/config';
import { listen } from '@voucher/server/production/listen';
import { endConnectionsWhenClosing } from '@voucher/server/production/shutdown';
import { explainDatabaseError } from '@voucher/server/production/start-up-error';
import { serveSites, type Sites } from '@voucher/server/static-sites/serve';
import type { FastifyInstance } from 'fastify';
import { startCardTerminal } from './card-terminal';
import { createMovableClock, type MovableClock } from './clock';
import { serveControls } from './controls';
import { openDataDirectory, type DataDirectory } from './data-directory';
import { startEmbeddedDatabase } from './embedded-database';
import { guardLocalRoutes } from './local-only';
import { startMall } from './mall';
import { answerError, sendProblem } from './problems';
import { startPush } from './push';
import type { ReceivedSms } from './stand-ins/sms';
import { startStandIns, type StandIns } from './stand-ins/start';

const EXTENSIONS = [startPush, startCardTerminal, startMall];
const POOL_SIZE = 10;

export interface SandboxOptions {
  dataDir: string;
  /** By default, any free port. */
  port?: number;
  /** A PostgreSQL to use in place of the embedded database. */
  databaseUrl?: string;
  /** Keeps the embedded database in memory. */
  inMemory?: boolean;
  /** This machine's address on the local network. Only with it does the sandbox listen beyond loopback. */
  phoneHost?: string;
  sites?: Sites;
  demoData?: boolean;
  /** Stops the clock at this time. */
  frozenAt?: Date;
  /** Sets the clock to this time, from which it runs on. */
  startsAt?: Date;
  /** Without them, jobs run only when the clock is moved. */
  backgroundJobs?: boolean;
  gatewayTimeoutMs?: number;
  log?: ReturnType<typeof createLog>;
  onSms?: (sms: ReceivedSms) => void;
  beforeListening?: (http: FastifyInstance) => void;
}

export interface Sandbox extends Pick<Server, 'context' | 'jobs' | 'http'> {
  url: string;
  config: Config;
  clock: MovableClock;
  data: DataDirectory;
  standIns: StandIns;
  /** Moves the clock, and runs every job that is then due. */
  advance(byMs: number): Promise<void>;
  close(): Promise<void>;
}

/** Registers something to close. The last one registered closes first. */
type Defer = (close?: () => Promise<unknown>) => void;

async function openDatabase(
  { databaseUrl, inMemory }: SandboxOptions,
  data: DataDirectory,
  defer: Defer,
): Promise<Config['database']> {
  if (databaseUrl) return { connectionString: databaseUrl, max: POOL_SIZE };
  const embedded = await startEmbeddedDatabase(inMemory ? undefined : join(data.path, 'database'));
  defer(embedded.close);
  return embedded.connection;
}

async function assemble(options: SandboxOptions, defer: Defer): Promise<Omit<Sandbox, 'close'>> {
  const { gatewayTimeoutMs = 5 * SECOND_MS, log = createLog(undefined, 'warn') } = options;

  const data = await openDataDirectory(options.dataDir, options.databaseUrl);
  defer(data.release);
  const { secretKey, gatewayKey: key, cardNetworkKey, clockOffsetMs } = data.state;
  const clock = createMovableClock({
    offsetMs: clockOffsetMs,
    frozenAt: options.frozenAt,
    startsAt: options.startsAt,
    onMove: (offsetMs) => data.save({ clockOffsetMs: offsetMs }),
  });
  const database = await openDatabase(options, data, defer);

  const standIns = await startStandIns({ dataDir: data.path, key, clock, onSms: options.onSms });
  defer(standIns.close);
  const extensions = await Promise.all(
    EXTENSIONS.map((start) => start({ clock, data, phoneHost: options.phoneHost })),
  );
  for (const extension of extensions) defer(extension.close);

  const config: Config = {
    mode: 'sandbox',
    database,
    secretKey,
    bank: { url: `${standIns.url}/bank`, key, timeoutMs: gatewayTimeoutMs },
    sms: { url: `${standIns.url}/sms`, key, timeoutMs: gatewayTimeoutMs },
    push: { url: standIns.url },
    cardNetworkKey,
    trustedProxies: 0,
  };
  for (const extension of extensions) Object.assign(config, extension.config);
  await migrate(config).catch(explainDatabaseError);
  const server = await createServer({
    config,
    clock,
    log,
    prepare(http) {
      guardLocalRoutes(http, options.phoneHost);
      endConnectionsWhenClosing(http);
    },
  });
  defer(() => server.close());

  const { http, context, jobs } = server;
  const sandbox = {
    url: '',
    config,
    clock,
    data,
    standIns,
    http,
    context,
    jobs,
    async advance(byMs) {
      clock.move(byMs);
      if (byMs > 0) standIns.bank.endDelays();
      await jobs.runDue();
    },
  } as Sandbox;

  // The demo data goes in through the same port, and the sandbox is not ready until it is in.
  let isReady = false;
  http.addHook('onRequest', async (request, reply) => {
    if (!isReady && request.routeOptions.url === '/api/health')
      return sendProblem(reply, 503, { code: 'UNAVAILABLE', title: 'The sandbox is starting.' });
  });
  http.register(
    async (api) => {
      api.setErrorHandler(answerError);
      serveControls(api, sandbox);
      for (const extension of extensions) extension.serve?.(api, sandbox);
    },
    { prefix: '/sandbox/api' },
  );
  serveSites(http, options.sites ?? {});
  options.beforeListening?.(http);
  const port = await listen(http, options.phoneHost ? '0.0.0.0' : '127.0.0.1', options.port ?? 0);
  sandbox.url = `http://127.0.0.1:${port}`;

  if (options.demoData) {
    const { addDemoData } = await import('./demo/add');
    await addDemoData(sandbox);
    for (const extension of extensions) await extension.joinDemo?.(sandbox);
  }
  if (options.backgroundJobs) jobs.start();
  isReady = true;
  return sandbox;
}

/** The real server with play money, among stand-ins for everything outside it. */
export async function startSandbox(options: SandboxOptions): Promise<Sandbox> {
  const closers: Parameters<Defer>[0][] = [];
  async function close(): Promise<void> {
    while (closers.length) await closers.pop()?.();
  }

  try {
    return Object.assign(await assemble(options, (closer) => closers.push(closer)), { close });
  } catch (error) {
    await close();
    throw error;
  }
}

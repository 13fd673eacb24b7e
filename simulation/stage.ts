import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@voucher/core';
import { createClient, request, type Client } from '@voucher/sandbox/client/index';
import { startSandbox, type Sandbox } from '@voucher/sandbox/sandbox';
import { createLog, createServer } from '@voucher/server';

/** Two servers on one database, and the bank. Users made by `client` follow them across restarts. */
export interface Stage {
  sandbox: Sandbox;
  client: Client;
  restart(): Promise<void>;
  close(): Promise<void>;
}

export async function openStage(databaseUrl: string): Promise<Stage> {
  const dataDir = await mkdtemp(join(tmpdir(), 'voucher-simulation-'));
  const frozenAt = new Date('2026-03-30T10:00:00+09:00');

  // Each bank fault would log a warning.
  const log = createLog(undefined, 'error');
  let urls: string[] = [];
  let requests = 0;
  let stop: () => Promise<void>;

  async function start(): Promise<Pick<Stage, 'sandbox' | 'client'>> {
    const sandbox = await startSandbox({
      dataDir,
      databaseUrl,
      frozenAt,
      log,
      gatewayTimeoutMs: MINUTE_MS,
    });
    // Requests alternate between two servers, so that only the database's locks keep them apart.
    const second = await createServer({ config: sandbox.config, clock: sandbox.clock, log });
    urls = [sandbox.url, await second.http.listen({ host: '127.0.0.1', port: 0 })];
    stop = () => second.close().then(sandbox.close);
    const client = createClient({
      url: sandbox.url,
      transport: (route, input) => request(`${urls[requests++ % urls.length]}/api`, route, input),
    });
    return { sandbox, client };
  }

  const stage: Stage = {
    ...(await start()),
    async restart() {
      await stop();
      Object.assign(stage, await start());
    },
    async close() {
      await stop();
      await rm(dataDir, { recursive: true });
    },
  };
  return stage;
}

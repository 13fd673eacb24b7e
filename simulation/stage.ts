import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@voucher/core';
import { createClient, request, type Client } from '@voucher/sandbox/client/index';
import { startSandbox, type Sandbox } from '@voucher/sandbox/sandbox';
import { createLog } from '@voucher/server';

/** The server and the bank. Users made by `client` follow the server across restarts. */
export interface Stage {
  sandbox: Sandbox;
  client: Client;
  restart(): Promise<void>;
  close(): Promise<void>;
}

export async function openStage(databaseUrl: string): Promise<Stage> {
  const dataDir = await mkdtemp(join(tmpdir(), 'voucher-simulation-'));
  const frozenAt = new Date('2026-03-30T10:00:00+09:00');

  async function start(): Promise<Pick<Stage, 'sandbox' | 'client'>> {
    const sandbox = await startSandbox({
      dataDir,
      databaseUrl,
      frozenAt,
      // Each bank fault would log a warning.
      log: createLog(undefined, 'error'),
      gatewayTimeoutMs: MINUTE_MS,
    });
    const client = createClient({
      url: sandbox.url,
      transport: (route, input) => request(`${stage.sandbox.url}/api`, route, input),
    });
    return { sandbox, client };
  }

  const stage: Stage = {
    ...(await start()),
    async restart() {
      await stage.sandbox.close();
      Object.assign(stage, await start());
    },
    async close() {
      await stage.sandbox.close();
      await rm(dataDir, { recursive: true });
    },
  };
  return stage;
}

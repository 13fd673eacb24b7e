import { DAY_MS, SECOND_MS } from '@voucher/core';
import { audit } from '@voucher/server';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { listDemoShops } from './demo/shops';
import type { Sandbox } from './sandbox';
import { serveStandInControls } from './stand-ins/controls';

const MAX_ADVANCE_SECONDS = (3660 * DAY_MS) / SECOND_MS;

const clockMove = z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) });

/** The routes under /sandbox/api. */
export function serveControls(api: FastifyInstance, sandbox: Sandbox): void {
  const { clock, context } = sandbox;
  serveStandInControls(api, sandbox.standIns);

  api.get('/merchants', async () => ({ items: await listDemoShops(context) }));
  api.get('/audit', () => audit(context));
  api.get('/clock', async () => ({ now: clock.now() }));
  api.post('/clock', async ({ body }) => {
    await sandbox.advance(Math.round(clockMove.parse(body).advanceSeconds * SECOND_MS));
    return { now: clock.now() };
  });
}

import { DAY_MS, SECOND_MS } from '@voucher/core';
import { audit } from '@voucher/server';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { createClient } from './client';
import { demoDeviceSecret } from './demo/device';
import { DEMO_PEOPLE, type DemoRole } from './demo/people';
import { listDemoShops } from './demo/shops';
import type { Sandbox } from './sandbox';
import { serveStandInControls } from './stand-ins/controls';

const MAX_ADVANCE_SECONDS = (3660 * DAY_MS) / SECOND_MS;

const clockMove = z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) });
const demoRole = z.object({ role: z.enum(Object.keys(DEMO_PEOPLE) as DemoRole[]) });

/** The routes under /sandbox/api. */
export function serveControls(api: FastifyInstance, sandbox: Sandbox): void {
  const { clock, context } = sandbox;
  serveStandInControls(api, sandbox.standIns);

  api.get('/merchants', async () => ({ items: await listDemoShops(context) }));
  api.post('/sign-in', async ({ body }) => {
    const person = DEMO_PEOPLE[demoRole.parse(body).role];
    const { tokens, deviceSecret } = await createClient({ url: sandbox.url }).verifyPhone(
      person.phone,
      demoDeviceSecret(person),
    );
    return { tokens, deviceSecret };
  });
  api.get('/audit', () => audit(context));
  api.get('/clock', async () => ({ now: clock.now() }));
  api.post('/clock', async ({ body }) => {
    await sandbox.advance(Math.round(clockMove.parse(body).advanceSeconds * SECOND_MS));
    return { now: clock.now() };
  });
}

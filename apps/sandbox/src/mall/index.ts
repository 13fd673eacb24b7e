import { randomUUID } from 'node:crypto';
import { mallKeyFingerprint } from '@voucher/server/malls/guard';
import { malls } from '@voucher/server/malls/tables';
import { merchants } from '@voucher/server/merchants/tables';
import { listen } from '@voucher/server/production/listen';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { createClient } from '../client';
import { DEMO_SHOPS } from '../demo/shops';
import type { StartExtension } from '../extension';
import { guardLocalRoutes } from '../local-only';
import type { Sandbox } from '../sandbox';
import { mallCaller } from './client';
import { createMallSite } from './site';

const DEMO_MALL = DEMO_SHOPS.at(-1)!;

/** The mall has a new port and key at each start, so it is entered afresh each time. */
async function register({ context }: Sandbox, mallUrl: string, key: string): Promise<string> {
  const { db, keys, clock } = context;
  const [shop] = await db
    .update(merchants)
    .set({ online: true, mallUrl })
    .where(eq(merchants.merchantCode, DEMO_MALL.merchantCode))
    .returning({ id: merchants.id });
  const issued = { keyFingerprint: mallKeyFingerprint(keys, key), keyIssuedAt: clock.now() };
  await db
    .insert(malls)
    .values({ id: shop!.id, ...issued, createdAt: clock.now() })
    .onConflictDoUpdate({ target: malls.id, set: issued });
  return shop!.id;
}

export interface DemoMall {
  id: string;
  name: string;
}

/** One of the demo shops sells online, from an origin of its own. */
export const startMall: StartExtension = async ({ phoneHost }) => {
  let site: FastifyInstance | undefined;
  const items: DemoMall[] = [];

  return {
    serve: (api) => void api.get('/malls', async () => ({ items })),
    async joinDemo(sandbox) {
      const key = randomUUID();
      site = createMallSite(mallCaller(createClient(sandbox).transport, key));
      guardLocalRoutes(site, phoneHost);
      const port = await listen(site, phoneHost ? '0.0.0.0' : '127.0.0.1', 0);
      const id = await register(sandbox, `http://${phoneHost ?? '127.0.0.1'}:${port}/`, key);
      items.push({ id, name: DEMO_MALL.name });
    },
    close: async () => site?.close(),
  };
};

import { createClient } from '../client';
import type { Sandbox } from '../sandbox';
import { insertShop } from '../shops';
import { DEMO_PEOPLE } from './people';
import { DEMO_SHOPS, listDemoShops } from './shops';

/** Adds the demo data, unless an earlier start has. */
export async function addDemoData({ url, context }: Sandbox): Promise<void> {
  if ((await listDemoShops(context)).length) return;
  const owner = await createClient({ url }).signUp(DEMO_PEOPLE.owner);
  await insertShop(context, owner, DEMO_SHOPS[0]!);
}

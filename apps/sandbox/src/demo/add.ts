import { DAY_MS, HOUR_MS } from '@voucher/core';
import { licences } from '@voucher/server/merchants/tables';
import { addOperator } from '@voucher/server/operators/accounts';
import { users } from '@voucher/server/sign-in/tables';
import { eq } from 'drizzle-orm';
import { createClient, type Person, type User } from '../client';
import type { Sandbox } from '../sandbox';
import { insertShop, type Shop } from '../shops';
import { demoDeviceSecret } from './device';
import { demoLicence } from './licence';
import { DEMO_OPERATOR, DEMO_PEOPLE, demoStallholder } from './people';
import { DEMO_SHOPS } from './shops';

const HISTORY_MS = 12 * DAY_MS;

async function addApplication({ context }: Sandbox, applicant: User): Promise<void> {
  const { id } = await insertShop(context, applicant, {
    name: '새봄반찬 (데모)',
    address: '데모시장길 21',
    status: 'Pending',
  });
  await context.db
    .insert(licences)
    .values({ merchantId: id, mediaType: 'application/pdf', content: demoLicence() });
}

/** Leaves one top-up that can be refunded and one that can be cancelled. */
async function goShopping(
  { advance }: Sandbox,
  { shopper, friend }: Record<'shopper' | 'friend', User>,
  shops: Shop[],
): Promise<void> {
  await shopper.topUp(100_000);
  await friend.topUp(50_000);
  for (const [index, price] of [12_000, 18_000, 9000, 24_000].entries()) {
    await advance(2 * DAY_MS + HOUR_MS);
    await shopper.pay(shops[index]!, price);
  }
  await shopper.gift(friend, 10_000, '생일 축하해!');
  await advance(DAY_MS);
  await shopper.topUp(100_000);
  await advance(DAY_MS);
  await friend.gift(shopper, 20_000, '시장에서 맛있는 거 사 드세요.');
}

/** Adds the demo data through the real routes, unless an earlier start has. */
export async function addDemoData(sandbox: Sandbox): Promise<void> {
  const { url, context, clock } = sandbox;
  if (await context.db.$count(users, eq(users.phone, DEMO_PEOPLE.shopper.phone))) return;
  const client = createClient({ url });
  const signUp = (person: Person): Promise<User> => client.signUp(person, demoDeviceSecret(person));

  // The history is lived through in the past, and the clock then comes back to where it was.
  const offsetMs = sandbox.data.state.clockOffsetMs;
  clock.move(-HISTORY_MS);

  const [shopper, friend, owner, staff, applicant] = [
    await signUp(DEMO_PEOPLE.shopper),
    await signUp(DEMO_PEOPLE.friend),
    await signUp(DEMO_PEOPLE.owner),
    await signUp(DEMO_PEOPLE.staff),
    await signUp(DEMO_PEOPLE.applicant),
  ];
  await addOperator(context, DEMO_OPERATOR);
  const payoutAccountId = (await owner.account()).id;
  const [ownShop, ...otherShops] = DEMO_SHOPS;
  const shops = [await insertShop(context, owner, { ...ownShop, staff: [staff], payoutAccountId })];
  for (const [index, plan] of otherShops.entries())
    shops.push(await insertShop(context, await signUp(demoStallholder(index)), plan));

  await goShopping(sandbox, { shopper, friend }, shops);
  await sandbox.advance(offsetMs - sandbox.data.state.clockOffsetMs);
  await friend.pay(shops[0]!, 7000);
  await addApplication(sandbox, applicant);
  sandbox.standIns.sms.clear();
}

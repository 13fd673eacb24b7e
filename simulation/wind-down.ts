import { DAY_MS } from '@voucher/core';
import { readHistory } from './history';
import { runSettlements, type Scheme } from './scheme';
import type { Stage } from './stage';
import type { Resident, Town, TownShop } from './town';

async function redirectSettlements({ id, owner }: TownShop): Promise<void> {
  const body = { accountId: (await owner.account()).id };
  await owner.call('PUT /me/merchants/:id/payout-account', { params: { id }, body });
}

async function redirectPayBacks({ user, account }: Resident): Promise<void> {
  const body = { accountId: account.id };
  for (const { id, status } of await readHistory(user, 'Refund'))
    if (status === 'NeedsAccount')
      await user.call('PUT /payouts/:id/account', { params: { id }, body });
}

/** Brings every record to its final status: holds are decided and payouts are sent. */
export async function windDown(stage: Stage, scheme: Scheme, towns: Town[]): Promise<void> {
  const { operator } = scheme;
  await stage.client.clearFaults();
  for (;;) {
    const { items } = await operator.call('GET /operator/holds', { query: {} });
    if (items.length === 0) break;
    for (const { id } of items)
      await operator.call('POST /operator/holds/:id/reject', { params: { id }, body: {} });
  }
  // A company's last list is sent before the wait in which its unclaimed gifts expire.
  await stage.sandbox.advance(0);
  await stage.sandbox.advance(31 * DAY_MS);
  await runSettlements(stage, scheme);
  // Random faults mostly meet top-ups, so some of the last settlements are refused on purpose.
  await stage.client.bankFault('decline', { count: towns.length });
  await stage.sandbox.advance(DAY_MS);
  await stage.client.clearFaults();

  await Promise.all(
    towns.flatMap(({ shops, residents }) => [
      ...shops.map(redirectSettlements),
      ...residents.map(redirectPayBacks),
    ]),
  );
  await stage.sandbox.advance(DAY_MS);
}

import { DAY_MS } from '@voucher/core';
import type { Stage } from './stage';
import type { Town } from './town';

/** Brings every record to its final status: holds are decided and payouts are sent. */
export async function windDown(stage: Stage, { operator, residents, shops }: Town): Promise<void> {
  await stage.client.clearFaults();
  for (;;) {
    const { items } = await operator.call('GET /operator/holds', { query: {} });
    if (items.length === 0) break;
    for (const { id } of items)
      await operator.call('POST /operator/holds/:id/reject', { params: { id }, body: {} });
  }
  await stage.sandbox.advance(31 * DAY_MS);
  await operator.call('POST /operator/settlement-runs');
  // Random faults mostly meet top-ups, so the last settlement is refused on purpose.
  await stage.client.bankFault('decline');
  await stage.sandbox.advance(DAY_MS);
  await stage.client.clearFaults();

  for (const { id, owner } of shops) {
    const body = { accountId: (await owner.account()).id };
    await owner.call('PUT /me/merchants/:id/payout-account', { params: { id }, body });
  }
  for (const { user, account, payBacks } of residents)
    for (const topUpId of new Set(payBacks)) {
      const { payouts } = await user.call('GET /top-ups/:id', { params: { id: topUpId } });
      for (const { id } of payouts.filter(({ status }) => status === 'NeedsAccount'))
        await user.call('PUT /payouts/:id/account', {
          params: { id },
          body: { accountId: account.id },
        });
    }
  await stage.sandbox.advance(DAY_MS);
}

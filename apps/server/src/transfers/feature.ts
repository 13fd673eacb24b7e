import { eq } from 'drizzle-orm';
import { loadAccounts, usableAccount } from '../bank-accounts/records';
import { found, refuse } from '../platform/refused';
import type { Feature } from '../platform/serve';
import { deliver, finishTransfers } from './deliver';
import { loadPayout, readPayouts, redirectPayout } from './payouts';
import { payouts } from './tables';

export const transfersFeature: Feature = {
  routes(serve, context) {
    serve(
      'PUT /payouts/:id/account',
      async ({ caller: { userId }, params: { id }, body: { accountId } }) => {
        const transfer = await context.runner.run({
          lane: 'transfers',
          wallets: [userId],
          load: (reader) =>
            Promise.all([loadPayout(reader, userId, id), loadAccounts(reader.db, userId)]),
          decide(books, [payout, accounts]) {
            if (payout.status === 'NeedsAccount')
              return redirectPayout(books, payout, usableAccount(accounts, accountId).id, 'caller');
            // The same choice again is a repeat of the call that made it.
            return payout.accountId === accountId ? null : refuse('PAYOUT_UNDER_WAY');
          },
        });
        if (transfer) await deliver(context, transfer);
        return found((await readPayouts(context.db, eq(payouts.id, id)))[0]);
      },
    );
  },
  jobs: [finishTransfers],
};

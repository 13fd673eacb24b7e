import { MONTHLY_TOP_UP_LIMIT_WON, bpsToFraction } from '@voucher/core';
import type { Lookup } from '../platform/lookups';
import type { Feature } from '../platform/serve';
import { loadMonthTopUp } from '../top-ups/monthly-total';

interface Standing {
  balance: number;
  giftReceivedUnspent: number;
  fdsHold: boolean;
  discountRateBps: number;
}

const standings: Lookup<Standing> = {
  name: 'wallet standings',
  text: `select user_id as key, balance, fds_hold "fdsHold", (select discount_rate_bps from settings) "discountRateBps",
           (select coalesce(sum(face - used), 0) from lots where user_id = w.user_id and open and kind = 'gift') "giftReceivedUnspent"
         from wallets w where user_id = any($1::uuid[])`,
};

export const walletFeature: Feature = {
  routes(serve, { find, clock }) {
    serve('GET /wallet', async ({ caller: { userId } }) => {
      const [[standing], month] = await Promise.all([
        find(standings, userId),
        loadMonthTopUp({ find, now: clock.now() }, userId),
      ]);
      return {
        ...standing!,
        userId,
        monthTopUp: month,
        monthlyLimit: MONTHLY_TOP_UP_LIMIT_WON,
        discountRate: bpsToFraction(standing!.discountRateBps),
      };
    });
  },
};

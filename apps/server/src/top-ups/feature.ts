import { TOP_UP_ACTIONS } from '@voucher/core';
import type { TopUp } from '@voucher/core/api';
import { refuseIfHeld } from '../platform/refused';
import type { Feature } from '../platform/serve';
import { deliver } from '../transfers/deliver';
import { buyTopUp, type Ordered } from './buy';
import { payBack } from './pay-back';
import { loadTopUp, readTopUp } from './records';
import { readUses } from './uses';

export const topUpsFeature: Feature = {
  routes(serve, context) {
    /** The bank gets one try while the user waits. After that the job takes over. */
    async function deliverAndRead(userId: string, { id, made }: Ordered): Promise<TopUp> {
      if (made?.transfer) await deliver(context, made.transfer);
      return readTopUp(context, userId, id);
    }

    serve('POST /top-ups', async ({ caller, body, reply }) => {
      const topUp = await deliverAndRead(caller.userId, await buyTopUp(context, caller, body));
      if (topUp.status === 'Pending') reply.code(202);
      return refuseIfHeld(topUp);
    });

    for (const kind of TOP_UP_ACTIONS)
      serve(`POST /top-ups/:id/${kind}`, async (call) =>
        deliverAndRead(call.caller.userId, await payBack(context, kind, call)),
      );

    serve('GET /top-ups/:id', ({ caller, params }) => readTopUp(context, caller.userId, params.id));

    serve('GET /top-ups/:id/uses', async ({ caller, params, query }) => {
      const { topUp } = await loadTopUp(context, caller.userId, params.id);
      return readUses(context.db, topUp.id, query.cursor);
    });
  },
};

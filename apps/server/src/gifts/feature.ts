import type { Feature } from '../platform/serve';
import { loadAllowance } from './allowance';
import { returnExpiredGifts } from './expiry';
import { dismissGift, listGifts, listNewGifts, listRecipients, readGift } from './records';
import { sendGift } from './send';
import { sendGiftTexts } from './sms-outbox';
import { takeBackGift } from './take-back';

export const giftsFeature: Feature = {
  routes(serve, context) {
    const { find, clock } = context;
    serve('POST /gifts', ({ caller, body }) => sendGift(context, caller, body));
    serve('GET /gifts', ({ caller, query }) => listGifts(context, caller.userId, query));
    serve('GET /gifts/:id', ({ caller, params }) => readGift(context, caller.userId, params.id));
    serve('POST /gifts/:id/take-back', ({ caller, params, body }) =>
      takeBackGift(context, caller, params.id, body),
    );
    serve('POST /gifts/:id/dismiss', ({ caller, params }) =>
      dismissGift(context, caller.userId, params.id),
    );
    serve('GET /new-gifts', ({ caller }) => listNewGifts(context, caller.userId));
    serve('GET /gift-allowance', ({ caller }) =>
      loadAllowance({ find, now: clock.now() }, caller.userId),
    );
    serve('GET /gift-recipients', async ({ caller }) => ({
      items: await listRecipients(context, caller.userId),
    }));
  },
  jobs: [returnExpiredGifts, sendGiftTexts],
};

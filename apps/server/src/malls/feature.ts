import { found } from '../platform/refused';
import type { Feature } from '../platform/serve';
import { payRequest, readCheckout } from './checkout';
import { addMall, moveMall, removeMall, replaceMallKey } from './manage';
import { TAKES_PAYMENTS, findOpenMall, listMalls } from './records';
import { createRequest, readRequest } from './requests';

export const mallsFeature: Feature = {
  routes(serve, context) {
    const { db } = context;

    serve('GET /malls', ({ query }) => listMalls(db, TAKES_PAYMENTS, query.cursor));
    serve('GET /malls/:mallId', async ({ params }) => found(await findOpenMall(db, params.mallId)));
    serve('GET /malls/:mallId/payment-requests/:id', ({ caller, params }) =>
      readCheckout(context, caller.userId, params),
    );
    serve('POST /malls/:mallId/payment-requests/:id/pay', ({ caller, params, body }) =>
      payRequest(context, caller, params, body),
    );

    serve('POST /mall/payment-requests', ({ caller, body }) =>
      createRequest(context, caller.mallId, body),
    );
    serve('GET /mall/payment-requests/:id', ({ caller, params }) =>
      readRequest(context, caller.mallId, params.id),
    );

    serve('GET /operator/malls', ({ query }) => listMalls(db, undefined, query.cursor));
    serve('POST /operator/malls', ({ caller, body }) => addMall(context, caller.operatorId, body));
    serve('PATCH /operator/malls/:id', ({ caller, params, body }) =>
      moveMall(context, { ...caller, ...params }, body.mallUrl),
    );
    serve('POST /operator/malls/:id/key', ({ caller, params }) =>
      replaceMallKey(context, { ...caller, ...params }),
    );
    serve('DELETE /operator/malls/:id', ({ caller, params }) =>
      removeMall(context, { ...caller, ...params }),
    );
  },
};

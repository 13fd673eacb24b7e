import { readHistory } from '../history/read-history';
import type { Feature } from '../platform/serve';
import { listHolds, readHold } from './queue';
import { liftHold, reviewHold } from './review';

export const fraudFeature: Feature = {
  routes(serve, context) {
    const { db, clock } = context;
    serve('GET /operator/holds', ({ query }) => listHolds(db, query));
    serve('GET /operator/holds/:id', ({ params }) => readHold(db, params.id));
    serve('GET /operator/holds/:id/activity', async ({ params, query }) => {
      const { user } = await readHold(db, params.id);
      return readHistory(db, user.id, query, clock.now());
    });
    for (const decision of ['release', 'reject'] as const)
      serve(`POST /operator/holds/:id/${decision}`, ({ caller, params, body }) =>
        reviewHold(context, caller, params.id, { ...body, decision }),
      );
    serve('POST /operator/holds/:id/lift', ({ caller, params, body }) =>
      liftHold(context, caller, params.id, body.note),
    );
  },
};

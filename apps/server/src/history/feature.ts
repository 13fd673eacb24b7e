import type { Feature } from '../platform/serve';
import { readHistory } from './read-history';

export const historyFeature: Feature = {
  routes(serve, { db, clock }) {
    serve('GET /history', ({ caller, query }) =>
      readHistory(db, caller.userId, query, clock.now()),
    );
  },
};

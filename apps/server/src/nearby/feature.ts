import type { Feature } from '../platform/serve';
import { listDistricts } from './districts';
import { searchMerchants } from './search';

export const nearbyFeature: Feature = {
  routes(serve, { db, clock }) {
    serve('GET /merchants', ({ query }) => searchMerchants(db, query, clock.now()));
    serve('GET /districts', async () => ({ items: await listDistricts(db), nextCursor: null }));
  },
};

import { audit } from '../ledger/audit';
import type { Feature } from '../platform/serve';
import { readSettings } from '../platform/settings';
import { listActions } from './action-log';
import { correctUser } from './correct-user';
import { findUsers } from './find-users';
import { ratesOf, setRates } from './rates';
import { signIn, signOut } from './sessions';
import { listStuckTransfers } from './stuck-transfers';

export const operatorsFeature: Feature = {
  routes(serve, context) {
    const { db, clock } = context;
    serve('POST /operator/session', ({ body }) => signIn(context, body));
    serve('DELETE /operator/session', ({ caller }) => signOut(context, caller));
    serve('GET /operator/actions', ({ query }) => listActions(db, query.cursor));
    serve('GET /operator/rates', async () => ratesOf(await readSettings(db)));
    serve('PUT /operator/rates', ({ caller, body }) => setRates(context, caller, body));
    serve('GET /operator/users', ({ query }) => findUsers(db, query.search, query.cursor));
    serve('PATCH /operator/users/:id', ({ caller, params, body }) =>
      correctUser(context, caller, params.id, body),
    );
    serve('GET /operator/stuck-transfers', ({ query }) =>
      listStuckTransfers(context, query.cursor),
    );
    serve('POST /operator/audit', async () => ({
      ...(await audit(context)),
      checkedAt: clock.now().toISOString(),
    }));
  },
};

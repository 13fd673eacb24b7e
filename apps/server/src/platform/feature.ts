import { sql } from 'drizzle-orm';
import { forgetOldAttempts } from './attempts';
import { closeKey, keyStateOf, loadKey } from './idempotency';
import { refuse } from './refused';
import type { Feature } from './serve';

export const platformFeature: Feature = {
  routes(serve, context) {
    serve('GET /health', async () => {
      await context.db.execute(sql`select`).catch(() => refuse('UNAVAILABLE'));
      return { ok: true as const };
    });
    serve('GET /idempotency-keys/:key', async ({ caller, params }) =>
      keyStateOf(await loadKey(context, caller.userId, params.key)),
    );
    serve('DELETE /idempotency-keys/:key', ({ caller, params }) =>
      closeKey(context, caller.userId, params.key),
    );
  },
  jobs: [forgetOldAttempts],
};

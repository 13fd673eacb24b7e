import type { Feature } from '../platform/serve';
import { onWire } from '../platform/wire';
import { authorize } from './authorize';
import { addCard, deleteCard, switchCard } from './manage';
import { loadCards } from './records';
import { reverse } from './reverse';

export const cardsFeature: Feature = {
  routes(serve, context) {
    serve('GET /cards', async ({ caller }) => ({
      items: (await loadCards(context.db, caller.userId)).map(onWire),
      nextCursor: null,
    }));
    serve('POST /cards', ({ caller, body }) => addCard(context, caller, body));
    serve('PATCH /cards/:id', ({ caller, params, body }) =>
      switchCard(context, caller.userId, params.id, body.active),
    );
    serve('DELETE /cards/:id', ({ caller, params }) =>
      deleteCard(context, caller.userId, params.id),
    );

    serve('POST /card-network/authorize', ({ body }) => authorize(context, body));
    serve('POST /card-network/reverse', ({ body }) => reverse(context, body.transactionId));
  },
};

import { runMoneyCall } from '../confirmation/money-call';
import { ensure, refuseIfHeld } from '../platform/refused';
import type { Feature } from '../platform/serve';
import { declineOverduePayments } from './overdue';
import { decidePurchase, loadPurchase } from './pay';
import { checkPayee, loadShop } from './payee';
import { readPayment } from './records';

export const paymentsFeature: Feature = {
  routes(serve, context) {
    serve('GET /payees/:merchantCode', async ({ caller, params }) => {
      const shop = await loadShop(context, params);
      ensure(checkPayee(shop, caller.userId));
      return shop;
    });

    serve('POST /payments', async ({ caller, body }) => {
      const { userId } = caller;
      const { price, expectedAmount, idempotencyKey } = body;
      const { id, made } = await runMoneyCall(context, caller, body, {
        lane: 'payments',
        load: (reader) => loadPurchase(reader, userId, body),
        decide: (books, facts) =>
          decidePurchase(books, facts, {
            userId,
            channel: 'QR',
            price,
            expectedAmount,
            idempotencyKey,
          }),
      });
      return refuseIfHeld(made ?? (await readPayment(context.db, userId, id)));
    });

    serve('GET /payments/:id', ({ caller, params }) =>
      readPayment(context.db, caller.userId, params.id),
    );
  },
  jobs: [declineOverduePayments],
};

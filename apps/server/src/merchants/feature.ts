import { eq } from 'drizzle-orm';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { found } from '../platform/refused';
import type { Feature, Serve } from '../platform/serve';
import { admitEmployee, admitOwner } from './access';
import { apply, readApplication } from './apply';
import { invite, listEmployees, removeEmployee } from './employees';
import { addPromotion, endPromotion, listPromotions } from './promotions';
import { readMyMerchants, toMerchant, type MerchantRow } from './records';
import { findMerchants, review } from './review';
import { cancelSale, listSales, readSale, readToday } from './sales';
import { licences, merchants } from './tables';

function serveSales(serve: Serve, context: Context): void {
  const { db, clock } = context;
  serve('GET /me/merchants/:id/today', async ({ caller, params: { id } }) => {
    const { role } = await admitEmployee(db, caller.userId, id);
    return readToday(context.find, { role, now: clock.now() }, id);
  });
  serve('GET /me/merchants/:id/sales', async ({ caller, params: { id }, query }) => {
    const { role } = await admitEmployee(db, caller.userId, id);
    return listSales(db, { role, now: clock.now() }, eq(payments.merchantId, id), query.cursor);
  });
  serve('GET /sales/:id', ({ caller, params }) => readSale(context, caller.userId, params.id));
  serve('POST /sales/:id/cancel', ({ caller, params, body }) =>
    cancelSale(context, caller, params.id, body),
  );
}

function serveOwner(serve: Serve, context: Context): void {
  const { db, clock } = context;
  const own = (call: {
    caller: { userId: string };
    params: { id: string };
  }): Promise<MerchantRow> => admitOwner(db, call.caller.userId, call.params.id);

  serve('GET /me/merchants/:id', async (call) => toMerchant(await own(call)));
  serve('PUT /me/merchants/:id/info', async (call) => {
    const merchant = await own(call);
    await db.update(merchants).set(call.body).where(eq(merchants.id, merchant.id));
    return toMerchant({ ...merchant, ...call.body });
  });
  serve('GET /me/merchants/:id/employees', async (call) => ({
    items: await listEmployees(db, (await own(call)).id),
    nextCursor: null,
  }));
  serve('POST /me/merchants/:id/employees', async (call) =>
    invite(context, await own(call), call.body.phone),
  );
  serve('DELETE /me/merchants/:id/employees/:employeeId', async (call) =>
    removeEmployee(context, (await own(call)).id, call.params.employeeId),
  );
  serve('GET /me/merchants/:id/promotions', async (call) => ({
    items: await listPromotions({ db, now: clock.now() }, (await own(call)).id),
    nextCursor: null,
  }));
  serve('POST /me/merchants/:id/promotions', async (call) =>
    addPromotion(context, (await own(call)).id, call.body),
  );
  serve('DELETE /me/merchants/:id/promotions/:promotionId', async (call) =>
    endPromotion(context, (await own(call)).id, call.params.promotionId),
  );
}

function serveOperator(serve: Serve, context: Context): void {
  const { db } = context;
  serve('GET /operator/merchants', ({ query }) => findMerchants(db, query));
  serve('GET /operator/merchants/:id/licence', async ({ params, reply }) => {
    const [licence] = await db.select().from(licences).where(eq(licences.merchantId, params.id));
    const { mediaType, content } = found(licence);
    // A stranger's file must not run as a page of this origin.
    reply
      .type(mediaType)
      .headers({
        'content-disposition': 'attachment',
        'content-security-policy': "default-src 'none'; sandbox",
        'x-content-type-options': 'nosniff',
      })
      .send(content);
  });
  for (const decision of ['approve', 'reject', 'suspend'] as const)
    serve(`POST /operator/merchants/:id/${decision}`, ({ caller: { operatorId }, params, body }) =>
      review(context, { ...body, ...params, operatorId, decision }),
    );
  serve('POST /operator/merchants/:id/restore', ({ caller: { operatorId }, params }) =>
    review(context, { ...params, operatorId, decision: 'restore' }),
  );
}

export const merchantsFeature: Feature = {
  routes(serve, context) {
    serve('POST /merchant-applications', async ({ caller, request }) =>
      apply(context, caller.userId, await readApplication(request)),
    );
    serve('GET /me/merchants', ({ caller }) => readMyMerchants(context.db, caller.userId));
    serveSales(serve, context);
    serveOwner(serve, context);
    serveOperator(serve, context);
  },
};

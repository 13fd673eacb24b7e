import { randomUUID } from 'node:crypto';
import { idParams } from '@voucher/core/api';
import fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../client';
import { answerError } from '../problems';
import { PRODUCTS, mallPage } from './page';

const order = z.object({
  product: z.int().min(0).lt(PRODUCTS.length),
  language: z.enum(['ko', 'en']),
});

/** A mall's own server. It alone holds the key and sets the price; its page gets only an id. */
export function createMallSite(voucher: Caller): FastifyInstance {
  const site = fastify({ forceCloseConnections: true });
  site.setErrorHandler(answerError);

  site.get('/', ({ headers }, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(mallPage(headers['accept-language']?.startsWith('en') ? 'en' : 'ko')),
  );
  site.post('/orders', async ({ body }) => {
    const { product, language } = order.parse(body);
    const { name, price } = PRODUCTS[product]!;
    const { id } = await voucher.call('POST /mall/payment-requests', {
      body: { orderId: randomUUID(), title: name[language], price },
    });
    return { id };
  });
  site.get('/orders/:id', async ({ params }) => {
    const { status } = await voucher.call('GET /mall/payment-requests/:id', {
      params: idParams.parse(params),
    });
    return { status };
  });
  return site;
}

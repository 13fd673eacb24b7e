import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mallCaller } from '@voucher/sandbox/mall/client';
import type { Resident } from '../town';
import { choosePurchase } from './payments';
import { sendCopies, type Operation } from './turn';

/** Sometimes two people pay for one order at once. The mall must learn of the one payment. */
export const payOnline: Operation = async (turn) => {
  const { stage, town, resident, random } = turn;
  const { price, ...payment } = choosePurchase(turn);
  const { id: mallId, mallKey } = payment.shop;
  const mall = mallCaller(stage.client.transport, mallKey);
  const body = { orderId: randomUUID(), title: '떡 한 상자', price };
  const order = await sendCopies(random, () => mall.send('POST /mall/payment-requests', { body }));
  const params = { mallId, id: order! };

  async function payAs({ user, payments }: Resident): Promise<string[]> {
    const input = { params, body: user.money() };
    const id = await sendCopies(random, () =>
      user.send('POST /malls/:mallId/payment-requests/:id/pay', input),
    );
    if (!id) return [];
    payments.set(id, payment);
    return [id];
  }
  const payers = random.chance(0.3) ? [resident, random.pick(town.residents)] : [resident];
  const paid = (await Promise.all(payers.map(payAs))).flat();
  const told = (await mall.call('GET /mall/payment-requests/:id', { params })).payment?.id;
  assert(
    paid.join() === (told ?? ''),
    `Order ${order} names ${told}, and was paid by ${paid.join()}`,
  );
  return told;
};

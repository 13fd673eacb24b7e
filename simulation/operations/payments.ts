import { amountFor, dayOf } from '../model/arithmetic';
import type { AskedPayment } from '../town';
import { recent, sendCopies, type Operation, type Turn } from './turn';

export function choosePurchase({ stage, town, random }: Turn): AskedPayment & { price: number } {
  const [shop, price] = [random.pick(town.shops), random.between(1, 20_000)];
  const now = stage.sandbox.clock.now();
  return { shop, price, amount: amountFor(price, shop.offers, now), day: dayOf(now) };
}

export const pay: Operation = async (turn) => {
  const { user, payments } = turn.resident;
  const purchase = choosePurchase(turn);
  const body = { ...user.money(), merchantCode: purchase.shop.merchantCode, price: purchase.price };
  const id = await sendCopies(turn.random, () => user.send('POST /payments', { body }));
  if (id) payments.set(id, purchase);
  return id;
};

export const cancelPayment: Operation = async ({ resident: { payments }, random }) => {
  const id = recent(random, payments);
  if (!id) return undefined;
  const payment = payments.get(id)!;
  const { owner } = payment.shop;
  const input = { params: { id }, body: owner.money() };
  const cancelled = await sendCopies(random, () => owner.send('POST /sales/:id/cancel', input));
  if (cancelled) payment.isCancelled = true;
  return cancelled;
};

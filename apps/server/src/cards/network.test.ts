import { randomUUID } from 'node:crypto';
import { HOUR_MS, LOCK_MS, MINUTE_MS, endOfDays, later, merchantCodeFor } from '@voucher/core';
import { cardNetwork, newCardNumber } from '@voucher/sandbox/card-terminal/network';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { expect, test } from 'vitest';
import { signedHeaders } from '../gateways/signing';
import { useWorld } from '../testing/harness';

const world = await useWorld();
const shop = await world.addShop();
const operator = await signInOperator(world);
const network = cardNetwork(world);
const AUTHORIZE = 'POST /card-network/authorize';

async function cardholder(person?) {
  const user = person ?? (await world.signUp());
  const cardNumber = newCardNumber();
  await user.topUp(10_000);
  const card = await user.call('POST /cards', { body: { ...user.money(), cardNumber } });
  return {
    ...user,
    cardNumber,
    atCard: { params: { id: card.id } },
    swipe: (price, { merchantCode } = shop) => ({
      transactionId: randomUUID(),
      cardNumber,
      merchantCode,
      price,
    }),
    balance: async () => (await user.wallet()).balance,
    payments: async () => (await user.call('GET /history', { query: { place: 'Offline' } })).items,
    alert: async () => (await user.call('GET /notifications', { query: {} })).items[0].body,
  };
}
const authorize = (body) => network.call(AUTHORIZE, { body });
const reverse = async ({ transactionId }) =>
  (await network.call('POST /card-network/reverse', { body: { transactionId } })).outcome;
const declined = (reason) => ({ outcome: 'declined', reason });

test("a card pays from the balance, with the shop's promotion", async () => {
  const user = await cardholder();
  const sale = await world.addShop({ promotions: [{ benefitType: 'PercentOff', value: 10 }] });
  const answer = await authorize(user.swipe(5000, sale));
  expect(answer).toMatchObject({ outcome: 'approved', amount: 4500, promoDiscount: 500 });
  expect(await user.balance()).toBe(5500);
  expect(await user.payments()).toMatchObject([{ channel: 'Card', status: 'Approved' }]);
  expect(await user.alert()).toContain('4,500원');
});

test('a decline gives the terminal a reason and no figure, and tells the holder', async () => {
  const user = await cardholder();
  const swipe = user.swipe(10_001);
  expect(await authorize(swipe)).toEqual(declined('insufficientBalance'));
  expect(await user.alert()).toContain('잔액이 부족해요');
  await user.topUp(10_000);
  expect(await authorize(swipe)).toEqual(declined('insufficientBalance'));
  expect(await user.payments()).toEqual([]);
});

test('a card that is off, deleted or unknown is declined', async () => {
  const user = await cardholder();
  await user.call('PATCH /cards/:id', { ...user.atCard, body: { active: false } });
  expect(await authorize(user.swipe(1000))).toEqual(declined('cardOff'));
  await user.call('PATCH /cards/:id', { ...user.atCard, body: { active: true } });
  expect((await authorize(user.swipe(1000))).outcome).toBe('approved');
  await user.call('DELETE /cards/:id', user.atCard);
  expect(await authorize(user.swipe(1000))).toEqual(declined('unknownCard'));
  expect(await user.balance()).toBe(9000);
});

test("an unknown, a suspended and the holder's own shop are declined", async () => {
  const user = await cardholder();
  const shops = {
    unknownMerchant: { merchantCode: merchantCodeFor(0) },
    merchantUnavailable: await world.addShop({ status: 'Suspended' }),
    ownMerchant: await world.addShop({ owner: user }),
  };
  for (const [reason, at] of Object.entries(shops))
    expect(await authorize(user.swipe(1000, at))).toEqual(declined(reason));
  expect(await user.balance()).toBe(10_000);
});

test('an authentication lock declines the card until it ends', async () => {
  const user = await cardholder();
  const auth = { ...user.auth, credential: '975310' };
  for (let tries = 0; tries < 5; tries++)
    await user.send('POST /payments', {
      body: { ...user.money(), auth, merchantCode: shop.merchantCode, price: 1 },
    });
  expect(await authorize(user.swipe(1000))).toEqual(declined('locked'));
  await world.advance(LOCK_MS);
  expect((await authorize(user.swipe(1000))).outcome).toBe('approved');
});

test('copies of a message make one payment, also after the card has moved to another wallet', async () => {
  const [user, next] = [await cardholder(), await cardholder()];
  const swipe = user.swipe(1000);
  const answers = await Promise.all(Array.from({ length: 10 }, () => authorize(swipe)));
  await user.call('DELETE /cards/:id', user.atCard);
  await next.call('POST /cards', { body: { ...next.money(), cardNumber: user.cardNumber } });
  answers.push(await authorize(swipe));

  expect(answers).toEqual(Array(11).fill({ ...answers[0], outcome: 'approved' }));
  expect([await user.balance(), await next.balance()]).toEqual([9000, 10_000]);
  await expect(authorize({ ...swipe, price: 2000 })).rejects.toMatchObject({ code: 'KEY_REUSED' });
});

test('racing card and QR payments cannot overspend', async () => {
  const user = await cardholder();
  await Promise.allSettled(
    Array.from({ length: 8 }, (_, at) =>
      at % 2 ? authorize(user.swipe(3000)) : user.pay(shop, 3000),
    ),
  );
  expect(await user.balance()).toBe(1000);
});

test('a payment that the fraud rules stop is declined for good, whatever the operator decides', async () => {
  const user = await cardholder();
  for (let count = 0; count < 5; count++) await authorize(user.swipe(100));
  const sixth = user.swipe(1000);
  expect(await authorize(sixth)).toEqual(declined('underReview'));
  expect(await user.balance()).toBe(9500);
  expect(await authorize(user.swipe(100))).toEqual(declined('underReview'));

  const [{ recordId: id }] = await user.payments();
  await operator.call('POST /operator/holds/:id/release', { params: { id }, body: {} });
  expect((await user.call('GET /payments/:id', { params: { id } })).status).toBe('Declined');
  expect(await authorize(sixth)).toEqual(declined('underReview'));
  expect(await user.balance()).toBe(9500);
  expect((await authorize(user.swipe(100))).outcome).toBe('approved');
});

test('a reversal returns the money once, and the payment cannot be replayed', async () => {
  const user = await cardholder();
  const swipe = user.swipe(1000);
  await authorize(swipe);
  expect(await Promise.all([reverse(swipe), reverse(swipe)])).toEqual(['reversed', 'reversed']);
  expect(await authorize(swipe)).toEqual(declined('reversed'));
  expect(await user.balance()).toBe(10_000);
});

test('a reversal that overtakes or races its payment leaves the balance whole', async () => {
  const user = await cardholder();
  const overtaken = user.swipe(1000);
  expect(await reverse(overtaken)).toBe('reversed');
  expect(await authorize(overtaken)).toEqual(declined('reversed'));

  const racing = [user.swipe(1000), user.swipe(1000), user.swipe(1000)];
  await Promise.all(racing.flatMap((swipe) => [authorize(swipe), reverse(swipe)]));
  expect(await user.balance()).toBe(10_000);
});

test('a reversal of a sale that the owner has cancelled moves nothing more', async () => {
  const user = await cardholder();
  const swipe = user.swipe(1000);
  const { paymentId: id } = await authorize(swipe);
  await shop.owner.call('POST /sales/:id/cancel', { params: { id }, body: shop.owner.money() });
  expect(await reverse(swipe)).toBe('reversed');
  expect(await user.balance()).toBe(10_000);
});

test('after midnight only a payment of the last hour can be reversed, and none once settled', async () => {
  const user = await cardholder();
  const [early, late, settled] = [user.swipe(100), user.swipe(1000), user.swipe(2000)];
  const midnight = endOfDays(world.now(), 1);
  await world.setTime(later(midnight, -HOUR_MS));
  await authorize(early);
  await world.setTime(later(midnight, -1));
  await authorize(late);
  await authorize(settled);

  await world.setTime(midnight);
  expect([await reverse(early), await reverse(late)]).toEqual(['tooLate', 'reversed']);
  await operator.call('POST /operator/settlement-runs');
  expect(await reverse(settled)).toBe('tooLate');
  expect(await user.balance()).toBe(7900);
});

test.each([
  ['with another key', { key: 'not-the-key' }],
  ['too long ago', { ageMs: 6 * MINUTE_MS }],
  ['for the future', { ageMs: -6 * MINUTE_MS }],
  ['for the other route', { operation: 'reverse' }],
  ['for another price', { price: 1 }],
])('a message signed %s moves no money, and leaves its id free', async (_, forgery) => {
  const user = await cardholder();
  const body = user.swipe(1000);
  const { key, ageMs, operation, price } = {
    key: world.context.config.cardNetworkKey,
    ageMs: 0,
    operation: 'authorize',
    price: body.price,
    ...forgery,
  };
  const signed = { operation, body: JSON.stringify({ ...body, price }) };
  const headers = signedHeaders(key, signed, later(world.now(), -ageMs));
  expect((await world.send(AUTHORIZE, { body, headers })).status).toBe(401);
  expect(await user.balance()).toBe(10_000);
  expect((await authorize(body)).outcome).toBe('approved');
});

test.each([{ price: 0 }, { price: 1.5 }, { transactionId: '1' }, { cardNumber: '1234' }])(
  'a signed message with %j is refused by name',
  async (fault) => {
    const body = { ...(await cardholder()).swipe(1000), ...fault };
    const { status, problem } = await network.send(AUTHORIZE, { body });
    expect([status, problem.field]).toEqual([400, Object.keys(fault)[0]]);
  },
);

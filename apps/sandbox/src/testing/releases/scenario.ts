import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@voucher/core';
import { licences } from '@voucher/server/merchants/tables';
import { cardNetwork, newCardNumber } from '../../card-terminal/network';
import { RefusedError, newPhone, type User } from '../../client';
import { signInOperator, type Operator } from '../../client/operator';
import { demoLicence } from '../../demo/licence';
import { mallCaller } from '../../mall/client';
import type { Shop } from '../../shops';
import type { World } from '../world';
import { countRows, type Contents, type SavedUser } from './saved';

async function sendCompanyGift(operator: Operator, { name, phone }: User): Promise<void> {
  const company = await operator.call('POST /operator/companies', { body: { name: '데모상사' } });
  const params = { id: company.id };
  await operator.call('POST /operator/companies/:id/budget', {
    params,
    body: { idempotencyKey: randomUUID(), amount: 100_000 },
  });
  const form = new FormData();
  form.append('file', new Blob([`이름,휴대폰,금액\n${name},${phone},30000`]), '명단.csv');
  const { id, amount } = await operator.call('POST /operator/companies/:id/gift-lists', {
    params,
    query: { occasion: '설 선물' },
    form,
  });
  await operator.call('POST /operator/gift-lists/:id/confirm', {
    params: { id },
    body: { expectedAmount: amount },
  });
}

async function payByCard(world: World, user: User, shop: Shop): Promise<Contents['card']> {
  const cardNumber = newCardNumber();
  await user.call('POST /cards', { body: { ...user.money(), cardNumber } });
  await cardNetwork(world).call('POST /card-network/authorize', {
    body: { transactionId: randomUUID(), cardNumber, merchantCode: shop.merchantCode, price: 2000 },
  });
  return { cardNumber };
}

async function orderAtMall(
  world: World,
  operator: Operator,
  { merchantCode }: Shop,
): Promise<Contents['mall']> {
  const { key } = await operator.call('POST /operator/malls', {
    body: { merchantCode, mallUrl: 'https://mall.example/' },
  });
  const { id } = await mallCaller(world.transport, key).call('POST /mall/payment-requests', {
    body: { orderId: 'order-1', title: '송편', price: 5000 },
  });
  return { key, paymentRequestId: id };
}

/** Pays until the fraud rule on bursts holds a payment, and gives that payment's id. */
async function payUntilHeld(user: User, shop: Shop): Promise<string> {
  for (;;) {
    const outcome = await user.pay(shop, 1000).catch((error: RefusedError) => error);
    if (!(outcome instanceof RefusedError)) continue;
    if (outcome.code !== 'UNDER_REVIEW') throw outcome;
    return (outcome.problem.record as { id: string }).id;
  }
}

async function describeUser(user: User): Promise<SavedUser> {
  const { balance } = await user.wallet();
  const { name, phone, birthDate, password, deviceSecret, tokens } = user;
  return { name, phone, birthDate, password, deviceSecret, tokens, balance };
}

/** Two days of a scheme that put a row in every table, and stop with work unfinished. */
export async function fillScheme(world: World): Promise<Contents> {
  const operator = await signInOperator(world);
  const shopper = await world.signUp({ name: '김데모' });
  const waiting = await world.signUp({ name: '이데모' });
  const held = await world.signUp({ name: '박데모' });
  const owner = await world.signUp({ name: '최데모' });
  const shop = await world.addShop({
    owner,
    name: '데모떡집',
    payoutAccountId: (await owner.account()).id,
    promotions: [{ benefitType: 'AmountOff', value: 100 }],
  });
  await world.db
    .insert(licences)
    .values({ merchantId: shop.id, mediaType: 'application/pdf', content: demoLicence() });

  for (const user of [shopper, waiting, held]) await user.topUp(50_000);
  const { id } = await shopper.topUp(10_000);
  await shopper.call('POST /top-ups/:id/cancel', { params: { id }, body: shopper.money() });
  await shopper.pay(shop, 12_000);
  await shopper.gift(owner, 5000, '고맙습니다');
  await sendCompanyGift(operator, shopper);
  await world.advance(DAY_MS);

  const card = await payByCard(world, shopper, shop);
  await shopper.call('POST /devices', { body: { token: 'ExponentPushToken[demo]' } });
  await shopper.call('PUT /me/notification-settings', { body: { promoPushes: true } });
  await operator.call('POST /operator/settlement-runs');
  await operator.call('POST /operator/announcements', {
    body: { id: randomUUID(), type: 'Notice', bodyKo: '연휴에도 결제할 수 있어요.' },
  });
  await world.advance(MINUTE_MS);

  // No job runs from here on, so all of this stays unfinished.
  const invited = { name: '정데모', phone: newPhone() };
  await shopper.gift(invited, 7000);
  const heldPaymentId = await payUntilHeld(held, shop);
  const mall = await orderAtMall(world, operator, shop);
  await world.bankFault('drop-reply');
  const pendingTopUpId = (await waiting.topUp(20_000)).id;
  await world.call('POST /auth/otp/request', { body: { phone: newPhone() } });

  return {
    users: {
      shopper: await describeUser(shopper),
      waiting: await describeUser(waiting),
      held: await describeUser(held),
      owner: await describeUser(owner),
    },
    operator: { username: operator.username, password: operator.password },
    merchantCode: shop.merchantCode,
    card,
    mall,
    invited,
    pendingTopUpId,
    heldPaymentId,
    savedAt: world.now().toISOString(),
    rowCounts: await countRows(world),
  };
}

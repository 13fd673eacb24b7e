import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { call, http } from '@/api/client';
import { navigationRef } from '@/app/navigation';
import { savedMoneyAction } from '@/stores/savedMoneyAction';
import { enterAmount, enterPassword, fake, launchSignedIn, press } from '@/testing/app';

const route = 'POST /payments';
const UNKNOWN = 'The result is not known yet';

let user;
let shop;

beforeAll(async () => {
  shop = await fake.addShop();
});

beforeEach(async () => {
  user = await launchSignedIn({ topUp: 50_000 });
  act(() => navigationRef.navigate('PayAmount', { merchantCode: shop.merchantCode }));
  await enterAmount(3000);
});

async function pay(password = user.password) {
  await press('Pay ₩3,000');
  await enterPassword(password);
}

const keysSent = async () =>
  (await fake.calls()).filter((seen) => seen.route === route).map((seen) => seen.idempotencyKey);
const balance = async () => (await call('GET /wallet')).balance;
const setOnline = (isOnline) => act(() => onlineManager.setOnline(isOnline));

async function expectPaidOnce({ calls, keys = 1 }) {
  await screen.findByText('Paid');
  const sent = await keysSent();
  expect({ calls: sent.length, keys: new Set(sent).size, balance: await balance() }).toEqual({
    calls,
    keys,
    balance: 47_000,
  });
  expect(await savedMoneyAction.load(user.id)).toBeNull();
}

test('a double tap makes one payment', async () => {
  const button = screen.getByRole('button', { name: 'Pay ₩3,000' });
  // Both taps land before anything is drawn again.
  act(() => [button, button].forEach((each) => fireEvent.press(each)));
  await enterPassword(user.password + user.password);
  await expectPaidOnce({ calls: 1 });
});

test('a wrong password keeps the prompt open, and the next try uses the same key', async () => {
  await pay('905172');
  await screen.findByText(/Tries left before a 30-minute lock: 4/);
  expect(await savedMoneyAction.load(user.id)).toBeNull();
  await enterPassword(user.password);
  await expectPaidOnce({ calls: 2 });
});

test('a timeout is repeated with the same key', async () => {
  await fake.interfere({ route, mode: 'delay-reply', delayMs: 3000 });
  let isFirst = true;
  const impatience = http.interceptors.request.use((request) => {
    if (request.url !== '/payments' || !isFirst) return request;
    isFirst = false;
    return { ...request, timeout: 500 };
  });
  await pay();
  await expectPaidOnce({ calls: 2 }).finally(() => http.interceptors.request.eject(impatience));
});

test('lost replies are never called a failure, and a reconnect fetches the result', async () => {
  await fake.interfere({ route, mode: 'drop-reply', count: 2 });
  await pay();
  await screen.findByText(UNKNOWN);
  const saved = await savedMoneyAction.load(user.id);
  expect(saved.idempotencyKey).toBe((await keysSent())[0]);
  expect(saved.input.body).toEqual({
    merchantCode: shop.merchantCode,
    price: 3000,
    expectedAmount: 3000,
  });

  setOnline(false);
  setOnline(true);
  await expectPaidOnce({ calls: 3 });
});

test('a token that expires in mid-payment is refreshed, and the payment is made once', async () => {
  await fake.interfere({ route, mode: 'refuse', code: 'UNAUTHENTICATED' });
  await pay();
  await expectPaidOnce({ calls: 2 });
  expect(await fake.calls()).toContainEqual({ route: 'POST /auth/refresh' });
});

test('a 5xx offers Retry with the same key, without the password again', async () => {
  await fake.interfere({ route, mode: 'refuse', code: 'SERVER_ERROR' });
  await pay();
  await screen.findByText(UNKNOWN);
  await press('Retry');
  await expectPaidOnce({ calls: 2 });
});

test('a 4xx gives its reason, and Retry uses a new key', async () => {
  await fake.interfere({ route, mode: 'refuse', code: 'MERCHANT_UNAVAILABLE' });
  await pay();
  await screen.findByText('This shop cannot take vouchers now.');
  await press('Retry');
  await enterPassword(user.password);
  await expectPaidOnce({ calls: 2, keys: 2 });
});

test('a refusal of the repeat is not taken for the outcome of the lost first copy', async () => {
  await fake.interfere({ route, mode: 'drop-reply', count: 2 });
  await pay();
  await screen.findByText(UNKNOWN);
  await fake.interfere({ route, mode: 'refuse', code: 'TOO_MANY_REQUESTS' });
  await press('Retry');
  await press('See the result');
  await expectPaidOnce({ calls: 3 });
});

test('after Check later nothing else starts, and a reconnect asks before it charges', async () => {
  await fake.interfere({ route, mode: 'drop-request', count: 2 });
  await pay();
  await press('Check later');
  await screen.findByText('An earlier transaction needs checking first');
  expect(screen.getByRole('button', { name: 'Pay ₩3,000' })).toBeDisabled();

  setOnline(false);
  setOnline(true);
  await press('Discard');
  await screen.findByRole('button', { name: 'Pay ₩3,000', disabled: false });
  expect(await balance()).toBe(50_000);
});

test('a held payment says that it is not paid', async () => {
  const auth = { method: 'password', credential: user.password, deviceSecret: user.deviceSecret };
  for (let count = 0; count < 5; count++)
    await call(route, {
      body: { idempotencyKey: randomUUID(), auth, merchantCode: shop.merchantCode, price: 100 },
    });
  await pay();
  await screen.findByText('NOT paid yet');
  expect(screen.getByText(/under review, and the shop has received nothing/)).toBeOnTheScreen();
});

test('offline, paying is disabled with the reason', () => {
  setOnline(false);
  expect(screen.getByRole('button', { name: 'Pay ₩3,000' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to top up, pay or gift.')).toBeOnTheScreen();
});

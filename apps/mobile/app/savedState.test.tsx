import { screen } from '@testing-library/react-native';
import { call } from '@/api/client';
import { usePreferences } from '@/stores/preferences';
import { enterPassword, fake, launch, press, serveRelease } from '@/testing/app';
import { phone } from '@/testing/phone';
import { contentsOf, restorePhone } from '@/testing/release';

const RELEASE = '1.0.0';
const { shopper } = contentsOf(RELEASE).users;

serveRelease(RELEASE);
beforeEach(() => restorePhone(RELEASE));

test(`a phone saved by release ${RELEASE} opens without the server, with its settings, balance and history`, async () => {
  await fake.interfere({ mode: 'drop-request', count: 10_000 });
  launch();
  await press('Show balance');

  await screen.findByText(`₩${shopper.balance.toLocaleString('en')}`);
  expect(await screen.findAllByText('데모떡집')).not.toHaveLength(0);
  expect(usePreferences.getState().language).toBe('en');
});

test('a day later it is still signed in, and its unfinished payment is made under the saved key', async () => {
  const [idempotencyKey] = /(?<="idempotencyKey":")[\w-]+/.exec(
    [...phone.keychain.values()].join(),
  );
  await fake.control('POST /clock', { advanceSeconds: 86_400 });
  launch();
  await press('Confirm again');
  await enterPassword(shopper.password);
  await press('See the result');

  await screen.findByText('Paid');
  expect(await fake.calls()).toContainEqual({ route: 'POST /payments', idempotencyKey });
  expect((await call('GET /wallet')).balance).toBe(shopper.balance - 2900);
});

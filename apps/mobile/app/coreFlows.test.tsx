import { fireEvent, screen } from '@testing-library/react-native';
import { call } from '@/api/client';
import { secureStorage } from '@/services/secureStorage';
import {
  enterAmount,
  enterPassword,
  fake,
  launch,
  launchSignedIn,
  press,
  scan,
  signIn,
  type,
} from '@/testing/app';
import { phone } from '@/testing/phone';

const balance = async () => (await call('GET /wallet')).balance;

async function signInBySms(number) {
  launch();
  await type('Mobile number', number);
  await press('Send code');
  await screen.findByLabelText('SMS code');
  const { items } = await fake.control(`GET /sms?phone=${number}`);
  await type('SMS code', items[0].code);
}

async function askToPay(shop) {
  await press('Pay');
  await scan(shop.qrCode);
  await enterAmount(3000);
  await press('Pay ₩3,000');
}

test('a newcomer signs up with an SMS code, a name, a password and a fingerprint', async () => {
  phone.finger = 'matches';
  await signInBySms('01023456789');
  await type('Name', '박순자');
  await type('Birth date', '19550301');
  await press('Next');
  await press('Yes, save');
  await enterPassword('123456');
  await screen.findByText('A password cannot be a run such as 123456.');
  await enterPassword('739104');
  await enterPassword('739104');
  fireEvent.press(await screen.findByRole('switch', { name: /Biometrics/, disabled: false }));
  await screen.findByRole('switch', { name: /Biometrics/, checked: true });
  await press('Get started');

  await screen.findByText('Voucher balance');
  expect(await call('GET /me')).toMatchObject({
    name: '박순자',
    birthDate: '1955-03-01',
    authMethods: ['password', 'biometric'],
  });
});

test('a known user on a new device can back out before the password', async () => {
  const user = await fake.addUser();
  await signInBySms(user.phone);
  await screen.findByText('Enter your password');
  await press('Change number');

  await screen.findByLabelText('Mobile number');
  expect(await fake.calls()).toContainEqual({ route: 'POST /auth/sign-out' });
});

test('a top-up raises the balance by its face amount', async () => {
  const user = await launchSignedIn({ topUp: 10_000 });
  // The earlier top-up's row, further down, has the same name.
  fireEvent.press((await screen.findAllByRole('button', { name: 'Top-up' }))[0]);
  await enterAmount(100_000);
  await press('Next');
  await press('Top up ₩100,000');
  await enterPassword(user.password);

  await screen.findByText('Topped up');
  expect(await balance()).toBe(110_000);
});

test("the prompt's summary grows less than the phone's largest text, to leave room for the keys", async () => {
  await launchSignedIn({ topUp: 10_000 });
  fireEvent.press((await screen.findAllByRole('button', { name: 'Top-up' }))[0]);
  await enterAmount(50_000);
  await press('Next');
  await press('Top up ₩50,000');

  for (const line of ['Voucher top-up', /^₩45,000 from/])
    expect((await screen.findByText(line)).props.maxFontSizeMultiplier).toBeLessThanOrEqual(1.5);
});

test('a gift reaches a user', async () => {
  const friend = await fake.addUser({ name: '이영희' });
  const user = await launchSignedIn({ topUp: 50_000 });
  await press('Gift');
  await type("Recipient's name", friend.name);
  await type("Recipient's mobile number", friend.phone);
  await press('Next');
  await enterAmount(20_000);
  await press('Next');
  await press('Send ₩20,000 to 이영희');
  await enterPassword(user.password);

  await screen.findByText('Gift delivered');
  expect(await balance()).toBe(30_000);
});

test('the scanner asks for the camera, and goes on after a damaged QR', async () => {
  const shop = await fake.addShop({ promotions: [{ benefitType: 'AmountOff', value: 500 }] });
  const user = await launchSignedIn({ topUp: 10_000 });
  await press('Pay');
  await press('Allow the camera');
  await scan(shop.qrCode.slice(0, -8));
  await screen.findByText(/That QR is damaged/);
  await scan(shop.qrCode);
  await enterAmount(3000);
  await press('Pay ₩2,500');
  await enterPassword(user.password);

  await screen.findByText('Paid');
  expect(await balance()).toBe(7500);
});

test('a fingerprint pays after one system prompt, and a cancelled one falls back to the password', async () => {
  phone.finger = 'matches';
  phone.permissions.camera = 'granted';
  const shop = await fake.addShop();
  const user = await launchSignedIn({ topUp: 10_000 });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await press(/Auth methods/i);
  fireEvent.press(await screen.findByRole('switch', { name: /Biometrics/, disabled: false }));
  await enterPassword(user.password);
  await screen.findByRole('switch', { name: /Biometrics/, checked: true });
  await press('Back');
  fireEvent.press(await screen.findByRole('tab', { name: 'Home' }));

  phone.biometricPrompts = 0;
  await askToPay(shop);
  await press('Done');
  expect(phone.biometricPrompts).toBe(1);

  phone.finger = 'cancels';
  await askToPay(shop);
  await screen.findByText('Enter your 6-digit password');
  await enterPassword(user.password);
  await screen.findByText('Paid');
  expect(phone.biometricPrompts).toBe(2);
  expect(await balance()).toBe(4000);
});

test('a rooted phone is told why it cannot pay', async () => {
  phone.rooted = true;
  await launchSignedIn();
  await press('Pay');
  expect(await screen.findByText(/rooted or jailbroken/)).toBeOnTheScreen();
});

test('an unfinished payment saved by the first release can still be confirmed', async () => {
  const { merchantCode } = await fake.addShop();
  const user = await signIn({ topUp: 10_000 });
  const idempotencyKey = '6f1c1a52-8f0e-4c57-9d3b-2b7a41e0c9aa';
  await secureStorage.set(
    `moneyAction.v1.${user.id}`,
    JSON.stringify({
      route: 'POST /payments',
      input: { body: { merchantCode, price: 3000, expectedAmount: 3000 } },
      summary: { title: 'Pay the shop', amount: 3000 },
      resultScreen: 'PaymentDetail',
      idempotencyKey,
    }),
  );
  launch();
  await press('Confirm again');
  await enterPassword(user.password);
  await press('See the result');

  await screen.findByText('Paid');
  expect(await fake.calls()).toContainEqual({ route: 'POST /payments', idempotencyKey });
  expect(await balance()).toBe(7000);
});

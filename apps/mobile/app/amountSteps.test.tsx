import { act, screen } from '@testing-library/react-native';
import { call, http } from '@/api/client';
import { setMe } from '@/api/me';
import { enterAmount, enterPassword, fake, launchSignedIn, press } from '@/testing/app';
import { navigationRef } from './navigation';

const open = (name, params?) => act(() => navigationRef.navigate(name, params));

async function resetPassword({ phone, name, birthDate, password, deviceSecret }) {
  // With no account linked, a reset asks for no account number.
  const { items } = await call('GET /bank-accounts');
  await call('DELETE /bank-accounts/:id', { params: { id: items[0].id } });
  await fake.control('POST /clock', { advanceSeconds: 60 });
  await call('POST /auth/otp/request', { body: { phone } });
  const [{ code }] = (await fake.control(`GET /sms?phone=${phone}`)).items;
  const body = { code, name, birthDate, password, deviceSecret };
  setMe(await call('POST /auth/password-reset', { body }));
}

test('a price that changes before the password is shown anew, and only that is paid', async () => {
  const { merchantCode } = await fake.addShop();
  const user = await launchSignedIn({ topUp: 10_000 });
  const endedPromotion = { id: 'ended', title: 'Market day', benefitType: 'AmountOff', value: 500 };
  const staleShop = http.interceptors.response.use((reply) => {
    reply.data?.promotions?.push(endedPromotion);
    return reply;
  });
  open('PayAmount', { merchantCode });
  await enterAmount(3000).finally(() => http.interceptors.response.eject(staleShop));
  await press('Pay ₩2,500');
  await enterPassword(user.password);

  await screen.findByText(/It is now ₩3,000\. No money has moved/);
  await press('See the new amount');
  await press('Pay ₩3,000');
  await enterPassword(user.password);
  await screen.findByText('Paid');
  expect((await call('GET /wallet')).balance).toBe(7000);
});

test('after a password reset, paying and gifting say what is left of the limit', async () => {
  const { merchantCode } = await fake.addShop();
  const user = await launchSignedIn({ topUp: 100_000 });
  await resetPassword(user);
  open('PayAmount', { merchantCode });
  await screen.findByText(/You can spend ₩50,000 more until .* password was reset/);
  await enterAmount(50_001);
  expect(screen.getByRole('button', { name: 'Pay ₩50,001' })).toBeDisabled();
  await press('Delete last digit');
  await press('Pay ₩5,000');
  await enterPassword(user.password);
  await press('Done');

  open('Gift', { name: 'Park Sunja', phone: '01023456789' });
  await screen.findByText(/You can spend ₩45,000 more/);
  await enterAmount(45_001);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  // Another phone may use the rest meanwhile, and asking again would not mend that.
  await fake.interfere({ route: 'POST /gifts', mode: 'refuse', code: 'RESET_LIMIT' });
  await press('Delete last digit');
  await press('Next');
  await press('Send ₩4,500 to Park Sunja');
  await enterPassword(user.password);
  await screen.findByText('This did not go through');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('with the monthly limit used up, Top-up says so and leads Home', async () => {
  await launchSignedIn();
  const fullMonth = http.interceptors.response.use((reply) => {
    if (reply.config.url === '/wallet') reply.data.monthTopUp = reply.data.monthlyLimit;
    return reply;
  });
  open('TopUp');
  await screen
    .findByText('You have reached this month’s limit')
    .finally(() => http.interceptors.response.eject(fullMonth));
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Go to Home' })).toBeEnabled();
});

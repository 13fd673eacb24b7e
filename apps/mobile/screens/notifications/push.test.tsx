import { act, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { addNotificationResponseReceivedListener } from 'expo-notifications';
import { Linking } from 'react-native';
import { call } from '@/api/client';
import { navigationRef } from '@/app/navigation';
import { fake, launch, launchSignedIn, press, signIn } from '@/testing/app';
import { phone } from '@/testing/phone';

const BANNER = 'Turn on notifications';
const pushes = async () => (await fake.control('GET /push')).items;

test('the first visit asks for notifications, registers the phone, and a tap opens the item', async () => {
  Constants.expoConfig.extra = { pushProjectId: 'project' };
  phone.permissions.notifications = 'askable';
  const user = await launchSignedIn({ topUp: 10_000 });
  await waitFor(async () => expect(JSON.stringify(await fake.calls())).toContain('/devices'));
  expect(screen.queryByText(BANNER)).toBeNull();

  const { merchantCode } = await fake.addShop();
  const auth = { method: 'password', credential: user.password, deviceSecret: user.deviceSecret };
  const payment = await call('POST /payments', {
    body: { idempotencyKey: user.id, auth, merchantCode, price: 3000 },
  });
  await fake.control('POST /clock', { advanceSeconds: 1 });
  const { data } = (await pushes()).find((push) => push.data.subjectId === payment.id);

  const [tap] = jest.mocked(addNotificationResponseReceivedListener).mock.lastCall;
  await act(async () => tap({ notification: { request: { content: { data } } } }));
  await screen.findByText('Paid at');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PaymentDetail',
    params: { id: payment.id },
  });
});

test('after a refusal, a banner leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.permissions.notifications = 'askable';
  phone.answer = 'blocked';
  await launchSignedIn();
  await screen.findByText(BANNER);
  await press(/Open settings/i);
  expect(openSettings).toHaveBeenCalled();
});

test('an announcement that launches the app opens the inbox', async () => {
  phone.launchPush = { subject: null };
  await signIn();
  launch();
  await screen.findByText('No notifications yet');
  expect(phone.launchPush).toBeNull();
});

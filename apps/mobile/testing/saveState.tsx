import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation';
import { secureStorage } from '@/services/secureStorage';
import { usePreferences } from '@/stores/preferences';
import { startSession } from '@/stores/session';
import { enterAmount, enterPassword, fake, launch, press, serveRelease } from './app';
import { contentsOf, savePhone } from './release';

/** Run by `npm run fixtures`, under Jest because the app runs there. */

const release = process.env.RELEASE!;
serveRelease(release);

test('the phone is saved in the middle of a payment', async () => {
  const { users, merchantCode } = contentsOf(release);
  await secureStorage.set('deviceSecret', users.shopper.deviceSecret);
  await startSession(users.shopper.tokens);
  usePreferences.setState({ language: 'en', isBalanceHidden: true });
  launch();
  await waitFor(async () => {
    const cache = await AsyncStorage.getItem('queryCache');
    for (const kept of ['"me"', '"wallet"', '"history"']) expect(cache).toContain(kept);
  });

  await fake.interfere({ route: 'POST /payments', mode: 'drop-request', count: 1000 });
  act(() => navigationRef.navigate('PayAmount', { merchantCode }));
  await enterAmount(3000);
  await press('Pay ₩2,900');
  await enterPassword(users.shopper.password);
  await screen.findByText('The result is not known yet');
  await savePhone(release);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { fake, launchSignedIn, press } from '@/testing/app';
import { phone } from '@/testing/phone';

test('with location allowed but switched off, districts are offered until a position is found', async () => {
  await fake.addShop({ name: '중앙떡집', hours: '08:00–20:00', phone: '020000000' });
  await launchSignedIn();
  fireEvent.press(screen.getByRole('tab', { name: 'Nearby' }));
  await press('Use my location');
  await screen.findByText(/Your location could not be found/);
  await screen.findByText('서울 종로구');

  phone.position = { latitude: 37.57, longitude: 127 };
  await press(/Retry|Try again/);
  await press('Pin: 중앙떡집');
  await screen.findByText('02-000-0000');
});

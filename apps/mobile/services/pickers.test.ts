import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { getCurrentPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import { phone } from '@/testing/phone';
import { attachments } from './attachments';
import { contacts } from './contacts';
import { location } from './location';

test('a contact picked on iOS, which has no full name, reads family name first', async () => {
  expect(await contacts.pick()).toBeNull();
  phone.contact = {
    firstName: '길동',
    lastName: '홍',
    phoneNumbers: [{ number: '010-2345-6789' }, {}],
  };
  expect(await contacts.pick()).toEqual({ name: '홍길동', phones: ['010-2345-6789'] });
});

test('a photo without a name becomes a form part, with its size on disk', async () => {
  const photo = {
    uri: 'file:///cache/1.jpg',
    fileName: null,
    mimeType: 'image/jpeg',
    fileSize: 9e6,
  };
  jest.mocked(File).mockImplementation(() => ({ size: 400_000 }));
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({ assets: [photo] });
  expect(await attachments.pick('camera')).toMatchObject({
    sizeBytes: 400_000,
    part: { uri: photo.uri, name: 'photo.jpg', type: 'image/jpeg' },
  });
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await attachments.pick('camera')).toBeNull();
});

test.each([
  ['image/png', 'image/png'],
  ['image/heic', Platform.select({ android: 'image/jpeg', ios: 'image/heic' })],
  ['image/webp', Platform.select({ android: 'image/jpeg', ios: 'image/webp' })],
])('a gallery photo reported as %s has the type of the saved file, %s', async (mimeType, type) => {
  jest.mocked(File).mockImplementation(() => ({ size: 400_000 }));
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/1', mimeType }] });
  expect(await attachments.pick('gallery')).toMatchObject({ type, part: { type } });
});

test('there is no position when location is switched off, or no fix ever comes', async () => {
  expect(await location.current()).toBeNull();
  phone.position = { latitude: 37.57, longitude: 127 };
  expect(await location.current()).toEqual({ lat: 37.57, lng: 127 });

  jest.useFakeTimers();
  jest.mocked(getCurrentPositionAsync).mockReturnValueOnce(new Promise(() => {}));
  const position = location.current();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await position).toBeNull();
  jest.useRealTimers();
});

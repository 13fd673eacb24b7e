/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { permissionCalls as mockPermission, phone as mockPhone, resetPhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Its timers would keep Jest from exiting.
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
// An icon would otherwise load its font, and change state after the test's last step.
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-linking', () => ({ createURL: () => 'marketvoucher://' }));
// The test renderer has no native views, and a sheet would warn of that each time it opens.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Marker' }));
jest.mock('@/services/MapView', () => require('./MapView'));

jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { randomUUID, getRandomValues: randomFillSync };
});

type Options = { keychainService: string; requireAuthentication: boolean };

jest.mock('expo-secure-store', () => {
  const entry = (key: string, options: Options) => `${options.keychainService}/${key}`;
  function prompt({ requireAuthentication }: Options) {
    if (!requireAuthentication) return;
    mockPhone.biometricPrompts += 1;
    if (mockPhone.finger !== 'matches') throw new Error('User canceled the operation');
  }
  return {
    canUseBiometricAuthentication: () => mockPhone.finger !== null,
    async getItemAsync(key: string, options: Options) {
      if (!mockPhone.keychain.has(entry(key, options))) return null;
      prompt(options);
      return mockPhone.keychain.get(entry(key, options));
    },
    async setItemAsync(key: string, value: string, options: Options) {
      if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
      const isUpdate = mockPhone.keychain.has(entry(key, options));
      if (isUpdate || require('react-native').Platform.OS === 'android') prompt(options);
      mockPhone.keychain.set(entry(key, options), value);
    },
    deleteItemAsync: async (key: string, options: Options) =>
      void mockPhone.keychain.delete(entry(key, options)),
  };
});

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1 },
  supportedAuthenticationTypesAsync: async () => [1],
}));

jest.mock('expo-device', () => ({
  isDevice: true,
  isRootedExperimentalAsync: jest.fn(async () => mockPhone.rooted),
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Paths: {
    info: jest.fn((uri: string) => ({ exists: mockPhone.files.includes(new URL(uri).pathname) })),
  },
}));

jest.mock('expo-camera', () => {
  const [getCameraPermissionsAsync, requestCameraPermissionsAsync] = mockPermission('camera');
  return {
    CameraView: 'CameraView',
    Camera: { getCameraPermissionsAsync, requestCameraPermissionsAsync },
  };
});

jest.mock('expo-image-picker', () => {
  const [get, request] = mockPermission('photos');
  return {
    ...jest.requireActual('expo-image-picker'),
    getMediaLibraryPermissionsAsync: get,
    requestMediaLibraryPermissionsAsync: request,
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
  };
});

jest.mock('expo-contacts/legacy', () => {
  const [getPermissionsAsync, requestPermissionsAsync] = mockPermission('contacts');
  const presentContactPickerAsync = async () => mockPhone.contact;
  return { getPermissionsAsync, requestPermissionsAsync, presentContactPickerAsync };
});

jest.mock('expo-location', () => {
  const [get, request] = mockPermission('location');
  return {
    Accuracy: { Balanced: 3 },
    getForegroundPermissionsAsync: get,
    requestForegroundPermissionsAsync: request,
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: jest.fn(async () => {
      if (!mockPhone.position) throw new Error('Location services are disabled');
      return { coords: mockPhone.position };
    }),
  };
});

jest.mock('expo-notifications', () => {
  const [getPermissionsAsync, requestPermissionsAsync] = mockPermission('notifications');
  return {
    getPermissionsAsync,
    requestPermissionsAsync,
    AndroidImportance: { HIGH: 6 },
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[test]' })),
    addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
    getLastNotificationResponse: () =>
      mockPhone.launchPush && {
        notification: { request: { content: { data: mockPhone.launchPush } } },
      },
    clearLastNotificationResponse: () => void (mockPhone.launchPush = null),
  };
});

require('react-native-reanimated').setUpTests();
// On a first run, a library is compiled when a screen first uses it, in the middle of a wait.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 90_000 });

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
});

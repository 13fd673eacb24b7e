import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('Android asks only for what the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for what the app uses, with reasons in Korean and English', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(
    ['Camera', 'Contacts', 'FaceID', 'LocationWhenInUse', 'PhotoLibraryAdd', 'PhotoLibrary'].map(
      (name) => `NS${name}UsageDescription`,
    ),
  );
  for (const key of asked) {
    expect(ios.infoPlist[key]).toMatch(/[가-힣]/);
    expect(config.locales.ko.ios[key]).toBe(ios.infoPlist[key]);
    expect(config.locales.en.ios[key]).toMatch(/^[ -~]{20,}$/);
  }
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('a phone in dark mode leaves the app light', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
    _: 'light',
  });
});

test('both platforms open marketvoucher:// links', () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('marketvoucher');
  const links = manifest.application[0].activity[0]['intent-filter'].flatMap(
    ({ data }) => data ?? [],
  );
  expect(links).toContainEqual({ $: { 'android:scheme': 'marketvoucher' } });
});

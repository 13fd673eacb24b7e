import type { ExpoConfig } from 'expo/config';

const BRAND = '#315CFD';
const APP_ID = process.env.APP_ID ?? 'com.example.marketvoucher';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

const NAME = { ko: '시장상품권', en: 'Market Voucher' };

/** What iOS shows when it asks. Android words its own questions. */
const REASONS = {
  ko: {
    NSCameraUsageDescription: '가게의 QR 코드를 스캔하고 사업자등록증을 찍을 때 카메라를 사용해요.',
    NSPhotoLibraryUsageDescription: '가맹점 신청에 사업자등록증 사진을 첨부할 때 사용해요.',
    NSPhotoLibraryAddUsageDescription: '가게의 QR 코드를 사진으로 저장할 때 사용해요.',
    NSLocationWhenInUseUsageDescription: '가까운 가맹점을 찾을 때 현재 위치를 사용해요.',
    NSContactsUsageDescription: '선물 받을 사람을 연락처에서 고를 때 사용해요.',
    NSFaceIDUsageDescription: '충전, 결제, 선물을 할 때 Face ID로 본인을 확인해요.',
  },
  en: {
    NSCameraUsageDescription:
      "The camera scans a shop's QR code and photographs a business licence.",
    NSPhotoLibraryUsageDescription: 'Attach a photo of your business licence to an application.',
    NSPhotoLibraryAddUsageDescription: "Save your shop's QR code as a photo.",
    NSLocationWhenInUseUsageDescription: 'Your location is used to find merchants near you.',
    NSContactsUsageDescription: 'Pick who receives a gift from your contacts.',
    NSFaceIDUsageDescription: 'Face ID confirms your top-ups, payments and gifts.',
  },
};

const locales = Object.fromEntries(
  (['ko', 'en'] as const).map((language) => [
    language,
    {
      ios: { CFBundleDisplayName: NAME[language], ...REASONS[language] },
      android: { app_name: NAME[language] },
    },
  ]),
);

const config: ExpoConfig = {
  name: NAME.ko,
  slug: 'market-voucher',
  version: '1.0.0',
  scheme: 'marketvoucher',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icons/icon.png',
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { ...REASONS.ko, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would carry the cached balance and history to another phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
    },
    // Libraries and the project template add these. The app uses none of them.
    blockedPermissions: ['WRITE_CONTACTS', 'SYSTEM_ALERT_WINDOW', 'RECEIVE_BOOT_COMPLETED'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', lang: 'ko', themeColor: BRAND, favicon: './assets/icons/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icons/mark.png', imageWidth: 120, backgroundColor: BRAND },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/icons/mark.png', color: BRAND, defaultChannel: 'default' },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    'expo-secure-store',
  ],
  extra: {
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
    pushProjectId: process.env.PUSH_PROJECT_ID,
  },
  experiments: { reactCompiler: true },
};

export default config;

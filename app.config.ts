import type { ExpoConfig } from 'expo/config';

import nativeStrings from './constants/locales/native-en.json';
import { version } from './package.json';

/** A development build may reach Metro. Its own identifier keeps it out of the stores. */
const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';
const APPLICATION_ID = IS_DEVELOPMENT ? 'com.helioproof.app.dev' : 'com.helioproof.app';
const BLACK = '#000000';
const SLATE = '#1E293B';

/** Libraries and the native template request these, and the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  ...(IS_DEVELOPMENT ? [] : ['INTERNET']),
];

const REQUIRED_API_REASONS = {
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  UserDefaults: ['CA92.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: IS_DEVELOPMENT ? 'Helioproof Dev' : 'Helioproof',
  slug: 'helioproof',
  scheme: 'helioproof',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  primaryColor: BLACK,
  icon: './assets/images/icon.png',
  locales: { en: './constants/locales/native-en.json', de: './constants/locales/native-de.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Otherwise a restored phone has the reports but not the profile.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BLACK,
    },
  },
  plugins: [
    'expo-router',
    'expo-system-ui',
    ['expo-localization', { supportedLocales: { ios: ['en', 'de'] }, supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BLACK },
    ],
    [
      'expo-camera',
      {
        cameraPermission: nativeStrings.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        // On Android this takes effect only with `buildFromSource` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: nativeStrings.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: SLATE } } } },
    ],
  ],
};

export default config;

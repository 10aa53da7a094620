// Lets this file import the project's own TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { buildNumber, version } from './package.json';
import { withAndroidPrivacy } from './plugins/with-android-privacy';
import { withIosBackupExclusion } from './plugins/with-ios-backup-exclusion';
import { requireSecureUrl } from './utils/require-secure-url';

const API_URL = process.env.EXPO_PUBLIC_API_URL;
const APP_ID = process.env.APP_ID || 'org.forestryplanning.field';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
if (process.env.NODE_ENV === 'production' && API_URL) requireSecureUrl(API_URL);

const ICON_GROUND = '#18181B';
const LOCATION_PURPOSE = {
  en: 'Shows where you are on the map, and places the corners, plots and markers that you add.',
  sv: 'Visar var du är i kartan och placerar de brytpunkter, provytor och markeringar som du lägger till.',
};
/** The App Store demands this text, since expo-location links CoreMotion. It is never shown. */
const MOTION_PURPOSE = {
  en: 'The app does not use motion data, and never asks for it.',
  sv: 'Appen använder inga rörelsedata och ber aldrig om dem.',
};

const purposesIn = (language: 'en' | 'sv') => ({
  ios: {
    NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE[language],
    NSMotionUsageDescription: MOTION_PURPOSE[language],
  },
});

const usesApi = (category: string, reason: string) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const config: ExpoConfig = {
  name: 'Forestry Planning Field',
  slug: 'forestry-planning-field',
  scheme: 'forestryfield',
  version,
  icon: './assets/images/icon.png',
  orientation: 'default',
  updates: { enabled: false },
  locales: { en: purposesIn('en'), sv: purposesIn('sv') },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    userInterfaceStyle: 'light',
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        usesApi('UserDefaults', 'CA92.1'),
        usesApi('FileTimestamp', 'C617.1'),
        usesApi('DiskSpace', 'E174.1'),
        usesApi('SystemBootTime', '35F9.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: ICON_GROUND,
    },
    permissions: ['ACCESS_NETWORK_STATE'],
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'ACCESS_WIFI_STATE',
      // Asked for by the library behind expo-secure-store's optional fingerprint prompt.
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    // An app that Xcode 27 builds without a scene manifest crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/adaptive-icon.png', imageWidth: 240, backgroundColor: ICON_GROUND },
    ],
    ['expo-localization', { supportedLocales: ['en', 'sv'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PURPOSE.en,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: { build: buildNumber, googleMaps: !!GOOGLE_MAPS_API_KEY },
};

export default withIosBackupExclusion(withAndroidPrivacy(config));

import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { packages } from '@/package-lock.json';
import { buildNumber, version } from '@/package.json';

// A name added to any list here is a privacy decision: read what the module sends first.
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'VIBRATE',
];
// prettier-ignore
const ON_BOTH = [
  '@expo/dom-webview', '@expo/log-box', '@expo/ui', '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker', '@react-native-masked-view/masked-view', 'expo',
  'expo-asset', 'expo-constants', 'expo-crypto', 'expo-file-system', 'expo-font', 'expo-haptics',
  'expo-keep-awake', 'expo-linear-gradient', 'expo-linking', 'expo-localization', 'expo-location',
  'expo-modules-core', 'expo-network', 'expo-router', 'expo-secure-store', 'expo-splash-screen',
  'expo-sqlite', 'react-native-gesture-handler', 'react-native-reanimated',
  'react-native-safe-area-context', 'react-native-screens', 'react-native-svg', 'react-native-worklets',
];
const ON_ANDROID = [...ON_BOTH, 'expo-status-bar'];
const ON_IOS = [
  ...ON_BOTH,
  'expo-glass-effect',
  'expo-modules-jsi',
  'expo-symbols',
  'react-native-maps',
];
const TRACKERS =
  /analytics|sentry|firebase|crashlytics|bugsnag|amplitude|mixpanel|@segment\/|posthog|datadog|appsflyer|admob|mobile-ads|fbsdk|tracking-transparency|device-info|netinfo|expo-(updates|notifications|device|application|insights|observe)\b/;

function run(program, args, environment) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_COMPILE_CACHE: 'node_modules/.cache/node',
    ...environment,
  };
  return JSON.parse(
    execFileSync(process.execPath, [program, ...args, '--json'], {
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );
}

const introspect = (environment) =>
  run('node_modules/expo/bin/cli', ['config', '--type', 'introspect'], environment);

function linkedModules(platform, environment) {
  const autolink = (...args) => run('node_modules/expo/bin/autolinking', args, environment);
  const expoModules = autolink(
    'resolve',
    '--platform',
    platform === 'ios' ? 'apple' : platform,
  ).modules;
  const others = autolink('react-native-config', '--platform', platform).dependencies;
  return [
    ...new Set([...expoModules.map((module) => module.packageName), ...Object.keys(others)]),
  ].sort();
}

/** What a module's own manifest adds when Gradle merges them. */
function permissionsAskedBy(module) {
  const file = `node_modules/${module}/android/src/main/AndroidManifest.xml`;
  const manifest = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...manifest.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(
    (match) => match[1],
  );
}

describe.each([
  ['without', ''],
  ['with', 'test-key'],
])('a build %s a Google Maps key', (_, GOOGLE_MAPS_API_KEY) => {
  let config, manifest, infoPlist, onAndroid;
  beforeAll(() => {
    config = introspect({ GOOGLE_MAPS_API_KEY });
    manifest = config._internal.modResults.android.manifest.manifest;
    infoPlist = config._internal.modResults.ios.infoPlist;
    onAndroid = linkedModules('android', { GOOGLE_MAPS_API_KEY });
  });

  it('links only the allowed native modules', () => {
    expect(onAndroid).toEqual(
      [...ON_ANDROID, ...(GOOGLE_MAPS_API_KEY ? ['react-native-maps'] : [])].sort(),
    );
    expect(linkedModules('ios', { GOOGLE_MAPS_API_KEY })).toEqual([...ON_IOS].sort());
    expect(config.extra.googleMaps).toBe(!!GOOGLE_MAPS_API_KEY);
  });

  it('asks Android for foreground location, network and vibration only', () => {
    const listed = manifest['uses-permission'].map(({ $ }) => $);
    const granted = new Set([
      ...listed.map((each) => each['android:name']),
      ...onAndroid.flatMap(permissionsAskedBy),
    ]);
    for (const each of listed)
      if (each['tools:node'] === 'remove') granted.delete(each['android:name']);
    expect([...granted].sort()).toEqual(PERMISSIONS.map((name) => `android.permission.${name}`));
  });

  it("turns off Android's backup, plain HTTP, updates and WebView reporting", () => {
    const [application] = manifest.application;
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/no_backup',
      'android:networkSecurityConfig': '@xml/network_security_config',
    });
    const settings = Object.fromEntries(
      application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    );
    expect(settings).toMatchObject({
      'expo.modules.updates.ENABLED': 'false',
      'android.webkit.WebView.MetricsOptOut': 'true',
      'android.webkit.WebView.EnableSafeBrowsing': 'false',
    });
    expect(settings['com.google.android.geo.API_KEY']).toBe(GOOGLE_MAPS_API_KEY || undefined);
  });

  it('asks iOS for location in use only, in both languages, and declares no tracking', () => {
    const purposes = (texts) =>
      Object.keys(texts).filter((key) => key.endsWith('UsageDescription'));
    for (const texts of [infoPlist, config.locales.en.ios, config.locales.sv.ios]) {
      // The App Store refuses an upload without the motion text.
      expect(purposes(texts).sort()).toEqual([
        'NSLocationWhenInUseUsageDescription',
        'NSMotionUsageDescription',
      ]);
      expect(texts.NSMotionUsageDescription).toMatch(/does not use|använder inga/);
    }
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(infoPlist.GMSApiKey).toBeUndefined();
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('declares a scene, as Xcode 27 demands', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('takes version and build from package.json', () => {
    expect([
      infoPlist.CFBundleShortVersionString,
      infoPlist.CFBundleVersion,
      config.android.versionCode,
    ]).toEqual([version, `${buildNumber}`, buildNumber]);
  });
});

it('refuses to configure a release for a plain HTTP server', () => {
  expect(() =>
    introspect({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'http://forest.example' }),
  ).toThrow(/https/);
});

it('ships no tracking package', () => {
  expect(Object.keys(packages).filter((path) => TRACKERS.test(path))).toEqual([
    // An option of the service worker's build tool, which stays off.
    'node_modules/workbox-google-analytics',
  ]);
});

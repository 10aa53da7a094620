import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('');

const networkConfig = (rules: string): string =>
  `<network-security-config>${rules}</network-security-config>`;
const ANY_HTTP = networkConfig('<base-config cleartextTrafficPermitted="true"/>');

/** By path under `app/src`. Debug builds need plain HTTP to reach the dev server. */
const RESOURCES = {
  'main/res/xml/network_security_config.xml': networkConfig(
    '<base-config cleartextTrafficPermitted="false"/><domain-config cleartextTrafficPermitted="true">' +
      '<domain includeSubdomains="false">localhost</domain><domain includeSubdomains="false">127.0.0.1</domain></domain-config>',
  ),
  'debug/res/xml/network_security_config.xml': ANY_HTTP,
  'debugOptimized/res/xml/network_security_config.xml': ANY_HTTP,
  // From Android 12, `allowBackup` alone does not stop a transfer to another device.
  'main/res/xml/no_backup.xml': `<data-extraction-rules><cloud-backup>${EXCLUDE_ALL}</cloud-backup><device-transfer>${EXCLUDE_ALL}</device-transfer></data-extraction-rules>`,
};

/** No backup, no plain HTTP, and a WebView that reports nothing to Google. */
export const withAndroidPrivacy: ConfigPlugin = (config) => {
  const withResources = withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [path, xml] of Object.entries(RESOURCES)) {
        const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withResources, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    Object.assign(application.$, {
      'android:networkSecurityConfig': '@xml/network_security_config',
      'android:dataExtractionRules': '@xml/no_backup',
      'android:fullBackupContent': 'false',
    });
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.EnableSafeBrowsing',
      'false',
    );
    return mod;
  });
};

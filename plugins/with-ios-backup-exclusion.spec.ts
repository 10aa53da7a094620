import { execFileSync } from 'node:child_process';

import { withIosBackupExclusion } from './with-ios-backup-exclusion';

it("marks the database and the tiles before Expo's app delegate starts the app", async () => {
  const template = [
    '-xzOf',
    'node_modules/expo/template.tgz',
    'package/ios/HelloWorld/AppDelegate.swift',
  ];
  const config = withIosBackupExclusion({ name: 'test', slug: 'test' });
  const { modResults } = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { contents: execFileSync('tar', template, { encoding: 'utf8' }) },
  });
  expect(modResults.contents).toMatch(
    /didFinishLaunching[^]*\["SQLite", "tiles"\][^]*isExcludedFromBackup = true[^]*startReactNative/,
  );
});

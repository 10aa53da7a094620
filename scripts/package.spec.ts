import { runInNewContext } from 'node:vm';

import { dependencies } from '@/package.json';

import { launcherOf } from './package-launcher';

it('installs only what cannot be bundled; everything else belongs in devDependencies', () => {
  expect(Object.keys(dependencies)).toEqual([
    '@expo-google-fonts/inter',
    '@expo-google-fonts/noto-emoji',
    '@napi-rs/canvas',
    'gdal3.js',
  ]);
});

it.each([
  ['20.19.2', ['error: This needs Node 24 or newer, and was started with v20.19.2'], 1],
  ['24.0.0', ['./server.bundle.js'], undefined],
])('starts on Node %s, or says why not', (node, expected, exitCode) => {
  const seen = [];
  const note = (text) => seen.push(text);
  const process = { versions: { node }, version: `v${node}` };
  runInNewContext(launcherOf('./server.bundle.js'), {
    process,
    require: note,
    console: { error: note },
  });
  expect([seen, process.exitCode]).toEqual([expected, exitCode]);
});

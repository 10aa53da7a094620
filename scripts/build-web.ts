import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { API_PATH } from '@/domain/schema/api-paths';

import { runExpo } from './expo';
import { trimFonts } from './trim-fonts';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web.stamp';
const SOURCES = [
  '{app,assets,components,constants,domain,hooks,public,services,store,types,utils}/**/*.*',
  '{app.config.ts,babel.config.js,metro.config.js,package.json,package-lock.json}',
  'scripts/{build-web.ts,minify.js,trim-fonts.ts}',
];

function hashOf(files: readonly string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds the browser app and its offline cache, unless the last build is of the same sources. */
async function buildWeb(): Promise<void> {
  const files = globSync(SOURCES).filter((file) => !/\.spec\.|\btesting\b/.test(file));
  const hash = hashOf(files.sort());
  if (existsSync(STAMP) && existsSync(OUTPUT) && readFileSync(STAMP, 'utf8') === hash) return;
  rmSync(STAMP, { force: true });
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT]);
  const code = files.filter((file) => /\.tsx?$/.test(file));
  await trimFonts(OUTPUT, code.map((file) => readFileSync(file, 'utf8')).join('\n'));
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where the fonts and SQLite lie.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATH],
    swDest: `${OUTPUT}/service-worker.js`,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
  writeFileSync(STAMP, hash);
}

void buildWeb();

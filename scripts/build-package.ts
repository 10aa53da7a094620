import { writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { dependencies } from '@/package.json';

import { launcherOf } from './package-launcher';

const COMMANDS = { server: 'server/serve.ts', admin: 'server/admin/main.ts' };

// The package's two commands are bundled, so that they run with no TypeScript loader, and so that
// only what cannot be bundled needs installing.
buildSync({
  // The server starts the last as a process of its own.
  entryPoints: { ...COMMANDS, export: 'server/export/main.ts' },
  entryNames: '[name].bundle',
  // Beside dist/web, which the server finds as ../dist/web, just as it does from server/.
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node24',
  external: [...Object.keys(dependencies), 'pg-native'],
  // An installed command starts in its user's folder, whichever npm script may have called it.
  define: { 'process.env.INIT_CWD': 'undefined' },
  logLevel: 'error',
});
for (const name of Object.keys(COMMANDS)) {
  writeFileSync(`dist/${name}.js`, launcherOf(`./${name}.bundle.js`), { mode: 0o755 });
}

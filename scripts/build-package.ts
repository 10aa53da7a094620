import { buildSync } from 'esbuild';

// The package's two commands are bundled, so that they run with no TypeScript loader.
buildSync({
  entryPoints: { server: 'server/serve.ts', admin: 'server/admin/main.ts' },
  // Beside dist/web, which the server finds as ../dist/web, just as it does from server/.
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node24',
  external: ['@napi-rs/canvas', 'gdal3.js', 'pg-native'],
  banner: { js: '#!/usr/bin/env node' },
  // An installed command starts in its user's folder, whichever npm script may have called it.
  define: { 'process.env.INIT_CWD': 'undefined' },
  logLevel: 'error',
});

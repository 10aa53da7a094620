import { writeFileSync } from 'node:fs';

import { build, type Plugin } from 'esbuild';

import { dependencies } from '@/package.json';
import { runCommand } from '@/server/run-command';

import { launcherOf } from './package-launcher';

const COMMANDS = { server: 'server/serve.ts', admin: 'server/admin/main.ts' };

/** Half of all the code, which every other command would spend a tenth of a second on parsing. */
const pdfApart: Plugin = {
  name: 'pdf-apart',
  setup: ({ onResolve }) =>
    onResolve({ filter: /\/export-pdf$/ }, () => ({ path: './pdf.bundle.js', external: true })),
};

// The package's two commands are bundled, so that they run with no TypeScript loader, and so that
// only what cannot be bundled needs installing.
runCommand(async () => {
  await build({
    entryPoints: {
      ...COMMANDS,
      // The server starts this as a process of its own.
      export: 'server/export/main.ts',
      pdf: 'server/export/pdf/export-pdf.ts',
    },
    entryNames: '[name].bundle',
    // Beside dist/web, which the server finds as ../dist/web, just as it does from server/.
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node24',
    external: [...Object.keys(dependencies), 'pg-native'],
    plugins: [pdfApart],
    // An installed command starts in its user's folder, whichever npm script may have called it.
    define: { 'process.env.INIT_CWD': 'undefined' },
    logLevel: 'error',
  });
  for (const name of Object.keys(COMMANDS)) {
    writeFileSync(`dist/${name}.js`, launcherOf(`./${name}.bundle.js`), { mode: 0o755 });
  }
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { buildSync } from 'esbuild';
import kebabCase from 'lodash/kebabCase';
import memoize from 'lodash/memoize';

import { dependencies } from '@/package.json';

const ROOT = join(__dirname, '../..');

/** A bundle starts in a quarter of the time. It lies in dist/, as the package's commands do. */
export const bundled = memoize((script) => {
  const outfile = join(
    ROOT,
    `dist/test-${process.env.JEST_WORKER_ID ?? 0}-${kebabCase(script)}.cjs`,
  );
  buildSync({
    entryPoints: [join(ROOT, script)],
    outfile,
    bundle: true,
    platform: 'node',
    external: [...Object.keys(dependencies), 'pg-native'],
    logLevel: 'error',
  });
  return outfile;
});

function start(script, args, environment) {
  return spawn(process.execPath, [bundled(script), ...args], {
    cwd: ROOT,
    env: { ...process.env, HOST: '', PORT: '0', ...environment },
  });
}

/** Runs one of the product's programs to its end, as an operator would. */
export async function runProgram(script, args, environment, input = '') {
  const child = start(script, args, environment);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, code };
}

/** `npm run serve`, in a process of its own. `stop` answers with its exit code. */
export async function startServerProcess(environment) {
  const child = start('server/serve.ts', [], environment);
  const exited = once(child, 'exit');
  const errors = text(child.stderr);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const address = String(output).match(/running at (\S+)/)?.[1];
      if (address) resolve(address);
    });
    exited.then(async () => reject(new Error(await errors)));
  });
  async function stop() {
    child.kill('SIGTERM');
    return (await exited)[0];
  }
  return { url, pid: child.pid, stop };
}

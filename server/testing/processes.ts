import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

function start(script, args, environment) {
  return spawn(process.execPath, ['--import', 'tsx', script, ...args], {
    cwd: join(__dirname, '../..'),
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

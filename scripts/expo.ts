import { spawnSync } from 'node:child_process';

/** Runs Expo's command line with no calls to Expo's servers, and exits if it fails. */
export function runExpo(args: readonly string[]): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}

if (require.main === module) runExpo(process.argv.slice(2));

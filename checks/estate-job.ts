import { execFileSync } from 'node:child_process';

/** The browser test of an old plan and its review, on the real estate instead of on squares. */
export function checkEstateJob(folder: string): void {
  execFileSync('npm', ['run', '--silent', 'test:browser', '--', 'old-plan-job'], {
    env: { ...process.env, REAL_DATA: folder },
    stdio: 'inherit',
  });
}

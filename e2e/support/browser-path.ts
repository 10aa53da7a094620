import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from '@playwright/test';

// The shell has no window or tabs to set up, which makes each new device cheaper.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export const findProgram = (names) =>
  names
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);

/** CHROME_PATH, then PATH, then the usual places, then Playwright's own download. */
export function browserPath() {
  const places = [findProgram(NAMES), ...USUAL_PLACES, chromium.executablePath()];
  return [process.env.CHROME_PATH, ...places].find((path) => path && existsSync(path));
}

export const launchOptions = {
  executablePath: browserPath(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    // As on a phone; the shell would otherwise set text a little wider.
    '--font-render-hinting=none',
  ],
};

import { launch } from 'puppeteer-core';

import { DEMO_EMAILS, DEMO_PASSWORD } from '@/server/demo/demo-accounts';

import { findProgram } from '../support/browser-path';
import { test as base, expect } from '../support/fixtures';

const test = base.extend({
  /** Starts Firefox on the app, always with the same profile, after quitting the one that ran. */
  async startFirefox({ server }, provide, testInfo) {
    const executablePath = process.env.FIREFOX_PATH ?? findProgram(['firefox-esr', 'firefox']);
    expect(executablePath, 'Firefox, on PATH or as FIREFOX_PATH').toBeTruthy();
    const faults = [];
    let browser;
    await provide(async () => {
      await browser?.close();
      browser = await launch({
        browser: 'firefox',
        executablePath,
        userDataDir: testInfo.outputPath('profile'),
        defaultViewport: { width: 390, height: 844 },
        extraPrefsFirefox: { 'intl.accept_languages': 'en-GB' },
        timeout: 60_000,
      });
      const page = await browser.newPage();
      page.setDefaultTimeout(60_000);
      page.on('pageerror', (error) => faults.push(error.message));
      await page.goto(server.url);
      return page;
    });
    if (testInfo.errors.length > 0)
      await (
        await browser?.pages()
      )
        ?.at(-1)
        .screenshot({ path: testInfo.outputPath('failed.png') });
    await browser?.close();
    // Zod tries eval once and does without it. Firefox reports the refusal as an error.
    expect(faults.filter((fault) => !fault.includes('blocked a JavaScript eval'))).toEqual([]);
  },
});

const labelled = (label) => `[aria-label^="${label}"]`;
const saying = (text) => `::-p-text(${text})`;

async function tap(page, selector) {
  await page.waitForSelector('[data-testid="tap-shield"]', { hidden: true });
  await page.locator(selector).click();
}

async function openStand(page) {
  await tap(page, labelled('Stand list'));
  await tap(page, '[role="button"] ::-p-text(Stand 2)');
}

test('Firefox signs in, downloads, saves offline, restarts offline and syncs', async ({
  startFirefox,
  site,
  demo,
}) => {
  let page = await startFirefox();
  await page.locator(`input${labelled('E-mail')}`).fill(DEMO_EMAILS[0]);
  await page.locator(`input${labelled('Password')}`).fill(DEMO_PASSWORD);
  await page.keyboard.press('Enter');
  await tap(page, `${labelled('Lillmossen')} [role="switch"]`);
  await tap(page, labelled('Open Lillmossen'));
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  site.unplug();
  await openStand(page);
  await tap(page, labelled('Age'));
  await page.locator(`input${labelled('Age (years)')}`).fill('131');
  await tap(page, '::-p-xpath(//*[@role="button"][.="Save"])');
  await page.waitForSelector(labelled('Age 131'));

  page = await startFirefox();
  await tap(page, labelled('Open Lillmossen'));
  await page.waitForSelector(saying('1 change'));
  await openStand(page);
  await page.waitForSelector(labelled('Age 131'));
  expect((await demo.stand('2')).ageYears).not.toBe(131);

  await site.plugIn();
  await tap(page, `[role="tab"]${labelled('Sync')}`);
  await tap(page, saying('Sync now'));
  await page.waitForSelector(saying('Nothing is waiting'));
  expect(await demo.stand('2')).toMatchObject({ ageYears: 131 });
});

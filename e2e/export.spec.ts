import { readFile } from 'node:fs/promises';

import { expect } from './support/fixtures';
import { tapAt, test } from './support/square-plan';

test('Export says what it needs and what is unsynced, and then saves the files', async ({
  planner,
  page,
  squares,
}) => {
  await squares.openOn(planner);
  await planner.goOffline();
  await tapAt(planner, [50, 50]);
  await planner.tap(/^Age/);
  await page.getByLabel('Age (years)').fill('81');
  await planner.tap('Save');
  await planner.tap('Plan menu');
  await planner.tap('Export', 'menuitem');
  await expect(page.getByText(/exporting needs a connection/)).toBeVisible();
  await expect(page.getByText(/^1 change is not synced yet/)).toBeVisible();
  await planner.tap(/^CSV/);
  await expect(page.getByText(/^Nothing was exported/)).toBeVisible();

  await planner.goOnline();
  async function save(format) {
    const [download] = await Promise.all([page.waitForEvent('download'), planner.tap(format)]);
    await expect(page.getByText(`${download.suggestedFilename()} is ready.`)).toBeVisible();
    return [download.suggestedFilename(), await readFile(await download.path(), 'latin1')];
  }
  expect(await save(/^CSV/)).toEqual([
    'Test plan.csv',
    expect.stringContaining('1;1,00;inProgress;;81;'),
  ]);
  expect(await save(/^PDF/)).toEqual([
    'Test plan.pdf',
    expect.stringMatching(/^%PDF-[^]*\/Lang \(en\)/),
  ]);
});

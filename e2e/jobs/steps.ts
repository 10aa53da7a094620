import { readFile } from 'node:fs/promises';
import { DatabaseSync } from 'node:sqlite';

import { expect } from '@playwright/test';

export const TABLET = { locale: 'sv-SE', viewport: { width: 1024, height: 768 } };

export async function enter(planner, fields, ...choices) {
  for (const [label, value] of Object.entries(fields))
    await planner.page.getByLabel(label, { exact: true }).fill(value);
  for (const choice of choices) await planner.tap(choice, 'radio');
}

export async function saveForm(planner, opener, fields, ...choices) {
  await planner.tap(opener);
  await enter(planner, fields, ...choices);
  await planner.tap('Spara');
}

export async function openFromMenu(planner, item) {
  await planner.tap('Planmeny');
  await planner.tap(item, 'menuitem');
}

/** The stand's row, in a list that is open. */
export async function findRow({ page }, number) {
  await page.getByPlaceholder('Sök avdelning').fill(`${number}`);
  return page.getByRole('button', { name: new RegExp(`^Avdelning ${number} `) });
}

export async function selectStand(planner, number) {
  await planner.tap('Avdelningslista');
  await (await findRow(planner, number)).click();
}

export async function expectSummary(planner, texts) {
  await openFromMenu(planner, 'Sammanställning');
  for (const text of texts)
    await expect(planner.page.locator('body')).toContainText(text, { useInnerText: true });
  await planner.tap('Tillbaka');
}

async function exportFile({ page, tap }, format) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(format)]);
  return download.path();
}

/** Exports the PDF and the GeoPackage, and answers these columns of the latter's stands. */
export async function handOver(planner, columns) {
  await openFromMenu(planner, 'Exportera');
  expect(await readFile(await exportFile(planner, /^PDF/), 'latin1')).toMatch(/^%PDF-/);
  const geoPackage = new DatabaseSync(await exportFile(planner, /^GeoPackage/));
  const rows = geoPackage.prepare(`select ${columns} from stands order by number`).all();
  geoPackage.close();
  await planner.tap('Tillbaka');
  return rows.map(Object.values);
}

import { expect } from './support/fixtures';
import { tapAt, test } from './support/square-plan';

test('a doubtful figure is asked about, in the form and in a merge', async ({
  planner,
  page,
  squares,
}) => {
  const numbered = async (number) =>
    (await squares.bundle()).stands.find((stand) => stand.number === number);
  const dialog = page.getByRole('alertdialog');
  await squares.openOn(planner);
  await tapAt(planner, [50, 50]);
  await planner.tap('Edit stand');

  await page.getByLabel('Stems (per ha)').pressSequentially('2,000');
  await planner.tap('Save');
  await expect(page.getByText('Is this 2000 or 2?')).toBeVisible();
  await page.getByLabel('Stems (per ha)').fill('2000');
  await page.getByLabel('Basal area (m²/ha)').fill('238');
  await page.getByLabel('Site index', { exact: true }).fill('24');
  await planner.tap('Save');
  await expect(dialog).toContainText(/Site index: 24.*Basal area: 238\.0 m²\/ha/);
  await planner.tap('Keep editing');
  await page.getByLabel('Basal area (m²/ha)').fill('23,8');
  await planner.tap('Save');
  await expect(dialog).not.toContainText('Basal area');
  await planner.tap('Save anyway');
  await expect
    .poll(() => numbered('1'))
    .toMatchObject({ stemsPerHa: 2000, basalAreaM2: 23.8, siteIndex: '24' });

  await planner.tap('Show all details');
  await page.getByRole('region', { name: 'Stand 1' }).getByText('Merge').click();
  await tapAt(planner, [150, 50]);
  await planner.tap('Save');
  await expect(dialog).toContainText('Stems: 2000 per ha (stand 1)');
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await planner.tap('Save');
  await planner.tap('Leave empty');
  await expect
    .poll(() => numbered('1'))
    .toMatchObject({ areaHa: 2, stemsPerHa: null, basalAreaM2: null, ageYears: 45 });
});

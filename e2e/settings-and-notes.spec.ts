import { innerPoint } from '@/domain/geometry/inner-point';
import { buildNumber, version } from '@/package.json';

import { expect, test } from './support/fixtures';

test('acceptance 9: a template from Settings is offered in a new note and inserts its body @quick', async ({
  planner,
  page,
  demo,
}) => {
  const stand = await demo.stand('2');
  await planner.start();
  await planner.tap('Settings', 'tab');
  await planner.tap('Add template');
  await page.getByLabel('Title').fill('Browsing');
  await page.getByLabel('Text').fill('Moose damage on pine.');
  await planner.tap('Save');
  await expect(page.getByRole('button', { name: /^Browsing/ })).toBeVisible();

  await page.goto('/map');
  await planner.tapStand(stand);
  await page.getByRole('button', { name: 'Add note' }).first().click();
  await page.getByLabel('Text').fill('North end:');
  await planner.tap('Browsing');
  await expect(page.getByLabel('Text')).toHaveValue('North end:\nMoose damage on pine.');
  await planner.tap('Save');
  await expect
    .poll(async () => (await demo.bundle()).notes)
    .toContainEqual(
      expect.objectContaining({
        targetId: stand.id,
        text: 'North end:\nMoose damage on pine.',
        templateId: expect.any(String),
      }),
    );
});

test('acceptance 12: Settings shows the version and the build @quick', async ({
  planner,
  page,
}) => {
  await planner.startSignedIn();
  await planner.tap('Settings', 'tab');
  await expect(page.getByText(`Version ${version} (build ${buildNumber})`)).toBeVisible();
});

test('templates are changed and deleted, and language and units last across a restart', async ({
  planner,
  page,
  demo,
}) => {
  await planner.start();
  await planner.tap('Settings', 'tab');
  await planner.tap('Add template');
  await planner.tap('Save');
  await expect(page.getByText('Fill this in')).toHaveCount(2);
  await page.getByLabel('Title').fill('Wet');
  await page.getByLabel('Text').fill('Soft ground.');
  await planner.tap('Save');
  await planner.tap(/^Wet/);
  await page.getByLabel('Title').fill('Very wet');
  await planner.tap('Save');
  await planner.tap(/^Very wet/);
  await planner.tap('Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await planner.tap('Square metres', 'radio');
  await expect(page.getByText('Soft ground.')).toHaveCount(0);
  await planner.tap('Svenska', 'radio');
  await expect(page.getByRole('radio', { name: 'Kvadratmeter' })).toBeChecked();

  await page.goto('/map');
  await planner.tapStand(await demo.stand('2'));
  await expect(page.getByRole('heading', { name: 'Avdelning 2' })).toBeVisible();
  await expect(page.getByText(/\d\s\d{3} m²/).first()).toBeVisible();
});

test('a marker, a symbol and their notes are added offline, changed and deleted', async ({
  planner,
  page,
  demo,
}) => {
  const stand = await demo.stand('5');
  const [lon, lat] = innerPoint(stand.geometry);
  await planner.start();
  await planner.goOffline();

  await page.goto(`/marker?lon=${lon}&lat=${lat}`);
  await planner.tap('Hazard', 'radio');
  await page.getByLabel('Label (optional)').fill('Old well');
  await planner.tap('Save');
  await expect(page.getByText('Saved')).toBeVisible();
  await page.goto(`/symbol?lon=${lon}&lat=${lat + 0.0004}`);
  await planner.tap('Windthrow', 'radio');
  await planner.tap('Turn left');
  await planner.tap('Save');
  await expect(page.getByText('Saved')).toBeVisible();
  await planner.goOnline();
  await expect.poll(demo.bundle).toMatchObject({
    markers: [{ type: 'hazard', label: 'Old well', standId: stand.id }],
    symbols: [{ symbolCode: 'windthrow', rotationDeg: 315 }],
  });

  const notesOn = async (id) => (await demo.bundle()).notes.filter((note) => note.targetId === id);
  const [marker] = (await demo.bundle()).markers;
  for (const [address, id] of [
    ['/plan-notes', demo.plan.id],
    [`/marker?id=${marker.id}`, marker.id],
  ]) {
    await page.goto(address);
    await planner.tap('Add note');
    await page.getByLabel('Text').fill('No lid');
    await planner.tap('Save');
    await planner.tap(/^No lid/);
    await page.getByLabel('Text').fill('Lid is rotten');
    await planner.tap('Save');
    await expect.poll(() => notesOn(id)).toMatchObject([{ text: 'Lid is rotten' }]);
  }
  await planner.tap('Delete');
  await expect(page.getByRole('alertdialog')).toContainText('Lid is rotten');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect
    .poll(async () => [(await demo.bundle()).markers, await notesOn(marker.id)])
    .toEqual([[], []]);
});

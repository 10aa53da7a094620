import { carryOut } from '@/domain/commands/carry-out';
import { editStand } from '@/domain/commands/edit-stand';
import { savePlot } from '@/domain/commands/save-plot';
import { saveTreatment } from '@/domain/commands/save-treatment';
import { at, plotAt, treatment } from '@/domain/testing/fixtures';
import { PASSWORD } from '@/server/testing/test-server';

import { expect } from './support/fixtures';
import { gloveOn } from './support/glove';
import { openRowPlan } from './support/row-plan';
import { tapAt, test } from './support/square-plan';

const [longitude, latitude] = at(50, 50);
test.use({ hasTouch: true, permissions: ['geolocation'], geolocation: { longitude, latitude } });

test('only the first of two taps takes effect, in every form, dialog and card', async ({
  planner,
  page,
  server,
}) => {
  test.slow();
  const { tapTwice, tapMapTwice, centreOf } = await gloveOn(planner);
  const plan = await openRowPlan(server, planner);
  await planner.goOffline();
  const named = (role) => (name) => page.getByRole(role, { name, exact: true }).last();
  const [button, radio, heading, tab] = ['button', 'radio', 'heading', 'tab'].map(named);
  const dialog = page.getByRole('alertdialog');
  const pending = (count) => button(`Offline – ${count} changes pending`);
  async function startTool(group, name, shown) {
    await tapTwice(button(group), named('menuitem')(name));
    await tapTwice(named('menuitem')(name), shown);
  }
  const save = (count) => tapTwice(button('Save'), pending(count));

  await test.step('a sample plot, where quick counting loses no tree', async () => {
    await tapTwice(button('Add sample plot'), heading(/^Sample plot/));
    const { x, y } = await centreOf(button('Count one Pine'));
    for (let tree = 0; tree < 8; tree++) await page.touchscreen.tap(x, y);
    await expect(page.getByLabel('Pine (m²/ha)')).toHaveValue('8');
    await tapTwice(radio('× 2'), dialog);
    await tapTwice(button('Recalculate'), page.getByText('16.0'));
    await page.getByTestId('plot-map').click();
    await tapTwice(button('Apply to stand'), page.getByRole('dialog'));
    await tapTwice(button('Apply this plot'), pending(1));
  });

  await test.step('the stand sheet and its forms', async () => {
    await tapMapTwice(at(15, 15), heading('Stand 1'));
    await tapTwice(button(/^Age/), page.getByLabel('Age (years)'));
    await page.getByLabel('Age (years)').fill('50');
    await tapTwice(button('Cancel'), dialog);
    await tapTwice(button('Keep editing'), button('Save'));
    await save(2);
    await tapTwice(button('Add treatment'), radio('Thinning'));
    await tapTwice(radio('Thinning'), radio('Thinning'));
    await save(3);
    await tapTwice(button('Add treatment'), radio('No action'));
    await radio('No action').click();
    await tapTwice(button('Save'), dialog);
    await tapTwice(button('Remove and save'), pending(4));
    await tapTwice(button('Show all details'), button('Show less'));
    await tapTwice(button('Edit land use'), button('Add land use'));
    await tapTwice(button('Add land use'), page.getByLabel(/\(ha\)/).nth(1));
    await page
      .getByLabel(/\(ha\)/)
      .nth(1)
      .fill('0.01');
    await save(5);
    await tapTwice(radio('Done'), button('Undo'));
    await tapTwice(button('Close'), pending(6));
  });

  await test.step('a marker, its note and a symbol', async () => {
    await startTool('Mark', 'Add marker', button('At crosshair'));
    await tapMapTwice(at(250, 50), heading(/^New marker/));
    await save(7);
    await tapMapTwice(at(250, 50), button('Delete'));
    await tapTwice(button('Add note'), heading(/^New note/));
    await tapTwice(button('Cancel'), button('Delete'));
    await button('Add note').click();
    await page.getByRole('textbox', { name: 'Text' }).fill('Wasps');
    await tapTwice(button('Save'), button(/^Wasps/));
    await tapTwice(button('Delete'), dialog);
    await tapTwice(dialog.getByRole('button', { name: 'Delete' }), pending(9));
    await startTool('Mark', 'Add symbol', button('At crosshair'));
    await tapTwice(button('At crosshair'), heading(/^New symbol/));
    await radio('Cairn').click();
    await save(10);
  });

  await test.step('the map tools, Undo, and deleting a stand', async () => {
    await tapTwice(button('Draw stand'), button('At crosshair'));
    await tapMapTwice(at(20, -20), page.getByText('1 corner'));
    await planner.tapMap(at(120, -20));
    await planner.tapMap(at(70, -80));
    await save(11);
    await expect(heading('Stand 4')).toBeVisible();
    await button('Show all details').click();
    await tapTwice(button('Delete stand'), dialog);
    await tapTwice(dialog.getByRole('button', { name: /^Delete/ }), pending(12));
    await tapTwice(button('Undo'), pending(13));

    await startTool('Borders', 'Split stand', button('Cancel'));
    await tapMapTwice(at(150, 80), button('At crosshair'));
    await planner.tapMap(at(150, 110));
    await planner.tapMap(at(150, -10));
    await save(14);
    await startTool('Borders', 'Edit geometry', button('At crosshair'));
    await tapTwice(button('Cancel'), button('Borders'));
    await tapTwice(button('Add note'), heading(/^New note/));
    await page.getByRole('textbox', { name: 'Text' }).fill('A slip');
    await tapTwice(button('Back'), dialog);
    await tapTwice(button('Discard'), heading('Stand 2'));
    await tapTwice(button('Close'), button('Draw stand'));
  });

  await test.step('a template, and the plan card', async () => {
    await tab('Settings').click();
    await tapTwice(button('Add template'), page.getByLabel('Title'));
    await page.getByLabel('Title').fill('Wet');
    await page.getByRole('textbox', { name: 'Text' }).fill('Wet ground');
    await tapTwice(button('Save'), button(/^Wet/));
    await tapTwice(button(/^Sign out/), dialog);
    await tapTwice(button('Cancel'), heading('Settings'));
    await tab('Plans').click();
    await expect(button('Open Test plan')).toContainText(/Stands\s*5/);
    await tapTwice(button('Open Test plan'), pending(14));
  });

  await planner.goOnline();
  await plan.expectOnServer('stands').toHaveLength(5);
  await plan.expectOnServer('symbols').toHaveLength(1);
  await plan.expectOnServer('treatments').toMatchObject([{ category: 'noAction' }]);
  await plan.expectOnServer('samplePlots').toMatchObject([{ basalAreas: [{ basalAreaM2: 16 }] }]);
});

test('a second tap does not settle the next conflict', async ({ planner, page, server }) => {
  const { tapTwice } = await gloveOn(planner);
  const plan = await openRowPlan(server, planner);
  await planner.goOffline();
  for (const x of [50, 150, 250]) {
    await planner.tapMap(at(x, 50));
    await planner.tap('Done', 'radio');
  }
  const theirs = { entity: 'stand', payload: { status: 'needsReview' } };
  const { stands } = await plan.bundle();
  await plan.post(
    stands.map(({ id, version }) => ({ ...theirs, entityId: id, baseVersion: version })),
  );
  await planner.goOnline();
  await planner.tap('3 changes need your attention');

  const first = (name) => page.getByRole('button', { name }).first();
  await tapTwice(first('Use server'), page.getByText('2 changes need your attention').last());
  await tapTwice(first('Keep mine'), page.getByText('1 change needs your attention').last());
  await expect(page.getByRole('button', { name: 'Use server' })).toHaveCount(1);
});

test('nor does it in signing in, work over time, plots, borders, lines and History', async ({
  planner,
  page,
  squares,
}) => {
  test.slow();
  const { tapTwice } = await gloveOn(planner);
  const button = (name) => page.getByRole('button', { name, exact: true }).last();
  const dialog = page.getByRole('alertdialog');
  let count = 0;
  const saveWith = (name) => tapTwice(button(name), button(`Offline – ${++count} changes pending`));
  const old = { inventoryYear: new Date().getFullYear() - 10, volumeM3ha: 150, growthM3ha: 5 };
  for (const id of squares.plan.standIds) await squares.run(editStand(id, old));
  await squares.run(saveTreatment({ values: treatment(squares.plan.standIds[0]) }));

  await page.goto('/');
  await page.getByLabel('E-mail').fill('squares@example.com');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await tapTwice(button('Sign in'), page.getByRole('group', { name: 'Test plan' }));
  await planner.openPlan('Test plan');
  await planner.goOffline();

  await test.step('work over time', async () => {
    await tapAt(planner, [50, 50]);
    await tapTwice(button(/Bring up to this year$/), button('Save'));
    await saveWith('Save');
    await tapTwice(button(/Carried out\?$/), button('Only a part'));
    await saveWith('Save');
    await planner.tap('Stand list');
    await tapTwice(button('Bring all up to this year'), dialog);
    await tapTwice(button('Bring up'), button(/^Stand 3 .* 200/));
    count += 1;
    await planner.tap('Back');
  });

  await test.step('Save and next', async () => {
    await planner.tap('Add sample plot');
    await page.getByLabel('Pine (m²/ha)').fill('20');
    await page.getByTestId('plot-map').click();
    await tapTwice(
      button('Save and next'),
      button('Apply to stand').and(page.locator(':disabled')),
    );
    count += 1;
    await planner.tap('Cancel');
  });

  await test.step('borders and a line', async () => {
    await planner.startTool('Edit geometry');
    await planner.drag(at(0, 0), at(15, 15));
    await saveWith('Save');
    await planner.startTool('Draw stand');
    await tapAt(planner, [30, 30], [70, 30], [70, 70]);
    await tapTwice(button('Save'), button('Cut out of them'));
    await tapTwice(button('Cut out of them'), page.getByText('starts with stand 1’s figures'));
    await saveWith('Save');
    await planner.startTool('Merge');
    await tapAt(planner, [40, 70]);
    await saveWith('Save');
    await planner.startTool('Draw line');
    await tapAt(planner, [30, 50], [70, 50]);
    await saveWith('Save');
    await tapAt(planner, [35, 50]);
    await planner.tap(/^Road/);
    await saveWith('Delete');
  });

  await planner.tap('Plan menu');
  await planner.tap('History', 'menuitem');
  const takeBack = page.getByRole('button', { name: 'Take back' });
  await tapTwice(takeBack.first(), takeBack.nth(count));
  await planner.goOnline();
  await expect.poll(squares.bundle).toMatchObject({
    samplePlots: [{}],
    lines: [{ deleted: false }],
  });
  // The patch took its share of the 60 m³, and brought it back in the merge.
  const { completedTreatments } = await squares.bundle();
  expect(completedTreatments.map(({ removedM3 }) => removedM3).sort()).toEqual([54, 6]);
});

test('nor in the question about a draft, or in deleting a treatment, work or a plot', async ({
  planner,
  page,
  squares,
}) => {
  const { tapTwice } = await gloveOn(planner);
  const button = (name) => page.getByRole('button', { name, exact: true }).last();
  const [standId] = squares.plan.standIds;
  const work = { category: 'planting', year: 2020, areaHa: 1 };
  await squares.run(saveTreatment({ values: treatment(standId) }));
  await squares.run(carryOut({ standId, work, figures: {} }));
  await squares.run(savePlot({ values: plotAt(standId, 15, 15) }));
  await squares.openOn(planner);
  await tapAt(planner, [50, 50]);
  await planner.tap('Add note');
  await page.getByRole('textbox', { name: 'Text' }).fill('Wasps');
  await page.clock.runFor(2000);
  await page.goto('/');
  await planner.tap('Open Test plan');
  await tapAt(planner, [50, 50]);
  await tapTwice(button('Add note'), button('Start anew'));
  await tapTwice(button('Continue'), button('Save'));
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('Wasps');
  await planner.tap('Save');
  await planner.tap('Show all details');
  const heading = page.getByRole('heading', { name: 'Stand 1', exact: true });
  for (const row of [/^Thinning/, /Planting/, /^Plot 1/]) {
    await planner.tap(row);
    await tapTwice(button('Delete'), heading);
  }
  await expect
    .poll(squares.bundle)
    .toMatchObject({ treatments: [], completedTreatments: [], samplePlots: [], notes: [{}] });
});

import { writeFileSync } from 'node:fs';

import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { at, square } from '@/domain/testing/fixtures';
import { markDone } from '@/domain/testing/work-commands';
import { importPlan } from '@/server/import/import-plan';
import { readSource } from '@/server/import/read-source';
import { testDevice } from '@/services/testing/test-device';

import { expect, test } from './support/fixtures';
import { tapAt } from './support/square-plan';

const YEAR = new Date().getFullYear();
const OLD = { INVÅR: YEAR - 10, ÅLDER: 40, VOLYM: 100, TILLVÄXT: '5,0' };
const PROPOSED = [
  { VOLYM: 350, ÅTGÄRD: 'Föryngringsavverkning', NÄR: '1', UTTAG: 95, ÅTGÄRD2: 'Markberedning' },
  { VOLYM: 150, ÅTGÄRD: 'gallring', NÄR: `${YEAR - 5}`, UTTAG: '30 %' },
];
/** Two rows of four one-hectare stands. */
const features = Array.from({ length: 8 }, (_, index) => ({
  type: 'Feature',
  properties: { AVDNR: `${index + 1}`, ...OLD, ...PROPOSED[index] },
  geometry: square((index % 4) * 100, Math.floor(index / 4) * 100),
}));

test.use({ locale: 'sv-SE' });

test('a ten-year-old plan is brought up to date offline, across a colleague’s edits', async ({
  planner,
  page,
  server,
}) => {
  test.slow();
  const file = `${server.dataDir}/old-plan.geojson`;
  writeFileSync(file, JSON.stringify({ type: 'FeatureCollection', features }));
  const planId = await server.addPlan({ ...(await importPlan(await readSource(file))), name: 'X' });
  const { api } = await server.addPlanner('me@example.com', [planId]);
  const account = await server.addPlanner('colleague@example.com', [planId]);
  const colleague = await testDevice({ ...account, planId });
  const live = async (key) => (await api.fetchBundle(planId))[key].filter((each) => !each.deleted);
  const ids = Object.fromEntries((await live('stands')).map(({ number, id }) => [number, id]));
  const openStand = async (number) => {
    await planner.tap('Avdelningslista');
    await planner.tap(new RegExp(`^Avdelning ${number} `));
  };
  await planner.start('X', 'me@example.com');
  await planner.goOffline();

  await test.step('bringing forward, a thinning and a partial felling', async () => {
    await planner.tap('Avdelningslista');
    await planner.tap('Räkna fram alla till i år');
    await expect(page.getByRole('alertdialog')).toContainText(/från 1\s100 till 1\s500\sm³sk/);
    await planner.tap('Räkna fram');
    await planner.tap(/^Avdelning 2 /);
    await planner.tap(/Utförd\?$/);
    await planner.tap('Spara');
    await openStand(1);
    await planner.tap(/Utförd\?$/);
    await planner.tap('Bara en del');
    await tapAt(planner, [60, 3], [60, 97]);
    await planner.tap(/^Östra delen/);
    await planner.tap('Spara');
  });

  await test.step('a plot, a border, a patch and a ditch', async () => {
    await openStand(3);
    await planner.tap('Lägg till provyta');
    await planner.tap(/^Diameter, övre höjd/);
    const typed = { Tall: 12, Gran: 6, Björk: 2, Medelhöjd: 20, Medeldiameter: 25 };
    for (const [name, value] of Object.entries(typed))
      await page.getByRole('textbox', { name }).fill(`${value}`);
    await page.getByTestId('plot-map').click();
    await planner.tap('För över till avdelning');
    await planner.tap('För över provytan');
    await planner.startTool('Rita om gräns');
    await tapAt(planner, [303, 25], [260, 25], [260, 75], [303, 75]);
    await planner.tap('Spara');
    await planner.startTool('Rita avdelning');
    await tapAt(planner, [215, 25], [245, 25], [245, 75], [215, 75]);
    await planner.tap('Spara');
    await planner.tap(/^Skär ut/);
    await planner.tap('Spara');
    await planner.startTool('Rita linje');
    await planner.tap(/^Typ: /);
    await planner.tap('Dike');
    await tapAt(planner, [225, 40], [235, 60]);
    await planner.tap('Spara');
    await planner.expectBanner('Offline – 7 ändringar väntar');
  });

  await test.step('a colleague’s work, which disputes five stands on two cards', async () => {
    const records = await colleague.records();
    await colleague.run(markDone(records, records.children('treatment', ids[2])[0].id));
    await colleague.run(mergeStands(ids[5], ids[6]));
    await colleague.run(splitStand(ids[7], [at(280, 90), at(280, 210)]));
    await colleague.run(editStand(ids[8], { volumeM3ha: 120 }));
    await colleague.sync();
    await planner.goOnline();
    await planner.tap(/^Synk/, 'tab');
    await expect.poll(() => live('lines')).toMatchObject([{ kind: 'ditch' }]);
    const keepMine = page.getByRole('button', { name: 'Behåll min' });
    for (const count of [2, 1]) {
      await expect(keepMine).toHaveCount(count);
      await keepMine.first().click();
    }
    await expect(keepMine).toHaveCount(0);
  });

  await planner.tap('Historik: X');
  await page.getByRole('group', { name: /dike/i }).getByRole('button').click();
  await expect.poll(() => live('lines')).toEqual([]);

  const stands = await live('stands');
  const near = (value) => expect.closeTo(value, 1);
  const figures = stands.map((each) => [each.volumeM3ha, each.inventoryYear, each.areaHa]);
  expect(figures).toHaveLength(10);
  expect(figures).toEqual(
    expect.arrayContaining([
      [400, YEAR, near(0.6)],
      [0, YEAR, near(0.4)],
      [140, YEAR, 1],
      [187, YEAR, near(0.65)],
      [187, YEAR, near(0.15)],
      [150, YEAR, near(1.2)],
      [150, YEAR, 2],
      [150, YEAR, 0.8],
      [170, YEAR, 1],
      // The colleague's new part is still to be brought forward.
      [100, YEAR - 10, 0.2],
    ]),
  );
  expect(new Set(stands.map(({ number }) => number)).size).toBe(10);
  const work = await live('completedTreatments');
  const felledHa = stands.find(({ volumeM3ha }) => volumeM3ha === 0).areaHa;
  expect(work.map((each) => [each.category, each.removedM3]).sort()).toEqual([
    ['finalFelling', Math.round(felledHa * 400 * 0.95)],
    ['thinning', 60],
  ]);

  await colleague.sync();
  expect(new Set((await colleague.records()).all('stand'))).toEqual(new Set(stands));
  await planner.tap('Tillbaka');
  await planner.tap(/^Karta/, 'tab');
  await planner.tap('Avdelningslista');
  for (const { number, areaHa, volumeM3ha } of stands) {
    const name = RegExp(`^Avdelning ${number} .* ${areaHa.toFixed(2)}\\sha .* ${volumeM3ha}\\sm³`);
    await expect(page.getByRole('button', { name })).toBeAttached();
  }
});

import { randomUUID } from 'node:crypto';

import { lineThrough } from '@/domain/geometry/line';
import { at } from '@/domain/testing/fixtures';
import { boundaryEntries } from '@/server/import/read-boundary';

import {
  enter,
  expectSummary,
  handOver,
  openFromMenu,
  saveForm,
  selectStand,
  TABLET,
} from './jobs/steps';
import { expectEqualToServer } from './jobs/stored-plan';
import { expect, test } from './support/fixtures';
import { installLegs, walk } from './support/legs';
import { gpsAt } from './support/plots';
import { tapAt } from './support/square-plan';

/**
 * The property is 200 by 500 m, with a corner at each end of every cut for taps to snap to.
 *
 *   Stand   ha    m³sk/ha   m³sk   Proposal               Removal
 *   1       3.51  160       562    thinning, 30%          168
 *   2       1     347       347    felling, 95%, chain    330
 *   3       1     300       300    none, NO
 *   4–7     4     160       640    thinning, 30%          192
 *   8       0.49  mire: 100 by 50 m walked inside stand 1, with its corners rounded
 */
const CUTS_Y = [450, 400, 350, 300, 250, 200];
const BOUNDARY = [
  ...[500, ...CUTS_Y, 0].map((y) => at(0, y)),
  ...[500, ...CUTS_Y, 0].reverse().map((y) => at(200, y)),
  at(0, 500),
];
const SUMMARY = [
  'Total areal 10,00 ha Produktiv skogsmark 9,51 ha Avsatt, NS och NO 10,5 %',
  'Totalt virkesförråd 1 849 m³sk Förråd per hektar 194 m³sk/ha',
  'Röjning 1,00 – Gallring 7,51 360 Föryngringsavverkning 1,00 330 Markberedning 1,00 – Plantering 1,00 – Summa 11,51 690',
];
const VOLUME = 'Virkesförråd (m³sk/ha)';

async function splitAt(planner, y) {
  await planner.startTool('Dela avdelning');
  await tapAt(planner, [0, y], [200, y]);
  await planner.tap('Spara');
}

async function drawStands(planner) {
  await planner.startTool('Rita avdelning');
  await planner.tap('Zooma ut');
  await tapAt(planner, [-80, -40], [280, -40], [280, 580], [-80, 580]);
  await planner.tap('Klipp');
  await planner.tap('Spara');
  for (const y of CUTS_Y.slice(0, 2)) await splitAt(planner, y);

  const figures = { Ståndortsindex: 't 24', 'Ålder (år)': '45', [VOLUME]: '160' };
  await saveForm(planner, 'Ändra avdelning', { ...figures, 'Tall (%)': '100' }, 'G1');
  await saveForm(planner, 'Lägg till åtgärd', { 'Annat år': '2090' }, 'Gallring');
  for (const y of CUTS_Y.slice(2)) await splitAt(planner, y);
}

/** Brandel's functions for north of 60° give the plots 340 and 354 m³sk/ha. */
async function takePlots(planner) {
  await planner.tap('Lägg till provyta');
  await planner.tap('Diameter, övre höjd och ålder');
  await enter(planner, {
    'Tall (m²/ha)': '8',
    'Gran (m²/ha)': '22',
    'Medelhöjd (m)': '24',
    'Medeldiameter (cm)': '28',
    'Totalålder (år)': '90',
    'Övre höjd (m)': '26,5',
  });
  await expect(planner.page.getByText('GPS ±5 m')).toBeVisible();
  await planner.tap('Spara och nästa');
  await expect(planner.page.getByLabel('Totalålder (år)')).toHaveValue('');
  await expect(planner.page.getByText('GPS ±5 m')).toBeVisible();
  await enter(planner, { 'Tall (m²/ha)': '12', 'Gran (m²/ha)': '22', 'Medelhöjd (m)': '22' });
  await planner.tap('För över till avdelning');
  await planner.tap('För över medelvärdet');
}

async function walkMire(planner) {
  await planner.page.evaluate(installLegs);
  await planner.startTool('Rita avdelning');
  await planner.tap('Gå');
  await walk(planner.page, [50, 50], [150, 50], [150, 100], [50, 100], [50, 50], [70, 50]);
  await planner.tap('Spara');
  await planner.tap('Skär ut ur dem');
  await planner.tap('Spara');
  await planner.tap('Visa alla uppgifter');
  await saveForm(planner, 'Ändra ägoslag', {}, 'Myr');
  await planner.tap('Töm och spara');
}

test.use({ locale: 'sv-SE', permissions: ['geolocation'], geolocation: gpsAt(100, 475) });

test('a new plan is made offline from its boundary, then reviewed and handed over', async ({
  server,
  planner,
  newPlanner,
}) => {
  test.slow();
  const id = randomUUID();
  await server.addPlan({ id, name: 'Åsen', entries: boundaryEntries(id, [lineThrough(BOUNDARY)]) });
  const fieldAccount = await server.addPlanner('field@example.com', [id]);
  const officeAccount = await server.addPlanner('office@example.com', [id]);

  await planner.start('Åsen', 'field@example.com');
  await planner.goOffline();
  await drawStands(planner);
  await selectStand(planner, 2);
  await takePlots(planner);
  await planner.tap('Lägg till åtgärd');
  await enter(planner, { 'Annat år': '2080' }, 'Föryngringsavverkning');
  await planner.tap(/^Lägg till markberedning/);
  await planner.tap('Spara');
  await selectStand(planner, 4);
  await saveForm(planner, /^Virkesförråd/, { [VOLUME]: '610' });
  await walkMire(planner);
  await planner.goOnline();
  await planner.expectBanner(/^Synkad/);

  const office = await newPlanner(TABLET);
  await office.start('Åsen', 'office@example.com');
  await expect(office.page.getByRole('button', { name: /^Avdelning 8 / })).toContainText('Myr');
  await openFromMenu(office, 'Historik');
  await office.page.getByRole('group', { name: '160 → 610' }).getByRole('button').click();
  await office.tap('Tillbaka');
  await office.tap('Att se över 1', 'checkbox');
  await office.tap(/^Avdelning 3 /);
  const figures = { Ståndortsindex: 'G24', 'Ålder (år)': '140', [VOLUME]: '300' };
  await saveForm(office, 'Ändra avdelning', { ...figures, 'Gran (%)': '100' }, 'NO');
  await saveForm(office, 'Lägg till åtgärd', {}, 'Ingen åtgärd');
  await office.tap('Stäng');
  await expect(office.page.getByRole('checkbox', { name: 'Att se över 0' })).toBeVisible();
  await expectSummary(office, SUMMARY);

  const rows = await handOver(office, 'number, areaHa, volumeM3ha, siteIndex, inventoryYear');
  const year = new Date().getFullYear();
  expect(rows).toEqual([
    ['1', 3.51, 160, 'T24', year],
    ['2', 1, 347, 'G28', year],
    ['3', 1, 300, 'G24', year],
    ...['4', '5', '6', '7'].map((number) => [number, 1, 160, 'T24', year]),
    ['8', 0.49, null, null, null],
  ]);

  await planner.tap(/^Synk/, 'tab');
  await planner.tap('Synka nu');
  await planner.tap('Karta', 'tab');
  await expectSummary(planner, SUMMARY);
  await expectEqualToServer(planner, fieldAccount, id);
  await expectEqualToServer(office, officeAccount, id);
});

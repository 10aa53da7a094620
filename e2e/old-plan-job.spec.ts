import { writeFileSync } from 'node:fs';

import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { contains } from '@/domain/geometry/contains';
import { markDone } from '@/domain/testing/work-commands';
import { importPlan } from '@/server/import/import-plan';
import { readSource } from '@/server/import/read-source';
import { testDevice } from '@/services/testing/test-device';

import { chooseGround } from './jobs/grounds';
import { makeOldPlan, YEAR } from './jobs/old-plan';
import {
  enter,
  expectSummary,
  findRow,
  handOver,
  openFromMenu,
  saveForm,
  selectStand,
  TABLET,
} from './jobs/steps';
import { expectEqualToServer } from './jobs/stored-plan';
import { expect, test } from './support/fixtures';

const ground = chooseGround();
const { numbers, toPosition } = ground;
const oldPlan = makeOldPlan(ground.features);
const oldRows = keyBy(
  oldPlan.features.map(({ properties }) => properties),
  'number',
);

/** In m³sk/ha, so many years after the old plan. */
function grow(number, years = 10, volumeM3ha = oldRows[number].volumeM3ha) {
  return volumeM3ha + years * Number(oldRows[number].TILLVÄXT.replace(',', '.'));
}

const inSwedish = (value, decimals = 0) =>
  value.toLocaleString('sv', { minimumFractionDigits: decimals, maximumFractionDigits: decimals });

/** Summed in whole ares, so that an exact half stays one. */
const totalWood = (rows) =>
  inSwedish(sumBy(rows, ([areaHa, m3ha]) => Math.round(areaHa * 100) * m3ha) / 100);

async function tapOut(planner, places) {
  for (const place of places) await planner.tapMap(toPosition(place));
}

async function recordWork(planner, imported) {
  await planner.tap('Avdelningslista');
  await planner.tap('Räkna fram alla till i år');
  const [before, after] = [0, 10].map((years) =>
    totalWood(imported.map(({ number, areaHa }) => [areaHa, grow(number, years)])),
  );
  await expect(planner.page.getByRole('alertdialog')).toContainText(`från ${before} till ${after}`);
  await planner.tap('Räkna fram');
  await planner.tap('Tillbaka');

  await selectStand(planner, numbers.markedTwice);
  await saveForm(planner, /Utförd\?$/, {});
  await selectStand(planner, numbers.felled);
  await planner.tap(/Utförd\?$/);
  await planner.tap('Bara en del');
  await tapOut(planner, ground.fellingLine);
  await saveForm(planner, /^Östra delen/, {});

  await selectStand(planner, numbers.measured);
  await planner.tap('Lägg till provyta');
  await planner.tap(/^Diameter, övre höjd/);
  await enter(planner, { 'Tall (m²/ha)': '12', 'Gran (m²/ha)': '6', 'Björk (m²/ha)': '2' });
  await enter(planner, { 'Medelhöjd (m)': '20', 'Medeldiameter (cm)': '25' });
  await planner.page.getByTestId('plot-map').click();
  await planner.tap('För över till avdelning');
  await planner.tap('För över provytan');

  await selectStand(planner, numbers.thinned);
  await saveForm(planner, /Utförd\?$/, {}, `${YEAR - 5}`, 'Nej, ändra dem');
}

async function moveGround(planner) {
  await planner.startTool('Rita om gräns');
  await tapOut(planner, ground.border);
  await planner.tap('Spara');
  await planner.startTool('Rita avdelning');
  await tapOut(planner, ground.patch);
  await planner.tap('Spara');
  await saveForm(planner, /^Skär ut/, {});
  await planner.startTool('Rita linje');
  await planner.tap(/^Typ: /);
  await planner.tap('Dike');
  await tapOut(planner, ground.ditch);
  await planner.tap('Spara');
}

/** Disputes five stands, on two cards. */
async function crossMyWork(colleague, old) {
  const records = await colleague.records();
  await colleague.run(markDone(records, records.children('treatment', old.markedTwice.id)[0].id));
  await colleague.run(mergeStands(old.kept.id, old.merged.id));
  await colleague.run(splitStand(old.split.id, ground.splitLine.map(toPosition)));
  await colleague.run(editStand(old.edited.id, { volumeM3ha: 120 }));
  await colleague.sync();
}

async function review(office, patch) {
  await openFromMenu(office, 'Historik');
  await office.page.getByRole('group', { name: /dike/i }).getByRole('button').click();
  await office.tap('Tillbaka');
  // The colleague's new part is still ten years old.
  await office.tap('Räkna fram alla till i år');
  await office.tap('Räkna fram');
  await (await findRow(office, patch.number)).click();
  await saveForm(office, 'Ändra avdelning', {}, 'NO');
  await saveForm(office, 'Lägg till åtgärd', {}, 'Ingen åtgärd');
  await office.tap('Stäng');
}

/** Each stand's m³sk/ha at the end, from the old plan's rows alone. */
function workOutVolume(stand, old) {
  const holds = (place) => contains(stand.geometry, toPosition(place));
  const merged = [old.kept, old.merged];
  const mergedM3ha =
    sumBy(merged, (each) => each.areaHa * each.volumeM3ha) / sumBy(merged, 'areaHa');
  const thinned = grow(numbers.thinned) - 0.3 * grow(numbers.thinned, 5);
  const changed = {
    [numbers.markedTwice]: 0.7 * grow(numbers.markedTwice),
    [numbers.thinned]: thinned,
    [numbers.measured]: ground.plotM3ha,
    [numbers.kept]: grow(numbers.kept, 10, mergedM3ha),
    [numbers.edited]: grow(numbers.edited, 10, 120),
  };
  if (holds(ground.inFelled)) return 0;
  if (holds(ground.inPatch)) return Math.round(thinned);
  return Math.round(
    changed[stand.number] ?? grow(oldRows[stand.number] ? stand.number : numbers.split),
  );
}

test.use({ locale: 'sv-SE' });

test('a ten-year-old plan is brought up to date offline, then reviewed and handed over', async ({
  planner,
  newPlanner,
  page,
  server,
}) => {
  test.slow();
  const file = `${server.dataDir}/old-plan.geojson`;
  writeFileSync(file, JSON.stringify(oldPlan));
  const planId = await server.addPlan({ ...(await importPlan(await readSource(file))), name: 'X' });
  const mine = await server.addPlanner('me@example.com', [planId]);
  const account = await server.addPlanner('colleague@example.com', [planId]);
  const live = async (key) =>
    (await mine.api.fetchBundle(planId))[key].filter((each) => !each.deleted);
  const findAt = async (place) =>
    (await live('stands')).find(({ geometry }) => contains(geometry, toPosition(place)));
  const imported = await live('stands');
  const old = mapValues(numbers, (number) => imported.find((each) => each.number === `${number}`));

  await planner.start('X', 'me@example.com');
  await planner.goOffline();
  await recordWork(planner, imported);
  await moveGround(planner);
  await planner.expectBanner('Offline – 8 ändringar väntar');

  await crossMyWork(await testDevice({ ...account, planId }), old);
  await planner.goOnline();
  await planner.tap(/^Synk/, 'tab');
  await expect.poll(() => live('lines')).toMatchObject([{ kind: 'ditch' }]);
  const keepMine = page.getByRole('button', { name: 'Behåll min' });
  for (const count of [2, 1]) {
    await expect(keepMine).toHaveCount(count);
    await keepMine.first().click();
  }
  await planner.tap(/^Karta/, 'tab');
  await planner.expectBanner(/^Synkad/);

  const office = await newPlanner(TABLET);
  await office.start('X', 'colleague@example.com');
  await review(office, await findAt(ground.inPatch));
  await office.expectBanner(/^Synkad/);
  expect(await live('lines')).toEqual([]);

  const stands = await live('stands');
  const [felled, patch] = [await findAt(ground.inFelled), await findAt(ground.inPatch)];
  const thinned = stands.find(({ id }) => id === old.thinned.id);
  expect(mapValues({ felled, thinned, patch }, 'areaHa')).toEqual(
    mapValues(ground.hectares, (hectares) => expect.closeTo(hectares, 1)),
  );
  expect(sumBy(stands, 'areaHa')).toBeCloseTo(sumBy(imported, 'areaHa'), 1);
  expect(new Set(stands.map(({ number }) => number)).size).toBe(stands.length);

  const work = await live('completedTreatments');
  const workIn = ({ id }) => work.filter(({ standId }) => standId === id);
  const wood = (areaHa, m3ha, share) => Math.round(areaHa * m3ha * share);
  expect(workIn(felled)).toMatchObject([
    { removedM3: wood(felled.areaHa, grow(numbers.felled), 0.95) },
  ]);
  expect(workIn(old.markedTwice)).toMatchObject([
    { removedM3: wood(old.markedTwice.areaHa, grow(numbers.markedTwice), 0.3) },
  ]);
  const shared = [thinned, patch].flatMap(workIn);
  expect(shared).toMatchObject(
    [thinned, patch].map(({ areaHa }) => ({ areaHa: expect.closeTo(areaHa, 1) })),
  );
  expect(sumBy(shared, 'removedM3')).toBe(wood(old.thinned.areaHa, grow(numbers.thinned, 5), 0.3));
  expect(work).toHaveLength(4);

  const expected = stands.map((each) => [each.number, each.areaHa, workOutVolume(each, old), YEAR]);
  const exported = await handOver(office, 'number, areaHa, volumeM3ha, inventoryYear');
  expect(keyBy(exported, 0)).toEqual(keyBy(expected, 0));

  await planner.tap(/^Synk/, 'tab');
  await planner.tap('Synka nu');
  await planner.tap('Karta', 'tab');
  const summary = [
    `Total areal ${inSwedish(sumBy(stands, 'areaHa'), 2)} ha`,
    `Totalt virkesförråd ${totalWood(expected.map((row) => row.slice(1)))} m³sk`,
  ];
  for (const device of [planner, office]) await expectSummary(device, summary);
  await expectEqualToServer(planner, mine, planId);
  await expectEqualToServer(office, account, planId);
  await planner.tap('Avdelningslista');
  const worked = stands.filter(({ status }) => status !== 'unvisited');
  for (const device of [planner, office]) {
    for (const { number, areaHa, volumeM3ha } of worked) {
      const figures = RegExp(`${inSwedish(areaHa, 2)}\\sha.* ${volumeM3ha}\\sm³sk`);
      await expect(await findRow(device, number)).toContainText(figures);
    }
  }
});

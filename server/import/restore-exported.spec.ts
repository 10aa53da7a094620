import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import uniq from 'lodash/uniq';

import { upsert } from '@/domain/commands/command';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
import { USUAL_CHAIN } from '@/domain/rules/treatment-steps';
import { FIELD_TABLES } from '@/domain/schema/field-tables';
import { SPECIES } from '@/domain/schema/species';
import { at, NOW, rowOfStands, square, treatment } from '@/domain/testing/fixtures';
import { exportGeoJson } from '@/server/export/export-geojson';
import { PLACED } from '@/server/export/layout';
import { comparablePlan } from '@/server/testing/comparable-plan';

import { matchExportedColumns } from './restore-exported';
import { imported, newPath, savedAs, written } from './testing/files';

const { id: planId, standIds, records } = rowOfStands();
const [lon, lat] = at(50, 50);
const add = (entity, fields) => upsert(entity, randomUUID(), fields);
const FIGURES = {
  meanHeightM: 12.5,
  basalAreaM2: 21,
  meanDiameterCm: 17.3,
  growthM3ha: 6.1,
  inventoryYear: 2017,
  parcel: '2',
  terrain: '211',
  cuttingClass: 'G1',
  speciesMix: [{ species: 'oak', percent: 100 }],
};
const PLOT = {
  radiusM: 10,
  takenAt: NOW,
  basalAreas: [{ species: 'pine', basalAreaM2: 12 }],
  relascopeFactor: 0.5,
  stemCounts: [{ species: 'birch', stems: 7 }],
  meanHeightM: 19.5,
  meanDiameterCm: 23,
  topHeightM: 21,
  ageYears: 64,
  siteIndexSpecies: 'spruce',
};
const changes = [
  upsert('stand', standIds[0], FIGURES),
  add('samplePlot', { standId: standIds[0], lon, lat, ...PLOT }),
  ...['mire', 'rock'].map((kind) =>
    add('landUseArea', { standId: standIds[0], class: kind, areaHa: 0.1 }),
  ),
  add('marker', { planId, lon, lat, type: 'hazard', label: '12' }),
  add('treatment', treatment(standIds[1], { areaSharePct: 50 })),
  add('treatment', treatment(standIds[1], { areaSharePct: 30, comment: 'Spara {ek} '.repeat(20) })),
  add('completedTreatment', {
    standId: standIds[1],
    category: 'thinning',
    year: 2019,
    areaHa: 0.5,
    removedM3: 30,
    recordedAt: NOW,
    comment: 'Blött',
  }),
  add(
    'treatment',
    treatment(standIds[1], { areaSharePct: 20, removalPct: 95, followUps: USUAL_CHAIN }),
  ),
  add('note', { targetType: 'plan', targetId: planId, text: 'Ring ägaren' }),
];
records.putAll(applyChanges(records, changes, NOW).ownEntries());
const stands = standIds.map((id) => records.get('stand', id));
const EXPORT = written('plan.geojson', exportGeoJson({ plan: { id: planId }, records, stands }));

/** With no ids, and with an empty field the same as one left out. */
function treeOf({ id, entries }) {
  const all = new PlanRecords(id);
  all.putAll(JSON.parse(JSON.stringify(entries, (_, value) => value ?? undefined)));
  return comparablePlan({ plan: { id }, records: all });
}

const only = (entities) => ['-where', `entity ${entities} 'stand'`];

it.each(['plan.gpkg', 'plan.geojson'])('is the same plan after a trip as %s', async (name) => {
  const again = await imported(await savedAs(EXPORT, newPath(name)));
  expect(treeOf(again)).toEqual(treeOf(await imported(EXPORT)));
  expect([again.warnings, again.ignoredColumns]).toEqual([[], []]);
});

it('finds the cut names and the points of Shapefiles, and marks what they cut short', async () => {
  const shp = await savedAs(EXPORT, newPath('a.shp'), ...only('='), '-t_srs', 'EPSG:3006');
  await savedAs(EXPORT, shp.replace('a.shp', 'points.shp'), ...only('<>'));
  const again = await imported(dirname(shp));
  const recordsOf = (kind) => again.entries.filter(({ entity }) => entity === kind);

  expect(again.stands[0]).toMatchObject({ ...FIGURES, status: stands[0].status, areaHa: 1 });
  expect(again.stands[0]).not.toHaveProperty('meanHeight');
  expect(again.usedColumns).toContainEqual({ column: 'meanHeight', field: 'meanHeightM' });
  expect(again.landUse).toHaveLength(records.all('landUseArea').length);
  expect(recordsOf('marker')).toMatchObject([{ record: { label: '12' } }]);
  expect(recordsOf('samplePlot')).toMatchObject([
    {
      record: {
        ...PLOT,
        takenAt: expect.stringContaining(NOW.slice(0, 10)),
        standId: again.stands[0].id,
      },
    },
  ]);
  expect(again.warnings).toEqual([
    expect.stringMatching(/without the plan's own notes/),
    expect.stringMatching(/stand 2.*cut "treatments".*needsReview/),
  ]);
  expect(recordsOf('treatment')).toMatchObject([{ record: { areaSharePct: 50 } }]);
  expect(again.notes).toMatchObject([{ targetId: again.stands[1].id }]);
});

/** The export with some of its features' properties, and the first stand's outline, replaced. */
function edited(changes, outline) {
  const file = JSON.parse(readFileSync(EXPORT, 'utf8'));
  for (const { properties } of file.features) Object.assign(properties, changes[properties.entity]);
  if (outline) file.features[0].geometry = outline;
  return written('edited.geojson', JSON.stringify(file));
}

it("never takes some of a plot's species for all, and notes a cut text", async () => {
  const basalAreas = SPECIES.map((species) => ({ species, basalAreaM2: 2.5 }));
  const source = edited({ samplePlot: { basalAreas, note: 'Blött. '.repeat(40) } });
  const shp = await savedAs(source, newPath('a.shp'), ...only('='));
  await savedAs(source, shp.replace('a.shp', 'points.shp'), ...only('<>'));
  const {
    entries,
    notes,
    stands: [first],
  } = await imported(dirname(shp));
  expect(entries.find(({ entity }) => entity === 'samplePlot').record.basalAreas).toEqual([]);
  const { text } = notes.find(({ targetId }) => targetId === first.id);
  expect(text).toMatch(/cut "basalAreas" short/);
  expect(text).toMatch(/"note" .* may have lost its end/);
});

it('scales the land use of a stand that a GIS has reshaped, and marks it', async () => {
  const landUseAreas = [
    { class: 'productiveForest', areaHa: 0.8 },
    { class: 'mire', areaHa: 0.2 },
  ];
  const again = await imported(edited({ stand: { landUseAreas } }, square(0, 0, 50)));
  expect(again.stands[0]).toMatchObject({ areaHa: 0.25, status: 'needsReview' });
  expect(again.landUse.slice(0, 3).map(({ areaHa }) => areaHa)).toEqual([0.2, 0.05, 0.8]);
});

it('has no two names that a Shapefile would cut to the same', () => {
  const names = uniq(PLACED.flatMap((entity) => Object.keys(FIELD_TABLES[entity])));
  const cut = names.map((name) => name.slice(0, 10));
  expect([...matchExportedColumns(cut).values()]).toEqual(names);
});

it("ignores a GIS's own columns, and says so", async () => {
  const sql = "SELECT *, 1.5 AS Shape_Area FROM plan WHERE entity = 'stand'";
  const again = await imported(await savedAs(EXPORT, newPath('a.shp'), '-sql', sql));
  expect(again.ignoredColumns).toEqual(['Shape_Area']);
  expect(again.stands[0]).not.toHaveProperty('Shape_Area');
});

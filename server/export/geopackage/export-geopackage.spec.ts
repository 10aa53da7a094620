import { DatabaseSync } from 'node:sqlite';

import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
import { upsert } from '@/domain/commands/command';
import { ENTITIES, ENTITY_NAMES } from '@/domain/schema/entities';
import { at, NOW, plotAt } from '@/domain/testing/fixtures';
import { workedPlan } from '@/domain/testing/worked-plan';
import { imported, newPath, savedAs } from '@/server/import/testing/files';
import { comparablePlan } from '@/server/testing/comparable-plan';

import { exportGeoPackage } from './export-geopackage';

const TEXT = `=1+1; "å" ['x']\n2027-01-06`;

function planWithEverything() {
  const { records, ...plan } = workedPlan();
  const [planId, [standId], markerId] = [plan.id, plan.standIds, crypto.randomUUID()];
  const [lon, lat] = at(50, 50);
  const add = (entity, fields) => upsert(entity, crypto.randomUUID(), fields);
  const changes = [
    add('samplePlot', { ...plotAt(standId), basalAreas: [{ species: 'pine', basalAreaM2: 12.5 }] }),
    add('completedTreatment', {
      standId,
      category: 'thinning',
      year: 2020,
      areaHa: 3,
      comment: '007',
    }),
    upsert('marker', markerId, { planId, standId, type: 'hazard', lon, lat, label: '2027-01-06' }),
    add('planSymbol', { planId, symbolCode: 'cairn', lon, lat, rotationDeg: 90 }),
    add('planLine', {
      planId,
      kind: 'ditch',
      geometry: { type: 'LineString', coordinates: [at(0, 0), at(9, 9)] },
    }),
    ...Object.entries({ plan: planId, stand: standId, marker: markerId }).map(
      ([targetType, targetId]) => add('note', { targetType, targetId, text: TEXT }),
    ),
  ];
  return { plan, records: applyChanges(records, changes, NOW) };
}

async function exported({ plan, records }) {
  const path = newPath('plan.gpkg');
  await exportGeoPackage({ plan, records, stands: records.all('stand') }, path, 'sv');
  return path;
}

/** To a millimetre, with an empty field the same as one left out. */
function treeOf(id, entries) {
  const records = new PlanRecords(id);
  const tidy = (_, value) => (typeof value === 'number' ? +value.toFixed(8) : (value ?? undefined));
  records.putAll(JSON.parse(JSON.stringify(entries, tidy)));
  return comparablePlan({ plan: { id }, records });
}

it('has a typed layer or table for each entity, in SWEREF 99 TM', async () => {
  const { records, ...plan } = workedPlan();
  const db = new DatabaseSync(await exported({ plan, records }));
  const tables = db.prepare('SELECT table_name, data_type, srs_id FROM gpkg_contents').all();
  for (const { bundleKey, geometry } of ENTITY_NAMES.map((entity) => ENTITIES[entity])) {
    expect(tables.find((table) => table.table_name === bundleKey)).toMatchObject(
      geometry ? { data_type: 'features', srs_id: 3006 } : { data_type: 'attributes' },
    );
  }
  const volume = `SELECT sum(volumeM3ha * a.areaHa) AS m3 FROM stands s
    JOIN landUseAreas a ON a.standId = s.id AND class = 'productiveForest'`;
  expect(db.prepare(volume).get().m3).toBe(1900);
  expect(
    db.prepare("SELECT type FROM pragma_table_info('samplePlots') WHERE name = 'radiusM'").get()
      .type,
  ).toBe('REAL');
  db.close();
});

it('imports again as an equal plan', async () => {
  const { plan, records } = planWithEverything();
  const again = await imported(await exported({ plan, records }));
  expect([again.warnings, again.source.plan.propertyDesignation]).toEqual([[], 'Räkneby 1:7']);
  expect(treeOf(again.id, again.entries)).toEqual(treeOf(plan.id, records.everyEntry()));
});

it('imports again when it has only lines', async () => {
  const { plan, records: all } = planWithEverything();
  const records = new PlanRecords(plan.id);
  records.put('planLine', all.all('planLine')[0]);
  expect((await imported(await exported({ plan, records }))).entries).toMatchObject([
    { entity: 'planLine' },
  ]);
});

it('names the rows that a GIS has left without their stand', async () => {
  const { records, ...plan } = workedPlan();
  const path = await exported({ plan, records });
  const db = new DatabaseSync(path);
  db.exec("DELETE FROM stands WHERE number = '2'");
  db.close();
  await expect(imported(path)).rejects.toThrow(
    /in landUseAreas belongs to .*, which is not in the file/,
  );
});

it('gives a GIS the figures, stand numbers and styles that it cannot work out', async () => {
  const db = new DatabaseSync(await exported(planWithEverything()));
  const one = (sql) => ({ ...db.prepare(sql).get() });
  expect(
    one("SELECT productiveHa, volumeM3, nextTreatment, nextYear FROM stands WHERE number = '1'"),
  ).toEqual({ productiveHa: 3.5, volumeM3: 1050, nextTreatment: 'finalFelling', nextYear: 2040 });
  expect(one('SELECT standNumber, totalM2PerHa FROM samplePlots')).toEqual({
    standNumber: '1',
    totalM2PerHa: 12.5,
  });
  const { styleQML } = one("SELECT styleQML FROM layer_styles WHERE f_table_name = 'stands'");
  expect(styleQML).toContain('<alias field="ageYears" name="Ålder (år)">');
  db.close();
});

it('marks the stands of a layer that was saved without its tables', async () => {
  const path = await savedAs(await exported(planWithEverything()), newPath('a.shp'), 'stands');
  const { stands, notes } = await imported(path);
  expect(stands[0]).toMatchObject({ number: '1', status: 'needsReview' });
  expect(stands[0]).not.toHaveProperty('volumeM3');
  expect(notes[0].text).toMatch(/lacks 5 of its land-use rows/);
});

import { randomUUID } from 'node:crypto';

import { upsert } from '@/domain/commands/command';
import { applyChanges } from '@/domain/records/apply-changes';
import { at, NOW, rowOfStands, square, treatment } from '@/domain/testing/fixtures';
import { importPlan } from '@/server/import/import-plan';
import { readGeoJson } from '@/server/import/read-geojson';
import { createPlan } from '@/server/plans/plans';
import { comparablePlan } from '@/server/testing/comparable-plan';
import { startTestServer } from '@/server/testing/test-server';

import { exportCsv } from './export-csv';
import { exportGeoJson } from './export-geojson';
import { loadPlan } from './load-plan';

let server, loaded;
beforeAll(async () => {
  const plan = rowOfStands();
  const {
    id: planId,
    standIds: [standId, second, third],
  } = plan;
  const [lon, lat] = at(50, 50);
  const markerId = randomUUID();
  const add = (entity, fields) => upsert(entity, randomUUID(), fields);
  const note = (targetType, targetId, text) => add('note', { targetType, targetId, text });
  const followUps = [{ category: 'finalFelling', yearsAfter: 15, season: 'any', removalPct: 100 }];
  const edits = [
    upsert('stand', standId, {
      meanHeightM: 12.5,
      volumeM3ha: 330,
      growthM3ha: 6.1,
      inventoryYear: 2017,
      parcel: '2',
      terrain: '2 1 1',
      speciesMix: [{ species: 'oak', percent: 100 }],
    }),
    upsert('stand', second, { number: '=1+1', siteIndex: null, newerField: 'kept' }),
    upsert('stand', third, { geometry: square(150, 0), status: 'done' }),
    upsert('landUseArea', plan.records.children('landUseArea', standId)[0].id, { areaHa: 0.8 }),
    add('landUseArea', { standId, class: 'mire', areaHa: 0.2 }),
    add(
      'treatment',
      treatment(standId, { season: 'frozenGround', plannedYear: 2030, removalPct: 25, followUps }),
    ),
    add('completedTreatment', {
      standId,
      category: 'thinning',
      year: 2019,
      areaHa: 0.8,
      removedM3: 60,
      proposalKey: 'a',
    }),
    add('samplePlot', { standId, lon, lat, radiusM: 10, takenAt: NOW, basalAreas: [] }),
    upsert('marker', markerId, { planId, standId, lon, lat, type: 'hazard' }),
    add('marker', { planId, standId: null, lon, lat, type: 'road' }),
    add('planSymbol', { planId, lon, lat, symbolCode: 'spring', rotationDeg: 90 }),
    add('planLine', {
      planId,
      kind: 'ditch',
      label: 'Norra diket',
      geometry: { type: 'LineString', coordinates: square(0, 0).coordinates[0].slice(1) },
    }),
    note('plan', planId, 'Ring ägaren'),
    note('marker', markerId, 'Brant'),
    note('stand', standId, '@blöt; "svacka"\n=2+2'),
  ];
  plan.records.putAll(applyChanges(plan.records, edits, NOW).ownEntries());
  server = await startTestServer();
  await server.addPlan({ ...plan, ownerRef: 'K-17', entries: plan.records.ownEntries() });
  loaded = await loadPlan(server.db, planId);
});
afterAll(() => server.stop());

it('exports GeoJSON that imports again as an equal plan with new ids', async () => {
  const source = readGeoJson(exportGeoJson(loaded));
  const { id, entries } = await importPlan(source);
  const again = await loadPlan(
    server.db,
    await createPlan(server.db, { ...source.plan, id, entries }),
  );
  expect(entries).toHaveLength(loaded.records.ownEntries().length);
  expect(comparablePlan(again)).toEqual(comparablePlan(loaded));
  expect(again.records.getEvenIfDeleted('stand', loaded.stands[0].id)).toBeUndefined();
});

it('refuses an exported plan that was edited into breaking the rules', async () => {
  const file = JSON.parse(exportGeoJson(loaded));
  const { properties } = file.features.find((each) => each.properties.number === '1');
  properties.treatments.push({ ...properties.treatments[0], category: 'noAction' });
  properties.id = 'changed';
  await expect(importPlan(readGeoJson(JSON.stringify(file)))).rejects.toThrow(
    /\(stand 1\): "No action".*\n.*Its stand is not in the file/,
  );
});

it('exports a table for Swedish Excel in which no text starts a formula', () => {
  const [headings, ...rows] = exportCsv(loaded).split('\r\n');
  expect(headings).toMatch(/^\uFEFFnumber;areaHa;status;siteIndex;ageYears;meanHeightM;/);
  expect(rows).toContainEqual(expect.stringMatching(/^'=1\+1;1,00;/));
  expect(rows).toContain(
    `1;1,00;inProgress;;45;12,5;330;;;;;;0;0;0;100;0;0;0;0;0,80;0,00;0,20;0,00;0,00;thinning, 2030, frozenGround, priority 2, 100%;"'@blöt; ""svacka""\n=2+2";0,80;264;6,1;2017;2;2 1 1;thinning, 2030, frozenGround, 0,80 ha, removal 25%, 66 m³sk | finalFelling, 2045, any, 0,80 ha, removal 100%;thinning, 2019, 0,80 ha, 60 m³sk;`,
  );
});

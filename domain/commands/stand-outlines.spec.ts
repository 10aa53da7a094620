import { randomUUID } from 'node:crypto';

import { applyChanges } from '@/domain/records/apply-changes';
import { findViolation } from '@/domain/rules/find-violation';
import { landUseMismatch } from '@/domain/rules/land-use';
import { ENTITIES, ENTITY_NAMES } from '@/domain/schema/entities';
import { parsePayload } from '@/domain/schema/payload';
import { at, environment, NOW, rowOfStands, square, treatment } from '@/domain/testing/fixtures';
import { line, shape } from '@/domain/testing/shapes';
import { remove, upsert } from './command';
import { deleteStand } from './delete-stand';
import { drawStand } from './draw-stand';
import { fixLandUse } from './fix-land-use';
import { mergeStands } from './merge-stand';
import { reshapeStands } from './reshape-stand';
import { splitStand } from './split-stand';

let records, first, second, third;
beforeEach(() => {
  ({
    records,
    standIds: [first, second, third],
  } = rowOfStands());
});

function put(entity, fields, id = randomUUID()) {
  records = applyChanges(records, [upsert(entity, id, fields)], NOW);
  return id;
}

function run(command) {
  const { changes } = command(records, environment);
  for (const { entity, entityId, payload } of changes) {
    const existing = records.getEvenIfDeleted(entity, entityId);
    expect(parsePayload(entity, payload ?? {}, existing).problem).toBeUndefined();
  }
  const after = applyChanges(records, changes, NOW);
  expect(findViolation(records, after)).toBeUndefined();
  records = after;
}

const stand = (id) => records.get('stand', id);
const numbered = (number) => records.all('stand').find((other) => other.number === number);
const rows = (id) => records.children('landUseArea', id);
const landUse = (id) => Object.fromEntries(rows(id).map((row) => [row.class, row.areaHa]));
const belongings = (id) =>
  Object.fromEntries(
    ENTITY_NAMES.map((each) => [ENTITIES[each].bundleKey, records.children(each, id)]),
  );
const place = (x, y) => ({ lon: at(x, y)[0], lat: at(x, y)[1] });

function setLandUse(standId, productiveHa, mireHa) {
  put('landUseArea', { areaHa: productiveHa }, rows(standId)[0].id);
  put('landUseArea', { standId, class: 'mire', areaHa: mireHa });
}

function furnish(standId, x) {
  return {
    treatment: put('treatment', treatment(standId)),
    plot: put('samplePlot', { standId, ...place(x, 50) }),
    marker: put('marker', { planId: records.planId, standId, ...place(x, 50) }),
    note: put('note', { targetType: 'stand', targetId: standId, text: 'Wet' }),
  };
}

test('a drawn stand gets the next number and one row of productive forest', () => {
  put('stand', { number: '16b' }, second);
  run(drawStand(square(0, 100, 50)));
  expect(numbered('17')).toMatchObject({ areaHa: 0.25, status: 'unvisited' });
  expect(landUse(numbered('17').id)).toEqual({ productiveForest: 0.25 });
});

test('productive forest takes a change of area if it can, and else all rows share it', () => {
  setLandUse(first, 0.1, 0.9);
  run(
    reshapeStands({
      [first]: shape('0,0 80,0 80,100 0,100'),
      [second]: shape('80,0 200,0 200,100 80,100'),
    }),
  );
  expect(landUse(second)).toEqual({ productiveForest: 1.2 });
  expect(stand(second).status).toBe('inProgress');
  expect(landUse(first)).toEqual({ productiveForest: 0.08, mire: 0.72 });
});

test('a stand with no productive forest grows in the land use that it has', () => {
  put('landUseArea', { class: 'mire', areaHa: 0.75 }, rows(third)[0].id);
  put('landUseArea', { standId: third, class: 'rock', areaHa: 0.25 });
  run(reshapeStands({ [third]: shape('200,0 320,0 320,100 200,100') }));
  expect(landUse(third)).toEqual({ mire: 0.9, rock: 0.3 });
});

test('a merged stand with no land-use rows brings its whole area as productive forest', () => {
  put('landUseArea', { class: 'mire' }, rows(first)[0].id);
  records = applyChanges(records, [remove('landUseArea', rows(second)[0].id)], NOW);
  run(mergeStands(first, second));
  expect(landUse(first)).toEqual({ mire: 1, productiveForest: 1 });
});

describe('plots and markers follow the ground', () => {
  const standOf = (entity, id) => records.get(entity, id).standId;

  test('across a moved border', () => {
    const [passed, untouched] = [furnish(first, 90), furnish(first, 10)];
    run(
      reshapeStands({
        [first]: shape('0,0 80,0 80,100 0,100'),
        [second]: shape('80,0 200,0 200,100 80,100'),
      }),
    );
    expect(belongings(second)).toMatchObject({
      samplePlots: [{ id: passed.plot }],
      markers: [{ id: passed.marker }],
      notes: [],
    });
    expect(standOf('samplePlot', untouched.plot)).toBe(first);
  });

  test('onto free ground, where only a plot keeps its stand, and into a stand drawn there', () => {
    const { plot, marker } = furnish(first, 10);
    run(reshapeStands({ [first]: shape('20,0 100,0 100,100 20,100') }));
    expect([standOf('samplePlot', plot), standOf('marker', marker)]).toEqual([first, null]);

    run(drawStand(shape('0,0 20,0 20,100 0,100')));
    const { id } = numbered('4');
    expect([standOf('samplePlot', plot), standOf('marker', marker)]).toEqual([id, id]);
  });

  test('but a plot that was saved for the stand next door stays with it', () => {
    const { plot } = furnish(first, 103);
    run(splitStand(second, line('130,-5 130,105')));
    expect(standOf('samplePlot', plot)).toBe(first);
  });
});

test('moving a plot to another stand is work on both', () => {
  const { plot } = furnish(first, 10);
  for (const id of [first, second]) put('stand', { status: 'done' }, id);
  put('samplePlot', { standId: second }, plot);
  expect([first, second].map((id) => stand(id).status)).toEqual(['inProgress', 'inProgress']);
});

test('land use may be 0.01 ha off, and the fix gives the rest to productive forest', () => {
  expect(landUseMismatch({ areaHa: 0.31 }, [{ areaHa: 0.1 }, { areaHa: 0.2 }])).toBeUndefined();
  setLandUse(first, 0.68, 0.3);
  run(fixLandUse(first));
  expect(landUse(first)).toEqual({ productiveForest: 0.7, mire: 0.3 });
});

test('a split leaves id, number and notes with the larger part, and shares or copies the rest', () => {
  setLandUse(first, 0.8, 0.2);
  const west = furnish(first, 10);
  const eastPlot = put('samplePlot', { standId: first, ...place(90, 50) });
  run(splitStand(first, line('30,-5 30,105')));

  const part = numbered('4');
  expect(stand(first)).toMatchObject({ number: '1', areaHa: 0.7, status: 'inProgress' });
  expect(part).toMatchObject({ areaHa: 0.3, ageYears: 45, status: 'inProgress' });
  expect(landUse(first)).toEqual({ productiveForest: 0.56, mire: 0.14 });
  expect(landUse(part.id)).toEqual({ productiveForest: 0.24, mire: 0.06 });
  expect(belongings(first)).toMatchObject({
    treatments: [{ id: west.treatment }],
    samplePlots: [{ id: eastPlot }],
    markers: [],
    notes: [{ id: west.note }],
  });
  expect(belongings(part.id)).toMatchObject({
    treatments: [treatment(part.id)],
    samplePlots: [{ id: west.plot }],
    markers: [{ id: west.marker }],
    notes: [],
  });
});

test('a merge weights values by productive area and keeps the chosen number and treatments', () => {
  const mix = (shares) =>
    Object.entries(shares).map(([species, percent]) => ({ species, percent }));
  run(reshapeStands({ [second]: shape('100,0 150,0 150,100 100,100') }));
  setLandUse(second, 0.3, 0.2);
  put('stand', { meanHeightM: 10, speciesMix: mix({ pine: 100 }) }, first);
  put('stand', { ageYears: 90, meanHeightM: 20, volumeM3ha: 200, status: 'needsReview' }, second);
  put('stand', { speciesMix: mix({ spruce: 50, birch: 50 }) }, second);
  const [kept, other] = [furnish(first, 10), furnish(second, 110)];
  run(mergeStands(first, second, 'spread'));

  expect(stand(second)).toBeUndefined();
  expect(stand(first)).toMatchObject({
    number: '1',
    areaHa: 1.5,
    ageYears: 55,
    meanHeightM: 12.3,
    volumeM3ha: 200,
    speciesMix: mix({ pine: 77, spruce: 12, birch: 11 }),
    status: 'needsReview',
  });
  expect(landUse(first)).toEqual({ productiveForest: 1.3, mire: 0.2 });
  expect(belongings(first)).toMatchObject({
    treatments: [{ id: kept.treatment }],
    samplePlots: [{ id: kept.plot }, { id: other.plot }],
    markers: [{ id: kept.marker }, { id: other.marker }],
    notes: [{ id: kept.note }, { id: other.note }],
  });
});

test('stands that share no border are not merged', () => {
  expect(mergeStands(first, third)(records, environment).reason).toBe('noSharedBorder');
  expect(mergeStands(first, first)(records, environment).reason).toBe('noSharedBorder');
});

test('deleting a stand takes its records along and leaves its markers on the map', () => {
  const { marker } = furnish(first, 10);
  run(deleteStand(first));
  expect(stand(first)).toBeUndefined();
  expect(records.childrenOfAnyKind(first)).toEqual([]);
  expect(records.get('marker', marker).standId).toBeNull();
});

test('a stand that is gone cannot be reshaped, split or merged', () => {
  run(deleteStand(first));
  for (const command of [
    reshapeStands({ [first]: square(0, 0) }),
    splitStand(first, line('30,-5 30,105')),
    mergeStands(second, first),
  ]) {
    expect(command(records, environment).violation.rule).toBe('parentMissing');
  }
});

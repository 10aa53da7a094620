import { treatment } from '@/domain/testing/fixtures';

import { buildWorkSchema, initialWorkValues, readWorkForm } from './work-form';

const YEAR = 2027;
const stand = { number: '1', volumeM3ha: 200, ageYears: 45, inventoryYear: YEAR };

function save(fields, typed?, old?) {
  const ground = { stand: { ...stand, ...old }, productiveHa: 2 };
  const values = initialWorkValues(ground, YEAR, treatment('s', fields), typed);
  const { data, error } = buildWorkSchema(ground, YEAR).safeParse(values);
  return data ? readWorkForm(ground, data) : error.issues.map(({ path }) => path.join());
}

it('records 120 m³sk for a 30% thinning of 2 ha at 200, and leaves 140 per hectare', () => {
  expect(save({ removalPct: 30 })).toEqual({
    work: { category: 'thinning', year: YEAR, areaHa: 2, removedM3: 120, comment: null },
    figures: { volumeM3ha: 140 },
  });
});

it('records half a cubic metre or half an are as the proposal showed it', () => {
  const read = (productiveHa, fields) => {
    const ground = { stand: { ...stand, volumeM3ha: 250 }, productiveHa };
    return readWorkForm(ground, initialWorkValues(ground, YEAR, treatment('s', fields))).work;
  };
  expect(read(2.01, { removalPct: 20 }).removedM3).toBe(101);
  expect(read(2.01, { areaSharePct: 50 }).areaHa).toBe(1.01);
});

it('takes a cut from old figures as they had grown by its year, if their growth is known', () => {
  const old = { inventoryYear: YEAR - 10, growthM3ha: 5 };
  expect(save({}, { year: YEAR - 2 }, old)).toMatchObject({
    work: { removedM3: 144 },
    figures: { volumeM3ha: 168, ageYears: 53, inventoryYear: YEAR - 2 },
  });
  expect(save({}, {}, { ...old, growthM3ha: null }).figures).toEqual({ volumeM3ha: 140 });
});

it('gives the same wood and volume when the figures were brought forward first', () => {
  // Two years ago 240 m³sk/ha stood there. 72 were taken, and 10 have grown since.
  const brought = { volumeM3ha: 250, basalAreaM2: 25, stemsPerHa: 1000, growthM3ha: 5 };
  expect(save({}, { year: YEAR - 2, isMeasuredAfter: false }, brought)).toMatchObject({
    work: { removedM3: 144 },
    figures: { volumeM3ha: 178, basalAreaM2: 17.8, stemsPerHa: 700 },
  });
});

it('starts a stored thinning that has no removal at the usual one, on its share', () => {
  expect(save({ areaSharePct: 50 })).toMatchObject({
    work: { areaHa: 1, removedM3: 60 },
    figures: { volumeM3ha: 170 },
  });
});

it('needs a past year, a planting’s species, and to know if later figures include the work', () => {
  expect(save({}, { year: YEAR + 1 })).toEqual(['year']);
  expect(save({ category: 'planting' })).toEqual(['species']);
  expect(save({}, { year: YEAR - 3 })).toEqual(['isMeasuredAfter']);
  expect(save({}, { year: YEAR - 3, isMeasuredAfter: true })).toEqual({
    work: expect.objectContaining({ removedM3: null }),
    figures: {},
  });
});

import { square, treatment } from '@/domain/testing/fixtures';

import { listConcerns } from './needs-attention';

const COMPLETE = {
  geometry: square(0, 0),
  areaHa: 1,
  ageYears: 60,
  siteIndex: 'T24',
  volumeM3ha: 200,
  speciesMix: [{ species: 'pine', percent: 100 }],
};
const EMPTY = { ageYears: null, siteIndex: '', volumeM3ha: undefined, speciesMix: [] };
const forest = (areaHa) => [{ class: 'productiveForest', areaHa }];
const proposing = (fields) => ({ treatments: [treatment('id', fields)] });

function reasons(fields, rest = {}) {
  const checked = { landUse: forest(1), ...proposing({}), hasRepeatedNumber: false, ...rest };
  const concerns = listConcerns({ stand: { ...COMPLETE, ...fields }, ...checked }, 2027);
  return concerns.map(({ type, what }) => what ?? type);
}

const MIRE = { landUse: [{ class: 'mire', areaHa: 1 }], treatments: [] };
const THINNED_LATER = {
  category: 'cleaning',
  followUps: [{ category: 'thinning', yearsAfter: 5 }],
};

it.each([
  ['a complete stand', {}, {}, []],
  ['empty figures', EMPTY, {}, ['ageYears', 'siteIndex', 'volumeM3ha', 'speciesMix']],
  ['a volume of 0', { volumeM3ha: 0 }, {}, []],
  ['bare land', { ageYears: null, speciesMix: [], volumeM3ha: 0, cuttingClass: 'K1' }, {}, []],
  ['no proposal', {}, { treatments: [] }, ['proposal']],
  ['an old "No action"', {}, proposing({ category: 'noAction', plannedYear: 2020 }), []],
  ['work for this year', {}, proposing({ plannedYear: 2027 }), []],
  ['work for last year', {}, proposing({ plannedYear: 2026 }), ['overdue']],
  ['a volume near its estimate', { basalAreaM2: 24, meanHeightM: 18 }, {}, []],
  ['a volume far from it', { basalAreaM2: 12, meanHeightM: 18 }, {}, ['volumeFar']],
  ['a thinning in NS', { goalClass: 'NS' }, {}, []],
  ['a later thinning in NO', { goalClass: 'NO' }, proposing(THINNED_LATER), ['cutInNO']],
  ['land use 0.01 ha off', {}, { landUse: forest(0.99) }, []],
  ['land use 0.02 ha off', {}, { landUse: forest(0.98) }, ['landUseOff']],
  ['an empty mire', EMPTY, MIRE, []],
  ['a mire to be restored', EMPTY, { ...MIRE, ...proposing({ category: 'conservation' }) }, []],
  ['a mire to be thinned', EMPTY, { ...MIRE, ...proposing({}) }, ['workWithoutForest']],
  [
    'a mire with a repeated number',
    EMPTY,
    { ...MIRE, hasRepeatedNumber: true },
    ['numberRepeated'],
  ],
])('checks %s', (_name, fields, rest, expected) => {
  expect(reasons(fields, rest)).toEqual(expected);
});

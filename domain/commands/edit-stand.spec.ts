import { fittingAreaHa, newRowBeside } from '@/domain/forms/land-use-form';
import { formValuesOf, needsScaling, standFormSchema } from '@/domain/forms/stand-form';
import { environment } from '@/domain/testing/fixtures';

import { saveLandUse, saveStandForm } from './edit-stand';

const editsOf = (command) => command(undefined, environment).changes;

describe('the stand form', () => {
  const shown = formValuesOf({
    number: '4',
    siteIndex: 'G28',
    ageYears: 45,
    cuttingClass: 'X9',
    speciesMix: [
      { species: 'spruce', percent: 70 },
      { species: 'pine', percent: 30 },
    ],
  });
  const sent = (typed) =>
    editsOf(saveStandForm('id', shown, standFormSchema.parse({ ...shown, ...typed })))[0].payload;
  const mix = (percents) => ({ percents: { ...shown.percents, ...percents } });

  it("sends only what was changed, and leaves a newer server's class alone", () => {
    expect(sent({})).toEqual({});
    expect(sent({ meanHeightM: 12.5, ageYears: null })).toEqual({
      meanHeightM: 12.5,
      ageYears: null,
    });
    expect(sent(mix({ oak: 0 }))).toEqual({});
  });

  it.each([
    ['t 24', { siteIndex: 'T24' }],
    ['g28', {}],
    ['  ', { siteIndex: null }],
  ])('reads the site index "%s"', (siteIndex, expected) => {
    expect(sent({ siteIndex })).toEqual(expected);
  });

  it('scales a mix to 100, and takes an emptied one as unknown', () => {
    expect(sent(mix({ pine: 1, spruce: 1, birch: 1 })).speciesMix).toEqual([
      { species: 'pine', percent: 34 },
      { species: 'spruce', percent: 33 },
      { species: 'birch', percent: 33 },
    ]);
    expect(sent(mix({ pine: null, spruce: 0 }))).toEqual({ speciesMix: [] });
  });

  it('asks for scaling only when a mix is given and misses 100', () => {
    expect(needsScaling({ pine: 60, spruce: 30 })).toBe(true);
    expect(needsScaling({ pine: 60, spruce: 40, birch: 'x' })).toBe(false);
    expect(needsScaling({ pine: null })).toBe(false);
  });
});

describe('the land-use form', () => {
  const stand = { areaHa: 3.3 };
  const forest = { recordId: 'forest', class: 'productiveForest', areaHa: 3 };
  const mire = { recordId: 'mire', class: 'mire', areaHa: 0.2 };
  const rock = { recordId: 'rock', class: 'rock', areaHa: 0.1 };

  it('removes, changes and adds rows in one action, and skips the untouched', () => {
    const added = { recordId: null, class: 'other', areaHa: 0.5 };
    const rows = [{ ...forest, areaHa: 2.7 }, rock, added];
    expect(editsOf(saveLandUse('id', [forest, mire, rock], rows))).toEqual([
      { entity: 'landUseArea', entityId: 'mire', op: 'delete' },
      { entity: 'landUseArea', entityId: 'forest', op: 'upsert', payload: { areaHa: 2.7 } },
      expect.objectContaining({ payload: { standId: 'id', class: 'other', areaHa: 0.5 } }),
    ]);
  });

  it('offers a row what the others leave, to two decimals', () => {
    expect(fittingAreaHa(stand, [forest, mire, { ...rock, areaHa: '1,2,' }], 0)).toBe(3.1);
    expect(fittingAreaHa(stand, [{ ...forest, areaHa: 4 }, mire], 1)).toBeUndefined();
    expect(newRowBeside(stand, [forest])).toMatchObject({ class: 'lowProductive', areaHa: 0.3 });
  });
});

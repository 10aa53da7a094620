import { applyChanges } from '@/domain/records/apply-changes';
import { findViolation } from '@/domain/rules/find-violation';
import { environment, NOW, plotAt, square, treatment } from '@/domain/testing/fixtures';
import { line, planOf, shape } from '@/domain/testing/shapes';

import { upsert } from './command';
import { cutOutStand } from './cut-out-stand';
import { redrawBorder } from './redraw-border';
import { splitStand } from './split-stand';

const row = (standId, kind, areaHa) =>
  upsert('landUseArea', `${standId} ${kind}`, { standId, class: kind, areaHa });

/** An old stand that is to be felled, a young one, and a mire. */
const records = planOf({ 1: square(0, 0), 2: square(100, 0), 3: square(200, 0) }, [
  upsert('stand', '1', { ageYears: 90, volumeM3ha: 300 }),
  upsert('stand', '2', { ageYears: 7, volumeM3ha: 0 }),
  row('1', 'productiveForest', 0.8),
  row('1', 'mire', 0.2),
  row('2', 'productiveForest', 1),
  row('3', 'mire', 1),
  upsert('treatment', 'felling', treatment('1', { category: 'finalFelling' })),
  upsert('samplePlot', 'plot', plotAt('1', 90, 50)),
  upsert('samplePlot', 'west plot', plotAt('1', 10, 50)),
]);

function standsAfter(command) {
  const after = applyChanges(records, command(records, environment).changes, NOW);
  expect(findViolation(records, after)).toBeUndefined();
  const describe = ({ id, areaHa, ageYears, volumeM3ha }) => ({
    areaHa,
    figures: [ageYears, volumeM3ha],
    landUse: Object.fromEntries(
      after.children('landUseArea', id).map((each) => [each.class, each.areaHa]),
    ),
    treatments: after.children('treatment', id).length,
    plots: after.children('samplePlot', id).map((plot) => plot.id),
  });
  return Object.fromEntries(after.all('stand').map((stand) => [stand.number, describe(stand)]));
}

test('a redrawn border moves ground and plots, and no figure or treatment', () => {
  expect(standsAfter(redrawBorder('1', line('100,0 80,0 80,100 100,100')))).toMatchObject({
    1: {
      areaHa: 0.8,
      figures: [90, 300],
      landUse: { productiveForest: 0.6, mire: 0.2 },
      treatments: 1,
      plots: ['west plot'],
    },
    2: {
      areaHa: 1.2,
      figures: [7, 0],
      landUse: { productiveForest: 1.2 },
      treatments: 0,
      plots: ['plot'],
    },
  });
});

test('a patch gets the figures of the stand that gave most, its plots, and no treatment', () => {
  expect(standsAfter(cutOutStand(square(70, 30, 40)))).toMatchObject({
    1: { areaHa: 0.88, landUse: { productiveForest: 0.68, mire: 0.2 }, treatments: 1 },
    2: { areaHa: 0.96, figures: [7, 0] },
    4: {
      areaHa: 0.16,
      figures: [90, 300],
      landUse: { productiveForest: 0.16 },
      treatments: 0,
      plots: ['plot'],
    },
  });
});

test('a patch of mire is mire, and one that reaches free ground is forest there', () => {
  expect(standsAfter(cutOutStand(square(220, 20, 33)))[4].landUse).toEqual({ mire: 0.11 });
  expect(standsAfter(cutOutStand(square(270, 20, 40)))[4].landUse).toEqual({
    mire: 0.12,
    productiveForest: 0.04,
  });
});

test('a stand that a patch cuts in two goes on as two, each with its treatment and plots', () => {
  expect(standsAfter(cutOutStand(shape('20,0 40,0 40,100 20,100')))).toMatchObject({
    1: {
      areaHa: 0.6,
      landUse: { productiveForest: 0.45, mire: 0.15 },
      treatments: 1,
      plots: ['plot'],
    },
    4: { areaHa: 0.2, landUse: { productiveForest: 0.2 }, treatments: 0, plots: [] },
    5: {
      areaHa: 0.2,
      figures: [90, 300],
      landUse: { productiveForest: 0.15, mire: 0.05 },
      treatments: 1,
      plots: ['west plot'],
    },
  });
});

test('a patch may not swallow a stand', () => {
  expect(cutOutStand(square(90, -10, 120))(records, environment).reason).toBe('coversStand');
});

test('a split in three numbers the parts by size', () => {
  expect(standsAfter(splitStand('1', line('20,-5 20,105 70,105 70,-5')))).toMatchObject({
    1: { areaHa: 0.5, treatments: 1, plots: [] },
    4: { areaHa: 0.3, treatments: 1, plots: ['plot'] },
    5: { areaHa: 0.2, treatments: 1, plots: ['west plot'] },
  });
});

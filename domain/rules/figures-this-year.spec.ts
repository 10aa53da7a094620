import { proposeFigures } from '@/domain/plots/propose-figures';
import { plotAt } from '@/domain/testing/fixtures';

import { growUntilWork } from './figures-after-work';
import { forecastFigures } from './figures-this-year';

describe('figures ten years on', () => {
  const PINE = {
    inventoryYear: 2017,
    ageYears: 60,
    meanHeightM: 18,
    volumeM3ha: 200,
    growthM3ha: 6.1,
    siteIndex: 'T24',
  };
  const only = (species) => ({ speciesMix: [{ species, percent: 100 }] });
  const forecast = (fields, given?, productiveHa = 1) =>
    forecastFigures({ ...PINE, ...fields }, productiveHa, 2027, given);

  it('follow the growth and the leading species’ curve', () => {
    expect(forecast({}).figures).toMatchObject({
      ageYears: 70,
      meanHeightM: 20,
      volumeM3ha: 261,
      basalAreaM2: null,
      inventoryYear: 2027,
    });
    expect(forecast({ ageYears: 50, meanHeightM: 20, ...only('spruce') }).figures.meanHeightM).toBe(
      23.1,
    );
    expect(forecast({ ageYears: 140 }).figures).toMatchObject({ ageYears: 150, meanHeightM: 18 });
  });

  it('take the basal area along, so that it still agrees with the volume', () => {
    // (23 × 18 + 61 / 0.5) / 20
    expect(forecast({ basalAreaM2: 23 }).figures.basalAreaM2).toBe(26.8);
    expect(forecast({ basalAreaM2: 23, growthM3ha: 0 }).figures.basalAreaM2).toBe(23);
  });

  it('lack a volume until the growth is given', () => {
    expect(forecast({ growthM3ha: null }).lacksGrowth).toBe(true);
    expect(forecast({ growthM3ha: null }, { growthM3ha: 0 })).toMatchObject({
      figures: { volumeM3ha: 200 },
      lacksGrowth: false,
    });
    expect(forecast({ growthM3ha: null, volumeM3ha: 0 }, {}, 0).lacksGrowth).toBe(false);
  });

  const MEASURED = { basalAreaM2: 23, meanDiameterCm: 21.5, stemsPerHa: 900 };

  it('keep diameter and stems only under their own year', () => {
    expect(forecast({ ...MEASURED, earlierFigures: '2007: 1500 st/ha' }).figures).toMatchObject({
      meanDiameterCm: null,
      stemsPerHa: null,
      earlierFigures: '2017: Ø 21,5 cm · 900 st/ha; 2007: 1500 st/ha',
    });
    expect(forecast({ meanDiameterCm: 0 }).figures).not.toHaveProperty('earlierFigures');
  });

  it.each([only('birch'), { ageYears: 5 }, { ageYears: null }])(
    'do the same with height and basal area where no curve holds: %j',
    (fields) => {
      expect(forecast({ basalAreaM2: 23, ...fields }).figures).toMatchObject({
        volumeM3ha: 261,
        meanHeightM: null,
        basalAreaM2: null,
        earlierFigures: '2017: 18 m · 23 m²/ha',
      });
      // (23 × 18 + 61 / 0.5) / 21
      expect(forecast({ basalAreaM2: 23, ...fields }, { meanHeightM: 21 }).figures).toMatchObject({
        meanHeightM: 21,
        basalAreaM2: 25.5,
      });
    },
  );

  it('no longer call planted ground bare, and leave other classes', () => {
    const planted = { cuttingClass: 'K2', ageYears: 1, meanHeightM: null, volumeM3ha: 0 };
    expect(forecast(planted).figures).toMatchObject({
      ageYears: 11,
      cuttingClass: null,
      earlierFigures: '2017: K2',
    });
    expect(forecast({ ...planted, inventoryYear: 2025 }).figures.cuttingClass).toBe('K2');
    expect(forecast({ cuttingClass: 'G1' }).figures.cuttingClass).toBe('G1');
  });

  it('are the same before a thinning, and beside a plot that measured only some', () => {
    const stand = { ...PINE, ...MEASURED, ...only('birch'), areaHa: 1 };
    expect(growUntilWork(stand, 1, { category: 'thinning', year: 2022 })).toMatchObject({
      volumeM3ha: 231,
      stemsPerHa: null,
      inventoryYear: 2022,
    });
    const basalAreas = [{ species: 'birch', basalAreaM2: 25 }];
    const plot = { ...plotAt('1'), id: 'plot', basalAreas, meanHeightM: 20 };
    expect(proposeFigures(stand, [plot]).chosen).toMatchObject({
      meanHeightM: 20,
      basalAreaM2: 25,
      meanDiameterCm: null,
      earlierFigures: '2017: Ø 21,5 cm · 900 st/ha',
      inventoryYear: 2027,
    });
  });
});

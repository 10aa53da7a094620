import { clearForestFigures } from './forest-figures';
import { measureVolumeM3 } from './productive-area';

it('clears what describes a forest, zeros too, and leaves what holds for any ground', () => {
  const ground = { number: '8', parcel: '2', terrain: '211', meanHeightM: null, speciesMix: [] };
  const forest = { ageYears: 0, goalClass: 'PG', speciesMix: [{ species: 'pine', percent: 100 }] };
  expect(clearForestFigures(ground)).toEqual({});
  expect(clearForestFigures({ ...ground, ...forest })).toEqual({
    ageYears: null,
    goalClass: null,
    speciesMix: [],
  });
});

it('gives 45 m³sk/ha on 2.30 ha as 103.5, which rounds up', () => {
  expect(measureVolumeM3({ volumeM3ha: 45 }, 2.3)).toBe(103.5);
});

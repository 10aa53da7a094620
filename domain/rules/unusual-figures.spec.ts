import { findUnusualFigures } from './unusual-figures';

it.each([
  [{ basalAreaM2: 238, meanHeightM: 23.8 }, ['basalAreaM2']],
  [{ meanHeightM: 55, ageYears: 850, volumeM3ha: 1900 }, ['meanHeightM', 'ageYears', 'volumeM3ha']],
  ...['24', 'T', 'T240', 'T2', 'T99', 'TALL'].map((siteIndex) => [{ siteIndex }, ['siteIndex']]),
  ...['T24', 'G40', 'B8', 'C30', '', null].map((siteIndex) => [{ siteIndex }, []]),
  [{ basalAreaM2: 62, stemsPerHa: 25_000, ageYears: null, number: '7', newerFigure: 1e9 }, []],
])('of %j, finds %j unusual', (values, names) => {
  expect(findUnusualFigures(values)).toEqual(names);
});

import { layerNamesFor, layersToShow } from './layer-choice';
import { lacksMap, packageToOffer } from './package-coverage';

const ESTATE = [15, 60, 15.1, 60.05];
const overview = { maxZoom: 8, bbox: [9, 55, 25, 69] };
const topo = { name: 'Topo', maxZoom: 16, bbox: ESTATE };
const photo = { name: 'Foto', maxZoom: 17, bbox: ESTATE, isDark: true };
const halfPhoto = { ...photo, bbox: [15, 60, 15.05, 60.05] };
const plan = { id: 'plan', planId: 'p', coverage: [ESTATE], layers: [photo, topo] };

/** Its package reaches a tenth of a degree past its border. */
const county = (id, west, east) => ({
  id,
  coverage: [[west - 0.1, 59, east + 0.1, 61]],
  borders: [
    [
      [west, 59],
      [east, 59],
      [east, 61],
      [west, 61],
      [west, 59],
    ],
  ],
  layers: [overview, { maxZoom: 13, bbox: [west, 59, east, 61] }],
});
const [large, small] = [county('large', 11, 15.06), county('small', 15.06, 15.5)];

it("offers the plan's layers with maps first, or else the counties'", () => {
  expect(layerNamesFor([large, plan])).toEqual(['Topo', 'Foto']);
  expect(layerNamesFor([large])).toEqual(['Standard']);
  expect(layerNamesFor([{ layers: [overview] }])).toEqual([]);
});

it('shows another map only where the chosen layer does not reach, and no photo unasked', () => {
  expect(layersToShow(plan, 'Foto')).toEqual([photo]);
  expect(layersToShow({ layers: [halfPhoto, topo] }, 'Foto')).toEqual([halfPhoto, topo]);
  const halfTopo = { ...topo, bbox: halfPhoto.bbox };
  expect(layersToShow({ layers: [photo, halfTopo] }, 'Topo')).toEqual([halfTopo]);
  expect(layersToShow(large, 'Foto')).toEqual(large.layers);
});

it("offers the county that the ground lies in, though a neighbour's middle is nearer", () => {
  expect(packageToOffer([small, large], [], [15.05, 60])).toBe(large);
  expect(packageToOffer([large, small], [], [15.07, 60])).toBe(small);
  expect(packageToOffer([large, small], [], [15.55, 60])).toBe(small);
});

it("asks for the county when a plan's map fills little of the view", () => {
  const centre = [15.05, 60.025];
  const view = (reach) => ({
    centre,
    box: [15.05 - 2 * reach, 60.025 - reach, 15.05 + 2 * reach, 60.025 + reach],
  });
  expect([0.001, 0.03, 0.1, 2].map((reach) => lacksMap([plan], view(reach)))).toEqual([
    false,
    false,
    true,
    true,
  ]);
  expect(lacksMap([plan, large], view(2))).toBe(false);
  expect(packageToOffer([plan, large], [plan], centre)).toBe(large);
  expect(packageToOffer([plan, large], [], centre)).toBe(plan);
});

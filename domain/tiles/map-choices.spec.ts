import { layerNamesFor, layersToShow } from './layer-choice';
import { lacksMap, packageToOffer } from './package-coverage';

const ESTATE = [15, 60, 15.1, 60.05];
const overview = { maxZoom: 8, bbox: [9, 55, 25, 69] };
const topo = { name: 'Topo', maxZoom: 16, bbox: ESTATE };
const photo = { name: 'Foto', maxZoom: 17, bbox: ESTATE, isDark: true };
const halfPhoto = { ...photo, bbox: [15, 60, 15.05, 60.05] };
const plan = { id: 'plan', planId: 'p', coverage: [ESTATE], layers: [photo, topo] };

const county = (code, box) => ({
  id: `county-${code}`,
  coverage: [box],
  layers: [overview, { maxZoom: 13, bbox: box }],
});
const dalarna = county(20, [12, 59.7, 17, 62.4]);
const orebro = county(18, [14, 58.5, 16, 60.3]);
const stockholm = county('01', [17, 58.6, 19.5, 60.3]);
const sodermanland = county('04', [15.5, 58.5, 18, 59.6]);

it("offers the plan's layers with maps first, or else the counties'", () => {
  expect(layerNamesFor([dalarna, plan])).toEqual(['Topo', 'Foto']);
  expect(layerNamesFor([dalarna])).toEqual(['Standard']);
  expect(layerNamesFor([{ layers: [overview] }])).toEqual([]);
});

it('shows another map only where the chosen layer does not reach, and no photo unasked', () => {
  expect(layersToShow(plan, 'Foto')).toEqual([photo]);
  expect(layersToShow({ layers: [halfPhoto, topo] }, 'Foto')).toEqual([halfPhoto, topo]);
  const halfTopo = { ...topo, bbox: halfPhoto.bbox };
  expect(layersToShow({ layers: [photo, halfTopo] }, 'Topo')).toEqual([halfTopo]);
  expect(layersToShow(dalarna, 'Foto')).toEqual(dalarna.layers);
});

it("offers the county that the ground lies in, though a neighbour's middle is nearer", () => {
  const offerAt = (place) => packageToOffer([orebro, sodermanland, dalarna, stockholm], [], place);
  const [ludvika, kopparberg, landsort] = [
    [15.19, 60.15],
    [14.99, 59.87],
    [17.87, 58.74],
  ];
  expect([ludvika, kopparberg, landsort].map(offerAt)).toEqual([dalarna, orebro, stockholm]);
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
  expect(lacksMap([plan, dalarna], view(2))).toBe(false);
  expect(packageToOffer([plan, dalarna], [plan], centre)).toBe(dalarna);
  expect(packageToOffer([plan, dalarna], [], centre)).toBe(plan);
});

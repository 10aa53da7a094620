import type { Species } from '@/domain/schema/species';

/** A stem's volume over bark in dm³, from its diameter at breast height (cm) and height (m). */
export type TreeVolume = (d: number, h: number) => number;

function brandel(...[a, b, c, e, f]: readonly number[]): TreeVolume {
  return (d, h) => 10 ** a * d ** b * (d + 20) ** c * h ** e * (h - 1.3) ** f;
}

/** Brandel 1990, south and north of 60° N. */
const SOUTH = {
  pine: brandel(-1.38903, 1.84493, 0.06563, 2.02122, -1.01095),
  spruce: brandel(-1.02039, 2.00128, -0.47473, 2.87138, -1.61803),
  birch: brandel(-0.89359, 2.27954, -1.18672, 7.07362, -5.45175),
};
const NORTH = {
  pine: brandel(-1.20914, 1.9474, -0.05947, 1.40958, -0.4581),
  spruce: brandel(-0.79783, 2.07157, -0.73882, 3.16332, -1.82622),
  birch: brandel(-0.44224, 2.4758, -1.40854, 5.16863, -3.77147),
};
const NORTH_OF_LATITUDE = 60;

/** Matérn 1975, with his term for trees under 10 m. */
const oak: TreeVolume = (d, h) =>
  0.03522 * d * d * h +
  0.08772 * d * h -
  0.04905 * d * d +
  Math.max(0, 1 - h / 10) ** 2 *
    (0.01682 * d * d * h + 0.01108 * d * h - 0.02167 * d * h * h + 0.04905 * d * d);

/** Matérn 1975. */
const beech: TreeVolume = (d, h) =>
  0.01275 * d * d * h + 0.12368 * d * d + 0.0004701 * d * d * h * h + 0.00622 * d * h * h;

/** Carbonnier 1954. */
const larch: TreeVolume = (d, h) =>
  0.04801 * d * d * h + 0.08886 * d * d - 0.01012 * d ** 3 - 0.08406 * d * h + 0.1972 * h;

/** Eriksson 1973. */
const contorta: TreeVolume = (d, h) =>
  0.1121 * d * d +
  0.0287 * d * d * h -
  0.000061 * d * d * h * h -
  0.09176 * d * h +
  0.01249 * d * h * h;

/** Undefined for a species from a newer release. */
export function findTreeVolume(species: Species, latitude: number): TreeVolume | undefined {
  const region = latitude > NORTH_OF_LATITUDE ? NORTH : SOUTH;
  const functions: Record<Species, TreeVolume> = {
    ...region,
    otherDeciduous: region.birch,
    oak,
    beech,
    larch,
    contorta,
  };
  return Object.hasOwn(functions, species) ? functions[species] : undefined;
}

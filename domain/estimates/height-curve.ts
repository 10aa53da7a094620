import type { NumberRange } from '@/domain/schema/field-spec';
import type { Species } from '@/domain/schema/species';

export interface HeightCurve {
  /** Begins the site index. */
  readonly letter: string;
  readonly a: number;
  readonly beta: number;
  readonly b: number;
  readonly referenceAge: number;
  /** The total ages that it holds for. */
  readonly ages: NumberRange;
  /** Taken off every age before it enters the curve. */
  readonly yearsOff?: number;
}

/** Birch has none, since its curve needs the age at breast height. */
// prettier-ignore
export const HEIGHT_CURVES: Partial<Record<Species, HeightCurve>> = {
  // Elfving & Kiviste 1997
  pine: { letter: 'T', a: 25, beta: 7395.6, b: -1.7829, referenceAge: 100, ages: { min: 10, max: 120 } },
  // Elfving 2003
  spruce: { letter: 'G', a: 10, beta: 1495.3, b: -1.5978, referenceAge: 100, ages: { min: 10, max: 120 }, yearsOff: 3 },
  // Johansson et al. 2013
  oak: { letter: 'E', a: 1000, beta: 8841.4, b: -1.4317, referenceAge: 100, ages: { min: 20, max: 150 } },
  beech: { letter: 'F', a: 15, beta: 4239.3, b: -1.7753, referenceAge: 100, ages: { min: 20, max: 150 } },
  larch: { letter: 'L', a: 17.97, beta: 1529, b: -1.3451, referenceAge: 50, ages: { min: 10, max: 100 } },
  // Liziniewicz et al. 2016
  contorta: { letter: 'C', a: 25, beta: 8016.54, b: -1.6986, referenceAge: 50, ages: { min: 20, max: 50 } },
};

/**
 * The height at the total age `atAgeYears` of a tree that is `heightM` at `ageYears`, not
 * rounded. Undefined if the species has no curve, or either age lies outside it.
 */
export function estimateHeightAt(
  species: Species,
  { heightM, ageYears }: { readonly heightM: number; readonly ageYears: number },
  atAgeYears: number,
): number | undefined {
  const curve = HEIGHT_CURVES[species];
  if (!curve || heightM <= 0) return undefined;
  const { a, beta, b, ages, yearsOff = 0 } = curve;
  if ([ageYears, atAgeYears].some((age) => age < ages.min || age > ages.max)) return undefined;
  const d = beta * a ** b;
  const r = Math.sqrt((heightM - d) ** 2 + 4 * beta * heightM * (ageYears - yearsOff) ** b);
  return (heightM + d + r) / (2 + (4 * beta * (atAgeYears - yearsOff) ** b) / (heightM - d + r));
}

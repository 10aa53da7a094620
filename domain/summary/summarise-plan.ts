import compact from 'lodash/compact';
import partition from 'lodash/partition';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { isClearCut } from '@/domain/rules/figures-this-year';
import { landUseMismatch, totalHa } from '@/domain/rules/land-use';
import { roundCleanly } from '@/domain/rules/round-cleanly';
import { LAND_USE_CLASSES, type LandUseArea } from '@/domain/schema/land-use';
import { SPECIES, type Species } from '@/domain/schema/species';
import { CUTTING_CLASSES, GOAL_CLASSES, type Stand } from '@/domain/schema/stand';

import type { ListedStand } from '@/domain/stand-list/listed-stand';
import { AGE_CLASSES, ageClassOf, type AgeClass } from './age-class';
import { divide, roundTogether, type Part, type RowOrder, type Share } from './divide';
import { summariseWork, type ProposedWork } from './proposed-work';

/** A figure per hectare, summed over the productive forest where it is recorded. */
export interface Stock {
  /** Whole m³sk; null if no stand has the figure. */
  readonly total: number | null;
  /** Over `knownHa`, so that a stand without the figure does not pull it down. Unrounded. */
  readonly perHa: number | null;
  readonly knownHa: number;
  readonly lacking: readonly string[];
}

/** `amount` and `pct` are productive hectares. */
export type ClassRow<Key> = Share<Key> & { readonly volume: Stock };

export interface PlanSummary {
  readonly standCount: number;
  readonly areaHa: number;
  readonly productiveHa: number;
  /** In hectares. */
  readonly landUse: readonly Share<LandUseArea['class']>[];
  /** Stands without land-use rows, which count as productive forest. */
  readonly withoutLandUse: readonly string[];
  /** Stands whose rows do not add up. Their rows count as they are. */
  readonly landUseOff: readonly string[];
  readonly volume: Stock;
  /** In m³sk; the null row is the volume of stands without a mix. */
  readonly species: readonly Share<Species>[];
  /** A year's. */
  readonly growth: Stock;
  /** The years that the forest's figures describe, oldest first. */
  readonly inventoryYears: readonly number[];
  readonly ageClasses: readonly ClassRow<AgeClass>[];
  readonly cuttingClasses: readonly ClassRow<string>[];
  readonly goalClasses: readonly ClassRow<string>[];
  /** NS and NO, as a share of all productive forest. */
  readonly setAside: Omit<Share<never>, 'key'>;
  readonly work: ProposedWork;
  /** Stands with productive forest, and neither a treatment nor "No action". */
  readonly withoutProposal: readonly string[];
}

type PerHaField = 'volumeM3ha' | 'growthM3ha';

const idsOf = (listed: readonly ListedStand[]): string[] => listed.map(({ stand }) => stand.id);

const productiveHaOf = (listed: readonly ListedStand[]): number =>
  round(sumBy(listed, 'productiveHa'), 2);

const exactTotalOf = (forest: readonly ListedStand[], field: PerHaField): number =>
  sumBy(forest, ({ stand, productiveHa }) => (stand[field] ?? 0) * productiveHa);

function measureStock(forest: readonly ListedStand[], field: PerHaField): Stock {
  const isRecorded = ({ stand }: ListedStand): boolean => typeof stand[field] === 'number';
  // A final felling clears the growth, which is then 0 rather than unknown.
  const [known, lacking] = partition(
    forest,
    (each) => isRecorded(each) || (field === 'growthM3ha' && isClearCut(each.stand)),
  );
  // Clear-cuts alone say nothing of how the rest of the forest grows.
  const hasFigure = known.some(isRecorded) || (known.length > 0 && lacking.length === 0);
  if (!hasFigure) return { total: null, perHa: null, knownHa: 0, lacking: idsOf(lacking) };
  const knownHa = productiveHaOf(known);
  const exact = exactTotalOf(known, field);
  return {
    total: roundCleanly(exact, 0),
    perHa: exact / knownHa,
    knownHa,
    lacking: idsOf(lacking),
  };
}

function divideByClass<Key>(
  forest: readonly ListedStand[],
  classOf: (stand: Stand) => Key | null | undefined,
  order: RowOrder<Key>,
): ClassRow<Key>[] {
  const parts = forest.map(({ stand, productiveHa }) => ({
    key: classOf(stand) ?? null,
    standId: stand.id,
    amount: productiveHa,
  }));
  const rows = divide(parts, order, 2);
  const members = rows.map(({ key }) => forest.filter((_, index) => parts[index].key === key));
  const volumes = roundTogether(
    members.map((own) => exactTotalOf(own, 'volumeM3ha')),
    0,
  );
  return rows.map((row, index) => {
    const stock = measureStock(members[index], 'volumeM3ha');
    return { ...row, volume: { ...stock, total: stock.total === null ? null : volumes[index] } };
  });
}

function listLandUse({ stand, landUse }: ListedStand): Part<LandUseArea['class']>[] {
  const rows = landUse.length > 0 ? landUse : [{ ...stand, class: 'productiveForest' as const }];
  return rows
    .filter(({ areaHa }) => areaHa > 0)
    .map((row) => ({ key: row.class, standId: stand.id, amount: row.areaHa }));
}

function listSpeciesVolumes({ stand, productiveHa }: ListedStand): Part<Species>[] {
  const mix = stand.speciesMix?.length ? stand.speciesMix : [{ species: null, percent: 100 }];
  const volumeM3 = (stand.volumeM3ha ?? 0) * productiveHa;
  return mix
    .map((row) => ({ key: row.species, standId: stand.id, amount: (volumeM3 * row.percent) / 100 }))
    .filter(({ amount }) => amount > 0);
}

/** Rounded from the area, since the sum of two rounded rows could cross a certifier's limit. */
function totalSetAside(forest: readonly ListedStand[]): PlanSummary['setAside'] {
  const own = forest.filter(({ stand }) => stand.goalClass === 'NS' || stand.goalClass === 'NO');
  const amount = productiveHaOf(own);
  return {
    standIds: idsOf(own),
    amount,
    pct: amount && roundCleanly((100 * amount) / productiveHaOf(forest), 1),
  };
}

/** All but land use describes productive forest only, as Swedish plans do. */
export function summarisePlan(listed: readonly ListedStand[]): PlanSummary {
  const forest = listed.filter(({ productiveHa }) => productiveHa > 0);
  const [stated, unstated] = partition(listed, ({ landUse }) => landUse.length > 0);
  const every = <Key>(keys: readonly Key[]): RowOrder<Key> => ({ keys, keepsEmpty: true });
  const held = <Key>(keys: readonly Key[]): RowOrder<Key> => ({ keys, keepsEmpty: false });
  return {
    standCount: listed.length,
    areaHa: totalHa(listed.map(({ stand }) => stand)),
    productiveHa: productiveHaOf(forest),
    landUse: divide(listed.flatMap(listLandUse), held(LAND_USE_CLASSES), 2),
    withoutLandUse: idsOf(unstated),
    landUseOff: idsOf(stated.filter(({ stand, landUse }) => landUseMismatch(stand, landUse))),
    volume: measureStock(forest, 'volumeM3ha'),
    species: divide(forest.flatMap(listSpeciesVolumes), held(SPECIES), 0),
    growth: measureStock(forest, 'growthM3ha'),
    inventoryYears: sortBy(uniq(compact(forest.map(({ stand }) => stand.inventoryYear)))),
    ageClasses: divideByClass(forest, ageClassOf, every(AGE_CLASSES)),
    cuttingClasses: divideByClass(forest, (stand) => stand.cuttingClass, held(CUTTING_CLASSES)),
    goalClasses: divideByClass(forest, (stand) => stand.goalClass, every(GOAL_CLASSES)),
    setAside: totalSetAside(forest),
    work: summariseWork(listed),
    withoutProposal: idsOf(forest.filter(({ treatments }) => treatments.length === 0)),
  };
}

import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';

import { areaM2 } from '@/domain/geometry/area';
import type { PlanRecords } from '@/domain/records/plan-records';
import { pickUnknownFields } from '@/domain/schema/payload';
import type { Species } from '@/domain/schema/species';
import {
  STAND_FIELD_NAMES,
  STAND_FIELDS,
  type MergeRule,
  type SpeciesShare,
  type Stand,
  type StandFields,
  type StandFieldSpec,
} from '@/domain/schema/stand';

import { readProductiveHa } from './productive-area';
import { roundCleanly } from './round-cleanly';
import { speciesMixOf } from './species-mix';

type Name = keyof StandFields;

/** A stand, and how much it has to say: its productive forest in whole m². */
interface Voice {
  readonly stand: Stand;
  readonly weight: number;
}

/** A figure that one of two forest stands has and the other lacks. */
export interface LoneFigure {
  readonly name: Name;
  readonly stand: Stand;
}

/** Whether lone figures then describe the whole stand, or are left to be measured. */
export type LoneFigureAnswer = 'spread' | 'clear';

/** With `keep`, the kept stand's figures describe the whole, and nothing is averaged. */
export type MergeAnswer = LoneFigureAnswer | 'keep';

export const isKnown = (value: unknown): boolean => typeof value === 'number' || !isEmpty(value);

const isWeighted = (name: Name): boolean => ['mean', 'mix'].includes(STAND_FIELDS[name].onMerge);

/** The kept stand first. Mire and rock have no say beside forest. */
function listVoices(records: PlanRecords, stands: readonly Stand[]): Voice[] {
  const forests = stands
    .map((stand) => ({
      stand,
      weight: Math.round(readProductiveHa(records, stand) * 10_000),
    }))
    .filter(({ weight }) => weight > 0);
  if (forests.length > 0) return forests;
  return stands.map((stand) => ({ stand, weight: Math.ceil(areaM2(stand.geometry)) }));
}

interface Merge {
  readonly name: Name;
  /** Those who know the field. */
  readonly voices: readonly Voice[];
  readonly stands: readonly Stand[];
}

function weighMean({ name, voices }: Merge): unknown {
  const values = voices.map(({ stand }) => stand[name] as number);
  if (new Set(values).size < 2) return values[0];
  const spec: StandFieldSpec = STAND_FIELDS[name];
  const total = sumBy(voices, ({ stand, weight }) => (stand[name] as number) * weight);
  const decimals = (spec.kind === 'number' ? spec.decimals : undefined) ?? 1;
  return roundCleanly(total / sumBy(voices, 'weight'), decimals);
}

/** A mix divides the volume, so each species keeps its wood. Seedlings have none, and weigh by area. */
function weighMix({ name, voices }: Merge): unknown {
  if (voices.length < 2) return voices[0]?.stand[name];
  const amounts: Partial<Record<Species, number>> = {};
  const haveWood = voices.every(({ stand }) => stand.volumeM3ha);
  for (const { stand, weight } of voices) {
    const amount = haveWood ? weight * (stand.volumeM3ha ?? 0) : weight;
    for (const { species, percent } of stand[name] as SpeciesShare[]) {
      amounts[species] = (amounts[species] ?? 0) + percent * amount;
    }
  }
  return speciesMixOf(amounts);
}

/** Each gives the merged stand's value; undefined if it is unknown. */
const RULES: Record<MergeRule, (merge: Merge) => unknown> = {
  mean: weighMean,
  mix: weighMix,
  first: ({ name, voices, stands }) =>
    voices[0]?.stand[name] ?? stands.map((stand) => stand[name]).find(isKnown),
  review: ({ stands: [kept, other] }) => (other.status === 'needsReview' ? other : kept).status,
  unchanged: ({ name, stands: [kept] }) => kept[name],
};

/** The weighted figures that a merge would have to guess for a part of the forest. */
export function findLoneFigures(records: PlanRecords, kept: Stand, other: Stand): LoneFigure[] {
  const stands = [kept, other];
  if (stands.some((stand) => readProductiveHa(records, stand) === 0)) return [];
  return STAND_FIELD_NAMES.flatMap((name) => {
    const knowing = stands.filter((stand) => isKnown(stand[name]));
    return isWeighted(name) && knowing.length === 1 ? [{ name, stand: knowing[0] }] : [];
  });
}

/**
 * What changes in the kept stand's description, by each field's rule in `STAND_FIELDS`. A field
 * from a newer release has no rule here: the kept stand's value stays, or else the other's.
 */
export function mergeFields(
  records: PlanRecords,
  kept: Stand,
  other: Stand,
  answer: MergeAnswer = 'spread',
): Partial<StandFields> {
  const stands = [kept, other];
  const all = listVoices(records, stands);
  const cleared = answer === 'clear' ? findLoneFigures(records, kept, other) : [];
  const known = STAND_FIELD_NAMES.flatMap((name) => {
    const isOwn =
      isWeighted(name) || (STAND_FIELDS[name].onMerge === 'first' && isKnown(kept[name]));
    if (answer === 'keep' && isOwn) return [];
    const isCleared = cleared.some((figure) => figure.name === name);
    const voices = all.filter(({ stand }) => !isCleared && isKnown(stand[name]));
    const value = RULES[STAND_FIELDS[name].onMerge]({ name, voices, stands });
    const isSame = isKnown(value) ? isEqual(value, kept[name]) : !isKnown(kept[name]);
    return isSame ? [] : [[name, value ?? null]];
  });
  const unknown = Object.entries(pickUnknownFields('stand', other)).filter(
    ([name]) => (kept[name as Name] ?? null) === null,
  );
  return Object.fromEntries([...known, ...unknown]);
}

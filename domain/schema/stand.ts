import sumBy from 'lodash/sumBy';
import type { z } from 'zod';

import { labelSchema, textSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldSpec, type Values } from './field-spec';
import { polygonSchema } from './polygon';
import { SPECIES_FIELD } from './species';
import { YEAR_RANGE } from './treatment';

export const STAND_STATUSES = ['unvisited', 'inProgress', 'done', 'needsReview'] as const;
export type StandStatus = (typeof STAND_STATUSES)[number];

// prettier-ignore
export const CUTTING_CLASSES = ['K1', 'K2', 'R1', 'R2', 'G1', 'G2', 'S1', 'S2', 'S3', 'E1', 'E2', 'E3'] as const;
export const GOAL_CLASSES = ['PG', 'PF', 'NS', 'NO'] as const;

export const SPECIES_SHARE_FIELDS = {
  species: SPECIES_FIELD,
  percent: field.number({ min: 0, max: 100, decimals: 0, unit: 'percent' }),
};
export type SpeciesShare = Values<typeof SPECIES_SHARE_FIELDS>;

/** Empty when the mix is unknown. */
const speciesMix = field.rows(SPECIES_SHARE_FIELDS, {
  key: 'species',
  check: (list) =>
    list.refine(
      (mix) => mix.length === 0 || sumBy(mix, 'percent') === 100,
      'The species mix must total 100',
    ),
});

const siteIndex = field.text(
  labelSchema.overwrite((text) => text.replace(/\s/g, '').toUpperCase()),
  // The species' letter, and a top height of 6 to 49 m.
  { isCode: true, usualPattern: /^[A-ZÅÄÖ](0?[6-9]|[1-4]\d)$/ },
);
const status = field.choice(STAND_STATUSES, 'statuses');

/** What the merged stand gets; `mergeFields` has each rule. */
export type MergeRule = 'mean' | 'mix' | 'first' | 'review' | 'unchanged';

export type StandFieldSpec = FieldSpec & {
  /**
   * A tile on the folded sheet, or only on the open one; both give an input in the form and a
   * column in the CSV. `own` is for what has a place of its own.
   */
  readonly shown: 'main' | 'detail' | 'own';
  /** The columns that fill it, besides one of its own name; null if none may. */
  readonly importNames: readonly string[] | null;
} & (
    | { readonly onMerge: Exclude<MergeRule, 'mean'> }
    | { readonly onMerge: 'mean'; readonly kind: 'number' }
  );

/** In the order that planners read them. */
export const STAND_FIELDS = {
  planId: { ...field.planId, shown: 'own', onMerge: 'unchanged', importNames: null },
  number: {
    ...field.text(labelSchema.min(1)),
    shown: 'own',
    onMerge: 'unchanged',
    // prettier-ignore
    importNames: ['AVDNR', 'AVD', 'AVDELNING', 'AVDELNINGSNR', 'AVDELNINGSNUMMER', 'BESTNR', 'NR', 'NUMMER'],
  },
  geometry: {
    ...field.plain('outline', polygonSchema),
    shown: 'own',
    onMerge: 'unchanged',
    importNames: null,
  },
  siteIndex: {
    ...field.optional(siteIndex),
    shown: 'main',
    onMerge: 'first',
    importNames: ['SI', 'STÅNDORTSINDEX', 'SIH100'],
  },
  ageYears: {
    ...field.figure({ min: 0, max: 1000, decimals: 0, unit: 'years', usualMax: 400 }),
    shown: 'main',
    onMerge: 'mean',
    importNames: ['ÅLDER', 'MEDELÅLDER', 'age'],
  },
  meanHeightM: {
    ...field.figure({ min: 0, max: 60, unit: 'm', usualMax: 40 }),
    shown: 'main',
    onMerge: 'mean',
    importNames: ['HÖJD', 'MEDELHÖJD', 'HGV', 'height'],
  },
  volumeM3ha: {
    ...field.figure({ min: 0, max: 2000, decimals: 0, unit: 'm3PerHa', usualMax: 1000 }),
    shown: 'main',
    onMerge: 'mean',
    importNames: ['VOLYM', 'VOLYM_HA', 'M3SK_HA', 'VIRKESFÖRRÅD', 'volume'],
  },
  basalAreaM2: {
    // Eight species at 80 each, so that every valid plot can be applied.
    ...field.figure({ min: 0, max: 640, unit: 'm2PerHa', shownDecimals: 1, usualMax: 80 }),
    shown: 'main',
    onMerge: 'mean',
    importNames: ['GRUNDYTA', 'GY'],
  },
  meanDiameterCm: {
    ...field.figure({ min: 0, max: 200, unit: 'cm', usualMax: 90 }),
    shown: 'main',
    onMerge: 'mean',
    importNames: ['DIAMETER', 'MEDELDIAMETER', 'DIAM', 'DGV'],
  },
  stemsPerHa: {
    ...field.figure({ min: 0, max: 200_000, decimals: 0, unit: 'perHa', usualMax: 50_000 }),
    shown: 'detail',
    onMerge: 'mean',
    importNames: ['STAMANTAL', 'STAMMAR', 'STAM_HA'],
  },
  growthM3ha: {
    ...field.figure({ min: 0, max: 100, unit: 'm3PerHaYear', usualMax: 25 }),
    shown: 'detail',
    onMerge: 'mean',
    importNames: ['TILLVÄXT', 'TILLV_HA', 'growth'],
  },
  /** The year that the figures describe. */
  inventoryYear: {
    ...field.figure(YEAR_RANGE),
    shown: 'detail',
    // The mean age belongs to the mean year, so a merged stand is brought forward rightly.
    onMerge: 'mean',
    importNames: ['INVÅR', 'INVENTERINGSÅR'],
  },
  cuttingClass: {
    ...field.optional(field.choice(CUTTING_CLASSES, null)),
    shown: 'detail',
    onMerge: 'first',
    importNames: ['HKL', 'HUGGNINGSKLASS', 'HUGGKLASS'],
  },
  goalClass: {
    ...field.optional(field.choice(GOAL_CLASSES, null)),
    shown: 'detail',
    onMerge: 'first',
    importNames: ['MÅLKLASS', 'MÅLKL'],
  },
  parcel: {
    ...field.optional(field.text(labelSchema)),
    shown: 'detail',
    onMerge: 'first',
    importNames: ['SKIFTE', 'SKIFTESNR'],
  },
  terrain: {
    ...field.optional(field.text(labelSchema)),
    shown: 'detail',
    onMerge: 'first',
    importNames: ['TERRÄNG', 'GYL'],
  },
  /** Figures that could not be brought forward, with their year; see `earlier-figures.ts`. */
  earlierFigures: {
    ...field.optional(field.text(textSchema)),
    shown: 'detail',
    onMerge: 'unchanged',
    importNames: [],
  },
  speciesMix: { ...field.optional(speciesMix), shown: 'own', onMerge: 'mix', importNames: [] },
  status: {
    ...status,
    schema: status.schema.optional(),
    shown: 'own',
    onMerge: 'review',
    importNames: [],
  },
} as const satisfies Record<string, StandFieldSpec>;

export const standFieldsSchema = buildSchema(STAND_FIELDS);
export type StandFields = z.infer<typeof standFieldsSchema>;
export type Stand = StandFields & RecordMeta & { areaHa: number; status: StandStatus };

/** The names of the stand's fields whose entries fit `Entry`. */
export type StandFieldWith<Entry> = {
  [Name in keyof StandFields]-?: (typeof STAND_FIELDS)[Name] extends Entry ? Name : never;
}[keyof StandFields];

export const STAND_FIELD_NAMES = Object.keys(STAND_FIELDS) as (keyof StandFields)[];

export type StandFigure = StandFieldWith<{ shown: 'main' | 'detail' }>;

/** What describes the forest: the sheet's tiles, the form's inputs and the CSV's columns. */
export const STAND_FIGURES = STAND_FIELD_NAMES.filter(
  (name): name is StandFigure => STAND_FIELDS[name].shown !== 'own',
);

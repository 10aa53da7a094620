import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import type { CarriedOut } from '@/domain/commands/carry-out';
import {
  findVolumeBefore,
  growUntilWork,
  mayIncludeWork,
  suggestFigures,
  type Work,
} from '@/domain/rules/figures-after-work';
import { roundCleanly } from '@/domain/rules/round-cleanly';
import { measureSteps, removesWood, USUAL_REMOVAL_PCT } from '@/domain/rules/treatment-steps';
import { completedTreatmentFieldsSchema } from '@/domain/schema/completed-treatment';
import { field, type NumberSpec } from '@/domain/schema/field-spec';
import { speciesSchema } from '@/domain/schema/species';
import type { Stand } from '@/domain/schema/stand';
import { treatmentFieldsSchema, YEAR_RANGE, type Treatment } from '@/domain/schema/treatment';

import { formValuesOf, readChanges, standFormSchema } from './stand-form';

/** The ground that the work was done on: a stand, or the part that becomes one. */
export interface Ground {
  readonly stand: Stand;
  readonly productiveHa: number;
}

// prettier-ignore
export const FIGURES_AFTER = [
  'volumeM3ha', 'basalAreaM2', 'stemsPerHa', 'ageYears', 'meanHeightM', 'meanDiameterCm', 'growthM3ha', 'inventoryYear',
] as const;
const STAND_VALUES = [...FIGURES_AFTER, 'cuttingClass', 'earlierFigures', 'percents'] as const;

/** Work cannot have been done in a year that has not come. */
export const buildPastYearSpec = (thisYear: number): NumberSpec & { schema: z.ZodNumber } =>
  field.number({ ...YEAR_RANGE, max: thisYear });

const fieldsSchema = z.object({
  ...pick(standFormSchema.shape, STAND_VALUES),
  ...pick(completedTreatmentFieldsSchema.shape, 'category', 'year', 'removedM3', 'comment'),
  ...pick(treatmentFieldsSchema.shape, 'areaSharePct', 'removalPct'),
  species: z.array(speciesSchema),
  isMeasuredAfter: z.boolean().nullable(),
});
export type WorkFormValues = z.infer<typeof fieldsSchema>;

export function buildWorkSchema(
  { stand }: Ground,
  thisYear: number,
): z.ZodType<WorkFormValues, FieldValues> {
  const checked = fieldsSchema
    .extend({ year: buildPastYearSpec(thisYear).schema })
    .refine((work) => !mayIncludeWork(stand, work) || work.isMeasuredAfter !== null, {
      path: ['isMeasuredAfter'],
    })
    .refine((work) => !needsSpecies(stand, work) || work.species.length > 0, { path: ['species'] });
  // What the category hides must neither be saved nor stop the save.
  return z
    .looseObject({})
    .transform((values): unknown =>
      removesWood(values.category as Work['category'])
        ? values
        : { ...values, removalPct: null, removedM3: null },
    )
    .pipe(checked as z.ZodType<WorkFormValues>);
}

const isCountedAlready = (stand: Stand, values: FieldValues): boolean =>
  mayIncludeWork(stand, values as Work) && values.isMeasuredAfter === true;

export function needsSpecies(stand: Stand, values: FieldValues): boolean {
  return values.category === 'planting' && !isCountedAlready(stand, values);
}

const workSchema = fieldsSchema.pick({
  category: true,
  year: true,
  areaSharePct: true,
  removalPct: true,
  species: true,
});

/** The wood and the stand's figures that follow from the work, which may be half typed. */
export function suggestValues({ stand, productiveHa }: Ground, values: FieldValues): FieldValues {
  const work = isCountedAlready(stand, values) ? undefined : workSchema.safeParse(values).data;
  const grown = work ? growUntilWork(stand, productiveHa, work) : stand;
  const figures = omitBy(work && suggestFigures(grown, work), (value) => value === undefined);
  const cut = { volumeM3ha: (work && findVolumeBefore(grown, work)) ?? grown.volumeM3ha };
  const wood = work && measureSteps({ ...work, season: 'any' }, cut, productiveHa)[0].removedM3;
  return {
    ...pick(formValuesOf({ ...grown, ...figures }), STAND_VALUES),
    removedM3: typeof wood === 'number' ? roundCleanly(wood, 0) : null,
  };
}

export function initialWorkValues(
  ground: Ground,
  thisYear: number,
  treatment: Treatment | undefined,
  typed: FieldValues = {},
): FieldValues {
  const values = {
    category: treatment?.category ?? null,
    year: thisYear,
    areaSharePct: treatment?.areaSharePct ?? 100,
    removalPct:
      treatment?.removalPct ?? (treatment && USUAL_REMOVAL_PCT[treatment.category]) ?? null,
    species: [],
    isMeasuredAfter: null,
    comment: treatment?.comment ?? null,
    ...typed,
  };
  return { ...values, ...suggestValues(ground, values) };
}

/** What still holds when the planner goes on to draw the part. */
export function pickForPart(values: FieldValues): FieldValues {
  const kept = ['category', 'year', 'removalPct', 'species', 'isMeasuredAfter', 'comment'];
  return { ...pick(values, kept), areaSharePct: 100 };
}

export function readWorkForm(
  { stand, productiveHa }: Ground,
  values: WorkFormValues,
): Pick<CarriedOut, 'work' | 'figures'> {
  return {
    work: {
      ...pick(values, 'category', 'year', 'removedM3', 'comment'),
      areaHa: roundCleanly((productiveHa * values.areaSharePct) / 100, 2),
    },
    figures: readChanges(formValuesOf(stand), pick(values, STAND_VALUES)),
  };
}

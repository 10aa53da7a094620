import { randomUUID } from 'node:crypto';

import pick from 'lodash/pick';
import { z } from 'zod';

import { upsert } from '@/domain/commands/command';
import { areaHa } from '@/domain/geometry/area';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { applyEdits, type Edit } from '@/domain/records/apply-edits';
import { PlanRecords } from '@/domain/records/plan-records';
import { speciesMixOf } from '@/domain/rules/species-mix';
import { describeViolation } from '@/domain/rules/violation';
import type { Entry } from '@/domain/schema/entities';
import { describeIssues } from '@/domain/schema/payload';
import { SPECIES, speciesSchema } from '@/domain/schema/species';
import { standFieldsSchema } from '@/domain/schema/stand';
import { UserError } from '@/server/user-error';

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()),
  geometry: z.unknown(),
});
const collectionSchema = z.object({ features: z.array(featureSchema).min(1) });
const percentagesSchema = z.partialRecord(
  speciesSchema,
  z
    .number()
    .int()
    .min(0)
    .max(100)
    .nullable()
    .transform((percent) => percent ?? 0),
);

function editsOf(
  { properties, geometry }: z.infer<typeof featureSchema>,
  planId: string,
): Edit[] | string {
  const percentages = percentagesSchema.safeParse(pick(properties, SPECIES));
  if (!percentages.success) return describeIssues(percentages.error);
  const fields = standFieldsSchema.safeParse({
    speciesMix: speciesMixOf(percentages.data),
    status: 'unvisited',
    ...properties,
    number: properties.number?.toString(),
    planId,
    geometry,
  });
  if (!fields.success) return describeIssues(fields.error);

  const standId = randomUUID();
  const fault = findOutlineFault(fields.data.geometry);
  if (fault) return describeViolation({ rule: 'outline', entityId: standId, ...fault });
  return [
    upsert('stand', standId, fields.data),
    upsert('landUseArea', randomUUID(), {
      standId,
      class: 'productiveForest',
      areaHa: areaHa(fields.data.geometry),
    }),
  ];
}

/** The records of a new plan, from a GeoJSON file of stands. */
export function importGeoJson(text: string, planId: string): Entry[] {
  const collection = collectionSchema.safeParse(JSON.parse(text));
  if (!collection.success)
    throw new UserError(`Not a GeoJSON collection of stands: ${describeIssues(collection.error)}`);
  const outcomes = collection.data.features.map((feature) => editsOf(feature, planId));
  const problems = outcomes.flatMap((outcome, index) =>
    typeof outcome === 'string' ? `Feature ${index + 1}: ${outcome}` : [],
  );
  if (problems.length > 0) throw new UserError(['Nothing was imported.', ...problems].join('\n'));
  return applyEdits(
    new PlanRecords(planId),
    (outcomes as Edit[][]).flat(),
    new Date().toISOString(),
  ).ownEntries();
}

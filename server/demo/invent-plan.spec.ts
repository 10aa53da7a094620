import { PlanRecords } from '@/domain/records/plan-records';
import { hasOldFigures } from '@/domain/rules/figures-this-year';
import { findViolation } from '@/domain/rules/find-violation';
import { ENTITIES } from '@/domain/schema/entities';

import { DEMO_ESTATES, inventPlan } from './invent-plan';

it.each(DEMO_ESTATES)('$name keeps every schema and rule, and is the same each time', (estate) => {
  const today = new Date();
  const plan = inventPlan(estate, today);
  const empty = new PlanRecords(plan.id);
  const records = empty.layer();
  records.putAll(plan.entries);

  expect(records.all('stand')).toHaveLength(estate.standCount);
  expect(findViolation(empty, records)).toBeUndefined();
  for (const { entity, record } of plan.entries)
    expect(ENTITIES[entity].fields.safeParse(record).error).toBeUndefined();
  expect(records.all('treatment').some(({ followUps }) => followUps.length > 0)).toBe(true);
  expect(records.all('completedTreatment').length).toBeGreaterThan(0);
  expect(records.all('stand').some((stand) => hasOldFigures(stand, today.getFullYear()))).toBe(
    true,
  );
  expect(inventPlan(estate, today)).toEqual(plan);
});

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import {
  listSteps,
  type Chain,
  type MeasuredStep,
  type Step,
} from '@/domain/rules/treatment-steps';
import type { CompletedTreatment } from '@/domain/schema/completed-treatment';
import type { Treatment } from '@/domain/schema/treatment';

import type { Format } from './create-format';

const joinFacts = (facts: unknown[]): string => facts.filter(Boolean).join(' · ');

/** "Planting 2031", or "Planting +2 years" after a treatment with no year. */
export function nameStep({ category, year, yearsAfter }: Step, texts: Texts): string {
  const time = year ?? (yearsAfter > 0 ? texts.treatments.yearsLater(yearsAfter) : '');
  return `${nameOf(texts.terms.categories, category)} ${time}`.trim();
}

/** "Final felling 2029 → Planting 2031" */
export function nameChain(chain: Chain, texts: Texts): string {
  return listSteps(chain)
    .map((step) => nameStep(step, texts))
    .join(' → ');
}

/** The treatments' steps of some categories, one line each. */
export function nameSteps(
  treatments: readonly Chain[],
  isWanted: (category: Step['category']) => boolean,
  texts: Texts,
): string[] {
  const steps = treatments.flatMap(listSteps).filter(({ category }) => isWanted(category));
  return steps.map((step) => nameStep(step, texts));
}

export function describeWood(removedM3: number, { terms }: Texts, format: Format): string {
  return `${format.count(removedM3)}\u00a0${terms.units.m3}`;
}

/** "2.00 ha · Removal 30% · 120 m³" */
export function describeAmounts(step: MeasuredStep, texts: Texts, format: Format): string {
  const { areaHa, removalPct, removedM3 } = step;
  return joinFacts([
    format.area(areaHa * 10_000),
    removalPct && `${texts.terms.fields.removalPct} ${texts.common.percent(removalPct)}`,
    removedM3 !== null && describeWood(removedM3, texts, format),
  ]);
}

/** "Planting 2031 · Spring · 2.74 ha" */
export function describeStep(step: MeasuredStep, texts: Texts, format: Format): string {
  return joinFacts([
    nameStep(step, texts),
    step.season !== 'any' && nameOf(texts.terms.seasons, step.season),
    describeAmounts(step, texts, format),
  ]);
}

/** "2.00 ha · 120 m³" */
export function describeWork(
  { areaHa, removedM3 }: Pick<CompletedTreatment, 'areaHa' | 'removedM3'>,
  texts: Texts,
  format: Format,
): string {
  return joinFacts([
    format.area(areaHa * 10_000),
    typeof removedM3 === 'number' && describeWood(removedM3, texts, format),
  ]);
}

/** Enough to tell two treatments of a stand apart: "Thinning 2029". */
export function nameTreatment({ category, plannedYear }: Treatment, { terms }: Texts): string {
  return `${nameOf(terms.categories, category)} ${plannedYear ?? ''}`.trim();
}

/** "Frozen ground · Priority 1 · 60%" */
export function describeTreatment(treatment: Treatment, { terms, common }: Texts): string {
  return [
    nameOf(terms.seasons, treatment.season),
    `${terms.fields.priority} ${treatment.priority}`,
    common.percent(treatment.areaSharePct),
  ].join(' · ');
}

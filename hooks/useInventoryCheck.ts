import pick from 'lodash/pick';

import { withEarlierFigures } from '@/domain/rules/earlier-figures';
import {
  DATED_FIGURES,
  FORECAST_FIGURES,
  forecastFigures,
  hasFigures,
  hasOldFigures,
} from '@/domain/rules/figures-this-year';
import { STAND_FIELDS, type Stand } from '@/domain/schema/stand';
import type { StandFormValues } from '@/domain/schema/stand-form';
import { choose } from '@/store/QuestionStore';
import { describeFigure, describeValue, nameField } from '@/utils/describe-field';

import { useProductiveHa } from './useProductiveHa';
import { useFormat, useTexts } from './useTexts';

type Check = (
  values: StandFormValues,
  changed: Partial<StandFormValues>,
) => Promise<StandFormValues | undefined>;

/**
 * A fresh measurement under an old inventory year would later get those years' growth on top. So
 * the planner is asked which year it is from. A stand's first figures are from this year, or
 * they could never be brought forward. Answers the values to save, if any.
 */
export function useInventoryCheck(stand: Stand): Check {
  const texts = useTexts();
  const { work, forms } = texts;
  const format = useFormat();
  const productiveHa = useProductiveHa(stand);

  return async (values, changed) => {
    const thisYear = new Date().getFullYear();
    const typed = DATED_FIGURES.filter((name) => name in changed && values[name] !== null);
    if (typed.length === 0 || 'inventoryYear' in changed) return values;
    if (!hasFigures(stand)) return { ...values, inventoryYear: values.inventoryYear ?? thisYear };
    const oldYear = hasOldFigures(stand, thisYear) && stand.inventoryYear;
    if (!oldYear) return values;

    const old = { ...stand, growthM3ha: values.growthM3ha };
    const { figures } = forecastFigures(old, productiveHa, thisYear, pick(changed, 'meanHeightM'));
    const others = FORECAST_FIGURES.filter(
      (name) => !(name in changed) && values[name] !== null && figures[name] !== values[name],
    );
    const lacking = others.filter((name) => figures[name] === undefined);
    const describe = (name: (typeof others)[number]): string =>
      `${nameField(name, texts)} ${describeValue(STAND_FIELDS[name], stand[name], texts, format)} → ${describeFigure(name, figures[name], texts, format)}`;
    const ofThisYear = {
      value: {
        ...values,
        ...withEarlierFigures(stand, pick(figures, others)),
        inventoryYear: thisYear,
      },
      label: work.fromThisYear,
      detail: others.map(describe).join(' · ') || undefined,
    };
    const lackingNames = lacking.map((name) => nameField(name, texts).toLowerCase()).join(', ');
    return choose<StandFormValues | undefined>(
      {
        title: work.whichYearTitle,
        message: lackingNames
          ? work.cannotFollow(oldYear, lackingNames)
          : work.othersFollow(oldYear),
      },
      [
        ...(lackingNames ? [] : [ofThisYear]),
        { value: values, label: work.fromYear(oldYear), tone: 'grey' },
        { value: undefined, label: forms.keepEditing, tone: 'grey' },
      ],
    );
  };
}

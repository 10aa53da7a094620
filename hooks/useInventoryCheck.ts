import type { StandFormValues } from '@/domain/forms/stand-form';
import { dateTypedFigures, type ForecastFigure } from '@/domain/rules/typed-figures';
import { STAND_FIELDS, type Stand } from '@/domain/schema/stand';
import { choose } from '@/store/QuestionStore';
import { describeFigure, describeValue, nameField } from '@/utils/describe-field';

import { useProductiveHa } from './useProductiveHa';
import { useFormat, useTexts } from './useTexts';

type Check = (
  values: StandFormValues,
  changed: Partial<StandFormValues>,
) => Promise<StandFormValues | undefined>;

/** Asks which year a figure that is typed among old ones is from. Answers the values to save, if any. */
export function useInventoryCheck(stand: Stand): Check {
  const texts = useTexts();
  const { work, forms } = texts;
  const format = useFormat();
  const productiveHa = useProductiveHa(stand);

  return async (values, changed) => {
    const dating = dateTypedFigures(stand, productiveHa, new Date().getFullYear(), {
      values,
      changed,
    });
    if (dating.type === 'dated') return dating.values;

    const { oldYear, following, lacking } = dating;
    const describe = (name: ForecastFigure): string =>
      `${nameField(name, texts)} ${describeValue(STAND_FIELDS[name], stand[name], texts, format)} → ${describeFigure(name, dating.ofThisYear[name], texts, format)}`;
    const ofThisYear = {
      value: dating.ofThisYear,
      label: work.fromThisYear,
      detail: following.map(describe).join(' · ') || undefined,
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

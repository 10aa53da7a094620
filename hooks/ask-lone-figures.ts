import type { Texts } from '@/constants/translations/catalogue';
import type { LoneFigure, LoneFigureAnswer } from '@/domain/rules/merged-values';
import { choose } from '@/store/QuestionStore';
import type { Format } from '@/utils/create-format';
import { describeFigure, nameField } from '@/utils/describe-field';

/** Asks what a merge does with figures that only one stand has. Undefined cancels the merge. */
export function askLoneFigures(
  figures: readonly LoneFigure[],
  texts: Texts,
  format: Format,
): Promise<LoneFigureAnswer | undefined> {
  const { lone } = texts.stands;
  const items = figures.map(({ name, stand }) =>
    lone.item(
      `${nameField(name, texts)}: ${describeFigure(name, stand[name], texts, format)}`,
      stand.number,
    ),
  );
  return choose<LoneFigureAnswer | undefined>({ title: lone.title, message: lone.message, items }, [
    { value: 'spread', label: lone.spread },
    { value: 'clear', label: lone.clear },
    { value: undefined, tone: 'grey' },
  ]);
}

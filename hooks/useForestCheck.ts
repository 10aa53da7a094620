import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';

import type { ForestLoss } from '@/domain/commands/edit-stand';
import type { LandUseRow } from '@/domain/forms/land-use-form';
import { clearForestFigures, hasForestWork, needsForest } from '@/domain/rules/forest-figures';
import { measureProductiveHa } from '@/domain/rules/productive-area';
import type { Stand } from '@/domain/schema/stand';
import { choose } from '@/store/QuestionStore';
import { nameSteps } from '@/utils/describe-treatment';

import { useProductiveHa } from './useProductiveHa';
import { useChildren } from './useRecords';
import { useTexts } from './useTexts';

type Check = (rows: readonly LandUseRow[]) => Promise<ForestLoss | undefined>;

/**
 * A stand that becomes mire or rock would be printed with its forest's figures and treatments.
 * Answers what is to go with its new land use, or undefined to keep editing.
 */
export function useForestCheck(stand: Stand): Check {
  const texts = useTexts();
  const wasForest = useProductiveHa(stand) > 0;
  const treatments = useChildren('treatment', stand.id).filter(hasForestWork);

  return async (rows) => {
    const isForest = measureProductiveHa(stand, rows) > 0;
    const figures = clearForestFigures(stand);
    const items = compact([
      !isEmpty(figures) && texts.stands.noForestLeft.figures,
      ...nameSteps(treatments, needsForest, texts),
    ]);
    if (!wasForest || isForest || items.length === 0) return {};
    const { title, message, clear, keep } = texts.stands.noForestLeft;
    return choose<ForestLoss | undefined>({ title, message, items }, [
      { value: { figures, treatments }, label: clear },
      { value: {}, label: keep, tone: 'grey' },
      { value: undefined, label: texts.forms.keepEditing, tone: 'grey' },
    ]);
  };
}

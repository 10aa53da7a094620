import isEmpty from 'lodash/isEmpty';

import type { Figures } from '@/domain/rules/figures-after-work';
import { clearForestFigures } from '@/domain/rules/forest-figures';
import type { LandUseRow } from '@/domain/schema/land-use-form';
import type { Stand } from '@/domain/schema/stand';
import { choose } from '@/store/QuestionStore';

import { useProductiveHa } from './useProductiveHa';
import { useTexts } from './useTexts';

type Check = (rows: readonly LandUseRow[]) => Promise<Figures | undefined>;

/**
 * A mire cut out of a forest starts with that forest's figures, and would be printed with them.
 * Answers what to save in the stand with its new land use, or undefined to keep editing.
 */
export function useForestCheck(stand: Stand): Check {
  const { stands, forms } = useTexts();
  const wasForest = useProductiveHa(stand) > 0;

  return async (rows) => {
    const isForest =
      rows.length === 0 || rows.some((row) => row.class === 'productiveForest' && row.areaHa);
    const cleared = clearForestFigures(stand);
    if (!wasForest || isForest || isEmpty(cleared)) return {};
    const { title, message, clear, keep } = stands.noForestLeft;
    return choose<Figures | undefined>({ title, message }, [
      { value: cleared, label: clear },
      { value: {}, label: keep, tone: 'grey' },
      { value: undefined, label: forms.keepEditing, tone: 'grey' },
    ]);
  };
}

import { findUnusualFigures } from '@/domain/rules/unusual-figures';
import type { Payload } from '@/domain/schema/entities';
import { ask } from '@/store/QuestionStore';
import { describeFigure, nameField } from '@/utils/describe-field';

import { useFormat, useTexts } from './useTexts';

/** Answers whether changed values may be stored, after asking about any that no forest has. */
export function useFigureCheck(): (changed: Payload) => Promise<boolean> {
  const texts = useTexts();
  const format = useFormat();
  const { forms } = texts;
  return async (changed) => {
    const unusual = findUnusualFigures(changed);
    if (unusual.length === 0) return true;
    return ask({
      title: forms.unusualTitle,
      message: forms.unusualMessage,
      items: unusual.map(
        (name) =>
          `${nameField(name, texts)}: ${describeFigure(name, changed[name], texts, format)}`,
      ),
      confirmLabel: forms.saveAnyway,
      cancelLabel: forms.keepEditing,
    });
  };
}

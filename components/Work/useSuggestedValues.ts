import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Keeps fields in step with what the others suggest, until the planner types something else. */
export function useSuggestedValues(
  form: Pick<UseFormReturn, 'subscribe' | 'getValues' | 'setValue'>,
  suggest: (values: FieldValues) => FieldValues,
): void {
  useEffect(() => {
    let suggested = suggest(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const before = suggested;
        const next = (suggested = suggest(values));
        for (const [name, value] of Object.entries(next)) {
          if (!isEqual(value, before[name]) && isEqual(form.getValues(name), before[name]))
            form.setValue(name, value, { shouldValidate: true });
        }
      },
    });
  }, [form, suggest]);
}

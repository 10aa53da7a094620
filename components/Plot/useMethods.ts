import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { isUsed, METHODS, type Method, type PlotFormValues } from '@/domain/forms/plot-form';
import { useSettingsStore } from '@/store/SettingsStore';

export interface Methods {
  /** Those that have a card. */
  readonly shown: readonly Method[];
  /** Takes the place of an empty card, and joins one that holds a count. */
  start(method: Method): void;
}

function listUsed(values: unknown): Method[] {
  return METHODS.filter((method) => isUsed(values as PlotFormValues, method));
}

export function useMethods(
  {
    getValues,
    setValue,
    formState,
  }: Pick<UseFormReturn<FieldValues>, 'getValues' | 'setValue' | 'formState'>,
  carried: readonly Method[] = ['counts'],
): Methods {
  const settings = useSettingsStore();
  // These are a draft's values until "Start anew", which must bring back the first card too.
  const opened = formState.defaultValues as PlotFormValues;
  const first = listUsed(opened).length > 0 ? listUsed(opened) : carried;
  const [chosen, setChosen] = useState({ opened, shown: first });

  function start(method: Method): void {
    const used = listUsed(getValues());
    setChosen({ opened, shown: [...used, method] });
    // A relascope plot's wide circle would make a young stand look all but empty.
    const radii = first.includes('stems')
      ? { counts: settings.lastPlotRadiusM, stems: opened.radiusM }
      : { counts: opened.radiusM, stems: settings.lastStemRadiusM };
    const isUntouched = Object.values(radii).includes(getValues('radiusM'));
    if (isUntouched && !used.includes('stems'))
      setValue('radiusM', radii[method], { shouldValidate: true });
  }

  return { shown: chosen.opened === opened ? chosen.shown : first, start };
}

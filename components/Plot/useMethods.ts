import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useSettings } from '@/hooks/useSettings';

import { isUsed, METHODS, type Method, type PlotFormValues } from './plot-form';

export interface Methods {
  /** Those that have a card. */
  readonly shown: readonly Method[];
  /** Takes the place of an empty card, and joins one that holds a count. */
  start(method: Method): void;
}

export function useMethods(
  { getValues, setValue }: Pick<UseFormReturn<FieldValues>, 'getValues' | 'setValue'>,
  openedRadiusM: number,
  carried: readonly Method[] = ['counts'],
): Methods {
  const settings = useSettings();
  const listUsed = (): Method[] =>
    METHODS.filter((method) => isUsed(getValues() as PlotFormValues, method));
  const [first] = useState(() => (listUsed().length > 0 ? listUsed() : carried));
  const [shown, setShown] = useState(first);

  function start(method: Method): void {
    setShown([...listUsed(), method]);
    // A relascope plot's wide circle would make a young stand look all but empty.
    const radii = first.includes('stems')
      ? { counts: settings.lastPlotRadiusM, stems: openedRadiusM }
      : { counts: openedRadiusM, stems: settings.lastStemRadiusM };
    const isUntouched = Object.values(radii).includes(getValues('radiusM'));
    if (isUntouched && !listUsed().includes('stems'))
      setValue('radiusM', radii[method], { shouldValidate: true });
  }

  return { shown, start };
}

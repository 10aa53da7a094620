import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DateInputProps } from '@/types/date-input.types';

import { DateButton } from './DateButton';

/** Android's picker is a dialog. */
export function DateInput({
  label,
  text,
  startOnYear,
  onChange,
  ...dates
}: DateInputProps): ReactElement {
  const open = (): void =>
    DateTimePickerAndroid.open({
      ...dates,
      startOnYearSelection: startOnYear,
      onValueChange: (_, date) => onChange(date),
    });
  return <DateButton label={label} text={text} onPress={open} />;
}

import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';

import { useLanguage } from '@/hooks/useTexts';
import type { DateInputProps } from '@/types/date-input.types';

import { DateButton } from './DateButton';

/** The wheels unfold below the button; the compact picker is too small for a glove. */
export function DateInput(props: DateInputProps): ReactElement {
  const { label, text, value, minimumDate, maximumDate, onChange } = props;
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  return (
    <>
      <DateButton label={label} text={text} onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          display="spinner"
          themeVariant="light"
          locale={language}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_, date) => onChange(date)}
        />
      )}
    </>
  );
}

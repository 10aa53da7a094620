import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

import { Input } from '@/components/Input/Input';
import { Labelled } from '@/components/Input/Labelled';
import { SELECT_ON_FOCUS } from '@/components/Input/select-on-focus';
import { parseTypedNumber } from '@/domain/rules/typed-number';
import type { NumberRange } from '@/domain/schema/limits';
import { useFormat, useTexts } from '@/hooks/useTexts';

interface Props {
  readonly name: string;
  readonly label: string;
  readonly range: NumberRange;
  readonly unit?: string;
  /** For a field in a row that already shows its name. */
  readonly hideLabel?: boolean;
  /** Shows 3.40 rather than 3.4. */
  readonly fixedDecimals?: boolean;
  readonly autoFocus?: boolean;
  readonly onSubmit?: () => unknown;
  readonly style?: StyleProp<ViewStyle>;
  readonly inputStyle?: StyleProp<TextStyle>;
}

/** Text that is no number stays in the form as text: the schema refuses it, and the draft keeps it. */
function valueOf(text: string): number | string | null {
  const parsed = parseTypedNumber(text);
  return parsed === undefined ? text : parsed;
}

/** The one field for every typed number. Empty is stored as null. */
export function NumberField({
  name,
  label,
  range,
  unit,
  hideLabel,
  fixedDecimals,
  autoFocus,
  onSubmit,
  style,
  inputStyle,
}: Props): ReactElement {
  const { forms } = useTexts();
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  // What was typed is shown for as long as it means the form's value, so "12," is not cut to "12".
  const [typed, setTyped] = useState<string>();
  const decimals = fixedDecimals ? range.decimals : undefined;
  const formatted = typeof value === 'number' ? format.number(value, decimals) : (value ?? '');
  const text = typed !== undefined && valueOf(typed) === value ? typed : formatted;

  const bounds = [format.number(range.min), format.number(range.max)] as const;
  const allowed =
    range.decimals === 0
      ? forms.wholeNumber(...bounds)
      : forms.number(...bounds) + (range.decimals ? forms.decimals(range.decimals) : '');
  const fullLabel = unit ? `${label} (${unit})` : label;

  return (
    <Labelled label={hideLabel ? undefined : fullLabel} error={error && allowed} style={style}>
      <Input
        ref={ref}
        aria-label={fullLabel}
        inputMode={range.decimals === 0 ? 'numeric' : 'decimal'}
        {...SELECT_ON_FOCUS}
        autoFocus={autoFocus}
        invalid={!!error}
        value={text}
        onChangeText={(next) => {
          setTyped(next);
          onChange(valueOf(next));
        }}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
        style={inputStyle}
      />
    </Labelled>
  );
}

import round from 'lodash/round';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

import { Input } from '@/components/Input/Input';
import { Labelled } from '@/components/Input/Labelled';
import { SELECT_ON_FOCUS } from '@/components/Input/select-on-focus';
import { isAmbiguousNumber, parseTypedNumber } from '@/domain/rules/typed-number';
import type { NumberSpec } from '@/domain/schema/field-spec';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { addUnit } from '@/utils/describe-field';

interface Props {
  readonly name: string;
  readonly label: string;
  readonly spec: NumberSpec;
  /** For a field in a row that already shows its name. */
  readonly hideLabel?: boolean;
  /** Shows 3.40 rather than 3.4. */
  readonly fixedDecimals?: boolean;
  readonly autoFocus?: boolean;
  readonly onSubmit?: () => unknown;
  readonly style?: StyleProp<ViewStyle>;
  readonly inputStyle?: StyleProp<TextStyle>;
}

/** What is not clearly a number stays as text: the schema refuses it, and the draft keeps it. */
function readText(text: string, spec: NumberSpec): number | string | null {
  const parsed = parseTypedNumber(text);
  return parsed === undefined || isAmbiguousNumber(text, spec) ? text : parsed;
}

/** The one field for every typed number. Empty is stored as null. */
export function NumberField({
  name,
  label,
  spec,
  hideLabel,
  fixedDecimals,
  autoFocus,
  onSubmit,
  style,
  inputStyle,
}: Props): ReactElement {
  const texts = useTexts();
  const { forms } = texts;
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  // What was typed is shown for as long as it means the form's value, so "12," is not cut to "12".
  const [typed, setTyped] = useState<string>();
  const decimals = fixedDecimals ? spec.decimals : undefined;
  const formatted = typeof value === 'number' ? format.number(value, decimals) : (value ?? '');
  const text = typed !== undefined && readText(typed, spec) === value ? typed : formatted;

  const bounds = [format.number(spec.min), format.number(spec.max)] as const;
  const allowed =
    spec.decimals === 0
      ? forms.wholeNumber(...bounds)
      : forms.number(...bounds) + (spec.decimals ? forms.decimals(spec.decimals) : '');
  const problem = isAmbiguousNumber(text, spec)
    ? forms.ambiguous(
        text.replace(/\D/g, ''),
        format.number(round(parseTypedNumber(text) ?? 0, spec.decimals ?? 2)),
      )
    : allowed;
  const fullLabel = addUnit(label, spec, texts);

  return (
    <Labelled label={hideLabel ? undefined : fullLabel} error={error && problem} style={style}>
      <Input
        ref={ref}
        aria-label={fullLabel}
        inputMode={spec.decimals === 0 ? 'numeric' : 'decimal'}
        {...SELECT_ON_FOCUS}
        autoFocus={autoFocus}
        invalid={!!error}
        value={text}
        onChangeText={(next) => {
          setTyped(next);
          onChange(readText(next, spec));
        }}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
        style={inputStyle}
      />
    </Labelled>
  );
}

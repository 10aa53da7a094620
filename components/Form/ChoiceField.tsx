import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chips, type Choice } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { useOfferedValues } from '@/hooks/useOfferedValues';
import { useTexts } from '@/hooks/useTexts';

interface Props<Value> {
  readonly name: string;
  readonly label: string;
  readonly choices: readonly Choice<Value>[];
  /** A second tap on the chosen chip clears it. */
  readonly optional?: boolean;
}

export function ChoiceField<Value>({ name, label, choices, optional }: Props<Value>): ReactElement {
  const { forms } = useTexts();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });
  const offered = useOfferedValues(
    choices.map((choice) => choice.value),
    value,
  ).map((each, index) => choices[index] ?? { value: each, label: String(each) });
  return (
    <Labelled label={label} error={error && forms.required}>
      <Chips
        label={label}
        choices={offered}
        selected={[value]}
        onPress={(next) => onChange(optional && next === value ? null : next)}
      />
    </Labelled>
  );
}

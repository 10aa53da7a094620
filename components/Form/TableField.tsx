import type { ReactElement } from 'react';

import { findFieldSpec, type TypedField } from '@/domain/schema/field-tables';
import { useTexts } from '@/hooks/useTexts';
import { nameValue } from '@/utils/describe-field';

import { ChoiceField } from './ChoiceField';
import { NumberField } from './NumberField';
import { TextField } from './TextField';

interface Props {
  readonly name: TypedField;
  readonly placeholder?: string;
  readonly autoFocus?: boolean;
  readonly onSubmit?: () => unknown;
}

const CODE_INPUT = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;

/** The input that a field's entry in its table calls for. */
export function TableField({ name, placeholder, autoFocus, onSubmit }: Props): ReactElement {
  const texts = useTexts();
  const spec = findFieldSpec(name);
  const label = texts.terms.fields[name];
  switch (spec.kind) {
    case 'number':
      return <NumberField {...{ name, label, spec, autoFocus, onSubmit }} />;
    case 'text':
      return (
        <TextField
          {...{ name, label, placeholder, autoFocus }}
          {...(spec.isCode && CODE_INPUT)}
          onSubmitEditing={onSubmit}
        />
      );
    case 'choice':
      return (
        <ChoiceField
          name={name}
          label={label}
          optional={spec.schema.safeParse(null).success}
          choices={spec.values.map((value) => ({ value, label: nameValue(spec, value, texts) }))}
        />
      );
  }
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { Input, type InputProps } from '@/components/Input/Input';
import { Labelled } from '@/components/Input/Labelled';
import { useTexts } from '@/hooks/useTexts';

interface Props extends Omit<InputProps, 'style'> {
  readonly name: string;
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** Empty text is stored as null. */
export function TextField({ name, label, style, ...rest }: Props): ReactElement {
  const { forms } = useTexts();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  return (
    <Labelled
      label={label}
      error={error && (error.type === 'too_big' ? forms.tooLong : forms.required)}
      style={style}
    >
      <Input
        {...rest}
        ref={ref}
        aria-label={label}
        invalid={!!error}
        value={value ?? ''}
        onChangeText={(text) => onChange(text || null)}
        onBlur={onBlur}
      />
    </Labelled>
  );
}

import dayjs from 'dayjs';
import type { CSSProperties, ReactElement } from 'react';

import { colors, fonts, radii, sizes } from '@/constants/theme';
import type { DateInputProps } from '@/types/date-input.types';

const dayOf = (date?: Date): string | undefined => date && dayjs(date).format('YYYY-MM-DD');

/** The browser's own picker. It keeps a half-typed date to itself, and drops it when left. */
export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, minimumDate, maximumDate, onChange } = props;
  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={dayOf(value)}
      min={dayOf(minimumDate)}
      max={dayOf(maximumDate)}
      onChange={({ target }) => target.validity.valid && onChange(dayjs(target.value).toDate())}
      onBlur={({ target }) => (target.value = dayOf(value) ?? '')}
      style={style}
    />
  );
}

const style: CSSProperties = {
  boxSizing: 'border-box',
  height: sizes.target,
  padding: '0 12px',
  border: `1px solid ${colors.border}`,
  borderRadius: radii.input,
  backgroundColor: colors.field,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
};

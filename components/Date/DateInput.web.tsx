import dayjs from 'dayjs';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';
import type { DateInputProps } from '@/types/date-input.types';

const dayOf = (date?: Date): string | undefined => date && dayjs(date).format('YYYY-MM-DD');

/**
 * The browser's own picker. Its field follows the browser's language rather than the app's, so the
 * app's wording covers it, except while a date is typed. A half-typed date is dropped when left.
 */
export function DateInput(props: DateInputProps): ReactElement {
  const { label, text, value, minimumDate, maximumDate, onChange } = props;
  const [typing, setTyping] = useState(false);
  return (
    <View>
      <input
        type="date"
        required
        aria-label={label}
        defaultValue={dayOf(value)}
        min={dayOf(minimumDate)}
        max={dayOf(maximumDate)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyDown={() => setTyping(true)}
        onChange={({ target }) => target.validity.valid && onChange(dayjs(target.value).toDate())}
        onBlur={({ target }) => {
          target.value = dayOf(value) ?? '';
          setTyping(false);
        }}
        style={inputStyle}
      />
      {!typing && (
        <View aria-hidden style={styles.cover}>
          <AppText>{text}</AppText>
          <Icon name="calendar-outline" />
        </View>
      )}
    </View>
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.target,
  padding: '0 12px',
  border: `1px solid ${colors.border}`,
  borderRadius: radii.input,
  backgroundColor: colors.field,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
};

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
    pointerEvents: 'none',
  },
});

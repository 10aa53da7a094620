import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { statusIcons } from '@/constants/icons';
import { colors, radii, statusColors } from '@/constants/theme';
import { setStandStatus } from '@/domain/commands/edit-stand';
import { STAND_STATUSES, type Stand } from '@/domain/schema/stand';
import { useConcerns } from '@/hooks/useConcerns';
import { useSave } from '@/hooks/useSave';
import { useTexts } from '@/hooks/useTexts';
import { describeConcernsBriefly } from '@/utils/describe-concerns';

/** With its name, a circle makes a target of full size. */
const CIRCLE = 34;

/** One tap saves, also when the stand needs attention. In large text a name takes two lines, so that the four stay in one row. */
export function StatusRow({ stand }: { readonly stand: Stand }): ReactElement {
  const texts = useTexts();
  const { terms } = texts;
  const concerns = useConcerns(stand);
  const save = useSave();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={terms.fields.status} style={styles.row}>
      {STAND_STATUSES.map((status) => {
        const checked = stand.status === status;
        const color = statusColors[status];
        const label = terms.statuses[status];
        const left = status === 'done' && describeConcernsBriefly(concerns, texts);
        const message = `${terms.standNamed(stand.number)}: ${label}${left ? `. ${left}` : ''}`;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={checked}
            aria-label={label}
            onPress={() => save(setStandStatus(stand.id, status), { message })}
            style={styles.choice}
          >
            <View
              style={[styles.circle, { borderColor: color }, checked && { backgroundColor: color }]}
            >
              <Icon name={statusIcons[status]} size={20} color={checked ? colors.onDark : color} />
            </View>
            <AppText
              variant={checked ? 'label' : 'secondary'}
              color={checked ? colors.text : undefined}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {fontScale > 1.1 ? label.replace(' ', '\n') : label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  choice: { flexGrow: 1, minWidth: '18%', maxWidth: '100%', alignItems: 'center', gap: 1 },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    borderRadius: radii.round,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { Labelled } from '@/components/Input/Labelled';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { treatmentIcons } from '@/constants/icons';
import { colors, radii, spacing, treatmentColors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { USUAL_REMOVAL_PCT } from '@/domain/rules/treatment-steps';
import { TREATMENT_CATEGORIES, type TreatmentCategory } from '@/domain/schema/treatment';
import { useOfferedValues } from '@/hooks/useOfferedValues';
import { useTexts } from '@/hooks/useTexts';

/** Two fit across a phone; larger text makes it one. */
const TILE_WIDTH = 145;

interface Props {
  /** What comes before the fields' names, for a step in a list. */
  readonly path?: string;
  readonly offered?: readonly TreatmentCategory[];
}

/** Equal tiles, so that a thumb finds each category in the same place in either language. */
export function CategoryField({ path = '', offered = TREATMENT_CATEGORIES }: Props): ReactElement {
  const { setValue } = useFormContext();
  const { terms, treatments } = useTexts();
  const { fontScale } = useWindowDimensions();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name: `${path}category` });
  const categories = useOfferedValues<TreatmentCategory>(offered, value);

  function choose(category: TreatmentCategory): void {
    if (category === value) return;
    setValue(`${path}removalPct`, USUAL_REMOVAL_PCT[category] ?? null, { shouldValidate: true });
    onChange(category);
  }

  return (
    <Labelled isTall label={terms.fields.category} error={error && treatments.chooseCategory}>
      <Inline role="radiogroup" aria-label={terms.fields.category}>
        {categories.map((category) => {
          const checked = category === value;
          const color = treatmentColors[category] ?? colors.mutedText;
          const name = nameOf(terms.categories, category);
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={checked}
              aria-label={name}
              onPress={() => choose(category)}
              style={[
                styles.tile,
                { flexBasis: TILE_WIDTH * fontScale },
                checked && { backgroundColor: color, borderColor: color },
              ]}
            >
              <Icon
                name={treatmentIcons[category] ?? 'help'}
                color={checked ? colors.onDark : color}
              />
              <AppText
                variant="label"
                color={checked ? colors.onDark : colors.text}
                style={styles.label}
              >
                {treatments.withBreaks(name)}
              </AppText>
            </Touchable>
          );
        })}
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    padding: spacing.tight,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.field,
  },
  label: { textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Touchable } from '@/components/Button/Touchable';
import { Labelled } from '@/components/Input/Labelled';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useCramped } from '@/hooks/useCramped';
import { useTexts } from '@/hooks/useTexts';

interface Props {
  readonly name: string;
  readonly label: string;
  readonly signs: readonly {
    readonly value: string;
    readonly label: string;
    readonly svg: string;
  }[];
}

/** A form field of labelled discs, drawn as they are on the map. */
export function SignPicker({ name, label, signs }: Props): ReactElement {
  const { forms } = useTexts();
  const cramped = useCramped();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <Labelled isTall label={label} error={error && forms.required}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {signs.map((sign) => (
          <Touchable
            key={sign.value}
            role="radio"
            aria-checked={sign.value === value}
            aria-label={sign.label}
            onPress={() => onChange(sign.value)}
            style={[
              styles.sign,
              cramped ? styles.listed : styles.tiled,
              sign.value === value && styles.chosen,
            ]}
          >
            <SvgXml xml={sign.svg} width={sizes.target} height={sizes.target} />
            <AppText
              variant="secondary"
              color={colors.text}
              style={cramped ? styles.beside : styles.below}
            >
              {sign.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  sign: {
    alignItems: 'center',
    paddingVertical: spacing.tight,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.banner,
  },
  tiled: { width: '33.33%', maxWidth: 132, gap: 2 },
  listed: { width: '100%', flexDirection: 'row', gap: spacing.tight, paddingLeft: 2 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  beside: { flex: 1 },
  below: { textAlign: 'center' },
});

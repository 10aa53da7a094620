import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { RoundButton } from '@/components/Button/RoundButton';
import { NumberField } from '@/components/Form/NumberField';
import { symbolSvg } from '@/constants/symbol-catalogue';
import { sizes, spacing } from '@/constants/theme';
import { PLAN_SYMBOL_FIELDS } from '@/domain/schema/plan-symbol';
import { useTexts } from '@/hooks/useTexts';

const STEP_DEG = 45;

/** Clockwise from north, with the chosen symbol shown turned. */
export function RotationField(): ReactElement {
  const { terms, points } = useTexts();
  const { setValue } = useFormContext();
  const [code, typed] = useWatch({ name: ['symbolCode', 'rotationDeg'] });
  const degrees = Number.isInteger(typed) ? typed : 0;
  const turn = (step: number): void =>
    setValue('rotationDeg', (degrees + step + 360) % 360, { shouldValidate: true });
  return (
    <View style={styles.row}>
      <NumberField
        name="rotationDeg"
        label={terms.fields.rotationDeg}
        spec={PLAN_SYMBOL_FIELDS.rotationDeg}
        style={styles.number}
      />
      <RoundButton
        look="grey"
        icon="arrow-undo-outline"
        label={points.turnLeft}
        onPress={() => turn(-STEP_DEG)}
      />
      <View style={{ transform: [{ rotate: `${degrees}deg` }] }}>
        <SvgXml xml={symbolSvg(code ?? '')} width={sizes.target} height={sizes.target} />
      </View>
      <RoundButton
        look="grey"
        icon="arrow-redo-outline"
        label={points.turnRight}
        onPress={() => turn(STEP_DEG)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.gap },
  number: { flexGrow: 1, flexBasis: 100 },
});

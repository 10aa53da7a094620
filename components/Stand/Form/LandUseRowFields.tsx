import union from 'lodash/union';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { RoundButton } from '@/components/Button/RoundButton';
import { Card } from '@/components/Card/Card';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { NumberField } from '@/components/Form/NumberField';
import { colors, spacing } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { LAND_USE_CLASSES, LAND_USE_FIELDS } from '@/domain/schema/land-use';
import { useFormat, useTexts } from '@/hooks/useTexts';

/** As a Swedish plan lists them, which also takes a row less on a phone. */
const LISTED_CLASSES = union(['productiveForest', 'mire', 'rock'] as const, LAND_USE_CLASSES);

interface Props {
  readonly index: number;
  readonly landUseClass: string;
  /** The area at which this row would make the rows add up, when they do not. */
  readonly fittingHa?: number;
  readonly onFit: (areaHa: number) => void;
  readonly onRemove: () => void;
}

export function LandUseRowFields({
  index,
  landUseClass,
  fittingHa,
  onFit,
  onRemove,
}: Props): ReactElement {
  const { terms, stands } = useTexts();
  const format = useFormat();
  const name = nameOf(terms.landUse, landUseClass);
  return (
    <Card role="group" aria-label={name}>
      <ChoiceField
        name={`rows.${index}.class`}
        label={terms.fields.class}
        choices={LISTED_CLASSES.map((value) => ({ value, label: terms.landUse[value] }))}
      />
      <View style={styles.line}>
        <NumberField
          name={`rows.${index}.areaHa`}
          label={name}
          fixedDecimals
          spec={LAND_USE_FIELDS.areaHa}
          style={styles.area}
        />
        <RoundButton
          look="grey"
          icon="trash-outline"
          color={colors.destructive}
          label={stands.removeLandUse(name)}
          onPress={onRemove}
        />
      </View>
      {fittingHa !== undefined && (
        <Button
          tone="tinted"
          label={stands.takeTheRest(format.hectares(fittingHa))}
          onPress={() => onFit(fittingHa)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.gap },
  area: { flex: 1 },
});

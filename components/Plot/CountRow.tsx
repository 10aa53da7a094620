import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { Touchable } from '@/components/Button/Touchable';
import { NumberField } from '@/components/Form/NumberField';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing, typeScale } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { METHOD_SPECS, type Method } from '@/domain/forms/plot-form';
import { countTree } from '@/domain/rules/relascope';
import type { Species } from '@/domain/schema/species';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { UNKNOWN } from '@/utils/create-format';
import { speciesColor } from '@/utils/describe-species';

import { SpeciesDot } from './SpeciesDot';

interface Props {
  readonly method: Method;
  readonly species: Species;
  /** Undefined when there is nothing to take a share of. */
  readonly percent: number | undefined;
  /** What one tree adds. */
  readonly step: number;
  readonly onRemove: () => unknown;
}

export function CountRow({ method, species, percent, step, onRemove }: Props): ReactElement {
  const { terms, plots, common } = useTexts();
  const { getValues, setValue, trigger } = useFormContext();
  const format = useFormat();
  const spec = METHOD_SPECS[method];
  const isStems = method === 'stems';
  const field = `${method}.${species}`;
  const shown = useWatch({ name: field });
  const name = nameOf(terms.species, species);

  // A bad value leaves the total at once, so its message cannot wait for the field to be left.
  useEffect(() => void trigger(field), [trigger, field, shown]);

  const counted = (value: number | string | null, trees: 1 | -1): number | undefined =>
    typeof value === 'string' ? undefined : countTree(value ?? 0, trees, step, spec);

  function count(trees: 1 | -1): void {
    // From the form itself: a quick second tap may come before the first is drawn.
    const next = counted(getValues(field), trees);
    if (next !== undefined) setValue(field, next);
  }

  return (
    <View role="group" aria-label={name}>
      <View style={styles.naming}>
        <SpeciesDot species={species} />
        <AppText variant="card" style={styles.name}>
          {name}
        </AppText>
        <RoundButton
          icon="close"
          color={colors.mutedText}
          label={plots.removeSpecies(name)}
          onPress={onRemove}
        />
        <AppText variant="section" style={styles.percent}>
          {percent === undefined ? UNKNOWN : common.percent(percent)}
        </AppText>
      </View>
      <View style={styles.counting}>
        <RoundButton
          icon="remove"
          label={isStems ? plots.stemDown(name) : plots.countDown(name)}
          disabled={counted(shown, -1) === undefined}
          onPress={() => count(-1)}
          style={[styles.button, styles.down]}
        />
        <NumberField
          hideLabel
          name={field}
          label={name}
          spec={spec}
          style={styles.field}
          inputStyle={styles.input}
        />
        <Touchable
          repeats
          aria-label={isStems ? plots.stemUp(name) : plots.countUp(name)}
          disabled={counted(shown, 1) === undefined}
          onPress={() => count(1)}
          style={[styles.button, styles.up, { backgroundColor: speciesColor(species) }]}
        >
          <AppText variant="figure" color={colors.onDark}>
            {`+${format.number(step)}`}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const HEIGHT = 64;

const styles = StyleSheet.create({
  naming: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -spacing.gap,
  },
  name: { flexShrink: 1, marginLeft: spacing.tight },
  percent: { marginLeft: 'auto' },
  counting: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  button: { height: HEIGHT, borderRadius: radii.button },
  down: { width: '20%', backgroundColor: colors.divider },
  up: { flexGrow: 1, flexBasis: '22%', alignItems: 'center', justifyContent: 'center' },
  field: { flexGrow: 1, flexBasis: HEIGHT },
  input: { ...typeScale.figure, minHeight: HEIGHT, textAlign: 'center' },
});

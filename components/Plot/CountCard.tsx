import difference from 'lodash/difference';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { spacing } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { METHOD_SPECS, METHODS, type Method } from '@/domain/forms/plot-form';
import { figuresOf } from '@/domain/plots/plot-figures';
import {
  basalAreaOf,
  hasBasalArea,
  hasStems,
  mixByStems,
  stemsPerHaOf,
  type Plot,
} from '@/domain/plots/read-plot';
import { SPECIES, type Species } from '@/domain/schema/species';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { ask } from '@/store/QuestionStore';
import { UNKNOWN } from '@/utils/create-format';
import { nameUnit } from '@/utils/describe-field';

import { CountRow } from './CountRow';
import { FactorChips } from './FactorChips';
import { RadiusChips } from './RadiusChips';
import { SpeciesBar } from './SpeciesBar';
import type { Methods } from './useMethods';

interface Props {
  readonly method: Method;
  readonly methods: Methods;
  readonly species: readonly Species[];
  readonly plot: Plot;
  /** Right under the rows. */
  readonly children?: ReactNode;
}

export function CountCard({ method, methods, species, plot, children }: Props): ReactElement {
  const texts = useTexts();
  const { terms, plots, common } = texts;
  const format = useFormat();
  const { getValues, setValue } = useFormContext();
  const [adding, setAdding] = useState(false);
  const isStems = method === 'stems';
  const mix = isStems ? mixByStems([plot]) : figuresOf(plot.basalAreas).speciesMix;
  const total = isStems
    ? hasStems(plot) && format.count(stemsPerHaOf(plot))
    : hasBasalArea(plot) && format.number(basalAreaOf(plot), 1);
  const absent = difference(SPECIES, species);
  const isOffering = adding || species.length === 0;

  function add(added: Species): void {
    setValue('species', [...species, added]);
    setAdding(false);
  }

  async function remove(removed: Species): Promise<void> {
    const counted = METHODS.flatMap((each) => {
      const value = getValues(`${each}.${removed}`);
      return value ? `${format.number(value)} ${nameUnit(METHOD_SPECS[each], texts)}` : [];
    });
    const question = {
      title: `${plots.removeSpecies(nameOf(terms.species, removed))}?`,
      message: plots.removeCounted(counted.join(', ')),
      confirmLabel: common.delete,
      destructive: true,
    };
    if (counted.length > 0 && !(await ask(question))) return;
    for (const each of METHODS) setValue(`${each}.${removed}`, null, { shouldValidate: true });
    setValue('species', without(species, removed));
  }

  const percentOf = (each: Species): number | undefined =>
    mix.length > 0 ? (mix.find((share) => share.species === each)?.percent ?? 0) : undefined;
  const totalLabel = isStems ? terms.fields.stemsPerHa : plots.total;

  return (
    <Card>
      {isStems ? <RadiusChips /> : <FactorChips />}
      <Inline role="group" aria-label={totalLabel} style={styles.total}>
        <AppText variant="label">{totalLabel}</AppText>
        <AppText variant="figure">
          {total || UNKNOWN}
          <AppText variant="secondary">
            {' '}
            {isStems ? terms.units.perHa : terms.units.m2PerHa}
          </AppText>
        </AppText>
        <AppText variant="section" style={styles.percent}>
          {mix.length > 0 ? common.percent(sumBy(mix, 'percent')) : UNKNOWN}
        </AppText>
      </Inline>
      <SpeciesBar mix={mix} hideLegend />
      {species.map((each) => (
        <CountRow
          key={each}
          method={method}
          species={each}
          percent={percentOf(each)}
          step={isStems ? 1 : (plot.relascopeFactor ?? 1)}
          onRemove={() => remove(each)}
        />
      ))}
      {children}
      <Inline>
        {isOffering &&
          absent.map((each) => (
            <Button
              key={each}
              tone="tinted"
              icon="add"
              label={terms.species[each]}
              onPress={() => add(each)}
            />
          ))}
        {!isOffering && absent.length > 0 && (
          <Button
            tone="tinted"
            label={plots.addSpecies}
            onPress={() => setAdding(true)}
            style={styles.action}
          />
        )}
        {difference(METHODS, methods.shown).map((other) => (
          <Button
            key={other}
            tone="grey"
            label={plots.switchTo[other]}
            onPress={() => methods.start(other)}
            style={styles.action}
          />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline', marginVertical: -spacing.tight },
  percent: { marginLeft: 'auto' },
  action: { flexGrow: 1 },
});

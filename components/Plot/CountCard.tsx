import difference from 'lodash/difference';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { nameOf } from '@/constants/translations/bilingual';
import { figuresOf } from '@/domain/rules/plot-figures';
import type { BasalArea } from '@/domain/schema/sample-plot';
import { SPECIES, type Species } from '@/domain/schema/species';
import { useSettings } from '@/hooks/useSettings';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { ask } from '@/store/QuestionStore';
import { UNKNOWN } from '@/utils/create-format';

import { CountRow } from './CountRow';
import { FactorChips } from './FactorChips';
import { SpeciesBar } from './SpeciesBar';

interface Props {
  readonly species: readonly Species[];
  readonly rows: readonly BasalArea[];
}

export function CountCard({ species, rows }: Props): ReactElement {
  const { terms, plots, common } = useTexts();
  const format = useFormat();
  const { setValue } = useFormContext();
  const factor = useSettings((settings) => settings.relascopeFactor);
  const [adding, setAdding] = useState(false);
  const { speciesMix, basalAreaM2 } = figuresOf(rows);
  const hasMix = speciesMix.length > 0;
  const absent = difference(SPECIES, species);

  function add(added: Species): void {
    setValue('species', [...species, added]);
    setAdding(false);
  }

  async function remove(removed: Species): Promise<void> {
    const counted = rows.find((row) => row.species === removed)?.basalAreaM2;
    const question = {
      title: `${plots.removeSpecies(nameOf(terms.species, removed))}?`,
      message: plots.removeCounted(format.number(counted)),
      confirmLabel: common.delete,
      destructive: true,
    };
    if (counted && !(await ask(question))) return;
    setValue(`counts.${removed}`, null, { shouldValidate: true });
    setValue('species', without(species, removed));
  }

  const percentOf = (each: Species): number | undefined =>
    hasMix ? (speciesMix.find((share) => share.species === each)?.percent ?? 0) : undefined;

  return (
    <Card>
      <Inline role="group" aria-label={plots.total} style={styles.total}>
        <AppText variant="label">{plots.total}</AppText>
        <AppText variant="figure">{format.number(basalAreaM2, 1)}</AppText>
        <AppText variant="secondary">{terms.units.m2PerHa}</AppText>
        <AppText variant="section" style={styles.percent}>
          {hasMix ? common.percent(sumBy(speciesMix, 'percent')) : UNKNOWN}
        </AppText>
      </Inline>
      <SpeciesBar mix={speciesMix} hideLegend />
      {species.map((each) => (
        <CountRow
          key={each}
          species={each}
          percent={percentOf(each)}
          factor={factor}
          onRemove={() => remove(each)}
        />
      ))}
      {adding || species.length === 0 ? (
        <Inline>
          {absent.map((each) => (
            <Button
              key={each}
              tone="tinted"
              icon="add"
              label={terms.species[each]}
              onPress={() => add(each)}
            />
          ))}
        </Inline>
      ) : (
        absent.length > 0 && (
          <Button
            tone="tinted"
            icon="add"
            label={plots.addSpecies}
            onPress={() => setAdding(true)}
          />
        )
      )}
      <FactorChips rows={rows} />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
  percent: { marginLeft: 'auto' },
});

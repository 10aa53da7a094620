import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChoiceField } from '@/components/Form/ChoiceField';
import { FieldGrid } from '@/components/Form/FieldGrid';
import { NumberField } from '@/components/Form/NumberField';
import { TableField } from '@/components/Form/TableField';
import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { buildPastYearSpec, needsSpecies, type Ground } from '@/domain/forms/work-form';
import {
  findVolumeBefore,
  growUntilWork,
  mayIncludeWork,
  type Work,
} from '@/domain/rules/figures-after-work';
import { removesWood } from '@/domain/rules/treatment-steps';
import { SPECIES } from '@/domain/schema/species';
import { useTexts } from '@/hooks/useTexts';

function PlantedSpeciesField(): ReactElement {
  const { terms, work } = useTexts();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name: 'species' });
  return (
    <Labelled label={work.planted} error={error && work.choosePlanted}>
      <Chips
        multiple
        label={work.planted}
        choices={SPECIES.map((species) => ({ value: species, label: terms.species[species] }))}
        selected={value}
        onPress={(species) => onChange(xor(value, [species]))}
      />
    </Labelled>
  );
}

interface Props extends Ground {
  readonly plannedYear?: number | null;
  /** For work that was never proposed, and whose ground is not drawn. */
  readonly asksShare: boolean;
}

/** When the work was done, and what it took or planted. */
export function WorkFields({ stand, productiveHa, plannedYear, asksShare }: Props): ReactElement {
  const { work } = useTexts();
  const { setValue } = useFormContext();
  const values = useWatch();
  const thisYear = new Date().getFullYear();
  const yearSpec = buildPastYearSpec(thisYear);
  const years = uniq([thisYear - 1, thisYear, Math.min(plannedYear ?? thisYear, thisYear)]);
  const isCut = removesWood(values.category);
  const inventoryYear = stand.inventoryYear ?? thisYear;
  const isGrown = growUntilWork(stand, productiveHa, values as Work) !== stand;
  const isGrownSince = findVolumeBefore(stand, values as Work) !== undefined;
  const isWoodOfOtherYear =
    isCut && (stand.inventoryYear ?? values.year) !== values.year && values.removedM3 !== null;
  return (
    <>
      <Inline style={styles.year}>
        <NumberField name="year" label={work.year} spec={yearSpec} style={styles.typedYear} />
        <Chips
          label={work.recentYears}
          choices={sortBy(years).map((year) => ({ value: year, label: String(year) }))}
          selected={[values.year]}
          onPress={(year) => setValue('year', year, { shouldValidate: true })}
        />
      </Inline>
      {asksShare && <TableField name="areaSharePct" />}
      {values.year >= yearSpec.min && mayIncludeWork(stand, values as Work) && (
        <ChoiceField
          name="isMeasuredAfter"
          label={work.measuredAfter(inventoryYear)}
          choices={[
            { value: true, label: work.keepFigures },
            { value: false, label: work.changeFigures },
          ]}
        />
      )}
      {isCut && (
        <FieldGrid>
          <TableField name="removalPct" />
          <TableField name="removedM3" />
        </FieldGrid>
      )}
      {isWoodOfOtherYear && (
        <AppText variant="secondary">
          {isGrownSince ? work.backWood : (isGrown ? work.grownWood : work.oldWood)(inventoryYear)}
        </AppText>
      )}
      {needsSpecies(stand, values) && <PlantedSpeciesField />}
    </>
  );
}

const styles = StyleSheet.create({
  year: { alignItems: 'flex-end' },
  typedYear: { flexGrow: 1, flexBasis: 100 },
});

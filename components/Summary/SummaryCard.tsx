import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { AppText } from '@/components/Text/AppText';
import { cuttingClassColors, goalClassColors } from '@/constants/class-colors';
import { colors, spacing, speciesColors, treatmentColors } from '@/constants/theme';
import { useTexts } from '@/hooks/useTexts';
import type { SummaryRow, SummaryTable } from '@/utils/word-summary';

import { BarLine } from './BarLine';
import { listStandsBehind } from './list-behind';
import { SummaryNotes } from './SummaryNotes';

/** The colours that the map and the sheet use. */
const PALETTES: Partial<Record<SummaryTable['id'], Readonly<Record<string, string>>>> = {
  species: speciesColors,
  cuttingClass: cuttingClassColors,
  goalClass: goalClassColors,
  work: treatmentColors,
  years: treatmentColors,
};

export function SummaryCard({ table }: { readonly table: SummaryTable }): ReactElement {
  const { summary } = useTexts();
  const { id, title, columns, rows, totals, notes } = table;
  const largest = Math.max(...rows.map(({ size }) => size));

  function drawRow(row: SummaryRow, parent?: SummaryRow): ReactElement {
    const { key, label, cells, size, standIds, steps, parts } = row;
    if (standIds.length === 0)
      return (
        <View key={key} style={styles.row}>
          <BarLine label={label} cells={cells} variant="secondary" />
        </View>
      );
    const color = key === null ? colors.border : (PALETTES[id]?.[key] ?? colors.accent);
    const figures = cells.map((cell, index) => `${cell} ${columns[index]}`).join(', ');
    return (
      <View key={key}>
        <Touchable
          aria-label={`${compact([parent?.label, label]).join(' ')}: ${figures}`}
          onPress={() =>
            listStandsBehind(steps ?? { group: { label: `${title}: ${label}`, standIds } })
          }
          style={[styles.row, parent && styles.part]}
        >
          <BarLine
            label={label}
            cells={cells}
            bar={size > 0 && !parts ? { share: size / largest, color } : undefined}
            variant={parts ? 'strong' : 'row'}
          />
        </Touchable>
        {parts?.map((part) => drawRow(part, row))}
      </View>
    );
  }

  return (
    <Card role="region" aria-label={title}>
      <AppText variant="card" role="heading">
        {title}
      </AppText>
      {rows.length > 0 && (
        <View>
          <View style={styles.units}>
            <BarLine
              cells={columns.map((column) => column.replace(', ', '\n'))}
              variant="secondary"
            />
          </View>
          {rows.map((row) => drawRow(row))}
          <View style={styles.row}>
            <BarLine label={summary.total} cells={totals} variant="strong" />
          </View>
        </View>
      )}
      <SummaryNotes notes={notes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  units: { paddingBottom: 4 },
  row: {
    justifyContent: 'center',
    paddingVertical: spacing.tight,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  part: { paddingLeft: spacing.card, borderTopWidth: 0 },
});

import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card/Card';
import { FigureTile } from '@/components/Card/FigureTile';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Inline } from '@/components/Layout/Inline';
import { Screen } from '@/components/Layout/Screen';
import { SummaryCard } from '@/components/Summary/SummaryCard';
import { SummaryNotes } from '@/components/Summary/SummaryNotes';
import { AppText } from '@/components/Text/AppText';
import { sizes } from '@/constants/theme';
import { summarisePlan } from '@/domain/summary/summarise-plan';
import { useOpenPlan } from '@/hooks/usePlans';
import { useReviewedStands } from '@/hooks/useStandList';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { wordSummary } from '@/utils/word-summary';

export function PlanSummaryScreen(): ReactElement {
  const texts = useTexts();
  const { summary, stands } = texts;
  const format = useFormat();
  const plan = useOpenPlan()?.plan;
  const all = useReviewedStands();
  const { figures, notes, tables } = useMemo(
    () => wordSummary(summarisePlan(all), texts, format),
    [all, texts, format],
  );
  // Two or four to a row, which keeps a total beside its figure per hectare.
  const flexBasis = useWindowDimensions().width >= sizes.column ? '22%' : '45%';

  return (
    <Screen subPage title={summary.title}>
      {all.length === 0 ? (
        <EmptyState
          icon="bar-chart-outline"
          title={stands.noStands}
          message={stands.noStandsHint}
        />
      ) : (
        <>
          <Card>
            <View>
              <AppText variant="card" role="heading">
                {plan?.name}
              </AppText>
              <AppText variant="secondary">{summary.tapHint}</AppText>
            </View>
            <Inline>
              {figures.map((figure) => (
                <View key={figure.label} style={[styles.figure, { flexBasis }]}>
                  <FigureTile {...figure} />
                </View>
              ))}
            </Inline>
            <SummaryNotes notes={notes} />
          </Card>
          {tables.map((table) => (
            <SummaryCard key={table.id} table={table} />
          ))}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});

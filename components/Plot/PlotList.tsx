import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { RefusalPill } from '@/components/Sync/RefusalPill';
import { colors } from '@/constants/theme';
import { figuresOf, type PlotFigures } from '@/domain/rules/plot-figures';
import { useChildren } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeMix } from '@/utils/describe-species';

/** A stand's plots in the order that they were taken, and their mean. */
export function PlotList({ standId }: { readonly standId: string }): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const plots = sortBy(useChildren('samplePlot', standId), (plot) => Date.parse(plot.takenAt));

  const told = ({ speciesMix, basalAreaM2 }: PlotFigures): { detail: string; value: string } => ({
    detail: describeMix(speciesMix, texts),
    value: `${format.number(basalAreaM2, 1)} ${texts.terms.units.m2PerHa}`,
  });

  return (
    <Group heading={texts.plots.heading}>
      {plots.map((plot, index) => (
        <Row
          key={plot.id}
          label={`${texts.plots.numbered(index + 1)} · ${format.moment(plot.takenAt)}`}
          {...told(figuresOf(plot.basalAreas))}
          badge={<RefusalPill recordId={plot.id} />}
          onPress={() => router.navigate(`/plot?id=${plot.id}`)}
        />
      ))}
      {plots.length > 1 && (
        <Row
          label={texts.plots.meanOf(plots.length)}
          {...told(figuresOf(...plots.map((plot) => plot.basalAreas)))}
        />
      )}
      <Row
        icon="add-circle-outline"
        color={colors.accentText}
        label={texts.plots.add}
        trailing={null}
        onPress={() => router.navigate(`/plot?standId=${standId}`)}
      />
    </Group>
  );
}

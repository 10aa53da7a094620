import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { DialogFrame } from '@/components/Feedback/DialogFrame';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { figuresOf, type PlotFigures } from '@/domain/rules/plot-figures';
import type { BasalArea } from '@/domain/schema/sample-plot';
import type { Stand } from '@/domain/schema/stand';
import { useChildren } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';

import { SpeciesBar } from './SpeciesBar';

interface FiguresProps {
  readonly title: string;
  readonly figures: Pick<Stand, 'speciesMix' | 'basalAreaM2'>;
  readonly children?: ReactNode;
}

function Figures({ title, figures, children }: FiguresProps): ReactElement {
  const { terms } = useTexts();
  const format = useFormat();
  return (
    <View role="group" aria-label={title} style={styles.figures}>
      <Inline style={styles.heading}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="card">
          {format.number(figures.basalAreaM2, 1)} {terms.units.m2PerHa}
        </AppText>
      </Inline>
      <SpeciesBar mix={figures.speciesMix} />
      {children}
    </View>
  );
}

interface Props {
  readonly stand: Stand;
  /** The plot on the form, whose saved rows give way to `rows` in the mean. */
  readonly plotId: string | undefined;
  readonly rows: readonly BasalArea[];
  readonly onApply: (figures: PlotFigures) => unknown;
  readonly onClose: () => void;
}

/** The stand's mix and basal area as they are, beside what this plot or the mean would set. */
export function ApplyDialog({ stand, plotId, rows, onApply, onClose }: Props): ReactElement {
  const { plots, common } = useTexts();
  const others = useChildren('samplePlot', stand.id).filter((plot) => plot.id !== plotId);
  const own = figuresOf(rows);
  const mean = figuresOf(rows, ...others.map((plot) => plot.basalAreas));

  return (
    <DialogFrame title={plots.applyTitle(stand.number)} onDismiss={onClose}>
      <Figures title={plots.now} figures={stand} />
      <Figures title={plots.thisPlot} figures={own}>
        <Button label={plots.applyPlot} onPress={() => onApply(own)} />
      </Figures>
      {others.length > 0 && (
        <Figures title={plots.meanOf(others.length + 1)} figures={mean}>
          <Button label={plots.applyMean} onPress={() => onApply(mean)} />
        </Figures>
      )}
      <Button tone="grey" label={common.cancel} onPress={onClose} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  figures: {
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.banner,
    backgroundColor: colors.page,
  },
  heading: { justifyContent: 'space-between' },
});

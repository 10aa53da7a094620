import isNil from 'lodash/isNil';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/Card/ActionRow';
import { Notice } from '@/components/Feedback/Notice';
import { FieldGrid } from '@/components/Form/FieldGrid';
import { NumberField } from '@/components/Form/NumberField';
import { TableField } from '@/components/Form/TableField';
import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { AppText } from '@/components/Text/AppText';
import { sizes, spacing } from '@/constants/theme';
import { HEIGHT_CURVES } from '@/domain/estimates/height-curve';
import { writeSiteIndex } from '@/domain/estimates/site-index';
import { estimateVolume, USUAL_DIAMETER_PER_HEIGHT } from '@/domain/estimates/volume';
import { estimatePlotSiteIndex, findIndexSpecies, type Plot } from '@/domain/plots/read-plot';
import { PLOT_FIELDS } from '@/domain/schema/sample-plot';
import type { Species } from '@/domain/schema/species';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { UNKNOWN } from '@/utils/create-format';
import { describeIndexGap, describeVolumeGap } from '@/utils/describe-plot';

interface EstimateProps {
  readonly label: string;
  readonly value: string | undefined;
  readonly unit?: string;
}

function Estimate({ label, value = UNKNOWN, unit }: EstimateProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.estimate}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="figure" style={styles.value}>
        {value}
        {unit && <AppText variant="secondary"> {unit}</AppText>}
      </AppText>
    </View>
  );
}

function SiteIndexFields({ plot }: { readonly plot: Plot }): ReactElement {
  const texts = useTexts();
  const {
    terms,
    plots: { estimates },
  } = texts;
  const { setValue } = useFormContext();
  const index = estimatePlotSiteIndex(plot);
  const species = findIndexSpecies(plot);
  const hasFigures = !!plot.topHeightM && !isNil(plot.ageYears);
  const lacking = hasFigures ? estimates.needsIndexSpecies : estimates.needsIndexFigures;
  const why = index ? describeIndexGap(index, texts) : lacking;
  return (
    <>
      <FieldGrid>
        <TableField name="meanDiameterCm" />
        <NumberField name="ageYears" label={estimates.totalAge} spec={PLOT_FIELDS.ageYears} />
        <TableField name="topHeightM" />
        <Estimate
          label={estimates.siteIndex}
          value={index?.heightM ? writeSiteIndex(index.species, index.heightM) : undefined}
        />
      </FieldGrid>
      {why && <AppText variant="secondary">{why}</AppText>}
      {!!plot.topHeightM && plot.topHeightM < (plot.meanHeightM ?? 0) && (
        <Notice tone="warning" text={estimates.topBelowMean} />
      )}
      <Labelled label={terms.fields.siteIndexSpecies}>
        <Chips
          label={terms.fields.siteIndexSpecies}
          choices={(Object.keys(HEIGHT_CURVES) as Species[]).map((value) => ({
            value,
            label: terms.species[value],
          }))}
          selected={[species]}
          onPress={(next) => setValue('siteIndexSpecies', next)}
        />
      </Labelled>
    </>
  );
}

interface Props {
  readonly plot: Plot;
  /** A count of stems alone gives none. */
  readonly hasVolume: boolean;
  readonly startsOpen: boolean;
}

/** Mean height with the volume that it gives, and the rest behind one tap. */
export function Measurements({ plot, hasVolume, startsOpen }: Props): ReactElement {
  const texts = useTexts();
  const {
    terms,
    plots: { estimates },
  } = texts;
  const format = useFormat();
  // It never closes, so no value that is saved is out of sight.
  const [isOpen, setOpen] = useState(startsOpen);
  const { m3ha, gap } = estimateVolume(plot.basalAreas, plot, plot.lat);

  function explain(): string | undefined {
    if (!hasVolume || !plot.meanHeightM) return undefined;
    if (gap) return describeVolumeGap(gap, texts, format);
    if (plot.meanDiameterCm) return undefined;
    return estimates.assumedDiameter(
      format.number(USUAL_DIAMETER_PER_HEIGHT * plot.meanHeightM, 0),
    );
  }

  const explanation = explain();
  return (
    <>
      <FieldGrid>
        <TableField name="meanHeightM" />
        {hasVolume && (
          <Estimate
            label={estimates.volume}
            value={m3ha === undefined ? undefined : format.number(m3ha, 0)}
            unit={terms.units.m3PerHa}
          />
        )}
      </FieldGrid>
      {explanation && <AppText variant="secondary">{explanation}</AppText>}
      {isOpen ? (
        <SiteIndexFields plot={plot} />
      ) : (
        <ActionRow icon="chevron-down" label={estimates.more} onPress={() => setOpen(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  estimate: { gap: spacing.tight },
  value: { lineHeight: sizes.target },
});

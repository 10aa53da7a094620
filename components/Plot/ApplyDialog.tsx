import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';
import xor from 'lodash/xor';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { CheckRow } from '@/components/Card/CheckRow';
import { DialogFrame } from '@/components/Feedback/DialogFrame';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { chooseUsualPlots, findCutSince, yearOf } from '@/domain/plots/choose-plots';
import {
  APPLIED_FIELDS,
  proposeFigures,
  type AppliedField,
  type AppliedFigures,
} from '@/domain/plots/propose-figures';
import { isMeasured, type Plot } from '@/domain/plots/read-plot';
import { STAND_FIELDS, type Stand } from '@/domain/schema/stand';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeFigure, describeValue } from '@/utils/describe-field';
import { describeCounts, describeRemark } from '@/utils/describe-plot';
import { describeMix } from '@/utils/describe-species';

import { MeanLine } from './MeanLine';
import { useStandPlots } from './useStandPlots';

interface Props {
  readonly stand: Stand;
  /** The plot on the form. */
  readonly inHand?: Plot;
  /** The plots to start with, if not the usual ones. */
  readonly plotIds?: readonly string[];
  /** Warnings to read first. */
  readonly children?: ReactNode;
  readonly onApply: (figures: AppliedFigures) => unknown;
  readonly onClose: () => void;
}

/** The plots to use, and the stand's figures beside what those would set. Each can be left out. */
export function ApplyDialog({
  stand,
  inHand,
  plotIds,
  children,
  onApply,
  onClose,
}: Props): ReactElement {
  const texts = useTexts();
  const { plots, terms, common } = texts;
  const { estimates } = plots;
  const format = useFormat();
  const { all, work } = useStandPlots(stand.id, inHand);
  const [usedIds, setUsedIds] = useState(
    () => plotIds ?? chooseUsualPlots(all, work, inHand).map((plot) => plot.id),
  );
  const [left, setLeft] = useState<AppliedField[]>([]);
  const measured = all.filter(isMeasured);
  const used = measured.filter((plot) => usedIds.includes(plot.id));
  const { offered, chosen, remarks, carried } = proposeFigures(stand, used, left);

  const namePlot = (id: string): string =>
    id === inHand?.id
      ? plots.thisPlot
      : plots.numbered(all.findIndex((plot) => plot.id === id) + 1);

  function warnOf(plot: Plot): string | undefined {
    const cut = findCutSince(plot, work);
    if (cut)
      return plots.takenBefore(
        `${nameOf(terms.categories, cut.category).toLowerCase()} ${cut.year}`,
      );
    return yearOf(plot) < new Date().getFullYear() ? plots.takenIn(yearOf(plot)) : undefined;
  }

  const details: Partial<Record<AppliedField, string | false>> = {
    speciesMix: remarks.some(({ type }) => type === 'mixByStems') && estimates.mixByStems,
    volumeM3ha: estimates.estimate,
    siteIndex: estimates.estimate,
  };
  for (const name of carried) {
    const describe = offered[name] === null ? estimates.clearedSince : estimates.agedSince;
    details[name] = describe(stand.inventoryYear ?? 0);
  }
  const isGoingBack = !!chosen.inventoryYear && chosen.inventoryYear < (stand.inventoryYear ?? 0);

  const showLine = (name: AppliedField): ReactElement => (
    <CheckRow
      key={name}
      label={terms.fields[name]}
      detail={details[name] || undefined}
      warning={
        name === 'inventoryYear' && isGoingBack
          ? estimates.olderThanStand(stand.inventoryYear ?? 0)
          : undefined
      }
      before={
        name === 'speciesMix'
          ? describeMix(stand.speciesMix ?? [], texts)
          : describeValue(STAND_FIELDS[name], stand[name], texts, format)
      }
      value={
        name === 'speciesMix'
          ? describeMix(offered.speciesMix ?? [], texts)
          : describeFigure(name, offered[name], texts, format)
      }
      isChecked={!left.includes(name)}
      onToggle={() => setLeft(xor(left, [name]))}
    />
  );

  const footer = (
    <Inline>
      <Button tone="grey" label={common.cancel} onPress={onClose} />
      <Button
        label={used.length > 1 ? plots.applyMean : plots.applyPlot}
        disabled={isEmpty(chosen)}
        onPress={() => onApply(chosen)}
        style={styles.apply}
      />
    </Inline>
  );

  return (
    <DialogFrame title={plots.applyTitle(stand.number)} onDismiss={onClose} footer={footer}>
      {children}
      {(measured.length > 1 || measured.some(warnOf)) && (
        <View role="group" aria-label={plots.heading}>
          {measured.map((plot) => (
            <CheckRow
              key={plot.id}
              label={namePlot(plot.id)}
              detail={format.date(plot.takenAt)}
              warning={warnOf(plot)}
              value={describeCounts([plot], texts, format)}
              isChecked={usedIds.includes(plot.id)}
              onToggle={() => setUsedIds(xor(usedIds, [plot.id]))}
            />
          ))}
        </View>
      )}
      <MeanLine plots={used} />
      {compact(remarks.map((remark) => describeRemark(remark, namePlot, texts, format))).map(
        (text) => (
          <AppText key={text} variant="label" role="status" color={colors.warningText}>
            {text}
          </AppText>
        ),
      )}
      {isEmpty(offered) ? (
        <AppText>{plots.nothingChosen}</AppText>
      ) : (
        <View role="group" aria-label={plots.figuresHeading}>
          <AppText variant="heading" style={styles.heading}>
            {plots.figuresHeading}
          </AppText>
          {APPLIED_FIELDS.filter((name) => name in offered).map(showLine)}
        </View>
      )}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 4 },
  apply: { flexGrow: 1 },
});

import { router } from 'expo-router';
import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';

import { ActionRow } from '@/components/Card/ActionRow';
import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { RefusalPill } from '@/components/Sync/RefusalPill';
import { editStand } from '@/domain/commands/edit-stand';
import { chooseUsualPlots } from '@/domain/plots/choose-plots';
import { combinePlots } from '@/domain/plots/combine-plots';
import type { AppliedFigures } from '@/domain/plots/propose-figures';
import { isMeasured, mixOf, type Plot } from '@/domain/plots/read-plot';
import { useFigureCheck } from '@/hooks/useFigureCheck';
import { useRecord } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeCounts, describeStandardError } from '@/utils/describe-plot';
import { describeMix } from '@/utils/describe-species';

import { ApplyDialog } from './ApplyDialog';
import { useStandPlots } from './useStandPlots';

/** A stand's plots in the order that they were taken, and the mean of the current ones. */
export function PlotList({ standId }: { readonly standId: string }): ReactElement {
  const texts = useTexts();
  const { plots } = texts;
  const format = useFormat();
  const save = useSave();
  const checkFigures = useFigureCheck();
  const stand = useRecord('stand', standId);
  const [isApplying, setApplying] = useState(false);
  const { all, work } = useStandPlots(standId);
  const usual = chooseUsualPlots(all, work);
  const leftCount = all.length - usual.length;

  function describe(some: readonly Plot[], ...more: (string | false | undefined)[]): string {
    const mix = mixOf(some);
    const counts = compact([describeCounts(some, texts, format), ...more]).join(' · ');
    return compact([counts, mix.length > 0 && describeMix(mix, texts)]).join('\n');
  }

  async function apply(figures: AppliedFigures): Promise<void> {
    setApplying(false);
    if (!stand || !(await checkFigures(figures))) return;
    await save(editStand(standId, figures), { message: plots.appliedOnly(stand.number) });
  }

  return (
    <>
      <Group heading={plots.heading}>
        {all.map((plot, index) => (
          <Row
            key={plot.id}
            label={`${plots.numbered(index + 1)} · ${format.moment(plot.takenAt)}`}
            detail={describe([plot])}
            badge={<RefusalPill recordId={plot.id} />}
            onPress={() => router.navigate(`/plot?id=${plot.id}`)}
          />
        ))}
        {usual.length > 1 && (
          <Row
            label={plots.meanOf(usual.length)}
            detail={describe(
              usual,
              describeStandardError(combinePlots(usual), texts),
              leftCount > 0 && plots.leftOut(leftCount),
            )}
          />
        )}
        {all.some(isMeasured) && (
          <ActionRow
            icon="arrow-up-circle-outline"
            label={plots.apply}
            onPress={() => setApplying(true)}
          />
        )}
        <ActionRow label={plots.add} onPress={() => router.navigate(`/plot?standId=${standId}`)} />
      </Group>
      {isApplying && stand && (
        <ApplyDialog stand={stand} onApply={apply} onClose={() => setApplying(false)} />
      )}
    </>
  );
}

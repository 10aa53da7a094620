import isEqual from 'lodash/isEqual';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { FormScreen } from '@/components/Form/FormScreen';
import { changedFields } from '@/domain/commands/command';
import { deletePlot, savePlot, type PlotInput } from '@/domain/commands/save-plot';
import { latitudeOf } from '@/domain/estimates/volume';
import {
  hasEntries,
  hasMoreMeasured,
  newPlotValues,
  plotFields,
  plotFormSchema,
  plotInHand,
  savedPlotValues,
  type Carried,
  type PlotFormValues,
} from '@/domain/forms/plot-form';
import { chooseUsualPlots } from '@/domain/plots/choose-plots';
import type { AppliedFigures } from '@/domain/plots/propose-figures';
import { isApplicable } from '@/domain/plots/read-plot';
import type { SamplePlot, SamplePlotFields } from '@/domain/schema/sample-plot';
import { isSaved } from '@/domain/sync/build-action';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useTexts } from '@/hooks/useTexts';
import { changeSetting, useSettingsStore } from '@/store/SettingsStore';
import { showToast } from '@/store/ToastStore';

import { ApplyDialog } from './ApplyDialog';
import { CountCard } from './CountCard';
import { DetailsCard } from './DetailsCard';
import { MeanLine } from './MeanLine';
import { Measurements } from './Measurements';
import { namePlot, standOfPlot } from './name-plot';
import { standWarning } from './site-warnings';
import { SiteCard } from './SiteCard';
import { SiteStatus } from './SiteStatus';
import { useMethods } from './useMethods';
import { findApplied, usePlotQuestions } from './usePlotQuestions';
import { usePlotSite } from './usePlotSite';
import { useStandPlots } from './useStandPlots';

/** Until the plot has a position or a stand. */
const SWEDENS_MIDDLE_LATITUDE = 62;

/** The next new plot starts as this one was taken. */
async function rememberHabits({
  radiusM,
  stemCounts,
  relascopeFactor,
}: SamplePlotFields): Promise<void> {
  await changeSetting(stemCounts ? 'lastStemRadiusM' : 'lastPlotRadiusM', radiusM);
  if (relascopeFactor) await changeSetting('relascopeFactor', relascopeFactor);
}

interface Props {
  readonly href: string;
  readonly plot?: SamplePlot;
  readonly standId?: string;
  /** From the plot before, after "Save and next". */
  readonly carried?: Carried;
  readonly onNext: (standId: string, carried: Carried) => void;
}

export function PlotForm({ href, plot, standId, carried, onNext }: Props): ReactElement {
  const texts = useTexts();
  const { plots, common } = texts;
  const settings = useSettingsStore();
  const [applying, setApplying] = useState<{ plotIds?: readonly string[] }>();
  const { form, initial, problem, submit, save } = useDraftForm({
    href,
    title: (each, values) => namePlot(standOfPlot(values as PlotFormValues), each),
    schema: plotFormSchema,
    initial: plot
      ? savedPlotValues(plot)
      : newPlotValues(standId, settings, new Date().toISOString(), carried),
    recordIds: plot ? [plot.id] : [],
  });
  const opened = initial as PlotFormValues;
  const shown = useWatch({ control: form.control }) as PlotFormValues;
  // The next plot's factor or radius may well be chosen before the walk to it.
  const begun = carried ? hasEntries(shown) : !isEqual(shown, initial);
  const site = usePlotSite(shown, { begun, isAwaited: !!carried }, form.setValue);
  const { place, stand } = site;
  const latitude = place?.position[1] ?? (stand ? latitudeOf(stand) : SWEDENS_MIDDLE_LATITUDE);
  const inHand = plotInHand(shown, plot?.id ?? 'new', latitude);
  const { all, work } = useStandPlots(stand?.id ?? '', inHand);
  const methods = useMethods(form, carried?.methods);
  const questions = usePlotQuestions(inHand, plot);

  const tellSaved = useEffectEvent(() => carried && showToast({ text: plots.savedNext }));
  useEffect(() => void tellSaved(), []);

  /** Says so when a plot leaves a stand that has its figures from it. */
  function wordLeaving(done: string): string {
    const applied = plot && findApplied(plot);
    return applied ? plots.figuresStay(done, applied.stand.number) : done;
  }

  async function store(
    values: PlotFormValues,
    apply?: AppliedFigures,
    onSaved?: () => void,
  ): Promise<void> {
    if (!place || !stand || !(await questions.confirmSave(apply))) return;
    const fields = plotFields(values, stand.id, place);
    const input: PlotInput =
      plot && opened.standId && opened.place
        ? {
            id: plot.id,
            values: changedFields(plotFields(opened, opened.standId, opened.place), fields),
          }
        : { values: omitBy(fields, isNil) as SamplePlotFields };
    const saved = input.id && input.values.standId ? wordLeaving(common.saved) : common.saved;
    const message = apply ? plots.applied(stand.number) : saved;
    const outcome = await save(savePlot({ ...input, apply }), message, onSaved);
    if (isSaved(outcome) && !plot) await rememberHabits(fields);
  }

  const saveAndClose = submit(async (values) => {
    const answer = stand?.id === plot?.standId ? await questions.offerApplyAgain() : 'saveOnly';
    if (answer === 'saveOnly') await store(values);
    else if (answer) setApplying({ plotIds: answer });
  });
  const saveAndGoOn = submit((values) =>
    store(
      values,
      undefined,
      () =>
        stand &&
        onNext(stand.id, { ...values, methods: methods.shown, hasMore: hasMoreMeasured(values) }),
    ),
  );
  function applyToStand(figures: AppliedFigures): Promise<void> {
    setApplying(undefined);
    return submit((values) => store(values, figures))();
  }

  const lacking = place ? !stand && plots.standMissing : plots.positionMissing;
  const nextButton = (
    <Button
      key="next"
      tone="tinted"
      label={plots.saveAndNext}
      onPress={saveAndGoOn}
      style={styles.next}
    />
  );
  const applyButton = (
    <Button
      key="apply"
      tone="tinted"
      label={plots.apply}
      disabled={!isApplicable(inHand) || stand?.deleted}
      onPress={submit(async () => setApplying(lacking ? undefined : {}))}
      style={styles.apply}
    />
  );
  const misplaced = standWarning(site, texts);

  return (
    <FormScreen
      title={namePlot(stand, texts)}
      form={form}
      problem={problem}
      extraActions={plot ? [applyButton] : [applyButton, nextButton]}
      onSave={saveAndClose}
      onDelete={plot && (() => save(deletePlot(plot.id), wordLeaving(common.deleted)))}
    >
      <SiteStatus site={site} />
      {methods.shown.map((method, index) => (
        <CountCard
          key={index}
          method={method}
          methods={methods}
          species={shown.species}
          plot={inHand}
        >
          {index === 0 && (
            <>
              <Measurements
                plot={inHand}
                hasVolume={methods.shown.includes('counts')}
                startsOpen={!!carried?.hasMore || hasMoreMeasured(shown)}
              />
              <MeanLine plots={chooseUsualPlots(all, work, inHand)} />
            </>
          )}
        </CountCard>
      ))}
      <SiteCard site={site} error={(form.formState.isSubmitted && lacking) || undefined} />
      <DetailsCard />
      {applying && stand && (
        <ApplyDialog
          stand={stand}
          inHand={inHand}
          plotIds={applying.plotIds}
          onApply={applyToStand}
          onClose={() => setApplying(undefined)}
        >
          {misplaced && <Notice tone="warning" text={misplaced} />}
        </ApplyDialog>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  apply: { flex: 1, maxWidth: 340 },
  next: { flexShrink: 1 },
});

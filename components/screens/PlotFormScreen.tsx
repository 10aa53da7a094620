import { useLocalSearchParams } from 'expo-router';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { FormScreen } from '@/components/Form/FormScreen';
import { ApplyDialog } from '@/components/Plot/ApplyDialog';
import { CountCard } from '@/components/Plot/CountCard';
import { DetailsCard } from '@/components/Plot/DetailsCard';
import { namePlot, standOfPlot } from '@/components/Plot/name-plot';
import {
  countedRows,
  newPlotValues,
  plotFields,
  plotFormSchema,
  savedPlotValues,
  type PlotFormValues,
} from '@/components/Plot/plot-form';
import { SiteCard } from '@/components/Plot/SiteCard';
import { SiteStatus } from '@/components/Plot/SiteStatus';
import { usePlotSite } from '@/components/Plot/usePlotSite';
import { changedFields } from '@/domain/commands/command';
import { deletePlot, savePlot } from '@/domain/commands/save-plot';
import { figuresOf, type PlotFigures } from '@/domain/rules/plot-figures';
import type { SamplePlot } from '@/domain/schema/sample-plot';
import { isSaved } from '@/domain/sync/build-action';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFigureCheck } from '@/hooks/useFigureCheck';
import { useRecords } from '@/hooks/useRecords';
import { changeSetting, useSettings } from '@/hooks/useSettings';
import { useTexts } from '@/hooks/useTexts';

import { GoneScreen } from './GoneScreen';

interface Props {
  readonly href: string;
  readonly plot?: SamplePlot;
  readonly standId?: string;
}

function PlotForm({ href, plot, standId }: Props): ReactElement {
  const texts = useTexts();
  const { plots, common } = texts;
  const settings = useSettings();
  const checkFigures = useFigureCheck();
  const [applying, setApplying] = useState(false);
  const { form, initial, problem, submit, save } = useDraftForm({
    href,
    title: (each, values) => namePlot(standOfPlot(values as PlotFormValues), each),
    schema: plotFormSchema,
    initial: plot ? savedPlotValues(plot) : newPlotValues(standId, settings),
    recordIds: plot ? [plot.id] : [],
  });
  const shown = useWatch({ control: form.control }) as PlotFormValues;
  const site = usePlotSite(shown, !isEqual(shown, initial), form.setValue);
  const { place, stand } = site;
  const rows = countedRows(shown);

  async function store(values: PlotFormValues, apply?: PlotFigures): Promise<void> {
    if (!place || !stand) return;
    const fields = plotFields(values, stand.id, place);
    const opened = initial as PlotFormValues;
    const input =
      plot && opened.standId && opened.place
        ? {
            id: plot.id,
            values: changedFields(plotFields(opened, opened.standId, opened.place), fields),
          }
        : { values: fields };
    const totals = [figuresOf(input.values.basalAreas ?? []), apply];
    if (!(await checkFigures({ ...maxBy(totals, 'basalAreaM2') }))) return;
    const outcome = await save(savePlot({ ...input, apply }), apply && plots.applied(stand.number));
    if (isSaved(outcome) && input.values.radiusM) {
      await changeSetting('lastPlotRadiusM', input.values.radiusM);
    }
  }

  function applyToStand(figures: PlotFigures): Promise<void> {
    setApplying(false);
    return submit((values) => store(values, figures))();
  }

  const lacking = place ? !stand && plots.standMissing : plots.positionMissing;
  const applyButton = (
    <Button
      key="apply"
      tone="tinted"
      label={plots.apply}
      disabled={!rows.some((row) => row.basalAreaM2 > 0) || stand?.deleted}
      onPress={submit(async () => setApplying(!lacking))}
      style={styles.apply}
    />
  );

  return (
    <FormScreen
      title={namePlot(stand, texts)}
      form={form}
      problem={problem ?? ((form.formState.isSubmitted && lacking) || undefined)}
      extraActions={[applyButton]}
      onSave={submit((values) => store(values))}
      onDelete={plot && (() => save(deletePlot(plot.id), common.deleted))}
    >
      <SiteStatus site={site} />
      <CountCard species={shown.species} rows={rows} />
      <SiteCard site={site} />
      <DetailsCard />
      {applying && stand && (
        <ApplyDialog
          stand={stand}
          plotId={plot?.id}
          rows={rows}
          onApply={applyToStand}
          onClose={() => setApplying(false)}
        />
      )}
    </FormScreen>
  );
}

export function PlotFormScreen(): ReactElement {
  const { id, standId } = useLocalSearchParams<{ id?: string; standId?: string }>();
  const planId = useRecords((records) => records.planId);
  // Deleted too: a colleague's deletion must not take a half-counted plot away.
  const plot = useRecords((records) =>
    id ? records.getEvenIfDeleted('samplePlot', id) : undefined,
  );
  const stand = useRecords((records) =>
    standId ? records.getEvenIfDeleted('stand', standId) : undefined,
  );
  if (!planId || (id && !plot) || (standId && !stand)) return <GoneScreen />;

  // The address names the draft, so one without a stand tells its plan: each plan has its own.
  const query = plot ? `id=${id}` : stand ? `standId=${standId}` : `planId=${planId}`;
  return <PlotForm key={query} href={`/plot?${query}`} plot={plot} standId={standId} />;
}

const styles = StyleSheet.create({
  apply: { flex: 1, maxWidth: 340 },
});

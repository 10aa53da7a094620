import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PlotForm } from '@/components/Plot/PlotForm';
import type { Carried } from '@/domain/forms/plot-form';
import { useRecordEvenIfDeleted, useRecords } from '@/hooks/useRecords';

import { GoneScreen } from './GoneScreen';

interface Series {
  readonly count: number;
  readonly standId: string;
  readonly carried: Carried;
}

export function PlotFormScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; standId?: string }>();
  const [series, setSeries] = useState<Series>();
  const { id, standId } = { ...params, ...series };
  const planId = useRecords((records) => records.planId);
  const plot = useRecordEvenIfDeleted('samplePlot', id);
  const stand = useRecordEvenIfDeleted('stand', standId);
  if (!planId || (id && !plot) || (standId && !stand)) return <GoneScreen />;

  function startNext(sameStandId: string, carried: Carried): void {
    setSeries({ count: (series?.count ?? 0) + 1, standId: sameStandId, carried });
    // A reload must find the next plot's draft.
    router.setParams({ standId: sameStandId });
  }

  // The address names the draft, so one without a stand tells its plan: each plan has its own.
  const query = plot ? `id=${id}` : stand ? `standId=${standId}` : `planId=${planId}`;
  return (
    <PlotForm
      key={`${query} ${series?.count}`}
      href={`/plot?${query}`}
      plot={plot}
      standId={standId}
      carried={series?.carried}
      onNext={startNext}
    />
  );
}

import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { movePoint } from '@/domain/commands/move-point';
import { useSave } from '@/hooks/useSave';
import { useTexts } from '@/hooks/useTexts';
import type { PointDrag } from '@/types/map-scene.types';

import type { PlanPoint, PointEntity } from './usePlanScene';
import type { PointLayer } from './useToolLayer';

const FORMS: Record<PointEntity, string> = {
  marker: '/marker',
  planSymbol: '/symbol',
  samplePlot: '/plot',
};

interface Options {
  /** Zoomed out, plots would take the taps that are meant for their stands. */
  readonly showsPlots: boolean;
  readonly tappable: boolean;
  readonly draggable: boolean;
}

/** Markers, symbols and plots. A plot is a measurement, so only its form moves it. */
export function usePlanPointLayer(
  saved: readonly PlanPoint[],
  { showsPlots, tappable, draggable }: Options,
): PointLayer {
  const { moved } = useTexts().map;
  const save = useSave();
  // Shown where it was dropped until the save is on disk.
  const [dropped, setDropped] = useState<PointDrag>();

  const points = useMemo(
    () =>
      saved
        .filter(({ entity }) => showsPlots || entity !== 'samplePlot')
        .map(({ entity, ...point }) => ({
          ...point,
          position: point.id === dropped?.id ? dropped.position : point.position,
          tappable,
          draggable: draggable && entity !== 'samplePlot',
        })),
    [saved, showsPlots, tappable, draggable, dropped],
  );
  const pointWith = (id: string): PlanPoint | undefined => saved.find((point) => point.id === id);

  return {
    points,
    onPointTap(id) {
      const point = pointWith(id);
      if (point) router.push(`${FORMS[point.entity]}?id=${id}`);
    },
    async onDrag(drag) {
      const entity = drag.phase === 'end' && pointWith(drag.id)?.entity;
      if (!entity || entity === 'samplePlot') return;
      setDropped(drag);
      await save(movePoint(entity, drag.id, drag.position), { message: moved[entity] });
      setDropped(undefined);
    },
  };
}

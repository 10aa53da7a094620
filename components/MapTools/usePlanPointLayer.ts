import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';

import { movePoint } from '@/domain/commands/move-point';
import { useSave } from '@/hooks/useSave';
import { useTexts } from '@/hooks/useTexts';
import { choose } from '@/store/QuestionStore';
import { guardTap } from '@/store/TapGuardStore';
import type { PointDrag } from '@/types/map-scene.types';

import { isSlip, stackedAt } from './point-touch';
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
  readonly metresPerPixel: number;
  readonly tappable: boolean;
  readonly draggable: boolean;
}

/** Markers, symbols and plots. A plot is a measurement, so only its form moves it. */
export function usePlanPointLayer(
  saved: readonly PlanPoint[],
  { showsPlots, metresPerPixel, tappable, draggable }: Options,
): PointLayer {
  const { map, terms, points: pointTexts } = useTexts();
  const save = useSave();
  // Shown where it was dropped until the save is on disk.
  const [dropped, setDropped] = useState<PointDrag>();
  const hasLeftHome = useRef(false);

  const shown = useMemo(
    () => saved.filter(({ entity }) => showsPlots || entity !== 'samplePlot'),
    [saved, showsPlots],
  );
  const points = useMemo(
    () =>
      shown.map(({ entity, ...point }) => ({
        ...point,
        position: point.id === dropped?.id ? dropped.position : point.position,
        tappable,
        draggable: draggable && entity !== 'samplePlot',
      })),
    [shown, tappable, draggable, dropped],
  );
  const pointWith = (id: string): PlanPoint | undefined => saved.find((point) => point.id === id);

  async function open(tapped: PlanPoint): Promise<void> {
    const stacked = stackedAt(shown, tapped.position, metresPerPixel);
    const rows = stacked.map((point) => ({
      value: point,
      label: point.name,
      detail: terms.entities[point.entity],
      svg: point.svg,
    }));
    const meant =
      stacked.length > 1
        ? await choose({ title: pointTexts.whichOne }, [
            ...rows,
            { value: undefined, tone: 'grey' },
          ])
        : tapped;
    if (meant) router.push(`${FORMS[meant.entity]}?id=${meant.id}`);
  }

  return {
    points,
    onPointTap(id) {
      const point = pointWith(id);
      if (point) void open(point);
    },
    async onDrag(drag) {
      const point = pointWith(drag.id);
      if (!point || point.entity === 'samplePlot') return;
      const isHome = isSlip(point.position, drag.position, metresPerPixel);
      hasLeftHome.current = drag.phase !== 'start' && (hasLeftHome.current || !isHome);
      if (drag.phase !== 'end') return;
      // A hold that went nowhere was a slow tap; one that came back is a change of mind.
      if (!hasLeftHome.current) return guardTap(() => open(point));
      if (isHome) return;
      setDropped(drag);
      await save(movePoint(point.entity, drag.id, drag.position), {
        message: map.moved[point.entity],
      });
      setDropped(undefined);
    },
  };
}

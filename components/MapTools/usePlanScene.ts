import { useMemo } from 'react';

import { markerSvg, symbolSvg } from '@/constants/symbol-catalogue';
import { colors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import type { Marker } from '@/domain/schema/marker';
import type { PlanSymbol } from '@/domain/schema/plan-symbol';
import type { Position } from '@/domain/schema/polygon';
import type { SamplePlot } from '@/domain/schema/sample-plot';
import { useConflictedStandIds } from '@/hooks/useConflicts';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { useSettingsStore } from '@/store/SettingsStore';
import type { SceneLine, ScenePoint, SceneShape, SceneStand } from '@/types/map-scene.types';
import { colorKeyOf, colorOf } from '@/utils/stand-look';

export type PointEntity = 'marker' | 'planSymbol' | 'samplePlot';
export type PlanPoint = Extract<ScenePoint, { kind: 'disc' }> & { readonly entity: PointEntity };

/** The plan as it is saved. */
export interface PlanScene {
  readonly stands: readonly SceneStand[];
  readonly lines: readonly SceneLine[];
  readonly points: readonly PlanPoint[];
  readonly shapes: readonly SceneShape[];
}

const PLOT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><circle cx="16" cy="16" r="11" fill="${colors.card}" stroke="${colors.text}" stroke-width="2"/><path d="M16 10v12M10 16h12" stroke="${colors.text}" stroke-width="2"/></svg>`;

function disc(entity: PointEntity, { id, lon, lat }: Marker | PlanSymbol | SamplePlot) {
  const position: Position = [lon, lat];
  return { kind: 'disc', entity, id, position } as const;
}

function useStands(): SceneStand[] {
  const colorBy = useSettingsStore((settings) => settings.colorStandsBy);
  const conflicted = useConflictedStandIds();
  const stands = useRecords((records) => records.all('stand'));
  const colorKeys = useRecords((records) =>
    stands.map((stand) => colorKeyOf(stand, colorBy, records)),
  );
  return useMemo(
    () =>
      stands.map(({ id, geometry, number }, index) => ({
        id,
        geometry,
        label: number,
        color: colorOf(colorKeys[index], colorBy),
        selected: false,
        flagged: conflicted.has(id),
      })),
    [stands, colorKeys, colorBy, conflicted],
  );
}

function useLines(): SceneLine[] {
  const lines = useRecords((records) => records.all('planLine'));
  return useMemo(
    () =>
      lines.map(({ id, kind, geometry, label }) => ({ id, kind, geometry, label: label ?? '' })),
    [lines],
  );
}

export function usePlanScene(): PlanScene {
  const { terms, points: pointTexts } = useTexts();
  const stands = useStands();
  const lines = useLines();
  const markers = useRecords((records) => records.all('marker'));
  const symbols = useRecords((records) => records.all('planSymbol'));
  const plots = useRecords((records) => records.all('samplePlot'));

  const points = useMemo((): PlanPoint[] => {
    return [
      ...markers.map((marker) => ({
        ...disc('marker', marker),
        svg: markerSvg(marker.type),
        label: marker.label ?? undefined,
        name: marker.label || nameOf(terms.markerTypes, marker.type),
      })),
      ...symbols.map((symbol) => ({
        ...disc('planSymbol', symbol),
        svg: symbolSvg(symbol.symbolCode),
        rotationDeg: symbol.rotationDeg,
        label: symbol.label ?? undefined,
        name: symbol.label || nameOf(pointTexts.symbols, symbol.symbolCode),
      })),
      ...plots.map((plot) => ({
        ...disc('samplePlot', plot),
        svg: PLOT_SVG,
        name: terms.entities.samplePlot,
      })),
    ];
  }, [markers, symbols, plots, terms, pointTexts]);

  const shapes = useMemo(
    () =>
      plots.map(({ id, lon, lat, radiusM }): SceneShape => ({
        id,
        kind: 'circle',
        centre: [lon, lat],
        radiusM,
        color: colors.text,
      })),
    [plots],
  );
  return { stands, lines, points, shapes };
}

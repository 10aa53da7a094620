import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapEngine } from '@/components/Map/MapEngine';
import { colors, noTreatmentColor, radii } from '@/constants/theme';
import { boxAround, boxAroundBoxes, boxOf } from '@/domain/geometry/box';
import type { Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import { useBaseMap } from '@/hooks/useBaseMap';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { guardTap } from '@/store/TapGuardStore';
import type { CameraTarget } from '@/types/map-scene.types';

import type { PlotSite } from './usePlotSite';

/** A drag on the map pans it, so most of the screen is left for scrolling the form. */
const HEIGHT_SHARE = 0.28;
const PADDING = { top: 16, right: 16, bottom: 16, left: 16 };

/** The plot's stand, or else the whole plan, and the plot too unless it lies outside the plan. */
function targetFor({ place, stand, standHere }: PlotSite, stands: readonly Stand[]): CameraTarget {
  const boxes = (stand ? [stand] : stands).map((each) => boxOf(each.geometry));
  if (place && standHere) boxes.push(boxAround([place.position]));
  return { box: boxAroundBoxes(boxes), padding: PADDING };
}

interface Props {
  readonly site: PlotSite;
  readonly radiusM: number | undefined;
  readonly onTap: (position: Position) => void;
}

export function PlotMap({ site, radiusM, onTap }: Props): ReactElement | null {
  const { terms } = useTexts();
  const { height } = useWindowDimensions();
  const baseMap = useBaseMap();
  const stands = useRecords((records) => records.all('stand'));
  const { place, stand } = site;
  const standId = stand?.id;
  const sceneStands = useMemo(
    () =>
      stands.map(({ id, geometry, number }) => ({
        id,
        geometry,
        label: number,
        color: noTreatmentColor,
        selected: id === standId,
      })),
    [stands, standId],
  );

  // The camera follows the stand and GPS, and stays where the planner put it when they tap.
  const subject = `${standId} ${place?.source === 'gps' ? place.position : ''}`;
  const [view, setView] = useState(() => ({ subject, standId, target: targetFor(site, stands) }));
  if (view.subject !== subject && (place?.source !== 'map' || view.standId !== standId)) {
    setView({ subject, standId, target: targetFor(site, stands) });
  }

  if (stands.length === 0) return null;
  const circle = { id: 'radius', kind: 'circle', color: colors.accent } as const;
  const centre = { id: 'centre', kind: 'handle', name: terms.entities.samplePlot } as const;
  return (
    <View testID="plot-map" style={[styles.frame, { height: height * HEIGHT_SHARE }]}>
      <MapEngine
        {...baseMap}
        embedded
        stands={sceneStands}
        shapes={place && radiusM ? [{ ...circle, centre: place.position, radiusM }] : []}
        points={place ? [{ ...centre, position: place.position }] : []}
        target={view.target}
        onTap={(position) => guardTap(() => onTap(position))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.input },
});

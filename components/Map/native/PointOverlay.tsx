import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { placePoints, pointAt, type PlacedPoint } from '@/components/Map/scene/place-points';
import { LIFT_MS, SLIP, TOUCH_SIZE } from '@/components/Map/scene/point-look';
import { projectionOf, type Pixel, type Viewport } from '@/components/Map/scene/viewport';
import type { PointDrag, ScenePoint } from '@/types/map-scene.types';

import { PointPicture } from './PointPicture';

interface Props {
  readonly points: readonly ScenePoint[];
  readonly viewport: Viewport;
  /** Drawn among the points, each of which has its level. */
  readonly labels: ReactNode;
  readonly onTap: (pixel: Pixel) => void;
  readonly onDrag?: (drag: PointDrag) => void;
}

interface Slide {
  readonly translationX: number;
  readonly translationY: number;
}

const HALF = TOUCH_SIZE / 2;

/** Points as ordinary views over the map, since native markers lose their drags to panning. */
export function PointOverlay({ points, viewport, labels, onTap, onDrag }: Props): ReactElement {
  // The touch areas stay as they were during a drag: a gesture ends when its view goes.
  const [drag, setDrag] = useState<{ lifted: PlacedPoint; areas: PlacedPoint[] }>();
  const grip = useSharedValue<{ id: string; pixel: Pixel } | null>(null);
  const slide = useSharedValue<Pixel>([0, 0]);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: slide.get()[0] }, { translateY: slide.get()[1] }],
  }));
  const placed = placePoints(points, viewport, drag?.lifted.point.id);
  const areas = drag?.areas ?? placed.filter(({ point }) => point.draggable);

  function report(phase: 'move' | 'end', { translationX, translationY }: Slide): void {
    const held = grip.get();
    if (!held) return;
    slide.set([translationX, translationY]);
    const pixel: Pixel = [held.pixel[0] + translationX, held.pixel[1] + translationY];
    onDrag?.({ id: held.id, position: projectionOf(viewport).toPosition(pixel), phase });
  }

  function gestureOn(area: PlacedPoint): ReturnType<typeof Gesture.Race> {
    const inMap = (x: number, y: number): Pixel => [
      area.pixel[0] - HALF + x,
      area.pixel[1] - HALF + y,
    ];
    const pan = Gesture.Pan()
      .withTestId(`drag-${area.point.id}`)
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        const { point, pixel } = pointAt(areas, inMap(x, y), 'draggable') ?? area;
        grip.set({ id: point.id, pixel });
      })
      .onStart(() => {
        const lifted = areas.find(({ point }) => point.id === grip.get()?.id) ?? area;
        slide.set([0, 0]);
        setDrag({ lifted, areas });
        onDrag?.({ id: lifted.point.id, position: lifted.point.position, phase: 'start' });
      })
      .onUpdate((event) => report('move', event))
      .onEnd((event) => {
        report('end', event);
        setDrag(undefined);
      });
    const tap = Gesture.Tap()
      .withTestId(`tap-${area.point.id}`)
      .runOnJS(true)
      .maxDistance(SLIP)
      .onStart(({ x, y }) => onTap(inMap(x, y)));
    return Gesture.Race(
      area.point.kind === 'disc' ? pan.activateAfterLongPress(LIFT_MS) : pan.minDistance(SLIP),
      tap,
    );
  }

  return (
    <>
      <View collapsable={false} style={styles.pictures}>
        {labels}
        {placed.map(
          (each) =>
            each.point.id !== drag?.lifted.point.id && (
              <PointPicture key={each.point.id} {...each} />
            ),
        )}
      </View>
      {drag && (
        <Animated.View style={[styles.pictures, following]}>
          <PointPicture
            point={{ ...drag.lifted.point, selected: true }}
            pixel={drag.lifted.pixel}
          />
        </Animated.View>
      )}
      {areas.map((area) => (
        <GestureDetector key={area.point.id} gesture={gestureOn(area)}>
          <View
            collapsable={false}
            style={[styles.area, { left: area.pixel[0] - HALF, top: area.pixel[1] - HALF }]}
          />
        </GestureDetector>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // An SVG swallows touches unless a view that takes none wraps it.
  pictures: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  area: { position: 'absolute', width: TOUCH_SIZE, height: TOUCH_SIZE },
});

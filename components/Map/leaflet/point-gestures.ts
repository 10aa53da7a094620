import type L from 'leaflet';

import { distance, pointAt, type PlacedPoint } from '@/components/Map/scene/place-points';
import { LIFT_MS, SLIP } from '@/components/Map/scene/point-look';
import type { Pixel } from '@/components/Map/scene/viewport';
import type { Position } from '@/domain/schema/polygon';
import type { PointDrag } from '@/types/map-scene.types';

interface Listener {
  placed(): readonly PlacedPoint[];
  onTap(position: Position): void;
  onPointTap(id: string): void;
  onDrag(drag: PointDrag): void;
}

/** Turns pointer events into taps and drags of points. Returns what stops listening. */
export function watchGestures(map: L.Map, listener: Listener): () => void {
  const container = map.getContainer();
  const watching = new AbortController();
  let finishGrip: (() => void) | undefined;
  let dragged = false;

  function pixelOf(event: MouseEvent): Pixel {
    const { x, y } = map.mouseEventToContainerPoint(event);
    return [x, y];
  }

  function grip({ point, pixel }: PlacedPoint, down: PointerEvent): () => void {
    const gripping = new AbortController();
    const from = pixelOf(down);
    const mustHold = point.kind === 'disc';
    let position = point.position;
    const report = (phase: PointDrag['phase']): void =>
      listener.onDrag({ id: point.id, position, phase });

    function lift(): void {
      dragged = true;
      map.dragging.disable();
      report('start');
    }
    const hold = mustHold ? setTimeout(lift, LIFT_MS) : undefined;
    if (!mustHold) map.dragging.disable();

    function finish(): void {
      if (gripping.signal.aborted) return;
      gripping.abort();
      clearTimeout(hold);
      if (map.options.dragging) map.dragging.enable();
      if (dragged) report('end');
    }

    function move(event: PointerEvent): void {
      const to = pixelOf(event);
      if (!dragged) {
        if (distance(from, to) < SLIP) return;
        if (mustHold) return finish();
        lift();
      }
      // The point keeps its distance from the finger, so it does not jump under it.
      const { lng, lat } = map.containerPointToLatLng([
        pixel[0] + to[0] - from[0],
        pixel[1] + to[1] - from[1],
      ]);
      position = [lng, lat];
      report('move');
    }

    const { signal } = gripping;
    window.addEventListener('pointermove', move, { signal });
    window.addEventListener('pointerup', finish, { signal });
    window.addEventListener('pointercancel', finish, { signal });
    return finish;
  }

  const options = { capture: true, signal: watching.signal };
  container.addEventListener(
    'pointerdown',
    (event) => {
      // A second finger means a pinch.
      finishGrip?.();
      if (!event.isPrimary || event.button !== 0) return;
      dragged = false;
      const hit = pointAt(listener.placed(), pixelOf(event), 'draggable');
      finishGrip = hit && grip(hit, event);
    },
    options,
  );
  // Holding a finger still would open the browser's menu, and dragging would select labels.
  for (const type of ['contextmenu', 'selectstart'])
    container.addEventListener(type, (event) => event.preventDefault(), options);

  map.on('click', ({ latlng, originalEvent }) => {
    if (dragged) return;
    const hit = pointAt(listener.placed(), pixelOf(originalEvent), 'tappable');
    if (hit) listener.onPointTap(hit.point.id);
    else listener.onTap([latlng.lng, latlng.lat]);
  });

  return () => {
    finishGrip?.();
    watching.abort();
  };
}

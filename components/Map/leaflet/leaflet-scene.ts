import L from 'leaflet';
import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';

import { attributionOf } from '@/components/Map/scene/attribution';
import { withLineLabels } from '@/components/Map/scene/line-labels';
import {
  isDistant,
  shapeLook,
  standLook,
  standsOut,
  type PathLook,
} from '@/components/Map/scene/path-look';
import { placePoints, type PlacedPoint } from '@/components/Map/scene/place-points';
import { SLIP } from '@/components/Map/scene/point-look';
import { sameStand } from '@/components/Map/scene/stand-changes';
import { placeLabels, type StandLabel } from '@/components/Map/scene/stand-labels';
import { hasDarkLayer } from '@/components/Map/scene/tile-layers';
import {
  cameraOf,
  MAX_ZOOM,
  MIN_ZOOM,
  viewportFor,
  zoomOf,
  type Viewport,
} from '@/components/Map/scene/viewport';
import type {
  CameraTarget,
  MapEngineProps,
  PointDrag,
  SceneLine,
  ScenePoint,
  SceneShape,
  SceneStand,
  TileLayer,
} from '@/types/map-scene.types';

import { CasedCanvas } from './cased-canvas';
import { KeyedLayers } from './keyed-layers';
import { latLngOf } from './lat-lng';
import { labelMarker, pointMarker } from './markers';
import { linePath, optionsOf, shapePath, standPath } from './paths';
import { watchGestures } from './point-gestures';
import { StoredTiles } from './stored-tiles';

L.Draggable.mergeOptions({ clickTolerance: SLIP });

/** Time for a drop to be saved. After it, a point whose move was refused goes back. */
const DROP_MS = 500;

const MAP_OPTIONS: L.MapOptions = {
  zoomControl: false,
  attributionControl: false,
  // Quick taps add corners.
  doubleClickZoom: false,
  tapHold: false,
  trackResize: false,
  fadeAnimation: false,
  zoomSnap: 0,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
};

/** A Leaflet map that is told the whole scene and redraws only what differs. */
export class LeafletScene {
  private readonly map: L.Map;
  private readonly stands: KeyedLayers<SceneStand, L.Path>;
  private readonly lines: KeyedLayers<SceneLine, L.Path>;
  private readonly shapes: KeyedLayers<SceneShape, L.Path>;
  private readonly labels: KeyedLayers<StandLabel, L.Marker>;
  private readonly points: KeyedLayers<ScenePoint, L.Marker>;
  private readonly tiles: KeyedLayers<TileLayer, StoredTiles>;
  private readonly resizes = new ResizeObserver(() => this.aim());
  private readonly afterDrop = debounce(() => this.drawPoints(), DROP_MS);
  private readonly stopGestures: () => void;
  private scene?: MapEngineProps;
  private reachedTarget?: CameraTarget;
  private viewport?: Viewport;
  private placed: PlacedPoint[] = [];
  private drag?: PointDrag;
  private isOnDark = false;

  constructor(
    private readonly container: HTMLElement,
    private readonly onAttribution: (text: string) => void,
    embedded = false,
  ) {
    const map = (this.map = L.map(container, {
      ...MAP_OPTIONS,
      dragging: !embedded,
      scrollWheelZoom: !embedded,
    }));
    container.style.touchAction = embedded ? 'pan-y' : 'none';
    const standCanvas = new CasedCanvas();
    // On a canvas of their own, a drag frame or a GPS fix repaints no stand.
    map.createPane('shapes').style.zIndex = '450';
    const shapeCanvas = new CasedCanvas({ pane: 'shapes' });
    this.stands = new KeyedLayers(
      map,
      (stand) => standPath(stand, this.lookOf(stand), standCanvas),
      sameStand,
    );
    map.createPane('lines').style.zIndex = '425';
    const lineCanvas = new CasedCanvas({ pane: 'lines' });
    this.lines = new KeyedLayers(map, (line) => linePath(line, lineCanvas));
    this.shapes = new KeyedLayers(map, (shape) =>
      shapePath(shape, shapeLook(shape, this.isOnDark), shapeCanvas),
    );
    this.labels = new KeyedLayers(
      map,
      labelMarker,
      (a, b) => a.text === b.text && a.position === b.position,
    );
    this.points = new KeyedLayers(
      map,
      (point) => pointMarker(point, () => this.scene?.onPointTap?.(point.id)),
      // A marker is moved, not replaced: a touch ends when its element goes.
      (a, b) =>
        a.id === this.drag?.id || isEqual({ ...a, position: null }, { ...b, position: null }),
    );
    this.tiles = new KeyedLayers(
      map,
      (layer) =>
        new StoredTiles(layer, async (...tile) => (await this.scene?.readTile?.(...tile)) ?? null),
    );
    this.stopGestures = watchGestures(map, {
      placed: () => this.placed,
      onTap: (position) => this.scene?.onTap(position),
      onPointTap: (id) => this.scene?.onPointTap?.(id),
      onDrag: (drag) => this.follow(drag),
    });
    map.on('movestart', () => delete container.dataset.box);
    map.on('moveend', () => this.settle());
    this.resizes.observe(container);
  }

  show(scene: MapEngineProps): void {
    const before = this.scene;
    this.scene = scene;
    if (hasDarkLayer(scene.tileLayers) !== this.isOnDark) {
      this.isOnDark = !this.isOnDark;
      this.restyleStands();
      this.shapes.show([]);
    }
    if (scene.target !== this.reachedTarget) this.aim();
    if (scene.stands !== before?.stands && this.stands.show(scene.stands)) {
      for (const { id } of scene.stands.filter(standsOut)) this.stands.layerOf(id)?.bringToFront();
      this.drawLabels();
    }
    if (scene.lines !== before?.lines && this.lines.show(scene.lines ?? [])) this.drawLabels();
    this.shapes.show(scene.shapes ?? []);
    if (this.tiles.show(scene.tileLayers ?? [])) this.credit();
    if (scene.points !== before?.points) this.drawPoints();
  }

  remove(): void {
    this.resizes.disconnect();
    this.stopGestures();
    this.afterDrop.cancel();
    this.map.off('moveend').remove();
  }

  /** A hidden map has no size, so its target waits until it is shown. */
  private aim(): void {
    const size = { width: this.container.clientWidth, height: this.container.clientHeight };
    if (!this.scene || size.width === 0 || size.height === 0) return;
    const { target } = this.scene;
    const isNew = target !== this.reachedTarget;
    this.reachedTarget = target;
    this.map.invalidateSize({ animate: false });
    if (!isNew) return;
    const wanted = viewportFor(target, size, this.viewport);
    this.map.setView(latLngOf(cameraOf(wanted).centre), zoomOf(wanted), { animate: false });
  }

  private settle(): void {
    const wasDistant = isDistant(this.viewport);
    const bounds = this.map.getBounds();
    const { x: width, y: height } = this.map.getSize();
    this.viewport = {
      width,
      height,
      box: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    };
    // Lets browser tests turn a position into a pixel.
    this.container.dataset.box = this.viewport.box.join();
    if (isDistant(this.viewport) !== wasDistant) this.restyleStands();
    this.drawLabels();
    this.drawPoints();
    this.credit();
    this.scene?.onCamera?.(cameraOf(this.viewport));
  }

  private follow(drag: PointDrag): void {
    const ended = drag.phase === 'end';
    this.drag = ended ? undefined : drag;
    const marker = this.points.layerOf(drag.id)?.setLatLng(latLngOf(drag.position));
    const picture = marker?.getElement()?.querySelector('img');
    picture?.style.setProperty('scale', ended ? '1' : '1.35');
    if (ended) this.afterDrop();
    this.scene?.onDrag?.(drag);
  }

  private lookOf(stand: SceneStand): PathLook {
    return standLook(stand, isDistant(this.viewport), this.isOnDark);
  }

  private restyleStands(): void {
    for (const stand of this.scene?.stands ?? [])
      this.stands.layerOf(stand.id)?.setStyle(optionsOf(this.lookOf(stand)));
  }

  private drawLabels(): void {
    if (!this.scene || !this.viewport) return;
    const { stands, lines = [] } = this.scene;
    this.labels.show(withLineLabels(placeLabels(stands, this.viewport), lines, this.viewport));
  }

  private drawPoints(): void {
    if (!this.viewport) return;
    this.placed = placePoints(this.scene?.points ?? [], this.viewport, this.drag?.id);
    this.points.show(this.placed.map(({ point }) => point));
    for (const { point } of this.placed) {
      const marker = this.points.layerOf(point.id);
      // A handle goes where the scene snaps it; a disc stays under the finger until it is dropped.
      const held = point.kind === 'disc' && point.id === this.drag?.id;
      const place = latLngOf(point.position);
      if (!held && !marker?.getLatLng().equals(place)) marker?.setLatLng(place);
    }
  }

  private credit(): void {
    if (this.viewport)
      this.onAttribution(attributionOf(this.scene?.tileLayers ?? [], this.viewport));
  }
}

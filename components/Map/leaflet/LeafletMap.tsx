'use dom';

import 'leaflet/dist/leaflet.css';

import type { DOMProps } from 'expo/dom';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { innerPoint } from '@/domain/geometry/inner-point';
import type { Position } from '@/domain/schema/polygon';
import type { MapEngineProps, SceneStand } from '@/types/map-scene.types';

const latLngOf = ([lon, lat]: Position): L.LatLngTuple => [lat, lon];

function layersOf({ geometry, color, selected, label }: SceneStand): L.Layer[] {
  const text = Object.assign(document.createElement('span'), { textContent: label });
  text.style.font = '600 13px sans-serif';
  const style = {
    color: selected ? colors.mapAccent : colors.text,
    weight: selected ? 4 : 1,
    fillColor: color,
    fillOpacity: 0.45,
  };
  return [
    L.polygon(
      geometry.coordinates.map((ring) => ring.map(latLngOf)),
      { ...style, interactive: false },
    ),
    L.marker(latLngOf(innerPoint(geometry)), {
      icon: L.divIcon({ html: text, className: '' }),
      interactive: false,
      keyboard: false,
    }),
  ];
}

export default function LeafletMap({
  stands,
  target,
  onTap,
}: MapEngineProps & { readonly dom?: DOMProps }): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<L.Map>(null);
  const tap = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => onTap([latlng.lng, latlng.lat]));

  useEffect(() => {
    const options = {
      preferCanvas: true,
      zoomControl: false,
      attributionControl: false,
      zoomSnap: 0,
    };
    const created = (map.current = L.map(container.current as HTMLElement, options));
    created.on('click', (event) => tap(event));
    // Lets browser tests turn a position into a pixel.
    created.on(
      'moveend',
      () => (created.getContainer().dataset.box = created.getBounds().toBBoxString()),
    );
    return () => void created.remove();
  }, []);

  const [west, south, east, north] =
    'box' in target ? target.box : [...target.centre, ...target.centre];
  useEffect(
    () =>
      void map.current?.fitBounds(
        [
          [south, west],
          [north, east],
        ],
        { animate: false },
      ),
    [west, south, east, north],
  );

  useEffect(() => {
    const group = L.layerGroup(stands.flatMap(layersOf));
    map.current?.addLayer(group);
    return () => void group.remove();
  }, [stands]);

  return (
    <div
      ref={container}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.mapGround }}
    />
  );
}

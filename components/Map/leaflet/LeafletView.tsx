import 'leaflet/dist/leaflet.css';

import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';

import { colors, fonts } from '@/constants/theme';
import type { MapEngineProps } from '@/types/map-scene.types';

import { LeafletScene } from './leaflet-scene';

export function LeafletView(props: MapEngineProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const scene = useRef<LeafletScene>(null);
  const [attribution, setAttribution] = useState('');
  const [embedded] = useState(props.embedded);

  useEffect(() => {
    const created = new LeafletScene(container.current as HTMLElement, setAttribution, embedded);
    scene.current = created;
    return () => created.remove();
  }, [embedded]);
  useEffect(() => scene.current?.show(props), [props]);

  return (
    <>
      <div ref={container} data-testid="map" style={styles.map} />
      {attribution && <div style={styles.attribution}>{attribution}</div>}
    </>
  );
}

const gridLines = (angle: number): string =>
  `linear-gradient(${angle}deg, ${colors.border} 1px, transparent 1px) 0 0 / 48px 48px`;

const styles = {
  map: {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    background: `${gridLines(0)}, ${gridLines(90)}, ${colors.mapGround}`,
  },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: '0 4px',
    font: `11px/14px ${fonts.regular}, sans-serif`,
    color: colors.secondaryText,
    background: colors.card,
    opacity: 0.85,
    pointerEvents: 'none',
  },
} satisfies Record<string, CSSProperties>;

import L from 'leaflet';

import { pointLook, TOUCH_SIZE } from '@/components/Map/scene/point-look';
import { PILL, type StandLabel } from '@/components/Map/scene/stand-labels';
import { colors, fonts, radii } from '@/constants/theme';
import type { Position } from '@/domain/schema/polygon';
import type { ScenePoint } from '@/types/map-scene.types';

import { latLngOf } from './lat-lng';

/** Leaflet stacks markers by their pixel row, which a level must outweigh. */
const LEVEL_STEP = 100_000;

function pill(text: string, flagged = false): HTMLElement {
  const element = Object.assign(document.createElement('span'), { textContent: text });
  Object.assign(element.style, {
    position: 'absolute',
    boxSizing: 'border-box',
    transform: 'translate(-50%, -50%)',
    maxWidth: `${PILL.maxWidth}px`,
    padding: `0 ${PILL.padding}px`,
    borderRadius: `${radii.pill}px`,
    font: `600 ${PILL.fontSize}px/${PILL.height}px ${fonts.semiBold}, sans-serif`,
    fontSynthesis: 'none',
    color: flagged ? colors.onDark : colors.text,
    background: flagged ? colors.destructive : colors.card,
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    pointerEvents: 'none',
  });
  return element;
}

function marker(position: Position, html: HTMLElement, level: number): L.Marker {
  return L.marker(latLngOf(position), {
    icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
    interactive: false,
    keyboard: false,
    zIndexOffset: level * LEVEL_STEP,
  });
}

export function labelMarker({ position, text, flagged, isOfLine }: StandLabel): L.Marker {
  const element = pill(text, flagged);
  element.dataset.testid = isOfLine ? 'line-label' : 'stand-label';
  return marker(position, element, 0);
}

export function pointMarker(point: ScenePoint, onEnterKey: () => void): L.Marker {
  const { svg, size, rotationDeg, label, halo, level } = pointLook(point);
  // As an image, a picture can neither run a script nor fetch anything.
  const image = Object.assign(new Image(size, size), {
    src: `data:image/svg+xml,${encodeURIComponent(svg)}`,
    alt: '',
  });
  Object.assign(image.style, {
    borderRadius: '50%',
    transform: `rotate(${rotationDeg}deg)`,
    boxShadow: halo ? `0 0 0 3px ${halo}` : '0 0 3px rgba(0, 0, 0, 0.5)',
    pointerEvents: 'none',
  });

  const area = document.createElement('div');
  area.dataset.testid = `map-${point.kind}`;
  Object.assign(area.style, {
    position: 'absolute',
    inset: `${-TOUCH_SIZE / 2}px`,
    display: 'grid',
    placeItems: 'center',
    cursor: 'pointer',
    pointerEvents: point.tappable || point.draggable ? 'auto' : 'none',
  });
  area.append(image);
  if (label) {
    const caption = area.appendChild(pill(label));
    Object.assign(caption.style, { left: '50%', top: `${TOUCH_SIZE + 4}px` });
  }
  if (point.name) {
    area.setAttribute('role', point.tappable ? 'button' : 'img');
    area.setAttribute('aria-label', point.name);
  }
  if (point.name && point.tappable) {
    area.tabIndex = 0;
    area.onkeydown = ({ key }) => void (key === 'Enter' && onEnterKey());
  }
  return marker(point.position, area, level);
}

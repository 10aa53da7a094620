import { colors, noTreatmentColor } from '@/constants/theme';
import type { SceneShape, SceneStand } from '@/types/map-scene.types';

import { zoomOf, type Viewport } from './viewport';

export interface PathLook {
  readonly stroke: string;
  readonly width: number;
  readonly fill: string;
  readonly dashes: number[] | undefined;
}

/** From far away, outlines of full width would hide the fills. */
export const isDistant = (viewport?: Viewport): boolean => !viewport || zoomOf(viewport) < 14;

const DASHES = [8, 8];

const withOpacity = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export function standLook({ color, selected, flagged }: SceneStand, distant: boolean): PathLook {
  const untreated = color === noTreatmentColor;
  const plainStroke = untreated ? colors.secondaryText : color;
  const stroke = flagged ? colors.destructive : plainStroke;
  return {
    stroke: selected ? colors.mapAccent : stroke,
    width: (selected ? 5 : flagged ? 4 : 2) * (distant ? 0.5 : 1),
    fill: withOpacity(color, untreated ? 0.25 : 0.38),
    dashes: flagged ? DASHES : undefined,
  };
}

export function shapeLook({ kind, color, dashed }: SceneShape): PathLook {
  return {
    stroke: color,
    width: kind === 'circle' ? 1 : 3,
    fill: withOpacity(color, kind === 'circle' ? 0.12 : 0.22),
    dashes: dashed ? DASHES : undefined,
  };
}

/** Its outline must not lie under a neighbour's. */
export const standsOut = (stand: SceneStand): boolean => stand.selected || !!stand.flagged;

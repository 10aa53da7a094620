import { colors } from '@/constants/theme';
import type { ScenePoint } from '@/types/map-scene.types';

export const TOUCH_SIZE = 52;
/** How long a disc is held before it follows the finger. */
export const LIFT_MS = 350;
/** How far a gloved finger may slip in what is still a tap or a hold. */
export const SLIP = 8;

export interface PointLook {
  readonly svg: string;
  readonly size: number;
  readonly rotationDeg: number;
  readonly label: string | undefined;
  /** The colour of a ring around the picture, if any. */
  readonly halo: string | undefined;
  /** Higher lies on top. Stand numbers lie at 0. */
  readonly level: number;
}

const picture = (fill: string, ring: string, sign = ''): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><circle cx="12" cy="12" r="10" fill="${fill}" stroke="${ring}" stroke-width="3.5"/>${sign}</svg>`;

const sign = (path: string): string =>
  `<path d="${path}" stroke="${colors.onDark}" stroke-width="2.6" stroke-linecap="round"/>`;

/** It lies under markers and stand numbers, so its glow is wide enough to show around them. */
const MY_POSITION = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 52 52"><circle cx="26" cy="26" r="25" fill="${colors.accent}" fill-opacity="0.25" stroke="${colors.accent}" stroke-width="2"/><circle cx="26" cy="26" r="9" fill="${colors.accent}" stroke="${colors.card}" stroke-width="3.2"/></svg>`;

const PICTURES = {
  midpoint: picture(colors.accent, colors.card, sign('M12 8v8M8 12h8')),
  handle: picture(colors.card, colors.accent),
  myPosition: MY_POSITION,
  problem: picture(colors.destructive, colors.card, sign('M12 7v5.5M12 16.6v.1')),
};
const SIZES = { disc: 34, myPosition: TOUCH_SIZE, midpoint: 18, handle: 22, problem: 30 };
const LEVELS = { myPosition: -1, disc: 1, midpoint: 2, handle: 3, problem: 4 };

export function pointLook(point: ScenePoint): PointLook {
  const disc = point.kind === 'disc' ? point : undefined;
  return {
    svg: point.kind === 'disc' ? point.svg : PICTURES[point.kind],
    size: SIZES[point.kind],
    rotationDeg: disc?.rotationDeg ?? 0,
    label: disc?.label || undefined,
    halo: point.selected ? colors.text : undefined,
    level: LEVELS[point.kind],
  };
}

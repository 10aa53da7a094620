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
  /** Higher lies on top. */
  readonly level: number;
}

const picture = (fill: string, ring: string, sign = ''): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><circle cx="12" cy="12" r="10" fill="${fill}" stroke="${ring}" stroke-width="3.5"/>${sign}</svg>`;

const sign = (path: string): string =>
  `<path d="${path}" stroke="${colors.onDark}" stroke-width="2.6" stroke-linecap="round"/>`;

const PICTURES = {
  midpoint: picture(colors.accent, colors.card, sign('M12 8v8M8 12h8')),
  handle: picture(colors.card, colors.accent),
  myPosition: picture(colors.accent, colors.card),
  problem: picture(colors.destructive, colors.card, sign('M12 7v5.5M12 16.6v.1')),
};
const SIZES = { disc: 34, myPosition: 22, midpoint: 18, handle: 22, problem: 30 };
const LEVELS = { disc: 1, myPosition: 2, midpoint: 3, handle: 4, problem: 5 };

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

import { lookOfLine } from '@/constants/line-looks';
import { colors, noTreatmentColor } from '@/constants/theme';
import type { SceneLine, SceneShape, SceneStand } from '@/types/map-scene.types';

import { zoomOf, type Viewport } from './viewport';

export interface PathLook {
  readonly stroke: string;
  readonly width: number;
  readonly fill: string;
  readonly dashes: number[] | undefined;
  /** A wider, unbroken line beneath the stroke. */
  readonly casing?: { readonly stroke: string; readonly width: number };
}

/** From far away, outlines of full width would hide the fills. */
export const isDistant = (viewport?: Viewport): boolean => !viewport || zoomOf(viewport) < 14;

const DASHES = [8, 8];
const PHOTO = { colorShare: 0.45, fillOpacity: 0.14, casingWidth: 2 };

const withOpacity = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** The same hue, mixed with white until it stands out from dark forest. Black becomes white. */
const lightened = (color: string): string =>
  color === colors.text
    ? colors.card
    : color.replace(/\w\w/g, (channel) =>
        Math.round(255 - (255 - parseInt(channel, 16)) * PHOTO.colorShare).toString(16),
      );

/** A photo is there to be seen, and has both dark forest and pale clearings. */
const onPhoto = (look: PathLook, color: string): PathLook => ({
  ...look,
  stroke: lightened(look.stroke),
  fill: withOpacity(color, PHOTO.fillOpacity),
  casing: { stroke: colors.text, width: look.width + PHOTO.casingWidth },
});

export function standLook(
  { color, selected, flagged }: SceneStand,
  distant: boolean,
  isOnDark = false,
): PathLook {
  const untreated = color === noTreatmentColor;
  const plainStroke = untreated && !isOnDark ? colors.secondaryText : color;
  const stroke = flagged ? colors.destructive : plainStroke;
  const look = {
    stroke: selected ? colors.mapAccent : stroke,
    width: (selected ? 5 : flagged ? 4 : 2) * (distant ? 0.5 : 1),
    fill: withOpacity(color, untreated ? 0.25 : 0.38),
    dashes: flagged ? DASHES : undefined,
  };
  return isOnDark ? onPhoto(look, color) : look;
}

/** Its own casing shows on a photo too. */
export const lineLook = ({ kind }: SceneLine): PathLook => ({
  ...lookOfLine(kind),
  fill: 'transparent',
});

export function shapeLook({ kind, color, dashed }: SceneShape, isOnDark = false): PathLook {
  const look = {
    stroke: color,
    width: kind === 'circle' ? 1 : 3,
    fill: withOpacity(color, kind === 'circle' ? 0.12 : 0.22),
    dashes: dashed ? DASHES : undefined,
    // A tool's line has much the colour of a stand that is to be thinned.
    casing: kind === 'line' && !dashed ? { stroke: colors.card, width: 6 } : undefined,
  };
  return isOnDark ? onPhoto(look, color) : look;
}

/** Its outline must not lie under a neighbour's. */
export const standsOut = (stand: SceneStand): boolean => stand.selected || !!stand.flagged;

import { colors, treatmentColors } from '@/constants/theme';
import type { Editor } from '@/domain/editor/editor';
import type { Handle } from '@/domain/editor/handles';
import type { Sketch } from '@/domain/editor/sketch';
import { listGaps } from '@/domain/editor/walk';
import { pointBetween } from '@/domain/geometry/segment';
import { measurePathM } from '@/domain/walk/track';
import type { SceneShape } from '@/types/map-scene.types';

const OTHER_COLORS = [
  colors.warning,
  treatmentColors.conservation,
  colors.success,
  treatmentColors.other,
];

/** The stand in hand has the accent, and the other results take turns with the rest. */
export function resultColor(index: number): string {
  return index === 0 ? colors.accent : OTHER_COLORS[(index - 1) % OTHER_COLORS.length];
}

export function handleIdOf({ kind, corner }: Handle): string {
  return `${kind} ${corner.ring} ${corner.index}`;
}

export function shapesOf({ results, dashed = [], line = [] }: Sketch): SceneShape[] {
  const shapes: SceneShape[] = [
    ...dashed.flatMap(({ coordinates }, index) =>
      coordinates.map((positions, ring): SceneShape => ({
        id: `dashed ${index} ${ring}`,
        kind: 'line',
        positions,
        color: colors.accent,
        dashed: true,
      })),
    ),
    ...results.map(({ outline }, index): SceneShape => ({
      id: `result ${index}`,
      kind: 'polygon',
      rings: outline.coordinates,
      color: resultColor(index),
    })),
  ];
  if (line.length > 1)
    shapes.push({ id: 'line', kind: 'line', positions: line, color: colors.accent });
  return shapes;
}

/** A ring round each gap, since a line along it would lie under the outline. */
export function gapShapesOf(editor: Editor | null): SceneShape[] {
  return (editor ? listGaps(editor) : []).map((gap, index) => ({
    id: `gap ${index}`,
    kind: 'circle',
    centre: pointBetween(...gap, 0.5),
    radiusM: measurePathM(gap) / 2,
    color: colors.destructive,
  }));
}

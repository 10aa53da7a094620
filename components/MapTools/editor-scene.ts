import { colors } from '@/constants/theme';
import type { Handle } from '@/domain/editor/handles';
import type { Sketch } from '@/domain/editor/sketch';
import type { SceneShape } from '@/types/map-scene.types';

/** For the stand in hand, and for the new part of a split. */
export const RESULT_COLORS = [colors.accent, colors.warning] as const;

export function handleIdOf({ kind, corner }: Handle): string {
  return `${kind} ${corner.ring} ${corner.index}`;
}

export function shapesOf({ results, neighbours = [], line = [] }: Sketch): SceneShape[] {
  const shapes: SceneShape[] = [
    ...neighbours.flatMap(({ coordinates }, neighbour) =>
      coordinates.map((positions, ring): SceneShape => ({
        id: `neighbour ${neighbour} ${ring}`,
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
      color: RESULT_COLORS[index],
    })),
  ];
  if (line.length > 1)
    shapes.push({ id: 'line', kind: 'line', positions: line, color: colors.accent });
  return shapes;
}

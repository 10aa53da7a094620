import { router } from 'expo-router';

import type { Aim } from '@/domain/editor/snap';
import { moduleOf, type Tool } from '@/domain/editor/tool';
import type { Position } from '@/domain/schema/polygon';
import { closeTool } from '@/hooks/tool-actions';
import { dispatch } from '@/store/EditorStore';

export function pointFormAt(form: string, [lon, lat]: Position, accuracyM?: number | null): string {
  return `${form}?lon=${lon}&lat=${lat}${accuracyM ? `&accuracy=${accuracyM}` : ''}`;
}

/** Gives the open tool a place. A new marker or symbol goes on to its form, which warns of a poor fix. */
export function aimTool(
  tool: Tool,
  type: 'tapMap' | 'place',
  aim: Aim,
  accuracyM?: number | null,
): void {
  const { form } = moduleOf(tool);
  if (!form) return dispatch({ type, aim });
  void closeTool();
  router.push(pointFormAt(form, aim.position, accuracyM));
}

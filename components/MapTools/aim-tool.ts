import { router } from 'expo-router';

import type { Aim } from '@/domain/editor/snap';
import type { Tool } from '@/domain/editor/tool';
import { closeTool } from '@/hooks/useMapTool';
import { dispatch } from '@/store/EditorStore';

/** Gives the open tool a place. A new marker or symbol goes on to its form. */
export function aimTool(tool: Tool, type: 'tapMap' | 'place', aim: Aim): void {
  if (tool.kind !== 'marker' && tool.kind !== 'symbol') return dispatch({ type, aim });
  const [lon, lat] = aim.position;
  void closeTool();
  router.push(`/${tool.kind}?lon=${lon}&lat=${lat}`);
}

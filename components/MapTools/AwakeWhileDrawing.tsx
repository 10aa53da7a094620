import { useIsFocused } from 'expo-router';

import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useEditorStore } from '@/store/EditorStore';

/** A planner who walks from corner to corner should not have to unlock the phone at each. */
export function AwakeWhileDrawing(): null {
  const hasOpenTool = useEditorStore(({ editor }) => editor !== null);
  useScreenAwake(useIsFocused() && hasOpenTool);
  return null;
}

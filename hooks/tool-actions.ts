import { router } from 'expo-router';

import { newEditor } from '@/domain/editor/editor';
import { hasWork, newTool, type Tool, type ToolRequest } from '@/domain/editor/tool';
import { restoreEditor, setEditor, useEditorStore } from '@/store/EditorStore';
import { askToDiscard } from '@/store/QuestionStore';
import { selectTappedStand } from '@/store/SelectionStore';
import { showToast } from '@/store/ToastStore';

import { currentRecords } from './useRecords';

/** Asks first if that would lose work, and answers whether the tool was closed. */
export async function closeTool(): Promise<boolean> {
  restoreEditor();
  const { editor } = useEditorStore.getState();
  if (editor && hasWork(editor.tool) && !(await askToDiscard())) return false;
  setEditor(null);
  return true;
}

/** Takes the editor's place, so `closeTool` comes first. */
export function openTool(tool: Tool, standId: string | null): void {
  // Its Undo could change the very outline that the tool starts from.
  showToast(null);
  selectTappedStand(standId);
  setEditor(newEditor(tool));
}

/** Opens a tool on the map, from any screen. */
export async function startTool(request: ToolRequest): Promise<void> {
  if (!(await closeTool())) return;
  openTool(newTool(request, currentRecords()), request.standId ?? null);
  if (router.canDismiss()) router.dismissTo('/map');
  else router.navigate('/map');
}

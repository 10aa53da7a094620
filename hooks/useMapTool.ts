import { router } from 'expo-router';

import { newEditor } from '@/domain/editor/editor';
import { hasWork, newTool, type ToolRequest } from '@/domain/editor/tool';
import { currentTexts, restoreEditor, setEditor, useEditorStore } from '@/store/EditorStore';
import { ask } from '@/store/QuestionStore';
import { selectTappedStand } from '@/store/SelectionStore';
import { showToast } from '@/store/ToastStore';

import { currentRecords } from './useRecords';

/** Asks first if that would lose work, and answers whether the tool was closed. */
export async function closeTool(): Promise<boolean> {
  const { editor } = useEditorStore.getState();
  const { forms, common } = currentTexts();
  const question = {
    title: forms.leaveTitle,
    message: forms.leaveMessage,
    cancelLabel: forms.keepEditing,
    confirmLabel: common.discard,
    destructive: true,
  };
  if (editor && hasWork(editor.tool) && !(await ask(question))) return false;
  setEditor(null);
  return true;
}

/** Opens a tool on the map, from any screen. */
export async function startTool(request: ToolRequest): Promise<void> {
  restoreEditor();
  if (!(await closeTool())) return;
  // Its Undo could change the very outline that the tool starts from.
  showToast(null);
  selectTappedStand(request.standId ?? null);
  setEditor(newEditor(newTool(request, currentRecords())));
  if (router.canDismiss()) router.dismissTo('/map');
  else router.navigate('/map');
}

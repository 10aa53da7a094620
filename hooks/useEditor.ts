import type { Editor } from '@/domain/editor/editor';
import { commandOf, hasSave, sketchOf } from '@/domain/editor/tool';
import { isSaved } from '@/domain/sync/build-action';
import type { QueuedAction } from '@/domain/sync/queued-action';
import { dispatch, editorDraftKey, setEditor, useEditorStore } from '@/store/EditorStore';
import { selectTappedStand } from '@/store/SelectionStore';

import { currentRecords } from './useRecords';
import { useSave } from './useSave';
import { useTexts } from './useTexts';

/** Null when no tool is open on this plan. */
export function useEditor(planId: string): Editor | null {
  return useEditorStore((state) => (state.planId === planId ? state.editor : null));
}

function drawnStandId({ changes }: QueuedAction): string | null {
  return changes.find(({ entity }) => entity === 'stand')?.entityId ?? null;
}

/** Saves the open tool's work and selects the result, or leaves the tool open with the refusal. */
export function useSaveTool(): () => Promise<void> {
  const save = useSave();
  const { saved } = useTexts().map;

  return async () => {
    const { editor, planId, seen, saving } = useEditorStore.getState();
    const tool = editor?.tool;
    const command = tool && commandOf(tool);
    if (!command || !hasSave(tool) || saving) return;
    const resultId = sketchOf(tool, currentRecords().all('stand')).results[0]?.standId;

    useEditorStore.setState({ saving: true });
    const outcome = await save(command, {
      planId,
      seen,
      draftKey: editorDraftKey(planId),
      message: saved[tool.kind],
      // The editor tells it, beside its place and its cure.
      onRefused: () => undefined,
    });
    useEditorStore.setState({ saving: false });

    if (!isSaved(outcome)) return dispatch({ type: 'refused', refusal: outcome });
    setEditor(null);
    if (resultId) selectTappedStand(resultId);
    else if (outcome.type === 'saved') selectTappedStand(drawnStandId(outcome.action));
  };
}

import type { Editor, ToolRefusal } from '@/domain/editor/editor';
import { commandOf, hasSave, sketchOf } from '@/domain/editor/tool';
import type { ToolCommand } from '@/domain/editor/tool-module';
import { isSaved } from '@/domain/sync/build-action';
import type { QueuedAction } from '@/domain/sync/queued-action';
import type { CommitOutcome } from '@/store/commit';
import { dispatch, editorDraftKey, setEditor, useEditorStore } from '@/store/EditorStore';
import { selectTappedStand } from '@/store/SelectionStore';

import { askLoneFigures } from './ask-lone-figures';
import { currentRecords } from './useRecords';
import { useSave } from './useSave';
import { useFormat, useTexts } from './useTexts';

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
  const texts = useTexts();
  const format = useFormat();

  return async () => {
    dispatch({ type: 'walk', status: 'finished' });
    const { editor, planId, seen, saving } = useEditorStore.getState();
    const tool = editor?.tool;
    const command = tool && commandOf(tool);
    if (!command || !hasSave(tool) || saving) return;
    const message = texts.map.saved[tool.kind];
    const resultId = sketchOf(tool, currentRecords().all('stand')).results[0]?.standId;

    async function saveOrAsk(next: ToolCommand): Promise<CommitOutcome | ToolRefusal | undefined> {
      const outcome = await save(next, {
        planId,
        seen,
        draftKey: editorDraftKey(planId),
        message,
        // The editor tells it, beside its place and its cure.
        onRefused: () => undefined,
      });
      if (outcome.type === 'cancelled') return undefined;
      if (outcome.type !== 'loneFigures') return outcome;
      const answer = await askLoneFigures(outcome.figures, texts, format);
      return answer && saveOrAsk(outcome.answerWith(answer));
    }

    useEditorStore.setState({ saving: true });
    const outcome = await saveOrAsk(command);
    useEditorStore.setState({ saving: false });

    if (!outcome) return;
    if (!isSaved(outcome)) return dispatch({ type: 'refused', refusal: outcome });
    setEditor(null);
    if (resultId) selectTappedStand(resultId);
    else if (outcome.type === 'saved') selectTappedStand(drawnStandId(outcome.action));
  };
}

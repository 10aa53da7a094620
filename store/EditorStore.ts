import compact from 'lodash/compact';
import { create } from 'zustand';

import { inEveryLanguage } from '@/constants/translations/catalogue';
import type { Editor } from '@/domain/editor/editor';
import { reduceEditor, withoutDeletedStands, type EditorEvent } from '@/domain/editor/reduce';
import { hasWork, kindOf, lineIdOf, standIdsOf } from '@/domain/editor/tool';
import { isRecording, reduceWalk } from '@/domain/editor/walk';
import type { Seen } from '@/domain/sync/local-view';
import type { Draft } from '@/types/draft.types';

import { discardDraft, keepDraft, useDraftStore } from './DraftStore';
import { currentTexts } from './LanguageStore';
import { usePlanStore } from './PlanStore';
import { useSelectionStore } from './SelectionStore';
import { showToast } from './ToastStore';

/** Every step rewrites the draft, and one step can hold thousands of corners. */
const STEPS_IN_DRAFT = 8;

interface EditorState {
  readonly planId: string;
  /** Null when no tool is open. */
  readonly editor: Editor | null;
  readonly seen: Seen;
  /** A step taken meanwhile would be lost, or bring the draft back. */
  readonly saving: boolean;
}

export const useEditorStore = create<EditorState>(() => ({
  planId: '',
  editor: null,
  seen: {},
  saving: false,
}));

export const editorDraftKey = (planId: string): string => `/map?plan=${planId}`;

function draftOf(planId: string, editor: Editor, seen: Seen): Draft<Editor> {
  // The planner may be anywhere when a draft is opened again, so its walk is paused.
  const { tool, past, moveNeighbours, walk } = reduceWalk(editor, {
    type: 'walk',
    status: 'paused',
  });
  // A walk rewrites its draft every few seconds, for hours.
  const steps = isRecording(editor) ? [] : past.slice(-STEPS_IN_DRAFT);
  return {
    key: editorDraftKey(planId),
    planId,
    title: inEveryLanguage(({ map }) => map.tools[kindOf(tool)]),
    changedAt: new Date().toISOString(),
    href: '/map',
    seen,
    content: { tool, past: steps, future: [], moveNeighbours, walk },
  };
}

/** Shows the editor, or with null closes it, and keeps the draft on disk in step. */
export function setEditor(editor: Editor | null): void {
  const { view } = usePlanStore.getState();
  const before = useEditorStore.getState();
  // A record keeps the version at which it was first read, so that a colleague's later edit conflicts.
  const seen = editor
    ? { ...view.seen(compact([...standIdsOf(editor.tool), lineIdOf(editor.tool)])), ...before.seen }
    : {};
  useEditorStore.setState({ planId: view.planId, editor, seen });
  if (editor?.tool === before.editor?.tool) return;

  const stored =
    editor && hasWork(editor.tool)
      ? keepDraft(draftOf(view.planId, editor, seen))
      : discardDraft(editorDraftKey(view.planId));
  stored.catch(() => showToast({ text: currentTexts().forms.draftNotKept }));
}

function letGoOfDeletedStands(): void {
  const { editor, planId, saving } = useEditorStore.getState();
  const { view } = usePlanStore.getState();
  // A merge that is being saved deletes a stand itself.
  if (!editor || saving || view.planId !== planId) return;
  const left = withoutDeletedStands(editor, view.records);
  if (left !== editor) setEditor(left);
  if (!left) showToast({ text: currentTexts().map.standDeleted });
}

/** Takes up the open plan's unsaved work, if it has any that the editor does not hold yet. */
export function restoreEditor(): void {
  const { planId } = usePlanStore.getState().view;
  if (useEditorStore.getState().planId === planId) return;
  const draft = useDraftStore.getState().drafts[editorDraftKey(planId)] as
    Draft<Editor> | undefined;
  useEditorStore.setState({ planId, editor: draft?.content ?? null, seen: draft?.seen ?? {} });
  letGoOfDeletedStands();
}

export function dispatch(event: EditorEvent): void {
  const { editor, saving } = useEditorStore.getState();
  if (!editor || saving) return;
  setEditor(reduceEditor(editor, event, usePlanStore.getState().view.records));
  // The stand may have gone while a save was under way.
  if (event.type === 'refused') letGoOfDeletedStands();
}

/** Ties the editor to the open plan for as long as its map is there. */
export function attachEditor(): () => void {
  restoreEditor();
  const key = editorDraftKey(useEditorStore.getState().planId);
  const stopDrafts = useDraftStore.subscribe(({ drafts }, before) => {
    const { editor } = useEditorStore.getState();
    const wasSavedOrDiscarded = key in before.drafts && !(key in drafts);
    if (wasSavedOrDiscarded && editor && hasWork(editor.tool)) setEditor(null);
  });
  // A stand chosen in the list answers a tool that asks for one.
  const stopSelection = useSelectionStore.subscribe(({ standId }) => {
    if (standId) dispatch({ type: 'pickStand', standId });
  });
  const stopPlan = usePlanStore.subscribe(letGoOfDeletedStands);
  return () => {
    stopPlan();
    stopDrafts();
    stopSelection();
    useEditorStore.setState(useEditorStore.getInitialState());
  };
}

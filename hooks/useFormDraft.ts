import { useRoute } from 'expo-router';
import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { inEveryLanguage, type Texts } from '@/constants/translations/catalogue';
import { restoreDraft, type FormContent, type Restored } from '@/domain/forms/restore-draft';
import type { Seen } from '@/domain/sync/local-view';
import { discardDraft, keepDraft, useDraftStore } from '@/store/DraftStore';
import { usePlanStore } from '@/store/PlanStore';
import { choose } from '@/store/QuestionStore';
import type { Draft } from '@/types/draft.types';
import { describeDraft } from '@/utils/describe-draft';

import { useFormat, useLanguage, useTexts } from './useTexts';

export interface DraftOptions {
  /** The form's own address. It also names the draft, and reopens it. */
  readonly href: string;
  /** What the work is called, with its stand if it has one. */
  readonly title: (texts: Texts, values: FieldValues) => string;
  /** Read once, when the form opens. Use null for what is unknown. */
  readonly initial: FieldValues;
  /** The existing records that the form shows and may change. */
  readonly recordIds: readonly string[];
  /** Fields about other records, where a newer saved value outranks a draft's. */
  readonly yielding?: readonly string[];
}

export interface Opening {
  readonly key: string;
  readonly planId: string;
  readonly initial: FieldValues;
  readonly seen: Seen;
  /** An earlier draft, laid over `initial`. */
  readonly found?: Restored & Pick<Draft, 'seen' | 'changedAt'>;
}

export function openForm({ href, initial, recordIds, yielding }: DraftOptions): Opening {
  const { view } = usePlanStore.getState();
  const seen = view.seen(recordIds);
  const opening = { key: href, planId: view.planId, initial, seen };
  const kept = useDraftStore.getState().drafts[href] as Draft<FormContent> | undefined;
  if (!kept) return opening;

  const showsRecords = recordIds.length > 0;
  const { values, hasClash } = restoreDraft(kept.content, initial, { showsRecords, yielding });
  if (isEqual(values, initial)) return opening;
  // A colleague's value that the draft hides has not been seen, so saving over it must conflict.
  const draftSeen = hasClash ? { ...seen, ...kept.seen } : seen;
  return { ...opening, found: { values, hasClash, seen: draftSeen, changedAt: kept.changedAt } };
}

interface Listener {
  onDeclined(): void;
  onNotKept(): void;
}

/**
 * Keeps the form's values on disk, and asks before an earlier draft takes the place of a new
 * form. Answers with a way to read which versions the planner has seen.
 */
export function useFormDraft(
  form: Pick<UseFormReturn, 'subscribe' | 'reset'>,
  opening: Opening,
  { title }: DraftOptions,
  listener: Listener,
): () => Seen {
  const texts = useTexts();
  const language = useLanguage();
  const format = useFormat();
  const route = useRoute();
  const { key, planId, initial, found } = opening;
  const blank = { values: initial, seen: opening.seen, hasClash: false };
  const kept = useRef(found ?? blank);
  const titlesOf = (values: FieldValues): Draft['title'] =>
    inEveryLanguage((each) => title(each, values));

  const keep = useEffectEvent((typed: FieldValues) => {
    if (isEqual(typed, kept.current.values)) return;
    const values = cloneDeep(typed);
    const { seen, hasClash } = kept.current;
    kept.current = { values, seen, hasClash };
    const draft = { key, href: key, planId, seen, content: { initial, values, hasClash } };
    const stored = isEqual(values, initial)
      ? discardDraft(key)
      : keepDraft({ ...draft, title: titlesOf(values), changedAt: new Date().toISOString() });
    stored.catch(listener.onNotKept);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [form],
  );

  const offerDraft = useEffectEvent(async () => {
    // A draft that held nothing but what is saved by now.
    if (!found) return discardDraft(key);
    // Only a page that was loaded by its address has a path: it is the very form that was left.
    if (route.path || (route.params && 'resume' in route.params)) return;
    const { foundTitle, foundMessage, startAnew } = texts.drafts;
    const name = describeDraft({ ...found, title: titlesOf(found.values) }, language, format);
    const isResumed = await choose({ title: foundTitle, message: foundMessage, items: [name] }, [
      { value: false, label: startAnew, tone: 'grey' },
      { value: true, label: texts.forms.resume },
    ]);
    if (isResumed === undefined) return listener.onDeclined();
    if (isResumed) return;
    kept.current = blank;
    form.reset(initial);
    await discardDraft(key);
  });
  useEffect(() => void offerDraft(), []);

  return () => kept.current.seen;
}

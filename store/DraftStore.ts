import omit from 'lodash/omit';
import { create } from 'zustand';

import { outlastPage } from '@/services/database/outlast-page';
import { userItems, type UserItems } from '@/services/database/user-items';
import { DRAFT_ITEMS } from '@/services/replica/replica-storage';
import type { Draft } from '@/types/draft.types';

import { workspace } from './workspace';

export const useDraftStore = create<{ readonly drafts: Readonly<Record<string, Draft>> }>(() => ({
  drafts: {},
}));

function storedDrafts(): UserItems<Draft> {
  const { db, userId } = workspace();
  return outlastPage(userItems(db, userId, DRAFT_ITEMS), `drafts/${userId}`);
}

export async function loadDrafts(): Promise<void> {
  useDraftStore.setState({ drafts: await storedDrafts().all() });
}

export function keepDraft(draft: Draft): Promise<void> {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.key]: draft } }));
  return storedDrafts().put(draft.key, draft);
}

/** For a draft that the database no longer holds. */
export function forgetDraft(key: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: omit(drafts, [key]) }));
}

export async function discardDraft(key: string): Promise<void> {
  if (!(key in useDraftStore.getState().drafts)) return;
  forgetDraft(key);
  await storedDrafts().remove(key);
}

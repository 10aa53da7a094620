import { useShallow } from 'zustand/react/shallow';

import { useDraftStore } from '@/store/DraftStore';
import type { Draft } from '@/types/draft.types';

export function useDrafts(): Draft[] {
  return useDraftStore(useShallow((state) => Object.values(state.drafts)));
}

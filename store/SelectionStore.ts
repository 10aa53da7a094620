import { create } from 'zustand';

export interface Selection {
  readonly standId: string | null;
  /** A stand that was tapped on the map is already in view, so the map keeps its scale. */
  readonly tapped: boolean;
  /**
   * The list's stands as they stood when one was opened from it, so that Next still leads on
   * after an edit has moved the stand or taken it out of the filter.
   */
  readonly listIds: readonly string[];
  /** The stand that was last opened from the list. It stays when the sheet is closed. */
  readonly lastListedId: string | null;
}

export const useSelectionStore = create<Selection>(() => ({
  standId: null,
  tapped: false,
  listIds: [],
  lastListedId: null,
}));

/** Also makes the map bring the stand into view. */
export function selectStand(standId: string | null): void {
  useSelectionStore.setState({ standId, tapped: false, listIds: [] });
}

export function selectTappedStand(standId: string | null): void {
  useSelectionStore.setState({ standId, tapped: true, listIds: [] });
}

export function selectListedStand(standId: string, listIds: readonly string[]): void {
  useSelectionStore.setState({ standId, tapped: false, listIds, lastListedId: standId });
}

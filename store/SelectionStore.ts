import { create } from 'zustand';

export interface Selection {
  readonly standId: string | null;
  /** A stand that was tapped on the map is already in view, so the map keeps its scale. */
  readonly tapped: boolean;
}

export const useSelectionStore = create<Selection>(() => ({ standId: null, tapped: false }));

/** Also makes the map bring the stand into view. */
export function selectStand(standId: string | null): void {
  useSelectionStore.setState({ standId, tapped: false });
}

export function selectTappedStand(standId: string | null): void {
  useSelectionStore.setState({ standId, tapped: true });
}

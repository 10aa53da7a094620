import { create } from 'zustand';

interface SelectionState {
  readonly standId: string | null;
}

export const useSelectionStore = create<SelectionState>(() => ({ standId: null }));

export function selectStand(standId: string | null): void {
  useSelectionStore.setState({ standId });
}

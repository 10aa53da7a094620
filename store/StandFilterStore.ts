import { create } from 'zustand';

import { NO_FILTER, type StandFilter } from '@/domain/stand-list/filter-stands';
import { BY_NUMBER, type StandOrder } from '@/domain/stand-list/sort-stands';

import { usePlanStore } from './PlanStore';
import { useSelectionStore } from './SelectionStore';

/** Outlives the list, so that a planner can work through its stands one by one on the map. */
export const useStandFilterStore = create<StandFilter>(() => NO_FILTER);
export const useStandOrderStore = create<StandOrder>(() => BY_NUMBER);

export interface ListPlace {
  /** From the first row's top; undefined at the very top of the list. */
  readonly scrolledPx?: number;
  /** The opened stand that this list has scrolled to already. */
  readonly shownId?: string | null;
}

/** Where each list was left. Nothing is drawn from it, so it is no store. */
export const listPlaces = new Map<'cards' | 'table', ListPlace>();

/** Other rows, or another order, have no place to return to. */
function forgetPlaces(): void {
  listPlaces.clear();
  if (useSelectionStore.getState().lastListedId) useSelectionStore.setState({ lastListedId: null });
}

export function changeStandFilter(change: Partial<StandFilter>): void {
  forgetPlaces();
  useStandFilterStore.setState(change);
}

export function changeStandOrder(order: StandOrder): void {
  forgetPlaces();
  useStandOrderStore.setState(order);
}

usePlanStore.subscribe(({ view }, before) => {
  if (view.planId === before.view.planId) return;
  changeStandFilter(NO_FILTER);
  changeStandOrder(BY_NUMBER);
});

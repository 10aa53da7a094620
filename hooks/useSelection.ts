export {
  selectStand,
  selectTappedStand,
  useSelectionStore as useSelection,
} from '@/store/SelectionStore';

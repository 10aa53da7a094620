export { selectStand, useSelectionStore as useSelection } from '@/store/SelectionStore';

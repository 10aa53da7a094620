import { create } from 'zustand';

import { NO_MAPS, type MapStatus } from '@/services/tiles/map-status';

export const useMapStore = create<MapStatus & { readonly userId: string }>(() => ({
  ...NO_MAPS,
  userId: '',
}));

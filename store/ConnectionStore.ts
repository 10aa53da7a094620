import { create } from 'zustand';

export const useConnectionStore = create<{ readonly connected: boolean }>(() => ({
  connected: true,
}));

import { create } from 'zustand';

export interface ToastMessage {
  readonly text: string;
  readonly action?: { readonly label: string; readonly run: () => void };
}

export const useToastStore = create<{ readonly toast: ToastMessage | null }>(() => ({
  toast: null,
}));

export function showToast(toast: ToastMessage | null): void {
  useToastStore.setState({ toast });
}

import { createStore, type StoreApi } from 'zustand';

export interface ToastState {
  toast: { message: string } | null;
  showToast: (message: string) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message) => set({ toast: { message } }),
    hideToast: () => set({ toast: null }),
  }));
}

import {createStore} from 'zustand';

export interface ToastState {
  /** A new object on every call, so that a repeated message shows again. */
  toast: {message: string} | null;
  showToast(message: string): void;
  hideToast(): void;
}

export function createToastStore() {
  return createStore<ToastState>()(set => ({
    toast: null,
    showToast: message => set({toast: {message}}),
    hideToast: () => set({toast: null}),
  }));
}

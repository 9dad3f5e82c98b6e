import { createContext } from 'react';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger';
  onUndo?: () => void;
}

export interface ToastApi {
  /** Replaces the visible toast, if there is one. */
  showToast: (options: ToastOptions) => void;
}

export const ToastContext = createContext<ToastApi>({
  showToast() {
    throw new Error('useToast requires a ToastProvider ancestor.');
  },
});

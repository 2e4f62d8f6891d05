import { createContext, useContext } from 'react';

export type ToastTone = 'success' | 'error' | 'info';

export interface ToastContent {
  message: string;
  tone: ToastTone;
}

export type ShowToast = (message: string, tone?: ToastTone) => void;

interface ToastHost {
  toast: ToastContent | null;
  /** The outlet that displays the toast: the last one registered. */
  activeOutletId: string | undefined;
  /** Returns a function that unregisters the outlet. */
  registerOutlet: (outletId: string) => () => void;
}

export const ShowToastContext = createContext<ShowToast | null>(null);
export const ToastHostContext = createContext<ToastHost | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider.');
  }
  return showToast;
}

import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Shows and announces `message`. With `onUndo`, the toast offers Undo for five seconds. */
export type ShowToast = (message: string, onUndo?: () => void) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

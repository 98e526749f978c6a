import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before a destructive action, and resolves to whether the user agreed. */
export type RequestConfirmation = (request: ConfirmRequest) => Promise<boolean>;

export const DISCARD_REQUEST: ConfirmRequest = {
  title: 'Discard changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

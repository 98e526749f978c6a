import { createContext } from 'react';
import { useStore } from 'zustand';

import type { EdgeDraft } from '../../models/form/edgeDraft';
import type { AppData } from '../../models/storage/appData';
import type { AppStore } from '../../models/storage/openAppStore';
import { useRequiredContext } from '../useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function useAppData<T>(select: (data: AppData) => T): T {
  return useStore(useAppStore().data, select);
}

/** As `useAppData`, for the Sizer's draft. */
export function useDraft<T>(select: (draft: EdgeDraft) => T): T {
  return useStore(useAppStore().draft.state, select);
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { AppStoreContext, useAppStore } from '../../hooks/store/useAppStore';
import type { AppStore } from '../../models/storage/openAppStore';

/** A view of `store` that notifies subscribers only while `isVisible`, and on `notifyAll`. */
function createPausableStore(store: AppStore, isVisible: () => boolean) {
  const notifiers = new Set<() => void>();

  function wrapState<T>(source: StoreApi<T>): StoreApi<T> {
    return {
      ...source,
      subscribe(listener) {
        const notifyListener = () => listener(source.getState(), source.getState());
        const unsubscribe = source.subscribe(() => isVisible() && notifyListener());
        notifiers.add(notifyListener);
        return () => {
          notifiers.delete(notifyListener);
          unsubscribe();
        };
      },
    };
  }

  return {
    store: {
      ...store,
      data: wrapState(store.data),
      draft: { ...store.draft, state: wrapState(store.draft.state) },
    },
    notifyAll: () => notifiers.forEach((notifyListener) => notifyListener()),
  };
}

/**
 * Tabs stay mounted, so without this a change would render all four. A hidden tab ignores the store,
 * and catches up before its first frame back on screen.
 */
export function PausedWhileHidden({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [pausable] = useState(() => createPausableStore(store, navigation.isFocused));

  useLayoutEffect(() => {
    if (isFocused) pausable.notifyAll();
  }, [isFocused, pausable]);

  return <AppStoreContext value={pausable.store}>{children}</AppStoreContext>;
}

import type { Edge } from '../../models/edge';
import { hasChanges } from '../../models/form/edgeDraft';
import { useTabNavigation } from '../useAppNavigation';
import { DISCARD_REQUEST, useConfirm } from '../useConfirm';
import { useAppStore } from './useAppStore';

/** Runs `action` at once when the Sizer has no changes, or else after the user discards them. */
export function useDraftGuard() {
  const { draft } = useAppStore();
  const requestConfirmation = useConfirm();

  return async function runAfterDiscard(action: () => void): Promise<void> {
    if (hasChanges(draft.state.getState())) {
      if (!(await requestConfirmation(DISCARD_REQUEST))) return;
      draft.discardChanges();
    }
    action();
  };
}

/** Opens the Sizer from another tab. */
export function useEdgeEditor() {
  const { draft } = useAppStore();
  const navigation = useTabNavigation();
  const runAfterDiscard = useDraftGuard();

  return {
    addEdge: () =>
      runAfterDiscard(() => {
        draft.openNextEdge();
        navigation.navigate('Sizer', { shouldFocusLength: true });
      }),
    openEdge: (edge: Edge) =>
      runAfterDiscard(() => {
        draft.openEdge(edge);
        navigation.navigate('Sizer');
      }),
  };
}

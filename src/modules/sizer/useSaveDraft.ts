import { Keyboard } from 'react-native';

import { useAppStore } from '../../hooks/store/useAppStore';
import { useUndoableChange } from '../../hooks/store/useUndoableChange';
import { useAppNavigation, useTabNavigation } from '../../hooks/useAppNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { EdgeInput } from '../../models/edge';
import { hasChanges, type EdgeDraft } from '../../models/form/edgeDraft';
import { getPlaceholderName } from '../../models/form/edgeForm';
import { parseEdgeForm } from '../../models/form/parseEdgeForm';

/** Saves the form, whole or as equal runs, then clears it and goes to Roofline. A failure keeps it. */
export function useSaveDraft() {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const tabNavigation = useTabNavigation();
  const attemptAction = useAttempt();
  const runUndoableChange = useUndoableChange();
  const { runTask } = useExclusiveTask();

  function saveWith(writeEdge: (draft: EdgeDraft, edge: EdgeInput) => Promise<boolean>) {
    return runTask(async () => {
      const draft = store.draft.state.getState();
      const { edge } = parseEdgeForm(draft.form);
      if (!edge) return;
      const name = edge.name || getPlaceholderName(store.data.getState().edges, draft.edgeId);
      Keyboard.dismiss();
      if (!(await writeEdge(draft, { ...edge, name }))) return;
      // In this order the Sizer is already hidden, so clearing it renders nothing.
      tabNavigation.navigate('Roofline');
      store.draft.openNextEdge();
    });
  }

  /** Undoing a split also brings back what had been typed and not yet saved. */
  function reopenUnsavedDraft(draft: EdgeDraft) {
    if (hasChanges(draft) && store.draft.reopenDraft(draft)) {
      navigation.navigate('Tabs', { screen: 'Sizer' }, { pop: true });
    }
  }

  return {
    saveDraft: () => saveWith((draft, edge) => attemptAction(() => store.saveEdge(draft, edge))),
    saveDraftAsRuns: (runCount: number) =>
      saveWith((draft, edge) =>
        runUndoableChange(
          () => store.saveEdgeAsRuns(draft, edge, runCount),
          `Split “${edge.name}” into ${runCount} runs`,
          () => reopenUnsavedDraft(draft),
        ),
      ),
  };
}

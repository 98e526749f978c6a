import { SAVE_FAILED_MESSAGE } from '../../constants/labels';
import type { UndoRecord } from '../../models/storage/undoRecord';
import { getFailureMessage, useAttempt } from '../useAttempt';
import { useToast } from '../useToast';
import { useAppStore } from './useAppStore';

/**
 * Makes a change, then shows `message` with Undo. Resolves to whether the change was stored. An undo
 * that fails is offered again, since the toast holds the only copy of what was removed.
 */
export function useUndoableChange() {
  const store = useAppStore();
  const attemptAction = useAttempt();
  const showToast = useToast();

  return function runUndoableChange(
    makeChange: () => Promise<UndoRecord>,
    message: string,
    onUndone?: () => void,
  ): Promise<boolean> {
    return attemptAction(async () => {
      const record = await makeChange();
      const offerUndo = (toastMessage: string) =>
        showToast(toastMessage, () =>
          store.undoChange(record).then(onUndone, (error: unknown) => {
            offerUndo(getFailureMessage(error, SAVE_FAILED_MESSAGE));
          }),
        );
      offerUndo(message);
    });
  };
}

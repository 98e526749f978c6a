import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from './useAppNavigation';
import { DISCARD_REQUEST, useConfirm } from './useConfirm';

/**
 * Asks before a stacked screen with changes is closed by its button, a swipe or Android's Back.
 * Call the returned function once the changes are saved, to close the screen without a question.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSavedRef.current || (await requestConfirmation(DISCARD_REQUEST))) {
      navigation.dispatch(data.action);
    }
  });

  return function closeAfterSave(closeScreen?: () => void): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    if (closeScreen) closeScreen();
    else navigation.goBack();
  };
}

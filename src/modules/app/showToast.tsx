import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { ToastBar } from '../../components/feedback/ToastBar';
import { UNDO_DURATION_MS } from '../../constants/theme';

const MESSAGE_DURATION_MS = 4000;

export function showToast(message: string, onUndo?: () => void): void {
  AccessibilityInfo.announceForAccessibility(onUndo ? `${message}. Undo is available.` : message);
  if (!onUndo) {
    // The message is the id, so that a repeated message replaces its toast instead of stacking.
    toast.custom(<ToastBar message={message} />, { id: message, duration: MESSAGE_DURATION_MS });
    return;
  }

  let isUndone = false;
  const undoOnce = () => {
    if (isUndone) return;
    isUndone = true;
    toast.dismiss(toastId);
    onUndo();
  };
  const toastId = toast.custom(<ToastBar message={message} onUndo={undoOnce} />, {
    duration: UNDO_DURATION_MS,
  });
}

import { SAVE_FAILED_MESSAGE } from '../constants/labels';
import { UserFacingError } from '../models/UserFacingError';
import { useToast } from './useToast';

/** Runs `action` and resolves to whether it succeeded. A failure is shown in a toast. */
export type AttemptAction = (
  action: () => Promise<unknown>,
  failureMessage?: string,
) => Promise<boolean>;

export function getFailureMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}

export function useAttempt(): AttemptAction {
  const showToast = useToast();
  return (action, failureMessage = SAVE_FAILED_MESSAGE) =>
    action().then(
      () => true,
      (error: unknown) => {
        showToast(getFailureMessage(error, failureMessage));
        return false;
      },
    );
}

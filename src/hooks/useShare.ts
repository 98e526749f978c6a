import type { ShareOutcome } from '../models/services';
import { UserFacingError } from '../models/UserFacingError';
import { useAttempt } from './useAttempt';
import { useExclusiveTask } from './useExclusiveTask';

/** Opens one share sheet at a time, and reports a failed or unavailable share in a toast. */
export function useShare() {
  const attemptAction = useAttempt();
  const { runningTaskName, runTask } = useExclusiveTask();

  function runShare(openShareSheet: () => Promise<ShareOutcome>, taskName?: string): Promise<void> {
    const shareOrThrow = async () => {
      if ((await openShareSheet()) === 'unavailable') {
        throw new UserFacingError('Sharing isn’t available on this phone');
      }
    };
    return runTask(() => attemptAction(shareOrThrow, 'Couldn’t share — try again'), taskName);
  }

  return { runningTaskName, runShare };
}

import { useState } from 'react';

import { useAppStore } from '../../hooks/store/useAppStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getFailureMessage, useAttempt } from '../../hooks/useAttempt';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { readBackupFile, type Backup } from '../../models/storage/backupFile';
import type { RestorePlan } from '../../models/storage/backupOperations';

type RestoreState =
  | { step: 'idle' }
  | { step: 'refused'; message: string }
  | { step: 'preview'; backup: Backup; plan: RestorePlan };

/** The steps of a restore: pick a file, check it, show what it holds, then add it. */
export function useRestore() {
  const store = useAppStore();
  const { files } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const attemptAction = useAttempt();
  const { runningTaskName, runTask } = useExclusiveTask();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });

  async function inspectPickedFile(): Promise<RestoreState> {
    const file = await files.pickFile();
    if (!file) return { step: 'idle' };
    const backup = await readBackupFile(file);
    return { step: 'preview', backup, plan: await store.planRestore(backup) };
  }

  function refuseFile(error: unknown): RestoreState {
    return { step: 'refused', message: getFailureMessage(error, 'This file couldn’t be read.') };
  }

  async function addBackup(backup: Backup) {
    if (!(await attemptAction(() => store.restoreBackup(backup)))) return;
    showToast('Backup restored');
    setState({ step: 'idle' });
    if (navigation.isFocused()) navigation.replace('Jobs');
  }

  return {
    state,
    isBusy: runningTaskName !== undefined,
    pickBackup: () => runTask(() => inspectPickedFile().catch(refuseFile).then(setState), 'pick'),
    restoreBackup: (backup: Backup) => runTask(() => addBackup(backup), 'restore'),
    cancelRestore: () => setState({ step: 'idle' }),
  };
}

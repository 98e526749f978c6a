import { useEffect, useState } from 'react';
import { toast } from 'sonner-native';

import { SAVE_FAILED_MESSAGE } from '../../constants/labels';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { ReadError } from '../../models/storage/documentReader';
import { NewerVersionError } from '../../models/storage/migrations';
import { openAppStore, type AppStore } from '../../models/storage/openAppStore';

export type LaunchFailure = 'readFailed' | 'writeFailed' | 'newerVersion';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; failure: LaunchFailure }
  | { status: 'ready'; store: AppStore };

function classifyFailure(error: unknown): LaunchFailure {
  if (error instanceof NewerVersionError) return 'newerVersion';
  return error instanceof ReadError ? 'readFailed' : 'writeFailed';
}

/** Opens the store whenever the status is `loading`: at launch, on Retry, and after a deletion. */
export function useLaunch() {
  const services = useServices();
  const showToast = useToast();
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });

  useEffect(() => {
    if (launch.status !== 'loading') return;
    openAppStore(services, {
      onDraftWriteError: () => showToast(SAVE_FAILED_MESSAGE),
      onErased: () => {
        toast.dismiss();
        setLaunch({ status: 'loading' });
      },
    }).then(
      (store) => setLaunch({ status: 'ready', store }),
      (error: unknown) => setLaunch({ status: 'failed', failure: classifyFailure(error) }),
    );
  }, [launch.status, services, showToast]);

  return { launch, retryLaunch: () => setLaunch({ status: 'loading' }) };
}

import { AppStoreContext } from '../../hooks/store/useAppStore';
import { AppNavigator } from './AppNavigator';
import { DialogProvider } from './DialogProvider';
import { LoadingScreen, StatusScreen } from './StatusScreen';
import { useLaunch, type LaunchFailure } from './useLaunch';

const FAILURE_TEXTS: Record<LaunchFailure, { title: string; message: string }> = {
  readFailed: {
    title: 'Couldn’t open your data',
    message: 'Nothing has been changed or lost. Try again, or restart the phone.',
  },
  writeFailed: {
    title: 'Couldn’t save to this phone',
    message: 'Its storage may be full. Free some space, then try again.',
  },
  newerVersion: {
    title: 'Update Eaveline',
    message:
      'Your data was saved by a newer version. It’s untouched, and opens once you update the app.',
  },
};

/** Shows the app once its data has loaded, and otherwise says why it has not. */
export function StoreGate({ areFontsReady }: { areFontsReady: boolean }) {
  const { launch, retryLaunch } = useLaunch();
  if (launch.status === 'loading' || !areFontsReady) return <LoadingScreen />;
  if (launch.status === 'failed') {
    const action =
      launch.failure === 'newerVersion' ? undefined : { label: 'Retry', onPress: retryLaunch };
    return <StatusScreen {...FAILURE_TEXTS[launch.failure]} action={action} />;
  }
  return (
    <AppStoreContext value={launch.store}>
      <DialogProvider>
        <AppNavigator />
      </DialogProvider>
    </AppStoreContext>
  );
}

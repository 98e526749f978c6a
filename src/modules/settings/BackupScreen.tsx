import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';

import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { Text } from '../../components/Text';
import { APP_NAME } from '../../constants/labels';
import { useAppStore } from '../../hooks/store/useAppStore';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useShare } from '../../hooks/useShare';
import { formatDate } from '../../models/format';
import { buildFileName } from '../../models/names';
import { RestorePreview } from './RestorePreview';
import { useRestore } from './useRestore';

function BackupCard() {
  const store = useAppStore();
  const { files, getTimestamp } = useServices();
  const { runningTaskName, runShare } = useShare();

  async function shareBackup() {
    const fileName = buildFileName(
      `${APP_NAME} backup`,
      formatDate(getTimestamp()).replace(',', ''),
      'json',
    );
    return files.shareTextFile({
      fileName,
      mimeType: 'application/json',
      text: await store.createBackupText(),
    });
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        Back up
      </Text>
      <Text>
        One file holds all your jobs, prices and settings. Keep it somewhere other than this phone.
      </Text>
      <Button
        label="Share a backup"
        icon={Share}
        isBusy={runningTaskName === 'backup'}
        onPress={() => runShare(shareBackup, 'backup')}
      />
    </Card>
  );
}

export function BackupScreen() {
  const { state, isBusy, pickBackup, restoreBackup, cancelRestore } = useRestore();
  useAnnouncement(state.step === 'refused' ? state.message : undefined);

  if (state.step === 'preview') {
    return (
      <StackScreen title="Restore" subtitle="What this backup holds">
        <RestorePreview
          backup={state.backup}
          plan={state.plan}
          isRestoring={isBusy}
          onRestore={() => restoreBackup(state.backup)}
          onCancel={cancelRestore}
        />
      </StackScreen>
    );
  }
  return (
    // Keyed by step, so that each step starts at the top, where its message is.
    <StackScreen key={state.step} title="Backup and restore">
      {state.step === 'refused' && (
        <Banner tone="danger" title="Nothing was restored" message={state.message} />
      )}
      <BackupCard />
      <Card>
        <Text role="heading" variant="heading">
          Restore
        </Text>
        <Text>
          You’ll see what the file holds first. Its jobs are added, and none of yours is
          overwritten.
        </Text>
        <Button
          label="Choose a backup file"
          icon={FolderOpen}
          variant="secondary"
          isBusy={isBusy}
          onPress={pickBackup}
        />
      </Card>
    </StackScreen>
  );
}

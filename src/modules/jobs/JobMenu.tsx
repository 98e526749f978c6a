import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { ActionSheet } from '../../components/layout/ActionSheet';
import { useAppStore } from '../../hooks/store/useAppStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import type { Job } from '../../models/job';

export function JobMenu({ job, onClose }: { job: Job; onClose(): void }) {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const attemptAction = useAttempt();
  const requestConfirmation = useConfirm();

  async function duplicateJob() {
    if (await attemptAction(() => store.duplicateJob(job.id)))
      showToast(`Duplicated “${job.name}”`);
  }

  async function deleteJob() {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${job.name}”?`,
      message: 'Its edges, ticks and lines will be deleted too. This can’t be undone.',
      confirmLabel: 'Delete job',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed && (await attemptAction(() => store.deleteJob(job.id))))
      showToast(`Deleted “${job.name}”`);
  }

  return (
    <ActionSheet
      title={job.name}
      actions={[
        {
          label: 'Rename or edit details',
          icon: Pencil,
          onPress: () => navigation.navigate('JobDetails', { jobId: job.id }),
        },
        { label: 'Duplicate', icon: Copy, onPress: duplicateJob },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteJob },
      ]}
      onClose={onClose}
    />
  );
}

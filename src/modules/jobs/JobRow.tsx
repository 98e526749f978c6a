import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/controls/CheckMark';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { RowLabel, rowStyles } from '../../components/layout/Row';
import { SPACING } from '../../constants/theme';
import { useAppData } from '../../hooks/store/useAppStore';
import { formatCount } from '../../models/format';
import type { JobEntry } from '../../models/storage/documents';

interface JobRowProps {
  job: JobEntry;
  onOpen(job: JobEntry): void;
  onOpenMenu(job: JobEntry): void;
}

export const JobRow = memo(function JobRow({ job, onOpen, onOpenMenu }: JobRowProps) {
  const isActive = useAppData((data) => data.activeJobId === job.id);
  const edgeCount = useAppData((data) =>
    data.activeJobId === job.id ? data.edges.length : job.edgeCount,
  );
  const detail = [formatCount(edgeCount, 'edge'), job.address].filter(Boolean).join(' · ');
  return (
    <View style={styles.container}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        aria-label={`${job.name}, ${detail}`}
        onPress={() => onOpen(job)}
        onLongPress={() => onOpenMenu(job)}
        style={[rowStyles.row, styles.row]}
      >
        <CheckMark shape="radio" isChecked={isActive} />
        <RowLabel label={job.name} detail={detail} isStrong />
      </Touchable>
      <IconButton icon={Ellipsis} label={`More for ${job.name}`} onPress={() => onOpenMenu(job)} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingRight: SPACING.xs, flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, minHeight: 68, paddingRight: 0 },
});

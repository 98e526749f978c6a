import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useActiveJob } from '../../hooks/store/useActiveJob';
import { useAppStore } from '../../hooks/store/useAppStore';
import { useAttempt } from '../../hooks/useAttempt';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useShare } from '../../hooks/useShare';
import { createStylesHook } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { buildJobSheetHtml } from '../../models/jobSheet/buildJobSheetHtml';
import { formatOrderText } from '../../models/materials/formatOrderText';
import type { OrderLine } from '../../models/materials/orderLines';
import { buildFileName } from '../../models/names';

export const SHARE_BAR_HEIGHT = TOUCH_TARGET + 2 * SPACING.sm;

interface ShareBarProps {
  lines: readonly OrderLine[];
  includePrices: boolean;
}

export function ShareBar({ lines, includePrices }: ShareBarProps) {
  const styles = useStyles();
  const store = useAppStore();
  const job = useActiveJob();
  const services = useServices();
  const showToast = useToast();
  const attemptAction = useAttempt();
  const { isCompact } = useLayout();
  const { runningTaskName, runShare } = useShare();

  function shareText() {
    const fileName = buildFileName(job.name, 'gutter materials', 'txt');
    const text = formatOrderText(job, lines, includePrices);
    return services.files.shareTextFile({ fileName, mimeType: 'text/plain', text });
  }

  function sharePdf() {
    const { edges } = store.data.getState();
    const html = buildJobSheetHtml({
      job,
      edges,
      lines,
      includePrices,
      timestamp: services.getTimestamp(),
    });
    return services.files.sharePdf({ fileName: buildFileName(job.name, 'job sheet', 'pdf'), html });
  }

  async function copyText() {
    await services.copyText(formatOrderText(job, lines, includePrices));
    showToast('List copied');
  }

  return (
    <View style={styles.bar}>
      <Button
        label="Share as text"
        icon={isCompact ? undefined : Share}
        isPinned
        onPress={() => runShare(shareText)}
        style={[styles.button, styles.mainButton]}
      />
      <Button
        label="Copy"
        icon={isCompact ? undefined : Copy}
        variant="secondary"
        isPinned
        onPress={() => attemptAction(copyText, 'Couldn’t copy — try again')}
        style={styles.button}
      />
      <Button
        label="PDF"
        spokenLabel="Share as PDF"
        variant="secondary"
        isPinned
        isBusy={runningTaskName === 'pdf'}
        onPress={() => runShare(sharePdf, 'pdf')}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: SHARE_BAR_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  button: { paddingHorizontal: SPACING.md },
  mainButton: { flex: 1, paddingHorizontal: SPACING.xs },
}));

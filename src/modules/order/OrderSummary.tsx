import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { RangeBar } from '../../components/feedback/RangeBar';
import { Stack } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useSizedEdges } from '../../hooks/store/useActiveJob';
import { useAppData } from '../../hooks/store/useAppStore';
import { useJobNotices } from '../../hooks/store/useJobNotices';
import type { OrderLine } from '../../models/materials/orderLines';
import { countTickedLines } from '../../models/materials/ticks';
import { describeEdgeWarnings } from '../../models/sizing/describeSizing';
import { EdgeToggles } from './EdgeToggles';

function Progress({ lines }: { lines: readonly OrderLine[] }) {
  const tickedCount = useAppData((data) => countTickedLines(lines, data.ticks));
  const text = `${tickedCount} of ${lines.length} picked up`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={lines.length}
      aria-valuenow={tickedCount}
      style={styles.progress}
    >
      <View style={styles.bar}>
        <RangeBar end={tickedCount / lines.length} />
      </View>
      <Text variant="captionStrong" color="textSecondary" isTabular>
        {text}
      </Text>
    </View>
  );
}

/** What stands above the list: the edges in it, anything wrong with them, and the progress. */
export function OrderSummary({ lines }: { lines: readonly OrderLine[] }) {
  const includedEdges = useSizedEdges().filter(({ edge }) => edge.includeInOrder);
  const notices = useJobNotices(includedEdges);
  return (
    <Stack>
      <EdgeToggles />
      {describeEdgeWarnings(includedEdges).map((message) => (
        <Banner key={message} tone="danger" message={message} />
      ))}
      {notices.map((notice) => (
        <Banner key={notice.message} {...notice} />
      ))}
      <Progress lines={lines} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  bar: { flex: 1 },
});

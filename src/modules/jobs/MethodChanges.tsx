import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/feedback/Badge';
import { Card } from '../../components/layout/Card';
import { RowLabel, rowStyles } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import type { SizingMethod } from '../../constants/options';
import { SPACING } from '../../constants/theme';
import { useSizingMethod } from '../../hooks/store/useActiveJob';
import { useAppData } from '../../hooks/store/useAppStore';
import { formatCount, formatNumber } from '../../models/format';
import { compareMethods } from '../../models/sizing/compareMethods';
import { describeSizes } from '../../models/sizing/describeSizing';
import { isOverflowing } from '../../models/sizing/fill';

const MAX_LISTED_EDGES = 12;

interface ChangeRowProps {
  name: string;
  before: string;
  after: string;
  willOverflow: boolean;
}

const ChangeRow = memo(function ChangeRow({ name, before, after, willOverflow }: ChangeRowProps) {
  return (
    <View accessible style={styles.change}>
      <View style={styles.title}>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        {willOverflow && <Badge tone="danger" label="Would overflow" />}
      </View>
      <Text variant="caption" color="textSecondary">{`Now: ${before}`}</Text>
      <Text variant="captionStrong" color="accent">
        {before === after && !willOverflow ? 'After: no longer overflows' : `After: ${after}`}
      </Text>
    </View>
  );
});

interface MethodChangesProps {
  nextMethod: SizingMethod;
  nextRainInHr: number | undefined;
}

/** The sizes and downspout counts that a switch of method would change in the saved edges. */
export const MethodChanges = memo(function MethodChanges({
  nextMethod,
  nextRainInHr,
}: MethodChangesProps) {
  const edges = useAppData((data) => data.edges);
  const currentMethod = useSizingMethod();
  const { changedEdges, downspoutCountBefore, downspoutCountAfter } = compareMethods(
    edges,
    currentMethod,
    nextMethod,
    nextRainInHr,
  );
  const unlistedCount = changedEdges.length - MAX_LISTED_EDGES;
  const summary = `${changedEdges.length} of ${formatCount(edges.length, 'edge')} would change`;
  const downspouts = `Downspouts: ${formatNumber(downspoutCountBefore)} now, ${formatNumber(downspoutCountAfter)} after`;

  return (
    <Section title="What would change">
      <Card isDivided>
        <View style={rowStyles.row}>
          {edges.length > 0 ? (
            <RowLabel label={summary} detail={downspouts} isStrong />
          ) : (
            <RowLabel label="This job has no saved edges yet" />
          )}
        </View>
        {changedEdges.slice(0, MAX_LISTED_EDGES).map(({ edge, before, after }) => (
          <ChangeRow
            key={edge.id}
            name={edge.name}
            before={describeSizes(before)}
            after={describeSizes(after)}
            willOverflow={isOverflowing(after)}
          />
        ))}
        {unlistedCount > 0 && (
          <View style={rowStyles.row}>
            <RowLabel label={`and ${unlistedCount} more`} color="textSecondary" />
          </View>
        )}
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  change: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
});

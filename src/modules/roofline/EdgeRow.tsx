import { memo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { RunThumbnail } from '../../components/drawings/RunThumbnail';
import { Badge } from '../../components/feedback/Badge';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { GUTTER_LABELS } from '../../constants/labels';
import { WARNINGS } from '../../constants/notes';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import type { Edge } from '../../models/edge';
import { formatCount, formatLength, getLengthMeasures } from '../../models/format';
import { isOverflowing } from '../../models/sizing/fill';
import type { SizedEdge } from '../../models/sizing/sizedEdges';
import { SwipeableRow } from './SwipeableRow';
import type { EdgeActions } from './useEdgeActions';

const ACCESSIBILITY_ACTIONS = [
  { name: 'copy', label: 'Copy' },
  { name: 'delete', label: 'Delete' },
];

/** The row's text in the order that it is shown, so that voice control can address it. */
function describeRow({ edge, result }: SizedEdge): string {
  return [
    edge.name,
    isOverflowing(result) && 'Overflows',
    edge.isSample && 'Sample',
    GUTTER_LABELS[result.gutter],
    formatCount(result.downspoutCount, 'downspout'),
    result.hasCrowdedDownspouts && WARNINGS.crowdedDownspouts,
    formatLength(edge.lengthFt),
  ]
    .filter(Boolean)
    .join(', ');
}

function EdgeSummary({ edge, result }: SizedEdge) {
  const { isLargeText } = useLayout();
  const length = <Figure measures={getLengthMeasures(edge.lengthFt)} />;
  return (
    <>
      <RunThumbnail edge={edge} result={result} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.name}>
            {edge.name}
          </Text>
          {isOverflowing(result) && <Badge tone="danger" label="Overflows" />}
          {edge.isSample && <Badge label="Sample" />}
        </View>
        <Text variant="caption" color="textSecondary">
          {`${GUTTER_LABELS[result.gutter]} · ${formatCount(result.downspoutCount, 'downspout')}`}
        </Text>
        {result.hasCrowdedDownspouts && (
          <Text variant="captionStrong" color="warningText">
            {WARNINGS.crowdedDownspouts}
          </Text>
        )}
        {isLargeText && length}
      </View>
      {!isLargeText && length}
    </>
  );
}

interface EdgeRowProps {
  sizedEdge: SizedEdge;
  isAdded: boolean;
  actions: EdgeActions;
  onOpenMenu(edge: Edge): void;
}

export const EdgeRow = memo(function EdgeRow({
  sizedEdge,
  isAdded,
  actions,
  onOpenMenu,
}: EdgeRowProps) {
  const { edge, result } = sizedEdge;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'copy') actions.copyEdge(edge);
    if (nativeEvent.actionName === 'delete') actions.deleteEdge(edge);
  }

  return (
    <SwipeableRow
      itemId={edge.id}
      isAdded={isAdded}
      aria-label={describeRow(sizedEdge)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => actions.openEdge(edge)}
      onLongPress={() => onOpenMenu(edge)}
      onCopy={() => actions.copyEdge(edge)}
      onDelete={() => actions.deleteEdge(edge)}
      style={styles.row}
    >
      <EdgeSummary edge={edge} result={result} />
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 76,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1, fontSize: 17 },
});

import { StyleSheet, View } from 'react-native';

import { BlueprintFigure } from '../../components/BlueprintFigure';
import { BlueprintPanel } from '../../components/drawings/BlueprintPanel';
import { HouseDrawing } from '../../components/drawings/HouseDrawing';
import { DIAGRAM_COLORS, SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { formatCount, formatNumber, getLengthMeasures, pluralizeNoun } from '../../models/format';
import type { JobTotals } from '../../models/sizing/sizedEdges';

interface TotalsPanelProps extends JobTotals {
  edgeCount: number;
}

export function TotalsPanel({
  lengthFt,
  downspoutCount,
  hangerCount,
  edgeCount,
}: TotalsPanelProps) {
  const { isCompact, isLargeText } = useLayout();
  return (
    <BlueprintPanel style={styles.panel}>
      <View style={styles.headline}>
        <BlueprintFigure
          variant="hero"
          measures={getLengthMeasures(lengthFt)}
          caption={`of gutter on ${formatCount(edgeCount, 'edge')}`}
        />
        {!isLargeText && <HouseDrawing width={isCompact ? 88 : 136} isOnBlueprint />}
      </View>
      <View style={styles.counts}>
        <BlueprintFigure
          measures={[{ value: formatNumber(downspoutCount), unit: '' }]}
          caption={pluralizeNoun(downspoutCount, 'downspout')}
        />
        <BlueprintFigure
          measures={[{ value: formatNumber(hangerCount), unit: '' }]}
          caption="hangers"
        />
      </View>
    </BlueprintPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 20, paddingVertical: SPACING.lg, gap: SPACING.md },
  headline: { flexDirection: 'row', alignItems: 'center' },
  counts: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: DIAGRAM_COLORS.divider,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});

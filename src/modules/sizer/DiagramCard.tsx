import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintFigure } from '../../components/BlueprintFigure';
import { BlueprintPanel } from '../../components/drawings/BlueprintPanel';
import { PitchDiagram } from '../../components/drawings/PitchDiagram';
import { DEFAULT_EDGE_CHOICES, SAMPLE_HOUSE } from '../../constants/defaults';
import { DIAGRAM_COLORS, SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { buildDiagram, DIAGRAM_METRICS } from '../../models/diagram/buildDiagram';
import { formatNumber, getLengthMeasures, pluralizeNoun, type Measure } from '../../models/format';
import { calculateEdgeResult } from '../../models/sizing/calculateEdgeResult';
import { useDeferredEvaluation } from './useSizerForm';

const EXAMPLE_EDGE = { ...DEFAULT_EDGE_CHOICES, ...SAMPLE_HOUSE[0], roofAreaSqFt: 0 };
const EXAMPLE_RESULT = calculateEdgeResult(EXAMPLE_EDGE, 'capacityTable');

const NO_MEASURES: Measure[] = [{ value: '–', unit: '' }];

function getCountMeasures(count: number | undefined): Measure[] {
  return count === undefined ? NO_MEASURES : [{ value: formatNumber(count), unit: '' }];
}

interface RunFiguresProps {
  hangerCount?: number;
  hangerSpacingIn?: number;
  downspoutCount?: number;
  pipeLengthFt?: number;
}

const RunFigures = memo(function RunFigures({
  hangerCount,
  hangerSpacingIn,
  downspoutCount,
  pipeLengthFt,
}: RunFiguresProps) {
  return (
    <View style={styles.figures}>
      <BlueprintFigure
        isWide
        measures={getCountMeasures(hangerCount)}
        caption={hangerSpacingIn ? `hangers at ${hangerSpacingIn} in` : 'hangers'}
      />
      <BlueprintFigure
        measures={getCountMeasures(downspoutCount)}
        caption={pluralizeNoun(downspoutCount ?? 0, 'downspout')}
      />
      <BlueprintFigure
        measures={pipeLengthFt === undefined ? NO_MEASURES : getLengthMeasures(pipeLengthFt)}
        caption="pipe each"
      />
    </View>
  );
});

/** The live pitch diagram and its figures. It has one height with and without a length. */
export function DiagramCard() {
  const { contentWidth } = useLayout();
  const { previewEdge, result, errors } = useDeferredEvaluation((evaluation) => evaluation);
  const diagram = buildDiagram(previewEdge ?? EXAMPLE_EDGE, result ?? EXAMPLE_RESULT, contentWidth);
  return (
    <BlueprintPanel>
      <PitchDiagram
        diagram={diagram}
        placeholderMessage={result ? undefined : 'Enter a run length'}
      />
      <RunFigures
        hangerCount={result?.hangerCount}
        hangerSpacingIn={result?.hangerSpacingIn}
        downspoutCount={result?.downspoutCount}
        pipeLengthFt={errors.eaveHeight ? undefined : result?.pipeLengthFt}
      />
    </BlueprintPanel>
  );
}

const styles = StyleSheet.create({
  figures: {
    paddingLeft: DIAGRAM_METRICS.margin,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: DIAGRAM_COLORS.divider,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
  },
});

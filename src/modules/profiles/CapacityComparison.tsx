import { StyleSheet, View } from 'react-native';

import { CrossSection } from '../../components/drawings/CrossSection';
import { RangeBar } from '../../components/feedback/RangeBar';
import { Figure } from '../../components/Figure';
import { Card } from '../../components/layout/Card';
import { Footnote, Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { GUTTER_PROFILE } from '../../constants/capacities';
import { GUTTER_LABELS, SIZING_METHOD_LABELS } from '../../constants/labels';
import { GUTTER_SIZES, type GutterSize } from '../../constants/options';
import { SPACING } from '../../constants/theme';
import { useSizingMethod } from '../../hooks/store/useActiveJob';
import { useAppData } from '../../hooks/store/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { formatArea, formatNumber, formatRain } from '../../models/format';
import { calculateMaxEffectiveArea } from '../../models/sizing/sizedEdges';

/** The 5-inch sizes are drawn at five sixths of the 6-inch ones. */
const DRAWING_SCALES: Record<GutterSize, number> = { k5: 0.65, k6: 0.78, hr5: 0.65, hr6: 0.78 };

export function CapacityComparison() {
  const colors = useTheme();
  const sizingMethod = useSizingMethod();
  const rainInHr = useAppData((data) => data.settings.defaultRainInHr);
  const rows = GUTTER_SIZES.map((gutter) => ({
    gutter,
    areaSqFt: calculateMaxEffectiveArea(gutter, rainInHr, sizingMethod),
  }));
  const largestAreaSqFt = Math.max(...rows.map((row) => row.areaSqFt));
  const scope = sizingMethod === 'flowBased' ? ', for each stretch of up to 40 ft' : '';

  return (
    <Section title={`Largest effective roof area at ${formatRain(rainInHr)}`}>
      <Card>
        {rows.map(({ gutter, areaSqFt }) => (
          <View
            key={gutter}
            accessible
            role="group"
            aria-label={`${GUTTER_LABELS[gutter]}, ${formatArea(areaSqFt)}`}
            style={styles.row}
          >
            <View style={styles.drawing}>
              <CrossSection
                shape={GUTTER_PROFILE[gutter]}
                fillFraction={0.75}
                waterColor={colors.accentMuted}
                scale={DRAWING_SCALES[gutter]}
              />
            </View>
            <View style={styles.body}>
              <View style={styles.labels}>
                <Text variant="bodyStrong">{GUTTER_LABELS[gutter]}</Text>
                <Figure measures={[{ value: formatNumber(areaSqFt), unit: 'sq ft' }]} />
              </View>
              <RangeBar end={areaSqFt / largestAreaSqFt} />
            </View>
          </View>
        ))}
      </Card>
      <Footnote>
        {`Effective area is the footprint times the pitch factor. Shown at the default rain rate in Settings, by this job’s method (${SIZING_METHOD_LABELS[sizingMethod].toLowerCase()}${scope}).`}
      </Footnote>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  drawing: { width: 48, alignItems: 'center' },
  body: { flex: 1, gap: 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

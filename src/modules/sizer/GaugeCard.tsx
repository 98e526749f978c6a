import { memo } from 'react';
import { View } from 'react-native';

import { CrossSection, type CrossSectionShape } from '../../components/drawings/CrossSection';
import { Text } from '../../components/Text';
import { FULL_FILL_PCT, GUTTER_PROFILE } from '../../constants/capacities';
import { GUTTER_LABELS } from '../../constants/labels';
import {
  GAUGE_COLORS,
  MAX_FONT_SCALE,
  RADIUS,
  RAISED_SHADOW,
  SPACING,
  type ColorName,
} from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { describeDownspouts } from '../../models/sizing/describeSizing';
import {
  FILL_LEVEL_LABELS,
  formatFill,
  getFillLevel,
  type FillLevel,
} from '../../models/sizing/fill';
import { useDeferredEvaluation } from './useSizerForm';

const LEVEL_COLORS: Record<FillLevel, ColorName> = {
  good: 'successText',
  nearLimit: 'warningText',
  overflowing: 'dangerText',
};

const FULL_SIZE_MIN_WIDTH = 388;
const INLINE_MIN_WIDTH = 372;
const MAX_INLINE_FILL_LENGTH = '999%'.length;

interface GaugeProps {
  title: string;
  size: string;
  shape: CrossSectionShape;
  fillPct: number;
}

const Gauge = memo(function Gauge({ title, size, shape, fillPct }: GaugeProps) {
  const styles = useStyles();
  const { scaledWidth } = useLayout();
  const isNarrow = scaledWidth < FULL_SIZE_MIN_WIDTH;
  const level = getFillLevel(fillPct);
  const color = LEVEL_COLORS[level];
  const [fillText, levelText] = [formatFill(fillPct), FILL_LEVEL_LABELS[level]];
  const maxScale = MAX_FONT_SCALE.pinned;
  // Without room for the word beside the fill, it takes the title's line, so the height never changes.
  const isStacked = scaledWidth < INLINE_MIN_WIDTH || fillText.length > MAX_INLINE_FILL_LENGTH;

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${size}, ${fillText} full, ${levelText}`}
      style={[styles.gauge, shape !== 'downspout' && styles.gutterGauge]}
    >
      <CrossSection
        shape={shape}
        fillFraction={fillPct / FULL_FILL_PCT}
        waterColor={GAUGE_COLORS[level]}
        scale={isNarrow ? 0.6 : 0.84}
      />
      <View style={styles.readout}>
        {!isStacked && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxScale}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={maxScale}
          style={[styles.size, isStacked && styles.stackedSize]}
        >
          {size}
        </Text>
        <View style={!isStacked && styles.fillRow}>
          <Text
            variant="heading"
            color={color}
            isTabular
            maxFontSizeMultiplier={maxScale}
            style={styles.fill}
          >
            {fillText}
          </Text>
          <Text
            variant="captionStrong"
            color={color}
            maxFontSizeMultiplier={maxScale}
            style={styles.title}
          >
            {levelText}
          </Text>
        </View>
      </View>
    </View>
  );
});

function EmptyGauges({ message }: { message: string | undefined }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <>
      <View aria-hidden style={styles.emptyDrawings}>
        <CrossSection shape="kStyle" fillFraction={0} waterColor="none" scale={0.84} />
        {!isCompact && (
          <CrossSection shape="downspout" fillFraction={0} waterColor="none" scale={0.84} />
        )}
      </View>
      <Text
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
        style={styles.message}
      >
        {message}
      </Text>
    </>
  );
}

/** The two capacity gauges. Until the form is valid, the card says what it still needs. */
export function GaugeCard() {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { edge, result, validationMessage } = useDeferredEvaluation((evaluation) => evaluation);
  return (
    <View style={[styles.card, isLargeText && styles.largeTextCard]}>
      {edge && result ? (
        <>
          <Gauge
            title="Gutter"
            size={GUTTER_LABELS[result.gutter]}
            shape={GUTTER_PROFILE[result.gutter]}
            fillPct={result.troughFillPct}
          />
          <View style={styles.divider} />
          <Gauge
            title="Downspouts"
            size={describeDownspouts(result)}
            shape="downspout"
            fillPct={result.downspoutFillPct}
          />
        </>
      ) : (
        <EmptyGauges message={validationMessage} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 76,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: RAISED_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  largeTextCard: { minHeight: 90 },
  gauge: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // Its drawing is wider, and the two readouts need the same room.
  gutterGauge: { flex: 1.1 },
  readout: { flex: 1 },
  title: { fontSize: 12, lineHeight: 15 },
  size: { lineHeight: 20 },
  stackedSize: { fontSize: 14, lineHeight: 17 },
  fillRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  fill: { lineHeight: 24 },
  divider: { width: 1, height: 46, backgroundColor: colors.border },
  emptyDrawings: { flexDirection: 'row', opacity: 0.3 },
  message: { flex: 1, paddingLeft: SPACING.xs },
}));

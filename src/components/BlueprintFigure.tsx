import { StyleSheet, View } from 'react-native';

import { SPACING, type TextVariant } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import type { Measure } from '../models/format';
import { Figure } from './Figure';
import { Text } from './Text';

interface BlueprintFigureProps {
  measures: readonly Measure[];
  caption: string;
  variant?: TextVariant;
  /** Takes a larger share of its row, for a long caption. */
  isWide?: boolean;
}

/** A figure above its caption, on a `BlueprintPanel`. A screen reader says them as one phrase. */
export function BlueprintFigure({
  measures,
  caption,
  variant = 'figure',
  isWide,
}: BlueprintFigureProps) {
  const { isLargeText } = useLayout();
  const spokenValue = measures.map(({ value, unit }) => `${value} ${unit}`.trim()).join(' ');
  return (
    <View
      accessible
      role="group"
      aria-label={`${spokenValue} ${caption}`}
      style={[styles.figure, isWide && styles.wideFigure, isLargeText && styles.largeFigure]}
    >
      <Figure
        measures={measures}
        variant={variant}
        color="diagramText"
        unitColor="diagramTextSecondary"
      />
      <Text variant="caption" color="diagramTextSecondary">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: 0 },
  wideFigure: { flexGrow: 1.25 },
  largeFigure: {
    flexBasis: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});

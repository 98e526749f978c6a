import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, type ColorName, type TextVariant } from '../constants/theme';
import type { Measure } from '../models/format';
import { Text } from './Text';

interface FigureProps {
  measures: readonly Measure[];
  variant?: TextVariant;
  color?: ColorName;
  unitColor?: ColorName;
}

/** Large numbers with small units, such as 31 ft 6 in. */
export function Figure({
  measures,
  variant = 'heading',
  color,
  unitColor = 'textSecondary',
}: FigureProps) {
  return (
    <View style={styles.figure}>
      {measures.map(({ value, unit }, index) => (
        <Fragment key={index}>
          <Text variant={variant} color={color} isTabular>
            {value}
          </Text>
          {unit !== '' && (
            <Text
              variant="captionStrong"
              color={unitColor}
              maxFontSizeMultiplier={MAX_FONT_SCALE.display}
            >
              {unit}
            </Text>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', columnGap: 3 },
});

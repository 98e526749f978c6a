import { Fragment } from 'react';

import type { ColorName, TextVariant } from '../constants/theme';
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
    <Text variant={variant} color={color} isTabular>
      {measures.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index > 0 ? ` ${value}` : value}
          {unit !== '' && (
            <Text variant="unit" color={unitColor}>
              {` ${unit}`}
            </Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
}

import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface CardProps {
  /** Draws a line between the children, which bring their own padding. */
  isDivided?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isDivided, style, children }: CardProps) {
  const styles = useStyles();
  if (!isDivided) return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are items of a virtualized list. */
export function CardRow({ isFirst, isLast, children }: CardRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));

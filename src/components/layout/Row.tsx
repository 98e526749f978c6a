import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { Text } from '../Text';

interface RowLabelProps {
  label: string;
  detail?: string;
  isStrong?: boolean;
  color?: ColorName;
}

/** The text of a row in a card. It takes the width that the row's controls leave. */
export function RowLabel({ label, detail, isStrong, color }: RowLabelProps) {
  return (
    <View style={rowStyles.label}>
      <Text variant={isStrong ? 'bodyStrong' : 'body'} color={color}>
        {label}
      </Text>
      {detail && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** A label with a wide control beside it, or below it when the text is large. */
export function ControlRow({ children, ...labelProps }: RowLabelProps & { children: ReactNode }) {
  const { isLargeText } = useLayout();
  return (
    <View style={[rowStyles.row, isLargeText && rowStyles.stackedRow]}>
      <RowLabel {...labelProps} />
      {children}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});

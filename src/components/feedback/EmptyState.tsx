import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Text } from '../Text';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <Text role="heading" variant="figure" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  illustration: { marginBottom: SPACING.md },
  text: { textAlign: 'center' },
  actions: { minWidth: 168, marginTop: SPACING.xs, gap: SPACING.xs },
});

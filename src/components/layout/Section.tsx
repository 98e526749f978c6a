import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Text } from '../Text';
import { SectionHeader } from './SectionHeader';

/** Small print below a card. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title: string;
  trailingTitle?: string;
  children: ReactNode;
}

export function Section({ title, trailingTitle, children }: SectionProps) {
  return (
    <View>
      <SectionHeader title={title} trailingTitle={trailingTitle} />
      <Stack>{children}</Stack>
    </View>
  );
}

/** Cards one below the other. */
export function Stack({ children }: { children: ReactNode }) {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  footnote: { paddingHorizontal: SPACING.xs },
});

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Text } from '../Text';

interface SectionHeaderProps {
  title: string;
  /** The heading of a second column. */
  trailingTitle?: string;
}

export function SectionHeader({ title, trailingTitle }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {trailingTitle && (
        <Text
          variant="captionStrong"
          color="textSecondary"
          style={[styles.title, styles.trailingTitle]}
        >
          {trailingTitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.8 },
  trailingTitle: { textAlign: 'right' },
});

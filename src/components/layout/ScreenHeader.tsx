import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Takes the position of `subtitle`. */
  subtitleControl?: ReactNode;
  onBack?(): void;
  /** The actions at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleControl,
  onBack,
  children,
}: ScreenHeaderProps) {
  const { isCompact } = useLayout();
  const backTitleVariant = isCompact ? 'heading' : 'figure';
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" variant="outlined" onPress={onBack} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={onBack ? backTitleVariant : 'title'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
        >
          {title}
        </Text>
        {subtitle && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
          >
            {subtitle}
          </Text>
        )}
        {subtitleControl}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

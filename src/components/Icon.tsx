import type Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export type IconGlyph = typeof Check;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({
  glyph: Glyph,
  color = 'textPrimary',
  size = 20,
  strokeWidth = 2,
}: IconProps) {
  const colors = useTheme();
  return (
    <Glyph
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={styles.icon}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

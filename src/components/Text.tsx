import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  FONTS,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type ColorName,
  type TextVariant,
} from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives digits one width, so that a live figure does not shift as it changes. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isTabular,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  const isDisplay = TEXT_STYLES[variant].fontFamily === FONTS.display;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.text}
      style={[styles[variant], colorStyles[color], isTabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, tabular: { fontVariant: ['tabular-nums'] } });

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

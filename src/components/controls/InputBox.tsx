import { useState, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { FONTS, MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Icon, type IconGlyph } from '../Icon';
import { Text } from '../Text';

/** Caps a paste, far above every limit that the forms check and explain. */
const MAX_INPUT_LENGTH = 1000;

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isNumeric?: boolean;
  /** Shown inside the box, after the text. */
  unit?: string;
  /** Shown inside the box, before the text. */
  prefix?: string;
  icon?: IconGlyph;
  hasError?: boolean;
  /** Makes the return key Next. Without it the key is Done. iOS adds it above a number pad. */
  onNext?(): void;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function InputBox({
  label,
  isNumeric,
  unit,
  prefix,
  icon,
  hasError,
  onNext,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const colors = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline } = inputProps;
  const submitBehavior = onNext ? 'submit' : 'blurAndSubmit';

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.errorBox, style]}>
      <TextInput
        aria-label={label}
        inputMode={isNumeric ? 'decimal' : 'text'}
        returnKeyType={multiline ? 'default' : onNext ? 'next' : 'done'}
        submitBehavior={multiline ? 'newline' : submitBehavior}
        onSubmitEditing={onNext}
        autoComplete="off"
        maxLength={MAX_INPUT_LENGTH}
        maxFontSizeMultiplier={isNumeric ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.text}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isNumeric && styles.numericInput,
          isNumeric && !inputProps.value && styles.emptyNumericInput,
          multiline && styles.multilineInput,
          prefix !== undefined && styles.prefixedInput,
          icon && styles.iconInput,
        ]}
        {...inputProps}
      />
      {/* Laid over the input, so that a tap anywhere in the box focuses it. */}
      <View aria-hidden style={styles.affixes}>
        {icon && <Icon glyph={icon} color="textSecondary" />}
        {prefix && (
          <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}>
            {prefix}
          </Text>
        )}
        {unit && (
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
            style={styles.unit}
          >
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

const BORDER_WIDTH = 2;
const INNER_PADDING = SPACING.md - BORDER_WIDTH;

const useStyles = createStylesHook((colors) => ({
  box: {
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focusedBox: { borderColor: colors.accent },
  errorBox: { borderColor: colors.dangerText },
  input: {
    width: '100%',
    minHeight: TOUCH_TARGET,
    marginVertical: -BORDER_WIDTH,
    paddingHorizontal: INNER_PADDING,
    paddingVertical: SPACING.sm,
    color: colors.textPrimary,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  numericInput: { fontFamily: FONTS.display, fontSize: 22 },
  multilineInput: {
    minHeight: 2 * TOUCH_TARGET,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  emptyNumericInput: { fontFamily: FONTS.regular },
  iconInput: { paddingLeft: 38 },
  prefixedInput: { paddingLeft: SPACING.xl },
  affixes: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: INNER_PADDING,
    right: INNER_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  unit: { marginLeft: 'auto', paddingLeft: 2, backgroundColor: colors.surfaceMuted },
}));

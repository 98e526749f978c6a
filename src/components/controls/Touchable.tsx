import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default, which dims the control. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A `Pressable` that shows it is pressed. It is a button unless `role` says otherwise. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  ...props
}: TouchableProps) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` that shows it is pressed. It is a button unless `role` says otherwise. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

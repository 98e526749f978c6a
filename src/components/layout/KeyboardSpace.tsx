import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Shrinks a list below a search box, so that its last rows can scroll above the keyboard. */
export function KeyboardSpace({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.space}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ space: { flex: 1 } });

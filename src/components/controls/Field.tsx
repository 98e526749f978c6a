import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="captionStrong" color="dangerText">
      {message}
    </Text>
  );
}

interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  /** Shown at the end of the label's row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({ label, error, hint, accessory, style, children }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});

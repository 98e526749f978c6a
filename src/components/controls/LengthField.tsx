import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/theme';
import { applyFeetText, type LengthText } from '../../models/form/lengthText';
import { Field } from './Field';
import { InputBox } from './InputBox';

interface LengthFieldProps extends LengthText {
  label: string;
  /** Replaces `label` in the names of the two inputs. */
  spokenLabel?: string;
  error?: string;
  hint?: string;
  onChange(text: LengthText): void;
  /** Runs from either input, so that whole feet need no stop at the inches. */
  onNext?(): void;
  feetRef?: Ref<TextInput>;
  /** A button after the two inputs. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A length in two inputs, since a number pad has no ′ or ″. */
export function LengthField({
  label,
  spokenLabel = label,
  feet,
  inches,
  error,
  hint,
  onChange,
  onNext,
  feetRef,
  style,
  children,
}: LengthFieldProps) {
  const hasError = error !== undefined;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={styles.inputs}>
        <InputBox
          ref={feetRef}
          label={`${spokenLabel}, feet`}
          isNumeric
          unit="ft"
          value={feet}
          hasError={hasError}
          onChangeText={(text) => onChange(applyFeetText(text, inches))}
          onNext={onNext}
          style={styles.feet}
        />
        <InputBox
          label={`${spokenLabel}, inches`}
          isNumeric
          unit="in"
          placeholder="0"
          value={inches}
          hasError={hasError}
          onChangeText={(text) => onChange({ feet, inches: text })}
          onNext={onNext}
          style={styles.inches}
        />
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  feet: { flex: 5 },
  inches: { flex: 4 },
});

import { useState, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Field } from '../../../components/controls/Field';
import { InputBox } from '../../../components/controls/InputBox';
import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/Text';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useAppStore, useDraft } from '../../../hooks/store/useAppStore';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useEvaluation } from '../useSizerForm';

const FIRST_DIGIT = /^[1-9]$/;

function WorkItOutLink() {
  const navigation = useAppNavigation();
  return (
    <Touchable
      accessibilityHint="Adds up the roof area from its sections"
      onPress={() => navigation.navigate('RoofArea')}
      style={styles.link}
    >
      <Text variant="captionStrong" color="accent">
        Work it out
      </Text>
    </Touchable>
  );
}

export function AreaField({ inputRef }: { inputRef: Ref<TextInput> }) {
  const { draft } = useAppStore();
  const [isFocused, setIsFocused] = useState(false);
  const area = useDraft(({ form }) => form.area);
  const message = useEvaluation(({ errors }) => errors.area);
  // Every area starts as one digit, which is too small, so the range is then a hint, not an error.
  const isBeingTyped = isFocused && FIRST_DIGIT.test(area);
  const error = isBeingTyped ? undefined : message;

  return (
    <Field
      label="Roof area"
      error={error}
      hint={message ?? 'Footprint, with overhang'}
      accessory={<WorkItOutLink />}
    >
      <InputBox
        ref={inputRef}
        label="Roof area, square feet"
        accessibilityHint="The flat footprint that drains to this edge, overhang included"
        isNumeric
        unit="sq ft"
        value={area}
        hasError={error !== undefined}
        onChangeText={(text) => draft.updateForm({ area: text })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // A full-size target that takes no more room in the layout than its text.
  link: {
    minHeight: TOUCH_TARGET,
    marginTop: -26,
    marginBottom: -SPACING.xs,
    paddingTop: 26,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
});

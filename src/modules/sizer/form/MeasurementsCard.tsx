import { useRef, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { LengthField } from '../../../components/controls/LengthField';
import { Card } from '../../../components/layout/Card';
import { SPACING } from '../../../constants/theme';
import { useAppStore, useDraft } from '../../../hooks/store/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { useEvaluation } from '../useSizerForm';
import { AreaField } from './AreaField';
import { NameField } from './NameField';
import { PitchField } from './PitchField';

interface RunLengthFieldProps {
  inputRef: Ref<TextInput>;
  onNext(): void;
}

function RunLengthField({ inputRef, onNext }: RunLengthFieldProps) {
  const { draft } = useAppStore();
  const { feet, inches } = useDraft(({ form }) => form.length);
  const error = useEvaluation(({ errors }) => errors.length ?? errors.outlets.find(Boolean));
  return (
    <LengthField
      label="Run length"
      feet={feet}
      inches={inches}
      error={error}
      feetRef={inputRef}
      onChange={(length) => draft.updateForm({ length })}
      onNext={onNext}
    />
  );
}

export function MeasurementsCard({ lengthInputRef }: { lengthInputRef: Ref<TextInput> }) {
  const { isCompact } = useLayout();
  const areaInputRef = useRef<TextInput>(null);
  const columnStyle = !isCompact && styles.column;
  return (
    <Card style={styles.card}>
      <View style={isCompact ? styles.stacked : styles.sideBySide}>
        <View style={columnStyle}>
          <RunLengthField inputRef={lengthInputRef} onNext={() => areaInputRef.current?.focus()} />
        </View>
        <View style={columnStyle}>
          <AreaField inputRef={areaInputRef} />
        </View>
      </View>
      <PitchField />
      <NameField />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, gap: SPACING.sm },
  // Leaves room for the target of "Work it out", which reaches above its label.
  stacked: { gap: SPACING.xl },
  sideBySide: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});

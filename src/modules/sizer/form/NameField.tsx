import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { TextField } from '../../../components/controls/TextField';
import { EDGE_NAME_SUGGESTIONS } from '../../../constants/defaults';
import { SPACING } from '../../../constants/theme';
import { useAppStore, useDraft } from '../../../hooks/store/useAppStore';
import { useEvaluation, usePlaceholderName } from '../useSizerForm';

function NameChip({ name }: { name: string }) {
  const { draft } = useAppStore();
  const isChecked = useDraft(({ form }) => form.name.trim() === name);
  return (
    <Chip
      role="radio"
      label={name}
      isChecked={isChecked}
      onPress={() => draft.updateForm({ name })}
    />
  );
}

function NameInput() {
  const { draft } = useAppStore();
  const name = useDraft(({ form }) => form.name);
  const error = useEvaluation(({ errors }) => errors.name);
  const placeholderName = usePlaceholderName();
  return (
    <TextField
      label="Name"
      placeholder={placeholderName}
      value={name}
      error={error}
      onChangeText={(text) => draft.updateForm({ name: text })}
    />
  );
}

export function NameField() {
  return (
    <View>
      <NameInput />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View role="radiogroup" aria-label="Common names" style={styles.chips}>
          {EDGE_NAME_SUGGESTIONS.map((name) => (
            <NameChip key={name} name={name} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg, marginTop: SPACING.xs, marginBottom: -SPACING.sm },
  chips: { paddingHorizontal: SPACING.lg, flexDirection: 'row', gap: 6 },
});

import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { RowLabel, rowStyles } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { NOTES } from '../../constants/notes';
import { useDraft } from '../../hooks/store/useAppStore';
import { collectChoiceNotes } from '../../models/sizing/collectNotes';
import { useDeferredEvaluation } from './useSizerForm';

const SEPARATOR = '\n';
const ADVICE: readonly string[] = Object.values(NOTES);

/** The advice for the edge. Warnings are in the capacity status instead. */
export function NotesSection() {
  // Joined, so that the section renders only when the set of notes changes.
  const resultNotes = useDeferredEvaluation(({ result }) => result?.notes.join(SEPARATOR));
  const choiceNotes = useDraft(({ form }) => collectChoiceNotes(form.choices).join(SEPARATOR));
  const notes = (resultNotes ?? choiceNotes)
    .split(SEPARATOR)
    .filter((note) => ADVICE.includes(note));
  if (notes.length === 0) return null;

  return (
    <Section title="Notes">
      <Card isDivided>
        {notes.map((note) => (
          <View key={note} style={rowStyles.row}>
            <Icon glyph={Info} color="accent" />
            <RowLabel label={note} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

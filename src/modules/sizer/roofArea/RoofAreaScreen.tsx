import Plus from 'lucide-react-native/icons/plus';
import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/controls/Field';
import { LinkRow } from '../../../components/controls/LinkRow';
import { Figure } from '../../../components/Figure';
import { Card } from '../../../components/layout/Card';
import { RowLabel } from '../../../components/layout/Row';
import { Footnote, Section } from '../../../components/layout/Section';
import { StackScreen } from '../../../components/layout/StackScreen';
import { MAX_ROOF_SECTIONS } from '../../../constants/limits';
import { SPACING } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/store/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import {
  applySections,
  buildNewSectionForm,
  buildSectionForms,
  sumSectionForms,
  type RoofSectionForm,
} from '../../../models/form/roofSectionForm';
import { formatNumber } from '../../../models/format';
import type { RoofShape } from '../../../models/roofSection';
import { ROOF_SHAPES, SHAPE_DESCRIPTIONS } from './roofShapes';
import { SectionCard } from './SectionCard';

function AddSectionCard({ isFirst, onAdd }: { isFirst: boolean; onAdd(shape: RoofShape): void }) {
  return (
    <Section title={isFirst ? 'What drains to this edge?' : 'Add a section'}>
      <Card isDivided>
        {ROOF_SHAPES.map((shape) => (
          <LinkRow
            key={shape}
            icon={Plus}
            kind="action"
            label={SHAPE_DESCRIPTIONS[shape].label}
            detail={SHAPE_DESCRIPTIONS[shape].usage}
            onPress={() => onAdd(shape)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function RoofAreaScreen() {
  const { draft } = useAppStore();
  const [edgeForm] = useState(() => draft.state.getState().form);
  const [initialForms] = useState(() => buildSectionForms(edgeForm));
  const [forms, setForms] = useState(initialForms);
  const closeAfterSave = useDiscardGuard(!dequal(forms, initialForms));
  const { areaSqFt, sections, error, status } = sumSectionForms(forms);

  function changeSection(index: number, changes: Partial<RoofSectionForm>) {
    setForms((current) =>
      current.map((form, formIndex) => (formIndex === index ? { ...form, ...changes } : form)),
    );
  }

  function removeSection(index: number) {
    setForms((current) => current.filter((_form, formIndex) => formIndex !== index));
  }

  function addSection(shape: RoofShape) {
    setForms((current) => [...current, buildNewSectionForm(shape, edgeForm)]);
  }

  function saveSections() {
    if (!sections) return;
    draft.updateForm(applySections(edgeForm, sections));
    closeAfterSave();
  }

  const totalCard = (
    <Card style={styles.totalCard}>
      <View style={styles.total}>
        <RowLabel label="Total" detail={status} isStrong />
        <Figure measures={[{ value: formatNumber(areaSqFt), unit: 'sq ft' }]} variant="title" />
      </View>
      <FieldError message={error} />
    </Card>
  );

  return (
    <StackScreen
      title="Roof area"
      subtitle="Add up its sections"
      action={{ label: 'Use area', isDisabled: !sections, onPress: saveSections }}
      pinnedContent={totalCard}
    >
      {forms.map((form, index) => (
        <SectionCard
          key={index}
          index={index}
          form={form}
          onChange={changeSection}
          onRemove={removeSection}
        />
      ))}
      {forms.length < MAX_ROOF_SECTIONS ? (
        <AddSectionCard isFirst={forms.length === 0} onAdd={addSection} />
      ) : (
        <Footnote>{`An edge can have up to ${MAX_ROOF_SECTIONS} sections.`}</Footnote>
      )}
      <Footnote>
        Measure level, as if looking down from above, and include the overhang. The roof pitch
        accounts for the slope.
      </Footnote>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  totalCard: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
    gap: SPACING.xs,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

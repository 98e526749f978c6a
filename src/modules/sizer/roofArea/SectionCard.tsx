import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { LengthField } from '../../../components/controls/LengthField';
import { Figure } from '../../../components/Figure';
import { Card } from '../../../components/layout/Card';
import { RowLabel } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { parseSectionForm, type RoofSectionForm } from '../../../models/form/roofSectionForm';
import { formatNumber } from '../../../models/format';
import { calculateSectionArea } from '../../../models/roofSection';
import { DIMENSION_LABELS, SHAPE_DESCRIPTIONS } from './roofShapes';
import { ShapeDrawing } from './ShapeDrawing';
import { UpperRoofFields } from './UpperRoofFields';

interface SectionCardProps {
  index: number;
  form: RoofSectionForm;
  onChange(index: number, changes: Partial<RoofSectionForm>): void;
  onRemove(index: number): void;
}

export const SectionCard = memo(function SectionCard({
  index,
  form,
  onChange,
  onRemove,
}: SectionCardProps) {
  const { isCompact } = useLayout();
  const { label, dimensions } = SHAPE_DESCRIPTIONS[form.shape];
  const { errors, section } = parseSectionForm(form);
  const sectionName = `Section ${index + 1}`;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RowLabel label={label} isStrong />
        {section && (
          <Figure
            measures={[{ value: formatNumber(calculateSectionArea(section)), unit: 'sq ft' }]}
          />
        )}
        <IconButton
          icon={Trash}
          label={`Remove section ${index + 1}`}
          onPress={() => onRemove(index)}
        />
      </View>
      <ShapeDrawing shape={form.shape} />
      {form.shape === 'upperRoof' ? (
        <UpperRoofFields
          sectionName={sectionName}
          form={form}
          error={errors.area}
          onChange={(changes) => onChange(index, changes)}
        />
      ) : (
        <View style={styles.fields}>
          {dimensions.map((dimension) => (
            <LengthField
              key={dimension}
              label={DIMENSION_LABELS[dimension]}
              spokenLabel={`${sectionName} ${dimension}`}
              feet={form[dimension].feet}
              inches={form[dimension].inches}
              error={errors[dimension]}
              onChange={(text) => onChange(index, { [dimension]: text })}
              style={isCompact ? styles.fullField : styles.halfField}
            />
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  header: {
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  halfField: { width: '48%' },
  fullField: { width: '100%' },
});

import { useState } from 'react';

import { Button } from '../../../components/controls/Button';
import { TextField } from '../../../components/controls/TextField';
import { ActionSheet } from '../../../components/layout/ActionSheet';
import { useAppData, useDraft } from '../../../hooks/store/useAppStore';
import type { RoofSectionForm } from '../../../models/form/roofSectionForm';
import { formatArea } from '../../../models/format';

interface UpperRoofFieldsProps {
  sectionName: string;
  form: RoofSectionForm;
  error: string | undefined;
  onChange(changes: Partial<RoofSectionForm>): void;
}

/** The area of an upper roof, typed or copied from another edge of the job. */
export function UpperRoofFields({ sectionName, form, error, onChange }: UpperRoofFieldsProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const edgeId = useDraft((draft) => draft.edgeId);
  const otherEdges = useAppData((data) => data.edges).filter((edge) => edge.id !== edgeId);

  return (
    <>
      <TextField
        label="Area that drains onto this roof"
        aria-label={`${sectionName} area, square feet`}
        isNumeric
        unit="sq ft"
        value={form.area}
        error={error}
        hint={form.sourceEdgeName && `Copied from ${form.sourceEdgeName}`}
        onChangeText={(area) => onChange({ area, sourceEdgeName: undefined })}
      />
      {otherEdges.length > 0 && (
        <Button
          label="Take it from a saved edge"
          variant="secondary"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <ActionSheet
          title="Which edge is above?"
          actions={otherEdges.map((edge) => ({
            label: edge.name,
            detail: formatArea(edge.roofAreaSqFt),
            onPress: () => onChange({ area: String(edge.roofAreaSqFt), sourceEdgeName: edge.name }),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

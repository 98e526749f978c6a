import { StyleSheet } from 'react-native';

import { LengthField } from '../../../components/controls/LengthField';
import { SelectRow } from '../../../components/controls/SelectRow';
import { Stepper } from '../../../components/controls/Stepper';
import { Card } from '../../../components/layout/Card';
import { ControlRow } from '../../../components/layout/Row';
import { Footnote, Section } from '../../../components/layout/Section';
import { END_TYPE_LABELS, ROOF_COVER_LABELS } from '../../../constants/labels';
import { MITER_COUNT_RANGE } from '../../../constants/limits';
import { END_TYPES, ROOF_COVERS, type EndType } from '../../../constants/options';
import { SPACING } from '../../../constants/theme';
import { useAppStore, useDraft } from '../../../hooks/store/useAppStore';
import { useChoice, useEvaluation } from '../useSizerForm';

const ROOF_COVER_OPTIONS = ROOF_COVERS.map((value) => ({ value, label: ROOF_COVER_LABELS[value] }));

const END_TYPE_DETAILS: Record<EndType, string> = {
  cap: 'The gutter stops here.',
  insideCorner:
    'It turns onto another edge below a valley. Mark that edge too; the two share one miter.',
  outsideCorner:
    'It turns onto another edge around the house. Mark that edge too; the two share one miter.',
};

const END_OPTIONS = END_TYPES.map((value) => ({
  value,
  label: END_TYPE_LABELS[value],
  detail: END_TYPE_DETAILS[value],
}));

function EaveHeightField() {
  const { draft } = useAppStore();
  const { feet, inches } = useDraft(({ form }) => form.eaveHeight);
  const error = useEvaluation(({ errors }) => errors.eaveHeight);
  return (
    <LengthField
      label="Eave height"
      feet={feet}
      inches={inches}
      error={error}
      hint="From the ground to the gutter"
      onChange={(eaveHeight) => draft.updateForm({ eaveHeight })}
      style={styles.eaveField}
    />
  );
}

function RoofCoverRow() {
  const { draft } = useAppStore();
  const roofCover = useChoice('roofCover');
  return (
    <SelectRow
      label="Roof covering"
      options={ROOF_COVER_OPTIONS}
      value={roofCover}
      valueText={ROOF_COVER_LABELS[roofCover]}
      onChange={(value) => draft.updateChoices({ roofCover: value })}
    />
  );
}

function EndRow({ field, label }: { field: 'leftEnd' | 'rightEnd'; label: string }) {
  const { draft } = useAppStore();
  const endType = useChoice(field);
  return (
    <SelectRow
      label={label}
      options={END_OPTIONS}
      value={endType}
      valueText={END_TYPE_LABELS[endType]}
      onChange={(value) => draft.updateChoices({ [field]: value })}
    />
  );
}

function MiterRow({ field, label }: { field: 'insideMiters' | 'outsideMiters'; label: string }) {
  const { draft } = useAppStore();
  const count = useChoice(field);
  return (
    <ControlRow label={label} detail="Between the ends">
      <Stepper
        noun={label.toLowerCase()}
        valueText={String(count)}
        canDecrement={count > MITER_COUNT_RANGE.min}
        canIncrement={count < MITER_COUNT_RANGE.max}
        onStep={(step) => draft.updateChoices({ [field]: count + step })}
      />
    </ControlRow>
  );
}

export function InstallationSection() {
  return (
    <>
      <Section title="Eave and roof">
        <Card isDivided>
          <EaveHeightField />
          <RoofCoverRow />
        </Card>
      </Section>
      <Section title="Ends and corners">
        <Card isDivided>
          <EndRow field="leftEnd" label="Left end" />
          <EndRow field="rightEnd" label="Right end" />
          <MiterRow field="insideMiters" label="Inside miters" />
          <MiterRow field="outsideMiters" label="Outside miters" />
        </Card>
        <Footnote>
          A corner at either end already has its miter. Count only the bends between the two ends.
        </Footnote>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ eaveField: { padding: SPACING.lg } });

import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { LengthField } from '../../../components/controls/LengthField';
import { BlueprintPanel } from '../../../components/drawings/BlueprintPanel';
import { PitchDiagram } from '../../../components/drawings/PitchDiagram';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { Footnote, Section } from '../../../components/layout/Section';
import { StackScreen } from '../../../components/layout/StackScreen';
import type { SizingMethod } from '../../../constants/options';
import { useSizingMethod } from '../../../hooks/store/useActiveJob';
import { useDraft } from '../../../hooks/store/useAppStore';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLayout } from '../../../hooks/useLayout';
import { buildDiagram } from '../../../models/diagram/buildDiagram';
import type { LengthText } from '../../../models/form/lengthText';
import { addOutlet, getEditableOutlets } from '../../../models/form/outletForm';
import { GaugeCard } from '../GaugeCard';
import { useWholeEvaluation } from '../useSizerForm';
import { OutletHandle } from './OutletHandle';
import { useOutletActions } from './useOutletActions';

const METHOD_NOTES: Record<SizingMethod, string> = {
  capacityTable:
    'By the rule of thumb the gauges follow the number of outlets, not where they are. Flow-based sizing follows both.',
  flowBased: 'The gauges follow the longest stretch, so evenly spread outlets carry the most rain.',
};

function useEditableOutlets() {
  const form = useDraft((draft) => draft.form);
  const evaluation = useWholeEvaluation();
  return {
    evaluation,
    outlets: getEditableOutlets(form, evaluation),
    isPlaced: form.outlets.length > 0,
  };
}

function DraggableDiagram() {
  const { contentWidth } = useLayout();
  const { evaluation, outlets } = useEditableOutlets();
  const { previewEdge, result } = evaluation;
  if (!previewEdge || !result)
    return (
      <Banner tone="info" message="Enter a run length in the Sizer to see these outlets drawn." />
    );

  const { lengthFt } = previewEdge;
  const diagram = buildDiagram(previewEdge, result, contentWidth);
  const pixelsPerFoot = (diagram.frame.right - diagram.frame.left) / lengthFt;
  return (
    <BlueprintPanel>
      <PitchDiagram diagram={diagram} isEased={false} />
      {outlets.positionsFt.map(
        (positionFt, index) =>
          positionFt !== undefined && (
            <OutletHandle
              key={index}
              index={index}
              positionFt={positionFt}
              lengthFt={lengthFt}
              pixelsPerFoot={pixelsPerFoot}
            />
          ),
      )}
    </BlueprintPanel>
  );
}

interface OutletRowProps extends LengthText {
  index: number;
  error: string | undefined;
  canRemove: boolean;
}

const OutletRow = memo(function OutletRow({
  index,
  feet,
  inches,
  error,
  canRemove,
}: OutletRowProps) {
  const { typeOutlet, removeOutlet } = useOutletActions();
  return (
    <LengthField
      label={`Outlet ${index + 1}`}
      feet={feet}
      inches={inches}
      error={error}
      onChange={(text) => typeOutlet(index, text)}
    >
      <IconButton
        icon={Trash}
        label={`Remove outlet ${index + 1}`}
        isDisabled={!canRemove}
        onPress={() => removeOutlet(index)}
      />
    </LengthField>
  );
});

function OutletList() {
  const actions = useOutletActions();
  const { evaluation, outlets, isPlaced } = useEditableOutlets();
  const canAdd = addOutlet(outlets, evaluation.previewEdge?.lengthFt ?? 0) !== undefined;
  return (
    <Section title="From the left end">
      <Card>
        {outlets.texts.map(({ feet, inches }, index) => (
          <OutletRow
            key={index}
            index={index}
            feet={feet}
            inches={inches}
            error={evaluation.errors.outlets[index]}
            canRemove={outlets.texts.length > 1}
          />
        ))}
      </Card>
      <Button
        label="Add an outlet"
        icon={Plus}
        variant="secondary"
        isDisabled={!canAdd}
        onPress={actions.addOutlet}
      />
      {isPlaced && (
        <Button
          label="Back to automatic"
          icon={RotateCcw}
          variant="plain"
          onPress={actions.restoreAutomaticOutlets}
        />
      )}
    </Section>
  );
}

/** Edits the Sizer's draft directly, so there is nothing to discard on leaving. */
export function OutletsScreen() {
  const navigation = useAppNavigation();
  const sizingMethod = useSizingMethod();
  return (
    <StackScreen
      title="Outlets"
      subtitle="Drag or type them"
      action={{ label: 'Done', onPress: () => navigation.goBack() }}
      pinnedContent={<GaugeCard />}
    >
      <DraggableDiagram />
      <OutletList />
      <Footnote>{METHOD_NOTES[sizingMethod]}</Footnote>
    </StackScreen>
  );
}

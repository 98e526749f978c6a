import { Button } from '../../components/controls/Button';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useActiveJob } from '../../hooks/store/useActiveJob';
import { useAppData, useAppStore, useDraft } from '../../hooks/store/useAppStore';
import { useDraftGuard } from '../../hooks/store/useEdgeEditor';
import { useSaveDraft } from './useSaveDraft';
import { useEvaluation } from './useSizerForm';

export function SizerHeader() {
  const { draft } = useAppStore();
  const job = useActiveJob();
  const runAfterDiscard = useDraftGuard();
  const { saveDraft } = useSaveDraft();
  const edgeId = useDraft((state) => state.edgeId);
  const savedName = useAppData((data) => data.edges.find((edge) => edge.id === edgeId)?.name);
  const canSave = useEvaluation(({ edge }) => edge !== undefined);

  return (
    <ScreenHeader
      title="Sizer"
      subtitle={`${savedName ? `Editing ${savedName}` : 'New edge'} · ${job.name}`}
    >
      <Button
        label="Reset"
        variant="plain"
        isPinned
        onPress={() => runAfterDiscard(draft.resetToDefaults)}
      />
      <Button label="Save" isPinned isDisabled={!canSave} onPress={saveDraft} />
    </ScreenHeader>
  );
}

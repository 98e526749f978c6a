import { StyleSheet, View } from 'react-native';

import { LinkRow } from '../../../components/controls/LinkRow';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { TileGroup } from '../../../components/controls/TileGroup';
import { FinishSwatch } from '../../../components/drawings/FinishSwatch';
import { Card } from '../../../components/layout/Card';
import { ControlRow } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { SNOW_HANGER_SPACING_IN } from '../../../constants/installation';
import { FINISH_LABELS, OUTLET_END_LABELS } from '../../../constants/labels';
import { FINISHES, OUTLET_ENDS } from '../../../constants/options';
import { SPACING } from '../../../constants/theme';
import { useAppStore, useDraft } from '../../../hooks/store/useAppStore';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useChoice, useDeferredEvaluation } from '../useSizerForm';
import { DownspoutCountRow } from './DownspoutCountRow';
import { DownspoutSizeRow, GutterSizeRow } from './SizeRows';

const FINISH_OPTIONS = FINISHES.map((value) => ({ value, label: FINISH_LABELS[value] }));

const OUTLET_END_OPTIONS = OUTLET_ENDS.map((value) => ({
  value,
  label: OUTLET_END_LABELS[value],
  spokenLabel: `Outlet on the ${value}`,
}));

function FinishRow() {
  const { draft } = useAppStore();
  const finish = useChoice('finish');
  return (
    <View style={styles.finishRow}>
      <TileGroup
        label="Finish"
        options={FINISH_OPTIONS}
        value={finish}
        Graphic={FinishSwatch}
        onChange={(value) => draft.updateChoices({ finish: value })}
      />
    </View>
  );
}

function OutletEndRow() {
  const { draft } = useAppStore();
  const outletEnd = useChoice('outletEnd');
  return (
    <ControlRow label="Outlet end">
      <View style={styles.outletEnds}>
        <TileGroup
          label="Outlet end"
          options={OUTLET_END_OPTIONS}
          value={outletEnd}
          onChange={(value) => draft.updateChoices({ outletEnd: value })}
        />
      </View>
    </ControlRow>
  );
}

function SnowRow() {
  const { draft } = useAppStore();
  const snowIce = useChoice('snowIce');
  return (
    <SwitchRow
      label="Snow and ice"
      detail={`Tightens hangers to ${SNOW_HANGER_SPACING_IN} in`}
      isOn={snowIce}
      onChange={(isOn) => draft.updateChoices({ snowIce: isOn })}
    />
  );
}

export function GutterSection() {
  const navigation = useAppNavigation();
  const placedCount = useDraft(({ form }) => form.outlets.length);
  const hasLength = useDeferredEvaluation(({ previewEdge }) => previewEdge !== undefined);
  const openOutlets = () => navigation.navigate('Outlets');

  return (
    <Section title="Gutter">
      <Card isDivided>
        <FinishRow />
        <GutterSizeRow />
        <DownspoutSizeRow />
        {placedCount === 0 && <DownspoutCountRow />}
        {placedCount === 0 && <OutletEndRow />}
        {placedCount === 0 && hasLength && (
          <LinkRow label="Place outlets yourself" onPress={openOutlets} />
        )}
        {placedCount > 0 && (
          <LinkRow label="Outlets" value={`${placedCount} placed by you`} onPress={openOutlets} />
        )}
        <SnowRow />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  finishRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  outletEnds: { width: 156 },
});

import { View } from 'react-native';

import { BlueprintPanel } from '../../../components/drawings/BlueprintPanel';
import { PitchDiagram } from '../../../components/drawings/PitchDiagram';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { rowStyles } from '../../../components/layout/Row';
import { Footnote, Section } from '../../../components/layout/Section';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook } from '../../../hooks/useTheme';
import { buildDiagram } from '../../../models/diagram/buildDiagram';
import { formatCount, formatInches, formatLength } from '../../../models/format';
import {
  calculateHangerPositions,
  collectHangingNotes,
  MARK_LABELS,
} from '../../../models/sizing/hangingPlan';
import type { RunMark } from '../../../models/sizing/runProfile';
import { useEdgeName, useWholeEvaluation } from '../useSizerForm';

function MarkRow({ kind, positionFt, depthIn }: RunMark) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const [position, depth] = [formatLength(positionFt), formatInches(depthIn)];
  return (
    <View
      accessible
      role="group"
      aria-label={`${MARK_LABELS[kind]} at ${position}, ${depth} below level`}
      style={rowStyles.row}
    >
      <View style={[styles.markPosition, !isCompact && styles.wideMarkPosition]}>
        <Text variant="figure" style={styles.markDistance}>
          {position}
        </Text>
        <Text variant="bodyStrong" color={kind === 'outlet' ? 'accent' : 'textPrimary'}>
          {MARK_LABELS[kind]}
        </Text>
      </View>
      <Text variant="figure">{depth}</Text>
    </View>
  );
}

function HangerMarks({ positionsFt }: { positionsFt: number[] }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <Card style={styles.hangers}>
      {positionsFt.map((positionFt) => (
        <View key={positionFt} style={[styles.hangerCell, isCompact && styles.compactHangerCell]}>
          <View style={styles.hanger}>
            <Text variant="heading" style={styles.hangerText}>
              {formatLength(positionFt)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

export function HangingPlanScreen() {
  const { contentWidth } = useLayout();
  const name = useEdgeName();
  const { edge, result } = useWholeEvaluation();
  if (!edge || !result) return null;

  return (
    <StackScreen title="Hanging plan" subtitle={`${name} · measured from the left end`}>
      <BlueprintPanel>
        <PitchDiagram diagram={buildDiagram(edge, result, contentWidth)} />
      </BlueprintPanel>
      <Section title="Chalk line" trailingTitle="Below level">
        <Card isDivided>
          {result.marks.map((mark) => (
            <MarkRow key={mark.positionFt} {...mark} />
          ))}
        </Card>
      </Section>
      {collectHangingNotes(edge).map((note) => (
        <Banner key={note} tone="info" message={note} />
      ))}
      <Section title={formatCount(result.hangerCount, 'hanger')}>
        <HangerMarks positionsFt={calculateHangerPositions(edge, result)} />
        <Footnote>Use the nearest rafter tail where there is one.</Footnote>
      </Section>
    </StackScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  markPosition: { flex: 1 },
  wideMarkPosition: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  markDistance: { minWidth: 128 },
  hangers: { padding: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  hangerCell: { width: '33.33%', padding: SPACING.xs },
  compactHangerCell: { width: '50%' },
  hanger: {
    flexGrow: 1,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
    justifyContent: 'center',
  },
  hangerText: { fontSize: 20, textAlign: 'center' },
}));

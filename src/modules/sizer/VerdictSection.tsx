import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { WARNINGS } from '../../constants/notes';
import { SPACING } from '../../constants/theme';
import { useSizingMethod } from '../../hooks/store/useActiveJob';
import { useDraft } from '../../hooks/store/useAppStore';
import type { EdgeForm } from '../../models/form/edgeForm';
import { evaluateEdgeForm } from '../../models/form/evaluateEdgeForm';
import { describeRainLimit } from '../../models/sizing/describeSizing';
import { isOverflowing } from '../../models/sizing/fill';
import { OverflowCard } from './OverflowCard';

const Verdict = memo(function Verdict({ form }: { form: EdgeForm }) {
  const sizingMethod = useSizingMethod();
  const { edge, result } = evaluateEdgeForm(form, sizingMethod);
  if (!edge || !result) return null;

  const needsFix = isOverflowing(result) || result.hasNoFittingGutter;
  return (
    <View style={styles.verdict}>
      {result.hasCrowdedDownspouts && (
        <Banner tone="warning" message={WARNINGS.crowdedDownspouts} />
      )}
      {needsFix && <OverflowCard edge={edge} result={result} sizingMethod={sizingMethod} />}
      {!needsFix && !result.hasCrowdedDownspouts && (
        <View style={styles.healthyLine}>
          <Icon glyph={CircleCheck} color="successText" />
          <Text variant="bodyStrong" style={styles.healthyText}>
            {describeRainLimit(edge.rainInHr, result)}
          </Text>
        </View>
      )}
    </View>
  );
});

/** Says what rain the edge copes with, or why it overflows. */
export function VerdictSection({ heldForm }: { heldForm: EdgeForm | null }) {
  const form = useDeferredValue(useDraft((draft) => heldForm ?? draft.form));
  return <Verdict form={form} />;
}

const styles = StyleSheet.create({
  verdict: { gap: SPACING.md },
  healthyLine: { padding: SPACING.xs, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  healthyText: { flex: 1 },
});

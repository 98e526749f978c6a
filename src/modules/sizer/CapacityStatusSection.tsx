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
import { isFixNeeded } from '../../models/sizing/findFixes';
import { OverflowCard } from './OverflowCard';

const CapacityStatus = memo(function CapacityStatus({ form }: { form: EdgeForm }) {
  const sizingMethod = useSizingMethod();
  const { edge, result } = evaluateEdgeForm(form, sizingMethod);
  if (!edge || !result) return null;

  const needsFix = isFixNeeded(result);
  return (
    <View style={styles.status}>
      {result.hasCrowdedDownspouts && (
        <Banner tone="warning" message={WARNINGS.crowdedDownspouts} />
      )}
      {needsFix && <OverflowCard edge={edge} result={result} sizingMethod={sizingMethod} />}
      {!needsFix && !result.hasCrowdedDownspouts && (
        <View style={styles.rainLimitRow}>
          <Icon glyph={CircleCheck} color="successText" />
          <Text variant="bodyStrong" style={styles.rainLimitText}>
            {describeRainLimit(edge.rainInHr, result)}
          </Text>
        </View>
      )}
    </View>
  );
});

/** Says what rain the edge copes with, or why it overflows. */
export function CapacityStatusSection({ frozenForm }: { frozenForm: EdgeForm | null }) {
  const form = useDeferredValue(useDraft((draft) => frozenForm ?? draft.form));
  return <CapacityStatus form={form} />;
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md },
  rainLimitRow: {
    padding: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  rainLimitText: { flex: 1 },
});

import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/controls/Chip';
import { LinkRow } from '../../components/controls/LinkRow';
import { Card } from '../../components/layout/Card';
import { useAppData, useAppStore } from '../../hooks/store/useAppStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import type { Edge } from '../../models/edge';
import { formatCount } from '../../models/format';

/** More chips than this would push the list off the screen. */
const MAX_CHIP_COUNT = 8;

/** "3 of 4 edges". */
export function describeIncludedEdges(edges: readonly Edge[]): string {
  const includedCount = edges.filter((edge) => edge.includeInOrder).length;
  return `${includedCount} of ${formatCount(edges.length, 'edge')}`;
}

/** A chip for each edge, or for a long job a row that opens the whole checklist. */
export function EdgeToggles() {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const attemptAction = useAttempt();
  const edges = useAppData((data) => data.edges);

  if (edges.length > MAX_CHIP_COUNT) {
    return (
      <Card isDivided>
        <LinkRow
          icon={ListChecks}
          label="Included"
          value={describeIncludedEdges(edges)}
          onPress={() => navigation.navigate('OrderEdges')}
        />
      </Card>
    );
  }
  return (
    <View style={styles.chips}>
      {edges.map((edge) => (
        <Chip
          key={edge.id}
          role="checkbox"
          label={edge.name}
          spokenLabel={`Include ${edge.name}`}
          icon={edge.includeInOrder ? Check : Plus}
          isChecked={edge.includeInOrder}
          onPress={() => attemptAction(() => store.toggleEdgeIncluded(edge.id))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

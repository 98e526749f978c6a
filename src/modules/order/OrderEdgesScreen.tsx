import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { CheckRow } from '../../components/controls/CheckRow';
import { List } from '../../components/layout/List';
import { StackScreen } from '../../components/layout/StackScreen';
import { SPACING } from '../../constants/theme';
import { useAppData, useAppStore } from '../../hooks/store/useAppStore';
import { useAttempt } from '../../hooks/useAttempt';
import type { Edge } from '../../models/edge';
import { formatLength } from '../../models/format';
import { describeIncludedEdges } from './EdgeToggles';

function EdgeCheckRow({ edge }: { edge: Edge }) {
  const store = useAppStore();
  const attemptAction = useAttempt();
  return (
    <CheckRow
      role="checkbox"
      label={edge.name}
      detail={formatLength(edge.lengthFt)}
      isChecked={edge.includeInOrder}
      onPress={() => attemptAction(() => store.toggleEdgeIncluded(edge.id))}
    />
  );
}

export function OrderEdgesScreen() {
  const store = useAppStore();
  const attemptAction = useAttempt();
  const edges = useAppData((data) => data.edges);
  const setAllIncluded = (isIncluded: boolean) =>
    attemptAction(() => store.setAllEdgesIncluded(isIncluded));

  const header = (
    <View style={styles.buttons}>
      <Button
        label="Include all"
        variant="secondary"
        onPress={() => setAllIncluded(true)}
        style={styles.button}
      />
      <Button
        label="Include none"
        variant="secondary"
        onPress={() => setAllIncluded(false)}
        style={styles.button}
      />
    </View>
  );
  return (
    <StackScreen
      title="Edges to order"
      subtitle={describeIncludedEdges(edges)}
      isScrollable={false}
    >
      <List
        data={edges}
        keyExtractor={(edge) => edge.id}
        renderRow={(edge) => <EdgeCheckRow edge={edge} />}
        header={header}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingBottom: SPACING.md, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

import { StyleSheet, View } from 'react-native';

import { TileGroup } from '../../components/controls/TileGroup';
import { FinishSwatch } from '../../components/drawings/FinishSwatch';
import { Card } from '../../components/layout/Card';
import { RowLabel } from '../../components/layout/Row';
import { Footnote } from '../../components/layout/Section';
import { StackScreen } from '../../components/layout/StackScreen';
import { FINISH_LABELS, STOCK_LENGTH_LABELS } from '../../constants/labels';
import { FINISHES, type Finish } from '../../constants/options';
import { FINISH_PROFILES } from '../../constants/profiles';
import { SPACING } from '../../constants/theme';
import { useActiveJob } from '../../hooks/store/useActiveJob';
import { useAppStore } from '../../hooks/store/useAppStore';
import { useAttempt } from '../../hooks/useAttempt';

function FinishStockCard({ finish }: { finish: Finish }) {
  const store = useAppStore();
  const job = useActiveJob();
  const attemptAction = useAttempt();
  const options = FINISH_PROFILES[finish].stockLengths.map((value) => ({
    value,
    label: STOCK_LENGTH_LABELS[value],
    spokenLabel: `${FINISH_LABELS[finish]}, ${STOCK_LENGTH_LABELS[value]}`,
  }));
  return (
    <Card>
      <View style={styles.title}>
        <FinishSwatch value={finish} size={28} />
        <RowLabel
          label={FINISH_LABELS[finish]}
          detail={options.length === 1 ? 'Sold in one length' : undefined}
          isStrong
        />
      </View>
      <TileGroup
        label={`${FINISH_LABELS[finish]} stock length`}
        options={options}
        value={job.stockLengths[finish]}
        onChange={(stockLength) => attemptAction(() => store.setStockLength(finish, stockLength))}
      />
    </Card>
  );
}

export function StockLengthsScreen() {
  const job = useActiveJob();
  return (
    <StackScreen title="Stock lengths" subtitle={job.name}>
      {FINISHES.map((finish) => (
        <FinishStockCard key={finish} finish={finish} />
      ))}
      <Footnote>
        Seamless gutter is rolled to length, so the list has one cut for each edge and no
        connectors.
      </Footnote>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

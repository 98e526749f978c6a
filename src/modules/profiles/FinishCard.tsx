import { StyleSheet, View } from 'react-native';

import { FinishSwatch } from '../../components/drawings/FinishSwatch';
import { Badge } from '../../components/feedback/Badge';
import { RangeBar } from '../../components/feedback/RangeBar';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { FINISH_LABELS, STOCK_LENGTH_LABELS } from '../../constants/labels';
import type { Finish } from '../../constants/options';
import { FINISH_PROFILES } from '../../constants/profiles';
import { SPACING } from '../../constants/theme';

const LONGEST_LIFESPAN_YEARS = Math.max(
  ...Object.values(FINISH_PROFILES).map((profile) => profile.lifespanYears[1]),
);

export function FinishCard({ finish }: { finish: Finish }) {
  const { lifespanYears, joinMethod, stockLengths, fastenerRule, note } = FINISH_PROFILES[finish];
  const [minYears, maxYears] = lifespanYears;
  return (
    <Card>
      <View style={styles.header}>
        <FinishSwatch value={finish} size={40} />
        <View style={styles.title}>
          <Text role="heading" variant="heading">
            {FINISH_LABELS[finish]}
          </Text>
          <Text variant="caption" color="textSecondary">{`Joined with ${joinMethod}`}</Text>
        </View>
        <View
          accessible
          role="group"
          aria-label={`Lasts ${minYears} to ${maxYears} years`}
          style={styles.lifespan}
        >
          <Text variant="heading">{`${minYears}–${maxYears}`}</Text>
          <Text variant="caption" color="textSecondary">
            years
          </Text>
        </View>
      </View>
      <RangeBar start={minYears / LONGEST_LIFESPAN_YEARS} end={maxYears / LONGEST_LIFESPAN_YEARS} />
      <View style={styles.stock}>
        {stockLengths.map((stockLength) => (
          <Badge key={stockLength} label={STOCK_LENGTH_LABELS[stockLength]} />
        ))}
      </View>
      <Text>{`${fastenerRule} ${note}`}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  title: { flexGrow: 1 },
  lifespan: { alignItems: 'flex-end' },
  stock: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

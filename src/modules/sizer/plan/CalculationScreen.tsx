import { View } from 'react-native';

import { Card } from '../../../components/layout/Card';
import { Footnote } from '../../../components/layout/Section';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Text } from '../../../components/Text';
import { DISCLAIMER, SIZING_METHOD_LABELS } from '../../../constants/labels';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useSizingMethod } from '../../../hooks/store/useActiveJob';
import { createStylesHook } from '../../../hooks/useTheme';
import {
  describeCalculation,
  type CalculationStep,
} from '../../../models/sizing/describeCalculation';
import { useEdgeName, useWholeEvaluation } from '../useSizerForm';

function StepRow({ step, stepNumber }: { step: CalculationStep; stepNumber: number }) {
  const styles = useStyles();
  const { title, formula, value, explanation } = step;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${formula} is ${value}. ${explanation}`}
      style={styles.step}
    >
      <View style={styles.stepNumber}>
        <Text variant="captionStrong" color="accent" allowFontScaling={false}>
          {stepNumber}
        </Text>
      </View>
      <View style={styles.body}>
        <Text variant="bodyStrong">{title}</Text>
        <View style={styles.equation}>
          <Text style={styles.formula}>{formula}</Text>
          <Text variant="heading">{value}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {explanation}
        </Text>
      </View>
    </View>
  );
}

export function CalculationScreen() {
  const sizingMethod = useSizingMethod();
  const name = useEdgeName();
  const { edge, result } = useWholeEvaluation();
  if (!edge || !result) return null;

  return (
    <StackScreen
      title="How this was worked out"
      subtitle={`${name} · ${SIZING_METHOD_LABELS[sizingMethod]}`}
    >
      <Card isDivided>
        {describeCalculation(edge, result, sizingMethod).map((step, index) => (
          <StepRow key={step.title} step={step} stepNumber={index + 1} />
        ))}
      </Card>
      <Footnote>{DISCLAIMER}</Footnote>
    </StackScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { padding: SPACING.lg, flexDirection: 'row', gap: SPACING.md },
  stepNumber: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { flex: 1, gap: SPACING.xs },
  equation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  formula: { flexShrink: 1 },
}));

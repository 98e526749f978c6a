import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Stepper } from '../../../components/controls/Stepper';
import { ControlRow } from '../../../components/layout/Row';
import { DOWNSPOUT_COUNT_RANGE } from '../../../constants/limits';
import { SPACING } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/store/useAppStore';
import { clampNumber } from '../../../models/arithmetic';
import { useChoice, useDeferredEvaluation } from '../useSizerForm';

const { min, max } = DOWNSPOUT_COUNT_RANGE;

/** A step from Auto fixes the count next to the one that Auto chose. */
export function DownspoutCountRow() {
  const { draft } = useAppStore();
  const choice = useChoice('downspoutCountChoice');
  const resultCount = useDeferredEvaluation(({ result }) => result?.downspoutCount);
  const isAuto = choice === 'auto';
  const count = isAuto ? (resultCount ?? 0) : choice;
  const autoText = resultCount === undefined ? 'Auto' : `Auto · ${resultCount}`;

  return (
    <View>
      <ControlRow label="Downspouts">
        <Stepper
          noun="downspouts"
          valueText={isAuto ? autoText : String(choice)}
          canDecrement={isAuto || count > min}
          canIncrement={count < max}
          onStep={(step) =>
            draft.updateChoices({ downspoutCountChoice: clampNumber(count + step, min, max) })
          }
        />
      </ControlRow>
      {!isAuto && (
        <Button
          label="Back to Auto"
          icon={RotateCcw}
          variant="plain"
          onPress={() => draft.updateChoices({ downspoutCountChoice: 'auto' })}
          style={styles.autoButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  autoButton: { marginTop: -SPACING.sm, marginHorizontal: SPACING.sm, alignSelf: 'flex-end' },
});

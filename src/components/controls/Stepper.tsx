import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Text } from '../Text';
import { IconButton } from './IconButton';

interface StepperProps {
  /** The plural of what is counted, in lower case, such as "downspouts". */
  noun: string;
  valueText: string;
  canDecrement: boolean;
  canIncrement: boolean;
  onStep(step: 1 | -1): void;
}

export function Stepper({ noun, valueText, canDecrement, canIncrement, onStep }: StepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Fewer ${noun}`}
        isDisabled={!canDecrement}
        onPress={() => onStep(-1)}
      />
      <Text variant="bodyStrong" isTabular aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        label={`More ${noun}`}
        isDisabled={!canIncrement}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  value: { minWidth: 24, textAlign: 'center' },
}));

import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../Icon';

interface CheckMarkProps {
  isChecked: boolean;
  shape: 'checkbox' | 'radio';
}

/** The mark of a checkbox or radio. The row around it is the control. */
export function CheckMark({ isChecked, shape }: CheckMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isChecked && styles.checked]}>
      {isChecked && <Icon glyph={Check} color="onAccent" size={16} strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    width: 26,
    height: 26,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: { borderRadius: RADIUS.small },
  radio: { borderRadius: RADIUS.pill },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

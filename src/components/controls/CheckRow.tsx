import { RowLabel, rowStyles } from '../layout/Row';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

interface CheckRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  detail?: string;
  isChecked: boolean;
  onPress(): void;
}

export function CheckRow({ role, label, detail, isChecked, onPress }: CheckRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={rowStyles.row}
    >
      <CheckMark shape={role} isChecked={isChecked} />
      <RowLabel label={label} detail={detail} isStrong />
    </Touchable>
  );
}

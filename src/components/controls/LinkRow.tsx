import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { Icon, type IconGlyph } from '../Icon';
import { RowLabel, rowStyles } from '../layout/Row';
import { Text } from '../Text';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  value?: string;
  detail?: string;
  icon?: IconGlyph;
  /** An action takes effect at once, so it has no chevron. */
  kind?: 'link' | 'action' | 'destructiveAction';
  onPress(): void;
}

export function LinkRow({ label, value, detail, icon, kind = 'link', onPress }: LinkRowProps) {
  const { isCompact } = useLayout();
  const isDestructive = kind === 'destructiveAction';
  return (
    <Touchable
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      {icon && <Icon glyph={icon} color={isDestructive ? 'dangerText' : 'accent'} size={22} />}
      <RowLabel
        label={label}
        detail={isCompact ? (value ?? detail) : detail}
        isStrong={icon !== undefined}
        color={isDestructive ? 'dangerText' : 'textPrimary'}
      />
      {value && !isCompact && (
        <Text color="textSecondary" style={styles.value}>
          {value}
        </Text>
      )}
      {kind === 'link' && <Icon glyph={ChevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '62%', textAlign: 'right' } });

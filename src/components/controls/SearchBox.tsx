import Search from 'lucide-react-native/icons/search';

import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { InputBox } from './InputBox';

interface SearchBoxProps {
  label: string;
  placeholder: string;
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

/** A search input that stands between a screen's header and its list. */
export function SearchBox({ label, placeholder, query, onChange, autoFocus }: SearchBoxProps) {
  const styles = useStyles();
  return (
    <InputBox
      label={label}
      icon={Search}
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      style={styles.box}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md, backgroundColor: colors.surface },
}));

import { memo, type ComponentType } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET, type ColorName } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export interface TileOption<T> {
  value: T;
  label: string;
  spokenLabel?: string;
}

export interface TileGraphicProps<T> {
  value: T;
  color: ColorName;
}

interface SharedProps<T> {
  onChange(value: NoInfer<T>): void;
  /** Drawn above each label. */
  Graphic?: ComponentType<TileGraphicProps<T>>;
}

interface TileProps<T> extends SharedProps<T> {
  option: TileOption<T>;
  isChecked: boolean;
  /** The least share of a row, which with large text makes even rows instead of a stray last tile. */
  minWidthPct: number;
}

function TileBase<T>({ option, isChecked, minWidthPct, onChange, Graphic }: TileProps<T>) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const color = isChecked ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      aria-label={option.spokenLabel ?? option.label}
      onPress={() => onChange(option.value)}
      style={[
        styles.tile,
        Graphic && styles.graphicTile,
        isCompact && styles.compactTile,
        minWidthPct > 0 && { minWidth: `${minWidthPct}%` },
        isChecked && styles.checkedTile,
      ]}
    >
      {Graphic && <Graphic value={option.value} color={color} />}
      <Text
        variant={Graphic ? 'captionStrong' : 'bodyStrong'}
        color={color}
        style={[styles.label, Graphic && styles.graphicLabel]}
      >
        {option.label}
      </Text>
    </Touchable>
  );
}

// `memo` drops the type parameter, which the assertion restores.
const Tile = memo(TileBase) as typeof TileBase;

interface TileGroupProps<T> extends SharedProps<T> {
  label: string;
  options: readonly TileOption<T>[];
  value: T | undefined;
}

/** A row of radio tiles of one width. In a compact layout they fit their labels and wrap. */
export function TileGroup<T extends string | number>({
  label,
  options,
  value,
  onChange,
  Graphic,
}: TileGroupProps<T>) {
  const styles = useStyles();
  const { isCompact, isLargeText } = useLayout();
  const minWidthPct = isLargeText && options.length > 3 ? 90 / Math.ceil(options.length / 2) : 0;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isCompact && styles.compactGroup]}
    >
      {options.map((option) => (
        <Tile
          key={option.value}
          option={option}
          isChecked={option.value === value}
          minWidthPct={minWidthPct}
          onChange={onChange}
          Graphic={Graphic}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  compactGroup: { gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: TOUCH_TARGET,
    minWidth: 44,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  graphicTile: { justifyContent: 'flex-start' },
  compactTile: { flexBasis: 'auto', paddingHorizontal: 1 },
  checkedTile: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
  graphicLabel: { fontSize: 12, lineHeight: 15 },
}));

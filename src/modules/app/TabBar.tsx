import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import { Keyboard, Platform, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MAX_FONT_SCALE, TAB_BAR_HEIGHT } from '../../constants/theme';
import { useDraftGuard } from '../../hooks/store/useEdgeEditor';
import type { TabParams } from '../../hooks/useAppNavigation';
import { createStylesHook } from '../../hooks/useTheme';

const TABS = [
  { name: 'Sizer', glyph: Ruler },
  { name: 'Roofline', glyph: House },
  { name: 'Order', glyph: ClipboardList },
  { name: 'Profiles', glyph: Layers },
] as const;

/** iOS has no trait for a tab, so there VoiceOver needs it to be a button. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const runAfterDiscard = useDraftGuard();
  const currentRoute = state.routes[state.index];

  function openTab(name: keyof TabParams) {
    if (name === currentRoute?.name) {
      // Scrolls the screen to its top.
      navigation.emit({ type: 'tabPress', target: currentRoute.key, canPreventDefault: true });
    } else if (currentRoute?.name === 'Sizer') {
      Keyboard.dismiss();
      runAfterDiscard(() => navigation.navigate(name));
    } else {
      navigation.navigate(name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, glyph }) => {
        const isSelected = name === currentRoute?.name;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={name}
            onPress={() => openTab(name)}
            style={styles.tab}
          >
            <Icon glyph={glyph} color={color} size={24} />
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
              style={styles.label}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 12, lineHeight: 16 },
}));

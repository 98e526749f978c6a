import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetCountContext } from '../../hooks/useSheetPresence';

/** Hosts bottom sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const isCovered = sheetCount > 0;
  return (
    <SheetCountContext value={changeSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise the view is flattened away until a sheet opens, which remounts its native children.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

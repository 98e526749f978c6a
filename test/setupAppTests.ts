import { act, cleanup } from '@testing-library/react-native';
import { toast } from 'sonner-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetModal: jest.requireActual('./BottomSheetModalDouble').BottomSheetModalDouble,
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

// Jest has no layout. These sizes make a list render its first 50 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// A swipeable row measures its left marker, its left container and its right marker, in this order.
jest.mock('react-native-reanimated', () => {
  const markerPositions = [88, 0, -88];
  let measureCount = 0;
  return {
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    measure: () => ({ pageX: markerPositions[measureCount++ % markerPositions.length] }),
  };
});

let consoleSpies: jest.SpyInstance[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
});

// Any console warning or error fails the test that caused it.
afterEach(async () => {
  await act(async () => toast.dismiss());
  cleanup();
  jest.clearAllTimers();
  const calls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(calls).toEqual([]);
});

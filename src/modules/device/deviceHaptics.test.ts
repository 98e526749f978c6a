import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

const FUNCTION_NAMES = ['selectionAsync', 'impactAsync', 'performAndroidHapticsAsync'];

function getCalls() {
  return FUNCTION_NAMES.flatMap((name) => Haptics[name].mock.calls.map((args) => [name, ...args]));
}

beforeEach(() =>
  FUNCTION_NAMES.forEach((name) => Haptics[name].mockReset().mockResolvedValue(undefined)),
);

test.each([
  [
    'playTick',
    { ios: ['selectionAsync'], android: ['performAndroidHapticsAsync', 'context-click'] },
  ],
  [
    'playImpact',
    { ios: ['impactAsync', 'medium'], android: ['performAndroidHapticsAsync', 'long-press'] },
  ],
])('%s uses feedback that needs no permission', (methodName, expectedCalls) => {
  deviceHaptics[methodName]();
  expect(getCalls()).toEqual([expectedCalls[Platform.OS]]);
});

test('a failure is caught', () => {
  const feedback = Promise.reject(new Error('Haptics are not supported.'));
  const catchSpy = jest.spyOn(feedback, 'catch');
  FUNCTION_NAMES.forEach((name) => Haptics[name].mockReturnValue(feedback));
  deviceHaptics.playTick();
  return expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
});

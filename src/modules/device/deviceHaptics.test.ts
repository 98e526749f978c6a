import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

const MOCKS = { selectionAsync, impactAsync, performAndroidHapticsAsync };

function getCalls() {
  return Object.entries(MOCKS).flatMap(([name, mock]) =>
    mock.mock.calls.map((args) => [name, ...args]),
  );
}

beforeEach(() =>
  Object.values(MOCKS).forEach((mock) => mock.mockReset().mockResolvedValue(undefined)),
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
  Object.values(MOCKS).forEach((mock) => mock.mockReturnValue(feedback));
  deviceHaptics.playTick();
  return expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
});

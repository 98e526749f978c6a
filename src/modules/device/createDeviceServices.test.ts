import * as SplashScreen from 'expo-splash-screen';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test('the splash screen is held until the app hides it', () => {
  const services = createDeviceServices();
  expect([
    SplashScreen.preventAutoHideAsync.mock.calls.length,
    SplashScreen.hide.mock.calls.length,
  ]).toEqual([1, 0]);
  services.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('timestamps are ISO 8601 in UTC', () => {
  jest.setSystemTime(Date.UTC(2027, 0, 10, 12));
  expect(createDeviceServices().getTimestamp()).toBe('2027-01-10T12:00:00.000Z');
});

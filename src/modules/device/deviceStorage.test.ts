import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from './deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('a written value is read and listed', async () => {
  await deviceStorage.set('jobs', 'text');
  expect([await deviceStorage.get('jobs'), await deviceStorage.listKeys()]).toEqual([
    'text',
    ['jobs'],
  ]);
});

test('a removed key reads as null', async () => {
  await deviceStorage.set('jobs', 'text');
  await deviceStorage.remove('jobs');
  expect(await deviceStorage.get('jobs')).toBeNull();
});

test('a failed read rejects instead of reading as empty', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  await expect(deviceStorage.get('jobs')).rejects.toThrow('CursorWindow');
});

test('a failed write rejects', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(deviceStorage.set('jobs', 'text')).rejects.toThrow('disk is full');
});

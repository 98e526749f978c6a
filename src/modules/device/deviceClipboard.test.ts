import * as Clipboard from 'expo-clipboard';

import { copyText } from './deviceClipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('the text goes to the clipboard', async () => {
  Clipboard.setStringAsync.mockResolvedValue(true);
  await copyText('list');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('list');
});

test('a refused copy rejects', async () => {
  Clipboard.setStringAsync.mockResolvedValue(false);
  await expect(copyText('list')).rejects.toThrow('returned false');
});

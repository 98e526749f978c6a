import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

// expo-file-system is not mocked here: its own in-memory test double stands in for the disk.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const LIST = {
  fileName: 'My house - gutter materials.txt',
  mimeType: 'text/plain',
  text: '5″ gutter — 10 ft',
};
const SHEET = { fileName: 'My house - job sheet.pdf', html: '<p>Sheet</p>' };

function writeCacheFile(directoryName, fileName, text) {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function getSharedFile() {
  return new File(Sharing.shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  Sharing.isAvailableAsync.mockResolvedValue(true);
  // The share sheet resolves alike whether the user shares or cancels.
  Sharing.shareAsync.mockReset().mockResolvedValue(undefined);
  Print.printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('Print', 'uuid.pdf', html).uri,
    numberOfPages: 1,
  }));
});

describe('sharing text', () => {
  test('shares a file with the readable name and the text', async () => {
    await deviceFiles.shareTextFile(LIST);
    expect([getSharedFile().name, await getSharedFile().text()]).toEqual([
      LIST.fileName,
      LIST.text,
    ]);
  });

  test('names the type for both platforms', async () => {
    await deviceFiles.shareTextFile(LIST);
    expect(Sharing.shareAsync.mock.lastCall[1]).toMatchObject({
      mimeType: 'text/plain',
      UTI: 'public.plain-text',
    });
  });

  test('a second time replaces the file', async () => {
    await deviceFiles.shareTextFile(LIST);
    await deviceFiles.shareTextFile({ ...LIST, text: 'new' });
    expect(await getSharedFile().text()).toBe('new');
  });

  test('is no error when the user cancels', async () => {
    await expect(deviceFiles.shareTextFile(LIST)).resolves.toBe('opened');
  });

  test('reports a phone that cannot share', async () => {
    Sharing.isAvailableAsync.mockResolvedValue(false);
    await expect(deviceFiles.shareTextFile(LIST)).resolves.toBe('unavailable');
  });

  test('rejects when the share sheet fails', async () => {
    Sharing.shareAsync.mockRejectedValue(
      new Error('Another share request is being processed now.'),
    );
    await expect(deviceFiles.shareTextFile(LIST)).rejects.toThrow('Another share');
  });
});

describe('sharing a PDF', () => {
  test('prints on US Letter', async () => {
    await deviceFiles.sharePdf(SHEET);
    expect(Print.printToFileAsync.mock.lastCall[0]).toMatchObject({
      html: SHEET.html,
      width: 612,
      height: 792,
    });
  });

  test('renames the printed file, over an earlier one', async () => {
    await deviceFiles.sharePdf(SHEET);
    await deviceFiles.sharePdf({ ...SHEET, html: 'second' });
    expect([getSharedFile().name, await getSharedFile().text()]).toEqual([
      SHEET.fileName,
      'second',
    ]);
  });

  test('shares nothing when printing fails', async () => {
    Print.printToFileAsync.mockRejectedValue(new Error('Simulated print failure.'));
    await expect(deviceFiles.sharePdf(SHEET)).rejects.toThrow('print failure');
    expect(Sharing.shareAsync).not.toHaveBeenCalled();
  });
});

describe('picking a file', () => {
  test('gives its size and text', async () => {
    const { uri } = writeCacheFile('DocumentPicker', 'uuid.json', '{}');
    DocumentPicker.getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: 'backup.json' }],
    });
    const file = await deviceFiles.pickFile();
    expect([file.sizeBytes, await file.readText()]).toEqual([2, '{}']);
  });

  test('gives null when the user cancels', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await expect(deviceFiles.pickFile()).resolves.toBeNull();
  });

  test('rejects when the picker fails', async () => {
    DocumentPicker.getDocumentAsync.mockRejectedValue(
      new Error('Different document picking in progress.'),
    );
    await expect(deviceFiles.pickFile()).rejects.toThrow('in progress');
  });
});

test('deleting temporary files removes shared, printed and picked ones', async () => {
  const directoryNames = ['Share', 'Print', 'DocumentPicker'];
  directoryNames.forEach((name) => writeCacheFile(name, 'file', 'text'));
  await deviceFiles.deleteTemporaryFiles();
  expect(directoryNames.filter((name) => new Directory(Paths.cache, name).exists)).toEqual([]);
});

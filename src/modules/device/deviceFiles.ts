import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import type { FileService, ShareOutcome } from '../../models/services';

const SHARE_DIRECTORY = 'Share';

/** The cache directories that this app, expo-print and expo-document-picker write to. */
const TEMPORARY_DIRECTORIES = [SHARE_DIRECTORY, 'Print', 'DocumentPicker'];

/** iOS identifies a file by its uniform type identifier, and Android by its MIME type. */
const TYPE_IDENTIFIERS = {
  'text/plain': 'public.plain-text',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
};

/** US Letter in points. `margins` is for iOS; Android takes them from the sheet's `@page` rule. */
const LETTER_PAGE = {
  width: 612,
  height: 792,
  margins: { top: 43, right: 43, bottom: 43, left: 43 },
};

/** The file outlives the share sheet, because the receiving app may read it later. */
async function shareFile(
  fileName: string,
  mimeType: keyof typeof TYPE_IDENTIFIERS,
  writeFile: (file: File) => Promise<void> | void,
): Promise<ShareOutcome> {
  if (!(await Sharing.isAvailableAsync())) return 'unavailable';

  const directory = new Directory(Paths.cache, SHARE_DIRECTORY);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  await writeFile(file);
  await Sharing.shareAsync(file.uri, {
    mimeType,
    UTI: TYPE_IDENTIFIERS[mimeType],
    dialogTitle: fileName,
  });
  return 'opened';
}

export const deviceFiles: FileService = {
  shareTextFile: ({ fileName, mimeType, text }) =>
    shareFile(fileName, mimeType, (file) => {
      file.create({ overwrite: true });
      file.write(text);
    }),

  sharePdf: ({ fileName, html }) =>
    shareFile(fileName, 'application/pdf', async (file) => {
      const { uri } = await Print.printToFileAsync({ html, ...LETTER_PAGE });
      await new File(uri).move(file, { overwrite: true });
    }),

  async pickFile() {
    // Mail and cloud apps often give a JSON file another MIME type, so the picker allows any file.
    const result = await DocumentPicker.getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

import type { FileService, PickedFile, ShareOutcome } from '../../src/models/services';

async function downloadFile(
  fileName: string,
  mimeType: string,
  text: string,
): Promise<ShareOutcome> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  return 'opened';
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** Sharing downloads the file. The job sheet is downloaded as HTML, for the browser to print. */
export const previewFiles: FileService = {
  shareTextFile: ({ fileName, mimeType, text }) => downloadFile(fileName, mimeType, text),
  sharePdf: ({ fileName, html }) => downloadFile(`${fileName}.html`, 'text/html', html),
  pickFile,
  deleteTemporaryFiles: async () => undefined,
};

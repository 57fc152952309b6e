import type { DownloadedFile, Files } from '../../src/types/adapters';

const pickedFilesByUri = new Map<string, File>();

export const browserFiles: Files = {
  openFile: async (uri) => pickedFilesByUri.get(uri) ?? (await fetch(uri)).blob(),

  async pickFile() {
    const [file] = await openFileChooser({});
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    pickedFilesByUri.set(uri, file);
    return { uri, name: file.name, byteCount: file.size };
  },

  shareFile: downloadFile,
  printPdf: downloadFile,
};

export function openFileChooser(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function downloadFile({ name, mimeType, content }: DownloadedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

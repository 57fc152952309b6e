import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DownloadedFile, Files } from '../../types/adapters';

export const files: Files = {
  openFile: async (uri) => openReadableFile(uri),

  async pickFile() {
    // No type filter: providers report CSV files under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: new File(asset.uri).size } : null;
  },

  shareFile: async (file) => shareAsync(writeCacheFile(file), { mimeType: file.mimeType }),

  async printPdf(file) {
    await printAsync({ uri: writeCacheFile(file) }).catch((error) => {
      // iOS rejects with this code when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};

export function openReadableFile(uri: string): File {
  const file = new File(uri);
  // expo-file-system reports size 0 for a file that is missing or unreadable.
  if (file.size === 0) throw new Error(`File ${uri} is empty or unreadable.`);
  return file;
}

function writeCacheFile({ name, content }: DownloadedFile): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  return file.uri;
}

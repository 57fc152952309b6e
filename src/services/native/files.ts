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
  // Despite its type, `size` is null for a missing file.
  if (!file.size) throw new Error(`File ${uri} is missing, empty or unreadable.`);
  return file;
}

function writeCacheFile({ name, content }: DownloadedFile): string {
  // `name` can contain an asset number such as ICU/0042, and `File` parses it as a URL path.
  const file = new File(Paths.cache, name.replace(/[/\\:?#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  return file.uri;
}

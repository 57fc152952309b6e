import { openFileChooser } from './browserFiles';
import type { Images } from '../../src/types/adapters';

export const browserImages: Images = {
  async pickImages() {
    const files = await openFileChooser({ accept: 'image/*', multiple: true });
    return files.map((file) => URL.createObjectURL(file));
  },

  async compressImage(sourceUri, maxEdgePixels) {
    const bitmap = await createImageBitmap(await readBlob(sourceUri));
    const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(bitmap.width * scale);
    canvas.height = Math.round(bitmap.height * scale);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    // A data URL survives a reload in a draft, as a file does on a phone.
    const uri = canvas.toDataURL('image/jpeg', 0.7);
    return { uri, byteCount: (await readBlob(uri)).size };
  },
};

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

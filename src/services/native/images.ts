import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';

import { openReadableFile } from './files';
import type { Images } from '../../types/adapters';

const JPEG_QUALITY = 0.8;

export const images: Images = {
  async pickImages(maxCount) {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
    if (response.errorCode) {
      throw new Error(`launchImageLibrary failed: ${response.errorCode} ${response.errorMessage}`);
    }
    return (response.assets ?? []).flatMap((asset) => asset.uri ?? []);
  },

  async compressImage(uri, maxEdgePixels) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxEdgePixels) {
      context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels });
    }
    const resized = await context.renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded photo holds tens of megabytes of native memory until it is released.
    for (const sharedObject of [context, original, resized]) sharedObject.release();
    return { uri: saved.uri, byteCount: openReadableFile(saved.uri).size };
  },
};

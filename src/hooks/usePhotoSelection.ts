import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAdapters } from './useAdapters';
import { setIsPreparingPhotos, useIsPreparingPhotos } from './useIsPreparingPhotos';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '../constants/limits';
import type { LocalPhoto } from '../types/photos';
import { formatCount } from '../utils/text';

interface PhotoSelection {
  addFromCamera: (uri: string) => Promise<void>;
  addFromGallery: () => Promise<void>;
  isPreparing: boolean;
  /** Why some of the last selection was left out. */
  errorMessage: string | undefined;
}

/** Compresses up to `remainingCount` chosen images and passes the usable ones to `onAdd`. */
export function usePhotoSelection(
  remainingCount: number,
  onAdd: (photos: LocalPhoto[]) => void,
): PhotoSelection {
  const { images } = useAdapters();
  const isPreparing = useIsPreparingPhotos();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function addPhotos(uris: string[]): Promise<void> {
    // Older Android pickers ignore the selection limit.
    setErrorMessage(
      uris.length > remainingCount
        ? `There was room for only ${formatCount(remainingCount, 'more photo')}.`
        : undefined,
    );
    setIsPreparingPhotos(true);
    const photos: LocalPhoto[] = [];
    for (const sourceUri of uris.slice(0, remainingCount)) {
      try {
        const { uri, byteCount } = await images.compressImage(sourceUri, MAX_PHOTO_EDGE_PIXELS);
        if (byteCount <= MAX_PHOTO_BYTES) photos.push({ id: randomUUID(), uri });
        else setErrorMessage('A photo was left out because it is larger than 10 MB.');
      } catch {
        setErrorMessage('A photo was left out because it couldn’t be read.');
      }
    }
    setIsPreparingPhotos(false);
    if (photos.length > 0) onAdd(photos);
  }

  return {
    addFromCamera: (uri) => addPhotos([uri]),
    addFromGallery: () =>
      images
        .pickImages(remainingCount)
        .then(addPhotos, () => setErrorMessage('Couldn’t open the gallery.')),
    isPreparing,
    errorMessage,
  };
}

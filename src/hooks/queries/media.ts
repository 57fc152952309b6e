import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { buildUpload, photoApi, unwrapResponse } from '../../services/apiClient';
import { hasErrorCode, isRetryableError } from '../../services/apiError';
import type { Schemas } from '../../types/api';
import type { LocalPhoto, UploadStatus, UploadStatusById } from '../../types/photos';
import { useAdapters } from '../useAdapters';
import { useLateFailureToast } from '../useLateFailureToast';

type PhotoOwner = Omit<Schemas['PhotoUpload'], 'id' | 'file'>;

export interface PhotoUploads {
  /** Uploads, one by one, the photos that are not uploaded yet. Resolves to whether all are. */
  uploadPhotos: (photos: LocalPhoto[], owner: PhotoOwner) => Promise<boolean>;
  statusById: UploadStatusById;
  isUploading: boolean;
  /** The failures of the last finished run. */
  failedCount: number;
  error: Error | null;
}

/** Whether the photos after the one that failed with `error` must wait for a retry. */
function isBlockingError(error: Error, { ownerType }: PhotoOwner): boolean {
  // A document's pages sort by upload time, so none may arrive before an earlier one.
  if (ownerType === 'asset_doc') return isRetryableError(error);
  // Without a signal, each further photo would keep the form busy for its whole timeout.
  return hasErrorCode(error, 'timeout');
}

export function usePhotoUploads(): PhotoUploads {
  const { files } = useAdapters();
  const showLateFailure = useLateFailureToast('A photo wasn’t uploaded.');
  const [statusById, setStatusById] = useState<UploadStatusById>({});

  function setStatus(photo: LocalPhoto, status: UploadStatus): void {
    setStatusById((current) => ({ ...current, [photo.id]: status }));
  }

  /** Resolves to the error if the upload fails. */
  async function uploadPhoto(photo: LocalPhoto, owner: PhotoOwner): Promise<Error | null> {
    setStatus(photo, 'uploading');
    try {
      const upload = buildUpload({ ...owner, id: photo.id }, await files.openFile(photo.uri));
      await unwrapResponse(photoApi.POST('/media', upload));
      return null;
    } catch (error) {
      return error as Error;
    }
  }

  const {
    mutateAsync,
    isPending,
    data: failures = [],
  } = useMutation({
    async mutationFn({ photos, owner }: { photos: LocalPhoto[]; owner: PhotoOwner }) {
      const errors: Error[] = [];
      for (const photo of photos) setStatus(photo, 'waiting');
      for (const photo of photos) {
        const blockingError = errors.find((error) => isBlockingError(error, owner));
        const error = blockingError ?? (await uploadPhoto(photo, owner));
        if (error) errors.push(error);
        setStatus(photo, error ? 'failed' : 'uploaded');
      }
      if (errors[0]) showLateFailure(errors[0]);
      return errors;
    },
  });

  async function uploadPhotos(allPhotos: LocalPhoto[], owner: PhotoOwner): Promise<boolean> {
    const photos = allPhotos.filter((photo) => statusById[photo.id] !== 'uploaded');
    return photos.length === 0 || (await mutateAsync({ photos, owner })).length === 0;
  }

  return {
    uploadPhotos,
    statusById,
    isUploading: isPending,
    failedCount: failures.length,
    error: failures[0] ?? null,
  };
}

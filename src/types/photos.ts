import type { Schemas } from './api';

/** A compressed photo on the phone. `id` is also the id of its upload, so a retry is safe. */
export interface LocalPhoto {
  id: string;
  uri: string;
}

export type UploadStatus = 'waiting' | 'uploading' | 'uploaded' | 'failed';

export type UploadStatusById = Record<string, UploadStatus>;

export type StoredPhoto = Pick<Schemas['Photo'], 'id' | 'url' | 'thumbnailUrl'>;

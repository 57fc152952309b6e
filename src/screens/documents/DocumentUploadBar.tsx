import type { ReactNode } from 'react';

import { SubmitBar } from '../../components/forms/SubmitBar';
import { UploadFailureBar } from '../../components/photos/UploadFailureBar';
import type { PhotoUploads } from '../../hooks/queries/media';
import type { LocalPhoto } from '../../types/photos';

interface Props {
  photos: LocalPhoto[];
  uploads: PhotoUploads;
  isSubmitting: boolean;
  onSubmit: () => void;
  onSkipFailed: () => void;
}

/** The Upload button with its progress or, after a partial failure, Retry and Continue. */
export function DocumentUploadBar({
  photos,
  uploads,
  isSubmitting,
  onSubmit,
  onSkipFailed,
}: Props): ReactNode {
  const statuses = photos.map(({ id }) => uploads.statusById[id]);
  const uploadedCount = statuses.filter((status) => status === 'uploaded').length;
  const failedCount = statuses.filter((status) => status === 'failed').length;
  const uploadingIndex = statuses.indexOf('uploading');
  const hasFailures = failedCount > 0 && !isSubmitting;

  if (hasFailures && uploadedCount > 0) {
    return (
      <UploadFailureBar
        savedMessage={`${uploadedCount} of ${photos.length} uploaded.`}
        failedCount={failedCount}
        error={uploads.error}
        onRetry={onSubmit}
        onContinue={onSkipFailed}
      />
    );
  }
  const label =
    uploadingIndex === -1 ? 'Upload' : `Uploading ${uploadingIndex + 1} of ${photos.length}`;
  return (
    <SubmitBar
      primary={{ label, onPress: onSubmit, isBusy: isSubmitting }}
      error={hasFailures ? uploads.error : null}
    />
  );
}

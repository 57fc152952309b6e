import type { ReactNode } from 'react';

import type { ButtonProps } from '../../components/Button';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Notice } from '../../components/Notice';
import {
  type ImportRequest,
  useIsImportUploading,
  useStartImportJob,
} from '../../hooks/queries/assetImports';
import { ApiError } from '../../services/apiError';

interface Props extends Pick<ButtonProps, 'label' | 'isDisabled'> {
  /** Returning null uploads nothing. */
  getRequest: () => ImportRequest | Promise<ImportRequest | null>;
}

/** The footer of a wizard step. Its button uploads the file and starts the next job. */
export function UploadBar({ getRequest, ...button }: Props): ReactNode {
  const { mutate, variables: lastRequest, error } = useStartImportJob();
  const isUploading = useIsImportUploading();
  // The phone may have deleted its cached copy of the file since the draft was saved.
  const isFileUnreadable = error !== null && !(error instanceof ApiError);

  async function startJob(): Promise<void> {
    const request = await getRequest();
    if (request) mutate(request);
  }

  return (
    <>
      {isFileUnreadable && (
        <Notice tone="red" message="Couldn’t read the file on this phone. Choose it again." />
      )}
      <SubmitBar
        primary={{
          ...button,
          label: isUploading ? 'Sending the file' : button.label,
          isBusy: isUploading,
          onPress: startJob,
        }}
        error={isFileUnreadable ? null : error}
        onRetry={() => lastRequest && mutate(lastRequest)}
      />
    </>
  );
}

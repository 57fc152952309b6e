import type { ReactNode } from 'react';

import type { ButtonProps } from '../../components/Button';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Notice } from '../../components/Notice';
import {
  type ImportRequest,
  useIsImportJobStarting,
  useStartImportJob,
} from '../../hooks/queries/assetImports';
import { ApiError } from '../../services/apiError';

interface Props extends Pick<ButtonProps, 'label' | 'isDisabled'> {
  busyLabel?: string;
  /** Returning null starts nothing. */
  getRequest: () => ImportRequest | Promise<ImportRequest | null>;
}

/** The footer of a wizard step. Its button starts the next job. */
export function StartJobBar({
  label,
  busyLabel = label,
  isDisabled,
  getRequest,
}: Props): ReactNode {
  const { mutate, variables: lastRequest, error } = useStartImportJob();
  const isStarting = useIsImportJobStarting();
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
          label: isStarting ? busyLabel : label,
          isDisabled,
          isBusy: isStarting,
          onPress: startJob,
        }}
        error={isFileUnreadable ? null : error}
        onRetry={() => lastRequest && mutate(lastRequest)}
      />
    </>
  );
}

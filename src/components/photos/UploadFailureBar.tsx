import type { ReactNode } from 'react';

import { describeError } from '../../utils/errors';
import { formatCount } from '../../utils/text';
import { ActionBar } from '../layout/ActionBar';
import { Notice } from '../Notice';

interface Props {
  /** What is already safe, such as "Your report was sent." */
  savedMessage: string;
  failedCount: number;
  error: Error | null;
  onRetry: () => void;
  onContinue: () => void;
}

/** Replaces a form's buttons when its record is saved but some photos did not upload. */
export function UploadFailureBar({
  savedMessage,
  failedCount,
  error,
  onRetry,
  onContinue,
}: Props): ReactNode {
  return (
    <>
      <Notice
        tone="red"
        message={`${savedMessage} ${formatCount(failedCount, 'photo')} didn’t upload. ${describeError(error)}`}
      />
      <ActionBar
        primary={{ label: 'Retry', onPress: onRetry }}
        secondary={{
          label: failedCount === 1 ? 'Continue without it' : 'Continue without them',
          onPress: onContinue,
          needsConnection: false,
        }}
      />
    </>
  );
}

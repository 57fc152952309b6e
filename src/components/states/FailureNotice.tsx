import type { ReactNode } from 'react';

import { isRetryableError } from '../../services/apiError';
import { describeError } from '../../utils/errors';
import { Notice } from '../Notice';

interface Props {
  error: Error;
  onRetry: () => void;
}

/** Says why a request failed, and offers Retry if repeating it can succeed. */
export function FailureNotice({ error, onRetry }: Props): ReactNode {
  return (
    <Notice
      tone="red"
      message={describeError(error)}
      action={isRetryableError(error) ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}

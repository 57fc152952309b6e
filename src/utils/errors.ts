import { MESSAGES_BY_ERROR_CODE, MESSAGES_BY_STATUS } from '../constants/errorMessages';
import { ApiError } from '../services/apiError';

/** Words an error for users. The server's own message is technical and is never shown. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong on this phone. Try again.';
  return (
    MESSAGES_BY_ERROR_CODE[error.body.code] ??
    MESSAGES_BY_STATUS[error.status] ??
    'The server had a problem. Try again in a moment.'
  );
}

import type { Tone } from '../../../constants/theme';
import { ApiError, hasErrorCode } from '../../../services/apiError';
import type { IconName } from '../../../types/icons';
import { describeError } from '../../../utils/errors';

// Any QR code can be scanned. The server refuses one that is too long or is not text.
const UNKNOWN_CODE_STATUSES = [400, 404, 414, 422];
// A GS1 label with a product code and a serial number is longer than this.
const MAX_PLAIN_CODE_LENGTH = 18;

type FailureAction = 'close' | 'pick' | 'search' | 'retry';

interface LookupFailure {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
  primaryAction: FailureAction;
  secondaryAction: FailureAction;
}

const NOT_FOUND: LookupFailure = {
  title: 'No asset found',
  message: 'No asset has this code. Try another label on the device, or pick it from the list.',
  icon: 'barcode-outline',
  tone: 'grey',
  primaryAction: 'pick',
  secondaryAction: 'close',
};

const OTHER_DEPARTMENT: LookupFailure = {
  title: "Not your department's asset",
  message: 'Ask the department that owns it, or the equipment department, to report it.',
  icon: 'lock-closed-outline',
  tone: 'red',
  primaryAction: 'close',
  secondaryAction: 'pick',
};

const AMBIGUOUS: LookupFailure = {
  title: 'Several assets match',
  message: 'More than one asset has this code. Pick the right one by its asset number.',
  icon: 'copy-outline',
  tone: 'amber',
  primaryAction: 'search',
  secondaryAction: 'close',
};

const OFFLINE: LookupFailure = {
  title: 'You’re offline',
  message: 'The code has been read. Keep this open, and retry where you have a signal.',
  icon: 'cloud-offline-outline',
  tone: 'amber',
  primaryAction: 'retry',
  secondaryAction: 'pick',
};

export function describeLookupFailure(error: Error, isOnline: boolean): LookupFailure {
  if (hasErrorCode(error, 'asset_in_other_department')) return OTHER_DEPARTMENT;
  if (hasErrorCode(error, 'ambiguous_code')) return AMBIGUOUS;
  if (error instanceof ApiError && UNKNOWN_CODE_STATUSES.includes(error.status)) return NOT_FOUND;
  if (!isOnline) return OFFLINE;
  return {
    title: 'Couldn’t check this code',
    message: describeError(error),
    icon: 'alert-circle-outline',
    tone: 'red',
    primaryAction: 'retry',
    secondaryAction: 'pick',
  };
}

/** The search that lists the candidates of `code`. A whole UDI label or URL would match nothing. */
export function getSearchText(code: string): string | undefined {
  return code.length <= MAX_PLAIN_CODE_LENGTH ? code.replace(/^0+/, '') : undefined;
}

// Props of the fields that the sign-in and password forms share.
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { requireText } from '../../utils/formRules';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;

export const SHORT_PASSWORD_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

export const ACCOUNT_NAME_FIELD = {
  name: 'accountName',
  label: 'Account name',
  rules: requireText('Enter your account name.'),
  maxLength: MAX_NAME_LENGTH,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
} as const;

export const NEW_PASSWORD_FIELD = {
  name: 'password',
  label: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. A few words are easy to remember.`,
  rules: {
    required: SHORT_PASSWORD_MESSAGE,
    minLength: { value: MIN_PASSWORD_LENGTH, message: SHORT_PASSWORD_MESSAGE },
    // A rule, because the input's own `maxLength` would truncate a pasted password unseen.
    maxLength: {
      value: MAX_PASSWORD_LENGTH,
      message: `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    },
  },
  autoComplete: 'new-password',
  returnKeyType: 'go',
} as const;

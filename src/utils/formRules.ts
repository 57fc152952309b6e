// Validation rules for react-hook-form's `rules` prop.
import { parseAmount } from './money';

export const MAX_EXTENSION_LENGTH = 30;

interface TextRule {
  validate: (value: unknown) => true | string;
}

/** Refuses empty text and white space. */
export function requireText(message: string): TextRule {
  return { validate: (value) => String(value).trim() !== '' || message };
}

export const AMOUNT_RULE: TextRule = {
  validate: (value) =>
    parseAmount(String(value)) !== null || 'Enter a number such as 1500 or 12.50.',
};

export const OPTIONAL_AMOUNT_RULE: TextRule = {
  validate: (value) => String(value).trim() === '' || AMOUNT_RULE.validate(value),
};

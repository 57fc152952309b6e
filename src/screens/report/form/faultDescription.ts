const MIN_DESCRIPTION_LENGTH = 5;
export const MAX_DESCRIPTION_LENGTH = 500;

export const FAULT_PHRASES = [
  'Won’t turn on',
  'Alarm or error',
  'Damaged',
  'Wrong readings',
  'Battery won’t charge',
  'Screen or buttons faulty',
  'Leaking',
  'Unusual noise',
];

/** Counts characters as the server does: code points, without surrounding white space. */
export function validateDescription(description: string): true | string {
  const characterCount = [...description.trim()].length;
  if (characterCount === 0) return 'Say what is wrong, or tap a phrase below.';
  if (characterCount < MIN_DESCRIPTION_LENGTH) {
    return `Use at least ${MIN_DESCRIPTION_LENGTH} characters.`;
  }
  return (
    characterCount <= MAX_DESCRIPTION_LENGTH || `Use at most ${MAX_DESCRIPTION_LENGTH} characters.`
  );
}

/** Adds `phrase` as a sentence, unless `description` already has it. */
export function appendPhrase(description: string, phrase: string): string {
  if (description.includes(phrase)) return description;
  const text = description.trim();
  if (text === '') return `${phrase}.`;
  return /[.!?,;:]$/.test(text) ? `${text} ${phrase}.` : `${text}. ${phrase}.`;
}

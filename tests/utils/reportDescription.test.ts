import { appendPhrase, validateDescription } from '../../src/screens/report/form/faultDescription';

test.each([
  ['', 'Leaking.'],
  ['Dropped on the floor', 'Dropped on the floor. Leaking.'],
  ['Damaged. ', 'Damaged. Leaking.'],
  ['Leaking.', 'Leaking.'],
])('appendPhrase turns %j into %j', (description, expectedDescription) => {
  expect(appendPhrase(description, 'Leaking')).toBe(expectedDescription);
});

test.each([5, 500])('a description of %i characters is valid', (characterCount) => {
  expect(validateDescription('x'.repeat(characterCount))).toBe(true);
});

test.each([
  ['4 characters with padding', '  Dead  ', 'Use at least 5 characters.'],
  ['3 surrogate pairs', '🔥🔥🔥', 'Use at least 5 characters.'],
  ['501 characters', 'x'.repeat(501), 'Use at most 500 characters.'],
])('a description of %s is refused', (_case, description, expectedMessage) => {
  expect(validateDescription(description)).toBe(expectedMessage);
});

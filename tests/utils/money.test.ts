import { convertFromCents, convertToCents, parseAmount } from '../../src/utils/money';

test.each([
  ['1500', '1500.00'],
  ['12,5', '12.50'],
  [' 0.05 ', '0.05'],
  ['.5', '0.50'],
  ['0', '0.00'],
])('%j is read as %s', (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});

test.each(['', '.', '1,500', '1.005', '1,500.00', '-1', '1e3'])(
  '%j is refused instead of guessed',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test('sums in cents have no floating-point error', () => {
  expect(convertFromCents(3 * convertToCents('19.99') + convertToCents('0.10'))).toBe('60.07');
});

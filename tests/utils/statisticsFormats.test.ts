import { formatCompactNumber, formatDuration } from '../../src/screens/statistics/formats';

test.each([
  [0, '0'],
  [840.4, '840'],
  [999.6, '1k'],
  [9440, '9.4k'],
  [12_400, '12k'],
  [999_999, '1M'],
  [2_500_000_000, '2.5B'],
])('formatCompactNumber(%d) is %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test.each([
  [0, '< 1 min'],
  [60, '1 min'],
  [3590, '1 h'],
  [23_040, '6.4 h'],
  [172_800, '2 days'],
  [216_000, '2.5 days'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

import { formatDate, getRecentMonthsRange, getToday } from '../../src/utils/dates';

test.each([
  ['Pacific/Auckland', '2027-02-01'],
  ['America/Los_Angeles', '2027-01-31'],
])('today in %s follows that zone', (timeZone, expectedDate) => {
  jest.setSystemTime(new Date('2027-01-31T23:30:00Z'));

  expect(getToday(timeZone)).toBe(expectedDate);
});

test('a date without a time keeps its day', () => {
  expect(formatDate('2022-03-01')).toBe('1 Mar 2022');
});

test('a range of recent months starts on the first of its first month', () => {
  expect(getRecentMonthsRange('2027-01-31', 3)).toEqual({
    startDate: '2026-11-01',
    endDate: '2027-01-31',
  });
});

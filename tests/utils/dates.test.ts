import {
  formatDate,
  formatDateRange,
  formatTimeAgo,
  getRecentMonthsRange,
  getToday,
} from '../../src/utils/dates';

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

test.each([
  ['2027-03-09', '9 Mar 2027'],
  ['2027-03-01', '1 – 9 Mar 2027'],
  ['2027-02-01', '1 Feb – 9 Mar 2027'],
  ['2026-03-01', '1 Mar 2026 – 9 Mar 2027'],
])('a range from %s repeats no month or year', (startDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate: '2027-03-09' })).toBe(expectedText);
});

test.each([
  ['2027-03-09T11:59:30Z', 'just now'],
  ['2027-03-09T11:01:00Z', '59 min ago'],
  ['2027-03-07T13:00:00Z', '47 h ago'],
  ['2027-03-07T12:00:00Z', '2 days ago'],
])('%s was %s', (instant, expectedText) => {
  expect(formatTimeAgo(instant, Date.parse('2027-03-09T12:00:00Z'))).toBe(expectedText);
});

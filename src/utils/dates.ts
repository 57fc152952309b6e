// A date is `YYYY-MM-DD` and shows the same day on every phone. An instant is ISO 8601 with an
// offset and shows in the phone's time zone.
import moment from 'moment';

const API_DATE_FORMAT = 'YYYY-MM-DD';

export interface DateRange {
  startDate: string;
  endDate: string;
}

export function getToday(timeZone: string): string {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  return formatApiDate(moment(new Date().toLocaleDateString('en-US', options), 'MM/DD/YYYY'));
}

export function formatApiDate(value: moment.MomentInput): string {
  return moment(value).format(API_DATE_FORMAT);
}

/** The `monthCount` calendar months that end with the month of `today`, up to `today`. */
export function getRecentMonthsRange(today: string, monthCount: number): DateRange {
  const firstDay = moment(today)
    .startOf('month')
    .subtract(monthCount - 1, 'months');
  return { startDate: formatApiDate(firstDay), endDate: today };
}

/** "14 Mar 2022", for a date or an instant. */
export function formatDate(value: string): string {
  return moment(value).format('D MMM YYYY');
}

/** "1 – 9 Jan 2027", "1 Feb – 9 Mar 2027" or "1 Dec 2026 – 9 Jan 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(endDate);
  const start = moment(startDate);
  const startText = start.isSame(endDate, 'year')
    ? start.format(start.isSame(endDate, 'month') ? 'D' : 'D MMM')
    : formatDate(startDate);
  return `${startText} – ${formatDate(endDate)}`;
}

/** "09:12" today, then "Yesterday 09:12", "3 Nov 09:12" and, in another year, "3 Nov 2026 09:12". */
export function formatInstant(instant: string | number, now: number): string {
  const time = moment(instant);
  if (time.isSame(now, 'day')) return time.format('HH:mm');
  if (time.isSame(moment(now).subtract(1, 'day'), 'day')) return time.format('[Yesterday] HH:mm');
  return time.format(time.isSame(now, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm');
}

/** "48 min", "3 h" or "2 days". Less than a minute counts as one. */
export function formatElapsedTime(instant: string, now: number): string {
  const minuteCount = Math.max(1, moment(now).diff(instant, 'minutes'));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 1) return `${minuteCount} min`;
  return hourCount < 48 ? `${hourCount} h` : `${Math.floor(hourCount / 24)} days`;
}

/** "just now" or "48 min ago". */
export function formatTimeAgo(instant: string, now: number): string {
  return moment(now).diff(instant, 'minutes') < 1
    ? 'just now'
    : `${formatElapsedTime(instant, now)} ago`;
}

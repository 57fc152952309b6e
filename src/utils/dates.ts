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

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** "09:12" today, then "Yesterday 09:12", "3 Nov 09:12" and, in another year, "3 Nov 2026 09:12". */
export function formatInstant(instant: string | number, now: number): string {
  const time = moment(instant);
  if (time.isSame(now, 'day')) return time.format('HH:mm');
  if (time.isSame(moment(now).subtract(1, 'day'), 'day')) return time.format('[Yesterday] HH:mm');
  return time.format(time.isSame(now, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm');
}

/** "just now", "48 min ago", "3 h ago" or "2 days ago". */
export function formatTimeAgo(instant: string, now: number): string {
  const minuteCount = moment(now).diff(instant, 'minutes');
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  return hourCount < 48 ? `${hourCount} h ago` : `${Math.floor(hourCount / 24)} days ago`;
}

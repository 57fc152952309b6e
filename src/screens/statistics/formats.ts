import moment from 'moment';

import { formatCount } from '../../utils/text';

const MAGNITUDE_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** "840", "9.4k" or "12M". Hermes on iOS lacks the compact notation of `Intl.NumberFormat`. */
export function formatCompactNumber(value: number): string {
  let magnitude = 0;
  while (
    Math.round(value / 1000 ** magnitude) >= 1000 &&
    magnitude < MAGNITUDE_SUFFIXES.length - 1
  ) {
    magnitude++;
  }
  const scaledValue = value / 1000 ** magnitude;
  const maximumFractionDigits = scaledValue < 10 ? 1 : 0;
  return `${scaledValue.toLocaleString(undefined, { maximumFractionDigits })}${MAGNITUDE_SUFFIXES[magnitude]}`;
}

/** "38 min", "6.4 h" or "2.5 days". */
export function formatDuration(seconds: number): string {
  const duration = moment.duration(seconds, 'seconds');
  const minuteCount = Math.round(duration.asMinutes());
  if (seconds < 60) return '< 1 min';
  if (minuteCount < 60) return `${minuteCount} min`;
  if (duration.asHours() < 48) return formatHours(duration.asHours());
  return formatCount(Number(duration.asDays().toFixed(1)), 'day');
}

export function formatHours(hours: number | string): string {
  return `${Number(hours).toLocaleString(undefined, { maximumFractionDigits: 1 })} h`;
}

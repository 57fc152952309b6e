const DEFAULT_TIME_ZONE = 'America/New_York';
// It is morning there during New York's evening.
const ALTERNATE_TIME_ZONE = 'Asia/Tokyo';
const LAST_START_HOUR = 20;

/** A time zone for the hospital and its phones in which the date stays the same during the run. */
export function selectTimeZone() {
  const options = { timeZone: DEFAULT_TIME_ZONE, hour: 'numeric', hourCycle: 'h23' } as const;
  const hour = Number(new Date().toLocaleTimeString('en-US', options));
  return hour > LAST_START_HOUR ? ALTERNATE_TIME_ZONE : DEFAULT_TIME_ZONE;
}

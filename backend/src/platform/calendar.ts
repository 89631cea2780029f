import moment from 'moment-timezone';

// Zones come from moment-timezone, which can be updated. Node's own data misses recent changes.

export function formatInZone(instant: Date, timeZone: string, format: string): string {
  return moment.tz(instant, timeZone).format(format);
}

/** The `YYYY-MM-DD` date on which an instant falls. */
export function dateInZone(instant: Date, timeZone: string): string {
  return formatInZone(instant, timeZone, 'YYYY-MM-DD');
}

export function startOfDay(date: string, timeZone: string): Date {
  return moment.tz(date, timeZone).toDate();
}

/** The first instant that is no longer this date. */
export function endOfDay(date: string, timeZone: string): Date {
  return startOfDay(moment.utc(date).add(1, 'day').format('YYYY-MM-DD'), timeZone);
}

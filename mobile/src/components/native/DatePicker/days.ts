import moment from 'moment';

const WIRE = 'YYYY-MM-DD';

/** Local noon, which no clock change can push into another day. */
export function dayToDate(day: string): Date {
  return moment(day, WIRE, 'en').hour(12).toDate();
}

/** The local calendar day, in ASCII digits whatever the app's language. */
export function dateToDay(date: Date): string {
  return moment(date).locale('en').format(WIRE);
}

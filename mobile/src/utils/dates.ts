import {i18n} from '@i18n';
import moment from 'moment';

/** An ISO instant, a `YYYY-MM-DD` day (read as a local day) or milliseconds. */
type When = string | number | Date;

/** The local calendar day, in the form that the server takes whatever the language. */
export function dayOf(when: When): string {
  return moment(when).locale('en').format('YYYY-MM-DD');
}

export function today(): string {
  return dayOf(Date.now());
}

export function formatTime(when: When): string {
  return moment(when).format('HH:mm');
}

export function formatDate(when: When): string {
  return moment(when).format('D MMM YYYY');
}

export function formatDateTime(when: When): string {
  return `${formatDate(when)}, ${formatTime(when)}`;
}

function daysAgo(when: When): number {
  return moment().startOf('day').diff(moment(when).startOf('day'), 'days');
}

export function formatDay(when: When): string {
  const days = daysAgo(when);
  if (days === 0) return i18n.t('today');
  return days === 1 ? i18n.t('yesterday') : formatDate(when);
}

/** Never in the future, even on a phone whose clock runs behind the server's. */
export function formatAge(when: When): string {
  return moment.min(moment(when), moment()).fromNow();
}

/** As short as can be: the time today, and the day otherwise. */
export function formatRecent(when: When): string {
  const days = daysAgo(when);
  if (days === 0) return formatTime(when);
  if (days === 1) return i18n.t('yesterday');
  return moment().isSame(when, 'year') ? moment(when).format('D MMM') : formatDate(when);
}

/** The time alone if it is today, for a deadline. */
export function formatDeadline(when: When): string {
  return daysAgo(when) === 0 ? formatTime(when) : formatDateTime(when);
}

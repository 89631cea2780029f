import {decimalMarkOf} from '../places';

export type AmountRefusal = 'invalid' | 'ambiguous' | 'too_many_decimals' | 'too_large';

export interface Digits {
  whole: string;
  fraction: string;
}

/** The Arabic decimal separator. Unlike `.` and `,` it never groups thousands. */
export const SURE_DECIMAL_MARK = '\u066b';
const SURE_GROUP_MARK = '\u066c';

const grouped = /^[1-9]\d{0,2}([.,\u066c])\d{3}(?:\1\d{3})*$/;

/**
 * Splits a number without spaces or symbols at its decimal mark, for a value that has at most
 * `places` decimals. It never rounds.
 */
export function splitDigits(
  typed: string,
  places: number,
  locale: string,
): Digits | Exclude<AmountRefusal, 'too_large'> {
  const text = typed.replace(/\u060c/g, ',');
  if (!/^[\d.,\u066b\u066c]+$/.test(text) || !/\d/.test(text)) return 'invalid';

  const marks = text.replace(/\d/g, '');
  const lastMark = marks.slice(-1);
  const role = roleOfLastMark(text, marks, places, locale);
  if (role === 'ambiguous') return role;

  const point = role === 'decimal' ? text.lastIndexOf(lastMark) : text.length;
  const whole = text.slice(0, point);
  const fraction = text.slice(point + 1);
  if (/\D/.test(whole) && !grouped.test(whole)) return 'invalid';
  if (/[1-9]/.test(fraction.slice(places))) return 'too_many_decimals';
  return {
    whole: whole.replace(/\D/g, '').replace(/^0+/, '') || '0',
    fraction: fraction.slice(0, places).padEnd(places, '0'),
  };
}

function roleOfLastMark(
  text: string,
  marks: string,
  places: number,
  locale: string,
): 'decimal' | 'thousands' | 'ambiguous' {
  const mark = marks.slice(-1);
  const repeats = marks.indexOf(mark) < marks.length - 1;
  if (marks === '' || mark === SURE_GROUP_MARK || repeats) return 'thousands';
  if (!grouped.test(text)) return 'decimal';

  // What is left looks like 1,500 or 1.500, which could be either.
  const isLocalDecimal = mark === decimalMarkOf(locale);
  if (places === 0) return 'thousands';
  if (places < 3) return isLocalDecimal ? 'ambiguous' : 'thousands';
  return isLocalDecimal ? 'decimal' : 'ambiguous';
}

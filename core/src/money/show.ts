import {currencyOf, numberStyleOf} from '../places';
import {amountToDecimal} from './decimal';

const NO_BREAK_SPACE = '\u00a0';
const LEFT_TO_RIGHT_MARK = '\u200e';

/** The number alone, grouped and with all its decimals: '1,234.50'. */
export function amountToDigits(minor: number, currency: string, locale: string): string {
  const {decimalMark, groupMark} = numberStyleOf(locale);
  const [whole = '', fraction] = amountToDecimal(minor, currency).split('.');
  const grouped = whole.replace(/\B(?=(?:\d{3})+$)/g, groupMark);
  return fraction === undefined ? grouped : grouped + decimalMark + fraction;
}

/** '₦1,234.56', '15 000 F CFA', '-KSh 20.00'. Needs no `Intl`. */
export function amountToText(minor: number, currency: string, locale: string): string {
  const sign = minor < 0 ? '-' : '';
  const digits = amountToDigits(Math.abs(minor), currency, locale);
  const symbol = keptInPlace(currencyOf(currency).symbol);
  if (numberStyleOf(locale).symbolAfter) return sign + digits + NO_BREAK_SPACE + symbol;
  return sign + symbol + (/[₦₵$]$/.test(symbol) ? '' : NO_BREAK_SPACE) + digits;
}

/** Without the marks, an Arabic symbol would swap places with the sign and digits beside it. */
function keptInPlace(symbol: string): string {
  return /[\u0600-\u06ff]/.test(symbol)
    ? LEFT_TO_RIGHT_MARK + symbol + LEFT_TO_RIGHT_MARK
    : symbol.replace(/ /g, NO_BREAK_SPACE);
}

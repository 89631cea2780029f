import {splitDigits, type AmountRefusal} from '../money/digits';
import {decimalMarkOf} from '../places';
import {cleanTyped} from '../text';

/** Quantities and tax rates have at most this many decimals. */
export const FIGURE_PLACES = 3;
export const MAX_QUANTITY = 999_999_999;
const MAX_RATE_PCT = 100;

export type FigureReading = {ok: true; value: string} | {ok: false; reason: AmountRefusal};

/** A typed quantity as a plain decimal string: '1 500,50' gives '1500.5'. Zero is invalid. */
export function quantityFromText(text: string, locale: string): FigureReading {
  const reading = figureFromText(compact(text), MAX_QUANTITY, locale);
  return reading.ok && reading.value === '0' ? {ok: false, reason: 'invalid'} : reading;
}

/** A typed tax rate from 0 to 100 as a plain decimal string: '7,5 %' gives '7.5'. */
export function rateFromText(text: string, locale: string): FigureReading {
  const number = compact(text).replace(/^[%\u066a]|[%\u066a]$/, '');
  // No rate reaches a thousand, so either mark is the decimal mark.
  return figureFromText(number.replace(/[.,]/, decimalMarkOf(locale)), MAX_RATE_PCT, locale);
}

/** A quantity or rate as the locale writes it, for showing and for editing. */
export function figureToText(value: string, locale: string): string {
  return value.replace('.', decimalMarkOf(locale));
}

function compact(text: string): string {
  return cleanTyped(text).replace(/ /g, '');
}

function figureFromText(number: string, max: number, locale: string): FigureReading {
  const digits = splitDigits(number, FIGURE_PLACES, locale);
  if (typeof digits === 'string') return {ok: false, reason: digits};
  if (Number(digits.whole + digits.fraction) > max * 10 ** FIGURE_PLACES) {
    return {ok: false, reason: 'too_large'};
  }
  const fraction = digits.fraction.replace(/0+$/, '');
  return {ok: true, value: fraction ? `${digits.whole}.${fraction}` : digits.whole};
}

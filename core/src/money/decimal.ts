import {currencyOf} from '../places';

export const MAX_AMOUNT_MINOR = 999_999_999_999;

/** Plain major units, as spreadsheets and providers take them: '1234.50', '-5'. */
export function amountToDecimal(minor: number, currency: string): string {
  if (!Number.isSafeInteger(minor)) throw new RangeError(`Not whole minor units: ${minor}`);
  const {exponent} = currencyOf(currency);
  const digits = String(Math.abs(minor)).padStart(exponent + 1, '0');
  const point = digits.length - exponent;
  const fraction = exponent === 0 ? '' : `.${digits.slice(point)}`;
  return `${minor < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

/** The inverse of `amountToDecimal`. Null unless the text is exactly a number of minor units. */
export function amountFromDecimal(text: string, currency: string): number | null {
  const match = /^(-?)(\d+)(?:\.(\d+))?$/.exec(text);
  if (!match) return null;
  const [, sign, whole = '', fraction = ''] = match;
  const {exponent} = currencyOf(currency);
  if (/[1-9]/.test(fraction.slice(exponent))) return null;
  const minor = Number(whole + fraction.slice(0, exponent).padEnd(exponent, '0'));
  if (minor > MAX_AMOUNT_MINOR) return null;
  return sign && minor > 0 ? -minor : minor;
}

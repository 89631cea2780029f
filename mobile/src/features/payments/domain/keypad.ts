import {
  amountFromText,
  amountToDecimal,
  amountToDigits,
  amountToText,
  currencyOf,
  numberStyleOf,
  type AmountReading,
} from '@amps/core';

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type AmountKey = Digit | '00' | 'decimal' | 'erase';

export interface AmountStyle {
  currency: string;
  locale: string;
}

/** An amount as the keypad would type it: no grouping, and no idle decimals. */
export function keypadText(minor: number, {currency, locale}: AmountStyle): string {
  if (minor === 0) return '';
  const decimal = amountToDecimal(minor, currency).replace(/\.0+$/, '');
  return decimal.replace('.', numberStyleOf(locale).decimalMark);
}

export function readAmount(text: string, {currency, locale}: AmountStyle): AmountReading {
  return text.trim() === '' ? {ok: true, minor: 0} : amountFromText(text, currency, locale);
}

/** Null for text that came from elsewhere, such as a pasted "₦1,500". */
function keypadParts(text: string, style: AmountStyle): {whole: string; fraction?: string} | null {
  const [, whole = '', mark, fraction] = /^(\d*)(?:([.,])(\d*))?$/.exec(text) ?? [];
  if (fraction === undefined) return whole === text ? {whole} : null;
  const {exponent} = currencyOf(style.currency);
  const isOurs = mark === numberStyleOf(style.locale).decimalMark;
  return isOurs && exponent > 0 && fraction.length <= exponent ? {whole, fraction} : null;
}

/** The text after one key. A key that the currency has no room for changes nothing. */
export function pressAmountKey(text: string, key: AmountKey, style: AmountStyle): string {
  const reading = readAmount(text, style);
  if (!reading.ok) return pressAmountKey('', key, style);
  const before = keypadParts(text, style) ? text : keypadText(reading.minor, style);
  const {decimalMark} = numberStyleOf(style.locale);
  if (key === 'erase') return before.slice(0, -1);

  const typed = key === 'decimal' ? (before || '0') + decimalMark : before + key;
  const after = typed.replace(/^0+(?=\d)/, '');
  return keypadParts(after, style) && readAmount(after, style).ok ? after : before;
}

/** The figure to show while typing: grouped, with the decimals typed so far. */
export function typedFigure(text: string, style: AmountStyle): string {
  const reading = readAmount(text, style);
  if (!reading.ok) return text;
  const digits = amountToDigits(reading.minor, style.currency, style.locale);
  const parts = keypadParts(text, style);
  if (!parts) return digits;
  const {decimalMark} = numberStyleOf(style.locale);
  const [whole = ''] = digits.split(decimalMark);
  return parts.fraction === undefined ? whole : whole + decimalMark + parts.fraction;
}

/** Puts the currency's symbol where a finished amount would have it. */
export function withSymbol(figure: string, {currency, locale}: AmountStyle): string {
  return amountToText(0, currency, locale).replace(amountToDigits(0, currency, locale), figure);
}

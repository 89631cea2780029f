import {currencyOf, type Currency, type CurrencyCode} from '../places';
import {cleanTyped} from '../text';
import {MAX_AMOUNT_MINOR} from './decimal';
import {splitDigits, SURE_DECIMAL_MARK, type AmountRefusal} from './digits';

export type {AmountRefusal};
export type AmountReading = {ok: true; minor: number} | {ok: false; reason: AmountRefusal};

const MAX_TEXT_LENGTH = 200;

// How people write a currency's own symbol on keyboards that lack it, or in the plural.
const OTHER_SPELLINGS: Partial<Record<CurrencyCode, string[]>> = {
  GHS: ['₵', 'GH¢', 'GHC'],
  KES: ['KShs'],
  NGN: ['N'],
  TZS: ['TShs'],
  UGX: ['UShs'],
  XAF: ['CFA', 'F'],
  XOF: ['CFA', 'F'],
};

/** Reads typed or pasted major units as minor units. It refuses rather than guess or round. */
export function amountFromText(text: string, currency: string, locale: string): AmountReading {
  const facts = currencyOf(currency);
  if (text.length > MAX_TEXT_LENGTH) return {ok: false, reason: 'invalid'};

  // In "KSh. 500" the dot closes the abbreviation.
  const compact = cleanTyped(text)
    .replace(/([a-z])\. (?=\d)/i, '$1')
    .replace(/ /g, '');
  // "5k" and "5m" mean thousands and millions, even where K or M is the currency's symbol.
  if (/\d[km]$/.test(compact)) return {ok: false, reason: 'invalid'};
  // "Rs.50" is fifty rupees to some and fifty cents to others; "Rs.500" can only be rupees.
  const afterDot = /^([a-z]+)\.(\d.*)$/i.exec(compact);
  const bare = withoutSigns(afterDot ? `${afterDot[1]}${afterDot[2]}` : compact, facts);
  if (afterDot && /^\d+$/.test(bare) && bare.length <= facts.exponent) {
    return {ok: false, reason: 'ambiguous'};
  }

  const number = facts.code === 'CVE' ? bare.replace(/(\d)\$/, `$1${SURE_DECIMAL_MARK}`) : bare;
  const digits = splitDigits(number, facts.exponent, locale);
  if (typeof digits === 'string') return {ok: false, reason: digits};
  const minor = Number(digits.whole + digits.fraction);
  return minor > MAX_AMOUNT_MINOR ? {ok: false, reason: 'too_large'} : {ok: true, minor};
}

/** Every way of writing the currency beside a number, in lower case without spaces, longest first. */
export function currencySignsOf(currency: string): string[] {
  const {code, symbol} = currencyOf(currency);
  return [code, symbol, symbol.replace(/\.$/, ''), ...(OTHER_SPELLINGS[code] ?? [])]
    .map(sign => sign.replace(/ /g, '').toLowerCase())
    .sort((a, b) => b.length - a.length);
}

function withoutSigns(text: string, {code}: Currency): string {
  const signs = currencySignsOf(code);
  const closing = /\/[=-]$/;
  const lower = text.toLowerCase().replace(closing, '');
  const rest = lower.slice(signs.find(sign => lower.startsWith(sign))?.length ?? 0);
  const suffix = signs.find(sign => rest.endsWith(sign));
  return suffix ? rest.slice(0, -suffix.length).replace(closing, '') : rest;
}

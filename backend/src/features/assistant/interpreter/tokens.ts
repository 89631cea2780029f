import {amountFromText, CURRENCY_CODES, currencySignsOf, quantityFromText} from '@amps/core';
import type {Setting} from '../intent';
import {Unsure} from './unsure';
import {countOf, foldInPlace, largeNumbers, wordSet} from './words';

export interface Token {
  /** `money` is a number with the currency written beside it. */
  kind: 'word' | 'number' | 'money' | 'mark';
  text: string;
  folded: string;
  /** No space stands before it. */
  glued: boolean;
}

const token =
  /(?<![\d.,])\d{1,3}(?: \d{3})+(?:[.,]\d+)?(?!\d|[.,]\d)|(?:(?<![\p{L}\d.])\.)?\d+(?:[.,٫٬]\d+)*|f cfa\b|[\p{L}\p{M}]*[\p{Sc}]|[\p{L}\p{M}]+(?:['-][\p{L}\p{M}]+)*|\/[=-]|\S/gu;

const CURRENCY_NAMES: [names: string, codes: string][] = [
  ['naira nairas', 'NGN'],
  ['cedi cedis', 'GHS'],
  ['shilling shillings shilingi bob sh shs', 'KES TZS UGX SOS'],
  ['franc francs frs fr faranga', 'XOF XAF BIF CDF DJF GNF KMF RWF'],
  ['rand rands', 'ZAR'],
  ['dinar dinars', 'DZD LYD TND'],
  ['dirham dirhams', 'MAD'],
  ['kwacha', 'MWK ZMW'],
  ['pound pounds livres', 'EGP SDG SSP'],
  ['dollar dollars dola', 'LRD NAD'],
  ['rupee rupees roupies', 'MUR SCR'],
  ['birr', 'ETB'],
  ['pula', 'BWP'],
  ['ariary', 'MGA'],
  ['dalasi dalasis', 'GMD'],
  ['leone leones', 'SLE'],
  ['metical meticais', 'MZN'],
  ['kwanza kwanzas', 'AOA'],
  ['euro euros eur usd gbp', ''],
];
// Also ordinary words, so they name a currency only where it is the asker's own.
const alsoWords = wordSet('pound pounds livres mad mur kwanza bob');
const everySign = new Set([
  ...CURRENCY_NAMES.flatMap(([names]) => names.split(' ')),
  ...CURRENCY_CODES.flatMap(currencySignsOf).filter(sign => sign.length > 2),
]);
const subunits = wordSet('kobo pesewa pesewas cent cents centimes senti millimes');

/** Splits a request into words, numbers and marks, and joins each currency sign to its number. */
export function tokenize(text: string, currency: string): Token[] {
  const tokens = [...foldInPlace(text).matchAll(token)].map(({0: folded, index}): Token => ({
    kind: /\d/.test(folded) ? 'number' : /^[\p{L}\p{Sc}]/u.test(folded) ? 'word' : 'mark',
    text: text.slice(index, index + folded.length),
    folded,
    glued: index > 0 && text[index - 1] !== ' ',
  }));
  return joinCodes(joinSigns(tokens, currency));
}

function joinSigns(tokens: Token[], currency: string): Token[] {
  const names = CURRENCY_NAMES.filter(([, codes]) => codes.includes(currency));
  const own = new Set([
    ...currencySignsOf(currency),
    ...names.flatMap(([words]) => words.split(' ')),
    '/=',
    '/-',
  ]);
  const kept: Token[] = [];
  tokens.forEach((current, index) => {
    const [before, next, afterNext] = [kept.at(-1), tokens[index + 1], tokens[index + 2]];
    const hasDot = next?.folded === '.' && next.glued && isNumeric(afterNext);
    const following = hasDot ? afterNext : next;
    const number =
      isNumeric(before) && !following?.glued
        ? before
        : isNumeric(following)
          ? following
          : isNumeric(before)
            ? before
            : undefined;
    const sign = current.folded.replace(' ', '');
    if (
      current.folded === '.' &&
      isNumeric(next) &&
      next.kind === 'money' &&
      current.glued &&
      own.has(tokens[index - 1]?.folded ?? '')
    )
      return;
    if (!number) return void kept.push(current);

    const quote = number === before ? textOf([number, current]) : textOf([current, number]);
    const isShorthand =
      number === before && current.glued && /^[km]$/.test(sign) && (sign === 'k' || own.has(sign));
    if (isShorthand || largeNumbers.has(sign) || subunits.has(sign))
      throw new Unsure('amount', quote);
    // A capitalised name such as Bob is a customer, not a shilling.
    const isName = alsoWords.has(sign) && number !== before;
    if (own.has(sign) && !isName) {
      number.kind = 'money';
      if (number !== before) number.glued = current.glued;
    } else if (/\p{Sc}/u.test(sign) || (everySign.has(sign) && !alsoWords.has(sign))) {
      throw new Unsure('currency', quote);
    } else {
      kept.push(current);
    }
  });
  return kept;
}

/** "A4" and "B12" are words, not a word and a number. */
function joinCodes(tokens: Token[]): Token[] {
  const kept: Token[] = [];
  for (const current of tokens) {
    const before = kept.at(-1);
    if (
      current.kind === 'number' &&
      current.glued &&
      before?.kind === 'word' &&
      !/^(x|at)$/.test(before.folded)
    ) {
      before.text += current.text;
      before.folded += current.folded;
    } else {
      kept.push(current);
    }
  }
  return kept;
}

export function isNumeric(
  candidate: Token | undefined,
): candidate is Token & {kind: 'number' | 'money'} {
  return candidate?.kind === 'number' || candidate?.kind === 'money';
}

export function textOf(tokens: Token[]): string {
  return tokens.map(({text, glued}, index) => (glued || index === 0 ? text : ` ${text}`)).join('');
}

export function readPrice(text: string, {currency, locale}: Setting): number {
  // A phone or account number is no price.
  if (/^0\d/.test(text)) throw new Unsure('amount', text);
  const reading = amountFromText(text, currency, locale);
  if (reading.ok) return reading.minor;
  throw new Unsure(reading.reason === 'invalid' ? 'amount' : reading.reason, text);
}

export function readQuantity(text: string, {locale}: Setting): string {
  const reading = quantityFromText(String(countOf(foldInPlace(text)) ?? text), locale);
  if (reading.ok) return reading.value;
  throw new Unsure('quantity', text);
}

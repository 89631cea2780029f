import {rateFromText} from '@amps/core';
import type {Draft, Setting} from '../intent';
import {dateOf, dateWordsInEnglish, dayFrom, dayOfParts, findDates} from './dateWords';
import {Unsure} from './unsure';
import {anyOf, foldInPlace} from './words';

type Terms = Pick<Draft, 'taxRatePct' | 'dueDate'>;

const TAX = '(?:vat|tax|tva|taxes?|kodi|ushuru)';
const ADD = '(?:\\b(?:with|plus|add|and|avec|et|ajoute[rz]?|pamoja na|na|ongeza|weka) |\\+ ?)*';
const RATE = '(\\d+(?:[.,]\\d+)?)';
const PERCENT = '(?: ?%| per ?cent| pour ?cent)';
const taxRates = [
  new RegExp(`${ADD}(?:asilimia ${RATE}|${RATE}${PERCENT}) ?(?:de |ya |for )?${TAX}\\b`),
  new RegExp(
    `${ADD}(?:la )?\\b${TAX}(?: rate)?(?: (?:of|at|is|de|a|ya|ni))?[ :]*(?:asilimia ${RATE}|${RATE}${PERCENT})`,
  ),
];
const noTax = new RegExp(`\\b(?:no|without|zero|sans|pas de|bila|hakuna) ${TAX}\\b`);
const taxIncluded = anyOf('incl\\w*', 'ttc', 'comprise?', '\\w*jumuish\\w*');
const discount = anyOf(
  'discount\\w*',
  'deposit',
  'minus',
  'less',
  '\\d+ ?%? off',
  'remise',
  'reduction',
  'rabais',
  'acompte',
  'moins',
  'punguzo',
);
// "kodi" is also rent, and "tax" may describe a service, so only these show an unread tax.
const strayTax = new RegExp(
  `%|\\b(?:per ?cent|pour ?cent|asilimia|vat|tva)\\b|\\b(?:plus|with|add|avec) ${TAX}\\b`,
);

const dueMarker = new RegExp(
  `(?:\\b(?:and|with|et|avec|na) )?` +
    anyOf(
      "(?:payment |it is |it's )?due(?: date)?",
      'payable',
      'to (?:be paid|pay)',
      'pay(?= (?:by|before|in|within|on)\\b)',
      'deadline',
      'net(?= \\d{1,2}(?: days)? ?(?:[,;.]|$))',
      "(?:date d')?echeance",
      'date limite',
      'a (?:payer|regler)',
      'paiement',
      '(?:ya )?kuli(?:pwa|pa)',
      '[ia]li(?:pwe|pe)',
      'atalipa',
      'malipo(?= (?:kabla|ifikapo|ndani|tarehe))',
      'tarehe ya mwisho',
      'ifikapo',
    ).source,
);
// These also stand before names and things, so they mark a date only at the end, after the prices.
const weakDueMarker =
  /(?<=\d.*)(?:[,;] |\b(?:by|before|for|on|pour|avant|d'ici|kabla ya) | (?=(?:in|within|dans|sous|ndani ya) ))/g;
const MAX_DATE_TRIES = 8;
const duration = /^(?:\d+|a) (?:day|week|month|year)s?\W*$/;
const beforeDate =
  /^(?:[ :]|(?:is|on|by|before|for|of|pour|avant|au|le|a|d'ici|ni|kabla ya|ifikapo|siku ya)\b)+/;

/** Takes the tax rate and the due date out of an invoice request. */
export function takeTerms(request: string, setting: Setting): {terms: Terms; rest: string} {
  const taxed = takeTax(request, setting);
  const dated = takeDueDate(taxed.rest, setting.today);
  return {terms: {...taxed.terms, ...dated.terms}, rest: dated.rest};
}

function takeTax(text: string, {locale}: Setting): {terms: Terms; rest: string} {
  const folded = foldInPlace(text);
  if (discount.test(folded)) throw new Unsure('discount', '');
  const match = [...taxRates, noTax].map(pattern => pattern.exec(folded)).find(Boolean);
  const rest = match ? without(text, match.index, match.index + match[0].length) : text;
  if (strayTax.test(foldInPlace(rest))) throw new Unsure('tax', '');
  if (!match) return {terms: {}, rest};
  const rate = rateFromText(match[1] ?? match[2] ?? '0', locale);
  if (!rate.ok || taxIncluded.test(folded)) throw new Unsure('tax', '');
  return {terms: {taxRatePct: rate.value}, rest};
}

function takeDueDate(text: string, today: string): {terms: Terms; rest: string} {
  const folded = foldInPlace(text);
  const marker = dueMarker.exec(folded);
  for (const match of marker
    ? [marker]
    : [...folded.matchAll(weakDueMarker)].slice(-MAX_DATE_TRIES)) {
    const start = match.index + match[0].length;
    const clause = /^(?:[^,;]|, (?=20\d\d ?(?:[,;.]|$)))*/.exec(folded.slice(start))?.[0] ?? '';
    const end = start + clause.length;
    // "5000 for 3 months" says what was sold, not when to pay.
    if (!marker && !match[0].startsWith('d') && duration.test(dateWordsInEnglish(clause))) continue;
    const dueDate = readDueDate(
      match[0].endsWith('net') ? `${parseInt(clause)} days` : clause,
      today,
    );
    if (dueDate) return {terms: {dueDate}, rest: without(text, match.index, end)};
    if (marker) throw new Unsure('dueDate', text.slice(match.index, end));
  }
  return {terms: {}, rest: text};
}

/** The date that the whole of a folded phrase names, today or later. */
function readDueDate(phrase: string, today: string): string | null {
  const now = dayFrom(today);
  const text = dateWordsInEnglish(
    phrase.replace(beforeDate, '').replace(/(?: please| svp| tafadhali)?[ .!?]*$/, ''),
  ).replace(/^\d+ (?:day|week|month)s?$/, 'in $&');
  if (/^(?:now|immediately|receipt|reception|immediatement|sasa)$/.test(text)) return today;
  const monthEnd = /^(?:at )?end of (this |next )?month$/.exec(text);
  if (monthEnd) return dateOf(now.add(monthEnd[1] === 'next ' ? 1 : 0, 'month').endOf('month'));

  const ordinal =
    /^(\d{1,2})(?:st|nd|rd|th)$/.exec(text) ?? /\b(?:le|tarehe) (\d{1,2})[ .]*$/.exec(phrase);
  if (ordinal) {
    const day = Number(ordinal[1]);
    const month = now.add(day < now.date() ? 1 : 0, 'month');
    return day >= 1 && day <= month.daysInMonth() ? dateOf(month.date(day)) : null;
  }
  const [found] = findDates(text, today, true);
  if (!found || found.end || found.text.trim() !== text || found.start.isCertain('hour'))
    return null;
  // A month alone names no day.
  if (
    /^(?:in )?[a-z]+(?: \d{4})?$/.test(text) &&
    found.start.isCertain('month') &&
    !found.start.isCertain('day')
  )
    return null;
  const date = dateOf(dayOfParts(found.start));
  return date >= today && date < '3000' ? date : null;
}

function without(text: string, start: number, end: number): string {
  return `${text.slice(0, start)}; ${text.slice(end)}`;
}

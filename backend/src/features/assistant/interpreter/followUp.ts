import type {Draft, DraftLine, Setting} from '../intent';
import {readDraft, readName} from './draft';
import {phraseOf, priceAsTotal, readLines, saysEach, saysTotal} from './lines';
import {takeTerms} from './terms';
import {isNumeric, readPrice, tokenize} from './tokens';

export type Gap =
  | {missing: 'everything' | 'customer' | 'lines'}
  | {missing: 'description' | 'price' | 'eachOrTotal'; line: DraftLine};

/** The next thing to ask about a draft; null once it is whole. */
export function gapOf({customerName, lines}: Draft): Gap | null {
  if (customerName === null) return {missing: lines.length === 0 ? 'everything' : 'customer'};
  if (lines.length === 0) return {missing: 'lines'};
  const line = lines.find(each => each.unitPriceMinor === null || each.description === '');
  if (!line) return null;
  if (line.eachOrTotalMinor !== undefined) return {missing: 'eachOrTotal', line};
  return {missing: line.unitPriceMinor === null ? 'price' : 'description', line};
}

/** The draft with its gap filled from the answer; null if the text is no answer to it. */
export function fillGap(draft: Draft, answer: string, setting: Setting): Draft | null {
  const gap = gapOf(draft);
  if (!gap) return amend(draft, answer, setting);
  if ('line' in gap) {
    const line = fillLine(gap.missing, gap.line, answer, setting);
    return line && {...draft, lines: draft.lines.map(each => (each === gap.line ? line : each))};
  }
  if (gap.missing === 'customer') {
    const customerName = readName(answer, setting);
    return customerName === null ? null : {...draft, customerName};
  }
  if (gap.missing === 'everything') return {...draft, ...readDraft(answer, setting)};
  const {terms, rest} = takeTerms(answer, setting);
  return {...draft, ...terms, lines: readLines(tokenize(rest, setting.currency), setting)};
}

/** "Add 15% VAT" or "due Friday", said of the draft just proposed. */
function amend(draft: Draft, text: string, setting: Setting): Draft | null {
  const {terms, rest} = takeTerms(text, setting);
  const isOnlyTerms = /^(?:\W|make it|also|please|svp|tafadhali)*$/i.test(rest);
  return isOnlyTerms && Object.keys(terms).length > 0 ? {...draft, ...terms} : null;
}

function fillLine(
  missing: string,
  line: DraftLine,
  answer: string,
  setting: Setting,
): DraftLine | null {
  const {description, quantity, eachOrTotalMinor} = line;
  if (missing === 'description') {
    const given = readName(answer, setting);
    return given === null ? null : {...line, description: given};
  }
  const tokens = tokenize(answer.replace(/[.!]+$/, ''), setting.currency);
  const prices = tokens.filter(isNumeric);
  const words = phraseOf(tokens.filter(token => !isNumeric(token))).replace(
    /^(?:(?:it's|it is|c'est|ni|at|@|a|kwa|for(?= each))(?: |$))+/,
    '',
  );
  const [price] = prices;
  const minor = price ? readPrice(price.text, setting) : eachOrTotalMinor;
  if (minor === undefined || prices.length > 1) return null;
  if (saysTotal.test(words)) return priceAsTotal(line, minor);
  // The question asked for the price of one, so a bare number answers that.
  const isEach = saysEach.test(words) || (words === '' && missing === 'price');
  return isEach ? {description, quantity, unitPriceMinor: minor} : null;
}

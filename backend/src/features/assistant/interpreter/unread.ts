import {foldText} from '@amps/core';
import {textOf, type Token} from './tokens';
import {Unsure} from './unsure';
import {anyOf, countOf, largeNumbers, wordSet} from './words';

// A word that is not understood joins a line's description. These would change its sum, so they
// become a question instead.

const partPayment = anyOf(
  '(?:paid|pays?|gave)(?: me| us)?(?= \\d| half| already|$)',
  '(?:in )?advance(?= \\d| of \\d|$)',
  '(?:down|part|partial) payment',
  '(?<=(?:\\d|one|two) )(?:for )?free(?= [,;.]|$)',
  '(?<=[,;] )(?:balance|remaining|(?:il )?reste|\\w*baki|salio)(?= \\d)',
  '(?:paye|verse|donne)(?= \\d| la moitie)',
  'avance',
  'gratuite?s?',
  'offerte?s?',
  '\\w*(?:me|li|sha)(?:ni)?(?:lipa|toa)',
  'bure',
);
const correction = anyOf(
  // A clause after the prices is a remark, not goods.
  '(?<=(?:[,;]| but| mais| lakini) )(?:he|she|they|il|elle|ils|(?:a|wa)(?:me|li)(?!ment)\\w{3,})',
  'make (?:it|that)',
  'i mean',
  'sorry',
  'actually',
  'instead',
  'except',
  '(?:no|not)(?= [,;])',
  '(?<=[,;] )(?:no|not|non)',
  'plutot',
  'pardon',
  'sauf',
  'au lieu',
  'hapana',
  'samahani',
  'badala',
  'isipokuwa',
);
const swahiliTeen = /\bkumi na (\S+)/;

/** "…, he paid 200" and "…, no, make it 5" take back part of what was said. */
export function refuseAfterthoughts(tokens: Token[]): void {
  const phrase = tokens.map(({folded}) => folded).join(' ');
  if (partPayment.test(phrase)) throw new Unsure('discount', '');
  if (correction.test(phrase)) throw new Unsure('wording', textOf(tokens));
  // Its "na" would otherwise end a line.
  const teen = swahiliTeen.exec(phrase);
  if (teen && countOf(teen[1] ?? '')) throw new Unsure('quantity', teen[0]);
}

const inexact = wordSet(`half quarter twice couple few several demi demie quart moitie dizaine
  vingtaine centaine quelques nusu robo ½ ¼ ¾`);
// Also "a" and "new", and "grand" is "large".
const alsoWords = wordSet('one un une moja neuf grand');

function isSpeltNumber({folded}: Token): boolean {
  const [first = ''] = folded.split('-');
  if (alsoWords.has(folded)) return false;
  return inexact.has(folded) || largeNumbers.has(first) || countOf(first) !== null;
}

/** Straight after a count in digits a number word is a size, as in "2 half chickens". */
export function refuseSpeltNumbers(goods: Token[], count: Token | undefined): void {
  const isSize = (index: number): boolean =>
    count?.kind === 'number' &&
    goods[index - 1] === count &&
    goods[index]?.kind === 'word' &&
    index < goods.length - 1;
  const spelt = goods.filter(
    (token, index) => token !== count && isSpeltNumber(token) && !isSize(index),
  );
  if (spelt.length === 0) return;
  const from = goods.findIndex(token => token === count || spelt.includes(token));
  throw new Unsure('wording', textOf(goods.slice(from)));
}

const anyItem =
  /^(?:each|ea|apiece|one|piece|pc|unit|unite|item|head|personn?e?|mtu|chacune?|une?|\S*moja|@|a|per|par|le|la|kila|kwa|\/)$/;
const SAME_UNITS: [RegExp, string][] = [
  [/^(?:kg|kilo\w*)$/, 'kg'],
  [/^(?:l|lt|lit(?:re|er|a))$/, 'l'],
  [/^(?:m|met(?:re|er)|mita)$/, 'm'],
  [/^(?:h|hr|hour|heure)$/, 'h'],
];

/** Drops plural endings and Swahili noun classes, so that "loaves" meets "loaf". */
function stemOf(word: string): string {
  const singular = word.replace(/(?<=.)s$/, '');
  const unit = SAME_UNITS.find(([names]) => names.test(singular));
  return unit?.[1] ?? singular.replace(/^(?:m[aiw]?|[kv]i|ch|vy)(?=..)/, '').slice(0, 3);
}

/** In "500 g at 40 per kg" the price is not that of what was counted. */
export function refuseOtherUnit(description: string, priceUnit: string, line: Token[]): void {
  const unit = priceUnit.split(/ |l'/).find(word => word !== '' && !anyItem.test(word));
  const counted = foldText(description)
    .replace(/\d[\d.,]* ?\S+/g, '')
    .split(/[^a-z]+/);
  if (unit && !counted.map(stemOf).includes(stemOf(unit)))
    throw new Unsure('wording', textOf(line));
}

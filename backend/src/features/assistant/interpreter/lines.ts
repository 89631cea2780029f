import type {DraftLine, Setting} from '../intent';
import {isNumeric, readPrice, readQuantity, textOf, type Token} from './tokens';
import {refuseAfterthoughts, refuseOtherUnit, refuseSpeltNumbers} from './unread';
import {Unsure} from './unsure';
import {countOf, wordSet} from './words';

const conjunctions = wordSet('and plus also then et puis na pia & +');
const separators = wordSet(', ; . ! ? •');
const times = wordSet('x × *');
const atWords = wordSet('at @ kwa bei price prix');
const forWords = wordSet('for pour total jumla = totalling');
const links = wordSet(
  'of for de du des pour ya za wa la cha vya kwa with avec is costs costing ni - – : =',
);
const measures = wordSet(
  'kg kgs g l ml cl litre litres liter liters m cm mm inch inches ft gb w kilo kilos',
);
const labels = wordSet(
  'size no number taille numero namba grade room # order commande oda ref receipt',
);
const months = /^(?:jan|fe[bv]|ma[ryic]|a[pv]r|mei|ju[nli]|au?g|aou|sep|o[ck]t|nov|de[cs])/;
const articles = wordSet('a an the le la les');

export const saysEach =
  /^(?:each|ea|apiece|a piece|(?:per|a|par|le|la|\/) \S+|chacune?|l'une?|l'\S+|piece|kila(?: \S+){1,2}|kwa \S+(?: [mk]?i?moja)?|each one|@)$/;
export const saysTotal =
  /^(?:(?:in |au |en )?total|in all|all|altogether|for all|for (?:the lot|both|everything)|le tout|en tout|pour (?:le )?tout|(?:kwa )?jumla|[zyv]y?ote)$/;

/** Reads "2 crates at 45.50 and delivery 10" as invoice lines. A line may still lack its price. */
export function readLines(tokens: Token[], setting: Setting): DraftLine[] {
  refuseAfterthoughts(tokens);
  return splitLines(tokens, setting).map(line => readLine(line, setting));
}

function splitLines(tokens: Token[], setting: Setting): Token[][] {
  const lines: Token[][] = [];
  let line: Token[] = [];
  const close = (): void => {
    if (line.length > 0) lines.push(line);
    line = [];
  };
  tokens.forEach((token, index) => {
    const rest = tokens.slice(index + 1);
    if (separators.has(token.folded)) {
      if (!continuesLine(line, rest, setting)) close();
    } else if (conjunctions.has(token.folded) && endsLine(line, rest[0], setting)) {
      close();
    } else {
      const [marker, price] = line.slice(-2);
      if (token.kind === 'number' && !token.glued && isNumeric(price) && isAt(marker, setting))
        close();
      if (line.length > 0 || !links.has(token.folded)) line.push(token);
    }
  });
  close();
  return lines;
}

/** "3 bags, 2000 each" and "3 bags at 2000, each" are one line. */
function continuesLine(line: Token[], rest: Token[], setting: Setting): boolean {
  const end = rest.findIndex(({folded}) => separators.has(folded) || conjunctions.has(folded));
  const next = end < 0 ? rest : rest.slice(0, end);
  const price = next.findIndex(isNumeric);
  const onlyMarkers = next
    .slice(0, Math.max(price, 0))
    .every(token => isAt(token, setting) || forWords.has(token.folded));
  const tail = phraseOf(next.slice(price + 1));
  const isPriceAlone =
    price >= 0 && onlyMarkers && (tail === '' || saysEach.test(tail) || saysTotal.test(tail));
  return line.length > 0 && isPriceAlone && !line.some(token => isAt(token, setting));
}

/** "And" joins words in "2 salt and pepper sets at 5", and lines everywhere else. */
function endsLine(line: Token[], next: Token | undefined, setting: Setting): boolean {
  if (line.length === 0 || !next || isCount(next)) return true;
  const numbers = line.filter(isCount);
  const [only] = numbers;
  if (!only) return false;
  const leadsLine =
    only === line[0] && only.kind !== 'money' && !forWords.has(line[1]?.folded ?? '');
  return numbers.length > 1 || !leadsLine || line.some(token => isAt(token, setting));
}

function readLine(line: Token[], setting: Setting): DraftLine {
  const [first, second] = line;
  const priceAt = line.findLastIndex(isNumeric);
  const price = line[priceAt];
  if (!first || !price) return {...readGoods(line, setting), unitPriceMinor: null};

  const tail = phraseOf(line.slice(priceAt + 1));
  const isPriceTail = tail === '' || saysEach.test(tail) || saysTotal.test(tail);
  if (priceAt === 0) {
    // "500 for delivery" starts with its price, "3 bags" with its quantity.
    const isPrice =
      first.kind === 'money' || !second || /^(for|pour|kwa|ya|za)$/.test(second.folded);
    if (!isPrice) return {...readGoods(line, setting), unitPriceMinor: null};
    if (saysEach.test(tail) && !tail.startsWith('kwa ')) throw new Unsure('wording', textOf(line));
    return {...readGoods(line.slice(1), setting), unitPriceMinor: readPrice(first.text, setting)};
  }

  let goodsEnd = priceAt;
  while (goodsEnd > 0 && isPriceMarker(line[goodsEnd - 1], setting)) goodsEnd -= 1;
  const goods = line.slice(0, goodsEnd);
  const markers = line.slice(goodsEnd, priceAt);
  const isSigned =
    price.glued && /^[-–]$/.test(markers.at(-1)?.folded ?? '') && !markers.at(-1)?.glued;
  if (isSigned) throw new Unsure('amount', `-${price.text}`);

  const isBare = markers.length === 0 && price.kind === 'number' && !goods.some(isCount);
  // Swahili puts the count after the noun: "mifuko 3" is three bags, "usafiri 500" a fare.
  const countsNoun = setting.language === 'sw' && isBare && /^\d\d?$/.test(price.text);
  const isTimesCount = markers.some(({folded}) => times.has(folded)) && !goods.some(isCount);
  // "order 1234" and "March 2027" name no price.
  const label = goods.at(-1)?.folded ?? '';
  const isLabel =
    isBare && (labels.has(label) || (months.test(label) && /^20\d\d$/.test(price.text)));
  if (isLabel) return {description: textOf(line), quantity: '1', unitPriceMinor: null};
  if (countsNoun || isTimesCount || (isBare && !isPriceTail)) {
    return {...readGoods(line, setting), unitPriceMinor: null};
  }
  // "5000 for 3 months" and "3 x 2000 bags" could be read either way round.
  if (!isPriceTail) throw new Unsure('wording', textOf(line));

  const {description, quantity} = readGoods(goods, setting);
  const minor = readPrice(price.text, setting);
  const said = phraseOf(markers);
  const isEach = saysEach.test(tail) && !saysTotal.test(tail);
  // A dozen eggs at 2 each may come to 2 or to 24.
  if (isEach && /\b(dozen|douzaine|dazeni)/.test(phraseOf(goods)) && !/do[uz]|daz/.test(tail))
    throw new Unsure('wording', textOf(line));
  if (isEach && !goods.some(isCount) && /\s/.test(price.text))
    throw new Unsure('wording', textOf(line));
  if (isEach && goods.some(isCount)) refuseOtherUnit(description, tail, line);
  if (quantity === '1' || isEach || /\b(each|kila|chacun)/.test(said))
    return {description, quantity, unitPriceMinor: minor};
  if (saysTotal.test(tail) || markers.some(({folded}) => forWords.has(folded))) {
    return priceAsTotal({description, quantity}, minor);
  }
  // In "50kg rice at 300" the 50 may be the size of one sack.
  const mayBeSize = isCount(first) && second?.glued && measures.has(second.folded);
  const saysAt = markers.some(token => isAt(token, setting) || times.has(token.folded));
  if (saysAt && !mayBeSize) return {description, quantity, unitPriceMinor: minor};
  return {description, quantity, unitPriceMinor: null, eachOrTotalMinor: minor};
}

type Goods = Pick<DraftLine, 'description' | 'quantity'>;

/** A total that does not divide exactly stays one lot, so that no rounding changes it. */
export function priceAsTotal({description, quantity}: Goods, totalMinor: number): DraftLine {
  const count = /^\d+$/.test(quantity) ? Number(quantity) : 0;
  return count > 0 && totalMinor % count === 0
    ? {description, quantity, unitPriceMinor: totalMinor / count}
    : {description: `${quantity} ${description}`.trim(), quantity: '1', unitPriceMinor: totalMinor};
}

function readGoods(tokens: Token[], setting: Setting): Goods {
  const counts = tokens.filter((token, index) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    // A number word counts only where a count is expected: "un sac", "mifuko mitatu".
    if (token.kind === 'word') return isCount(token) && (index === 0 || setting.language === 'sw');
    const isSize =
      measures.has(after?.folded ?? '') && (after?.glued || tokens.slice(0, index).some(isCount));
    const isModel = labels.has(before?.folded ?? '');
    return isNumeric(token) && (index === 0 || !(isSize || isModel));
  });
  const [count] = counts;
  const index = count ? tokens.indexOf(count) : -1;
  const isTimes = (token: Token | undefined): boolean => times.has(token?.folded ?? '');
  // "iPhone 13 at 500" could be one phone or thirteen.
  const isLoose =
    index > 0 &&
    index === tokens.length - 1 &&
    !isTimes(tokens[index - 1]) &&
    setting.language !== 'sw';
  const hasMarker = tokens.some(token => token.folded === 'at' || token.folded === '@');
  if (
    counts.length > 1 ||
    count?.kind === 'money' ||
    isLoose ||
    (hasMarker && counts.length > 0 && index > 0)
  ) {
    throw new Unsure('wording', textOf(tokens));
  }
  refuseSpeltNumbers(tokens, count);

  const words = tokens.filter(
    (token, at) => token !== count && !(count && isTimes(token) && Math.abs(at - index) === 1),
  );
  while (words[0] && (links.has(words[0].folded) || articles.has(words[0].folded))) words.shift();
  while (isPriceMarker(words.at(-1), setting)) words.pop();
  return {description: textOf(words), quantity: count ? readQuantity(count.text, setting) : '1'};
}

export function isCount(token: Token): boolean {
  return isNumeric(token) || countOf(token.folded) !== null;
}

function isAt(token: Token | undefined, {language}: Setting): boolean {
  if (token?.folded === 'a') return language === 'fr' || token.text.toLowerCase() === 'à';
  return atWords.has(token?.folded ?? '');
}

function isPriceMarker(token: Token | undefined, setting: Setting): boolean {
  if (!token) return false;
  const {folded} = token;
  return (
    isAt(token, setting) ||
    [forWords, links, times].some(words => words.has(folded)) ||
    /^(each|chacune?|au)$/.test(folded)
  );
}

export function phraseOf(tokens: Token[]): string {
  return tokens.map(({folded}) => folded).join(' ');
}

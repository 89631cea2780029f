import type {Draft, Setting} from '../intent';
import {isCount, readLines} from './lines';
import {takeTerms} from './terms';
import {isNumeric, textOf, tokenize, type Token} from './tokens';
import {Unsure} from './unsure';
import {wordSet} from './words';

export const INVOICE_WORD =
  '(?:invoice|invoce|invioce|invoise|inv|bill|charge|facture[rz]?|ankara|invoisi|bili|m?toze)';
const invoiceWord = new RegExp(`^${INVOICE_WORD}(?:-(?:moi|lui))?$`);

const leadIn =
  wordSet(`please pls plz kindly abeg hi hello hey ok okay can could would will you u i we i'd
  want wanna need like to help me let's lets draft create make prepare write raise generate issue do
  give get send start up out a an the new another quick one now go ahead and just
  bonjour salut svp stp s'il te vous plait peux-tu pouvez-vous tu peux pouvez je veux voudrais j'aimerais
  j'ai besoin d'une fais fais-moi faites faire cree cree-moi creer creez prepare-moi preparer preparez redige
  rediger etablis etablir genere generer envoie envoyer envoyez emets moi me une la nouvelle un de brouillon
  tafadhali naomba nataka ninataka nahitaji andaa niandalie mwandalie uniandalie kuandaa tengeneza
  nitengenezee mtengenezee unitengenezee kutengeneza andika niandikie mwandikie kuandika unda tayarisha
  tuma mtumie toa rasimu ya mpya`);
const beforeName =
  wordSet(`for to of pour a de au nom kwa ya ajili jina la mpya my our the le client cliente
  customer mteja wangu named called : , ; - .`);
const afterName =
  wordSet(`for with of pour avec kwa ya za bought ordered took who has owes me amenunua
  alinunua : , ; - – ( @ at`);
const titles =
  wordSet(`st ste mr mrs ms miss dr madam madame mme m mlle monsieur mama baba papa auntie aunty uncle
  chief alhaji hajia pastor oga bwana bi mzee dada kaka`);
const particles = wordSet("& and et na de du van el al bin wa 's .");
const closing = wordSet('please pls thanks thank you svp stp merci tafadhali asante . ! ? , ;');

/** Reads a request for an invoice. What it does not say is left open, to be asked for. */
export function readDraft(request: string, setting: Setting): Draft {
  const {terms, rest} = takeTerms(request, setting);
  const tokens = trimmed(
    tokenize(rest.replace(/\b(?:items?|articles?|bidhaa) ?:/i, ';'), setting.currency),
  );
  const keyword = tokens.findIndex(({folded}) => invoiceWord.test(folded));
  const before = tokens.slice(0, Math.max(keyword, 0));
  const after = tokens.slice(keyword + 1);

  // "Ama took 3 bags at 20, invoice her"
  if (before.some(isNumeric)) {
    if (after.some(isNumeric)) throw new Unsure('wording', request);
    const body = before.slice(0, before.findLastIndex(token => !isLeadIn(token)) + 1);
    const {name, goods} = splitCustomer(body, setting);
    return {
      customerName: name ?? splitCustomer(after, setting).name,
      lines: readLines(goods, setting),
      ...terms,
    };
  }
  // "Send Ama an invoice for…"
  const named = before.filter(
    (token, index) => !isLeadIn(token) && !(index === 0 && beforeName.has(token.folded)),
  );
  const split = splitCustomer(after, setting);
  const isName = named.length > 0 && (split.name === null || !isCapital(split.name));
  const [name, goods] = isName ? [textOf(named), after] : [split.name, split.goods];
  return {customerName: name, lines: readLines(goods, setting), ...terms};
}

/** A customer's name given alone, as the answer to "Who is it for?". */
export function readName(answer: string, {currency}: Setting): string | null {
  const tokens = trimmed(tokenize(answer.replace(/^(it'?s|it is|c'est|ni) /i, ''), currency));
  const name = tokens.slice(
    Math.max(
      0,
      tokens.findIndex(({folded}) => !beforeName.has(folded)),
    ),
  );
  return name.length > 0 && name.length <= 6 && !name.some(isNumeric) ? textOf(name) : null;
}

function splitCustomer(tokens: Token[], setting: Setting): {name: string | null; goods: Token[]} {
  const start = tokens.findIndex(({folded}) => !beforeName.has(folded));
  const body = start < 0 ? [] : tokens.slice(start);

  // "… 3 bags at 2000 for Ama"
  const link = body.findLastIndex(({folded}) => /^(for|to|pour|kwa|a)$/.test(folded));
  const last = body
    .slice(link + 1)
    .filter(({folded}, index) => index > 1 || !beforeName.has(folded));
  const endsInName =
    link > 0 && body.slice(0, link).some(isNumeric) && last.length > 0 && !last.some(isNumeric);
  const startsWithGoods =
    body[0] !== undefined &&
    (isCount(body[0]) || (endsInName && !isCapital(body[0].text) && isCapital(textOf(last))));
  if (startsWithGoods) {
    const followsPriceAlone = link === 1 && body[link]?.folded !== 'to' && !isCapital(textOf(last));
    return endsInName && !followsPriceAlone
      ? {name: textOf(last), goods: body.slice(0, link)}
      : {name: null, goods: body};
  }
  const length = nameLength(body, setting);
  const name = textOf(body.slice(0, length));
  const goods = body.slice(length);
  while (goods[0] && afterName.has(goods[0].folded)) goods.shift();
  return {
    name: /^(|me|her|him|them|someone|a customer|un client)$/i.test(name) ? null : name,
    goods,
  };
}

function nameLength(body: Token[], {language}: Setting): number {
  const found = body.findIndex((token, index) => index > 0 && endsName(token, body[index - 1]));
  const [stop, next] = found < 0 ? [] : body.slice(found);
  if (!stop) return body.length;
  if (stop.kind === 'mark' && stop.folded !== '@') return found;

  // Goods may stand between the name and the number: "Kofi delivery 10", "Juma mifuko 3".
  const head = body.slice(0, found);
  const capitals = head.findLastIndex(({text}) => isCapital(text)) + 1;
  const isRun = head
    .slice(0, capitals)
    .every(({text, folded}, index) => index === 0 || isCapital(text) || particles.has(folded));
  if (capitals > 0 && isRun) return capitals;
  const isPrice = isCount(stop)
    ? next?.kind !== 'word' || /^(at|and|et)$/.test(next.folded) || language === 'sw'
    : isNumeric(next) && body[found + 2]?.kind !== 'word';
  return isPrice ? Math.min(found, titles.has(head[0]?.folded ?? '') ? 2 : 1) : found;
}

function endsName(token: Token, before: Token | undefined): boolean {
  if (token.folded === '.') return !titles.has(before?.folded ?? '');
  return isCount(token) || afterName.has(token.folded) || token.text === 'à';
}

function isLeadIn({folded, kind}: Token): boolean {
  return kind === 'mark' || leadIn.has(folded);
}

function isCapital(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}

function trimmed(tokens: Token[]): Token[] {
  return tokens.slice(0, tokens.findLastIndex(({folded}) => !closing.has(folded)) + 1);
}

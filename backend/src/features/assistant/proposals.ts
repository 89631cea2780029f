import {
  figureToText,
  invoiceTotals,
  ITEM_DESCRIPTION_MAX_LENGTH,
  MAX_AMOUNT_MINOR,
  type Proposal,
} from '@amps/core';
import type {Draft, Setting} from './intent';
import {gapOf, type Gap} from './interpreter/followUp';
import type {Voice} from './replies';

export interface Answer {
  text: string;
  proposal?: Proposal;
}

const MAX_LINES = 50;
const MAX_NAME_LENGTH = 80;

/** Proposes a whole draft, spelling out how it was read, or asks for what it lacks. */
export function answerDraft(draft: Draft, {currency, locale}: Setting, voice: Voice): Answer {
  const {lines, taxRatePct, dueDate} = draft;
  const name = draft.customerName ?? '';
  const isTooLong =
    lines.length > MAX_LINES ||
    name.length > MAX_NAME_LENGTH ||
    lines.some(line => line.description.length > ITEM_DESCRIPTION_MAX_LENGTH);
  if (isTooLong) return {text: voice.say('draft.tooLong')};
  const gap = gapOf(draft);
  if (gap) return {text: questionFor(gap, name, locale, voice)};

  const items = lines.flatMap(({description, quantity, unitPriceMinor}) =>
    unitPriceMinor === null ? [] : {description, quantity, unitPriceMinor},
  );
  const {taxMinor, totalMinor} = invoiceTotals(items, taxRatePct ?? '0');
  if (totalMinor > MAX_AMOUNT_MINOR) return {text: voice.say('unsure.too_large')};

  const text = [
    voice.say('draft.ready', {name}),
    ...items.map(({description, quantity, unitPriceMinor}) =>
      voice.say('draft.line', {
        description,
        quantity: figureToText(quantity, locale),
        price: voice.money(unitPriceMinor),
      }),
    ),
    taxRatePct &&
      voice.say('draft.tax', {rate: figureToText(taxRatePct, locale), tax: voice.money(taxMinor)}),
    voice.say('draft.total', {total: voice.money(totalMinor)}),
    dueDate && voice.say('draft.due', {date: voice.date(dueDate)}),
    voice.say('draft.unsaved'),
  ];
  return {
    text: text.filter(Boolean).join('\n'),
    proposal: {customerName: name, items, currency, taxRatePct, dueDate},
  };
}

function questionFor(gap: Gap, name: string, locale: string, voice: Voice): string {
  if (!('line' in gap)) return voice.say(`ask.${gap.missing}`, {name});
  const {description, quantity, unitPriceMinor, eachOrTotalMinor} = gap.line;
  return voice.say(`ask.${gap.missing}`, {
    goods: `${figureToText(quantity, locale)} × ${description}`,
    price: voice.money(eachOrTotalMinor ?? unitPriceMinor ?? 0),
  });
}

import type {Intent, Setting} from '../intent';
import {readDraft} from './draft';
import {fillGap, gapOf} from './followUp';
import * as moods from './moods';
import {readPeriod} from './periods';
import {readQuestion} from './questions';
import * as topics from './topics';
import {orUnsure, Unsure} from './unsure';
import {foldInPlace, tidy} from './words';

const looksLikeSale = /\d.*(?:\b(?:at|a|kwa)\b|@).*\d/;
const looksLikeName = /^(?:\p{Lu}[\p{L}\p{M}'’.-]* ?){2,4}$/u;

/** Reads a request by rule. `previous` is what the last request asked, which this may complete. */
export function interpret(request: string, setting: Setting, previous: Intent | null): Intent {
  const text = tidy(request);
  const folded = foldInPlace(text);
  // A customer may be called "Kofi Sales".
  const awaitsName =
    previous?.tool === 'draft_invoice' && gapOf(previous.draft)?.missing === 'customer';
  return orUnsure(
    () =>
      readOrder(text, folded, setting) ??
      (awaitsName && looksLikeName.test(text) ? null : readQuestion(text, folded, setting.today)) ??
      readFollowUp(text, folded, setting, previous) ??
      readLoosely(text, folded, setting),
  );
}

function readOrder(text: string, folded: string, setting: Setting): Intent | null {
  const namesInvoice = moods.namesInvoice.test(folded);
  const sendsMoney =
    moods.ordersSending.test(folded) && !namesInvoice && !topics.overview.test(folded);
  if (moods.ordersPayment.test(folded) || sendsMoney) return {tool: 'decline_transfer'};
  if (moods.ordersChange.test(folded)) return {tool: 'decline_change'};
  if (namesInvoice && moods.asksHow.test(folded)) {
    return {tool: 'draft_invoice', draft: {customerName: null, lines: []}};
  }
  if (moods.asksQuestion.test(folded)) return null;
  if (namesInvoice && moods.invoiceNumber.test(folded)) return {tool: 'decline_change'};

  const isAboutOldInvoices =
    !/\d/.test(folded) && (topics.overdue.test(folded) || topics.debts.test(folded));
  if (namesInvoice && !isAboutOldInvoices)
    return {tool: 'draft_invoice', draft: readDraft(text, setting)};
  if (moods.reportsSale.test(folded) && looksLikeSale.test(folded))
    throw new Unsure('wording', text);
  return null;
}

function readFollowUp(
  text: string,
  folded: string,
  setting: Setting,
  previous: Intent | null,
): Intent | null {
  if (moods.smallTalk.test(folded)) return {tool: 'help'};
  if (previous?.tool === 'draft_invoice' && !moods.asksQuestion.test(folded)) {
    const draft = fillGap(previous.draft, text, setting);
    return draft && {tool: 'draft_invoice', draft};
  }
  // "And last month?"
  const hadPeriod = previous?.tool === 'summary' || previous?.tool === 'top_customers';
  if (hadPeriod && folded.split(' ').length <= 6 && !looksLikeSale.test(folded)) {
    const period = readPeriod(folded, setting.today);
    return period === undefined ? null : {...previous, period};
  }
  return null;
}

/** "Ama, 3 bags at 2,000" needs no verb. */
function readLoosely(text: string, folded: string, setting: Setting): Intent {
  if (moods.mentionsPayment.test(folded)) return {tool: 'decline_transfer'};
  return looksLikeSale.test(folded) && !moods.asksQuestion.test(folded)
    ? {tool: 'draft_invoice', draft: readDraft(text, setting)}
    : {tool: 'help'};
}

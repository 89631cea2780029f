import type {Focus, Intent, Period, Setting} from '../intent';
import {readDraft} from './draft';
import {fillGap} from './followUp';
import {readPeriod, thisMonth} from './periods';
import * as topics from './topics';
import {orUnsure} from './unsure';
import {foldInPlace, tidy} from './words';

/** Reads a request by rule. `previous` is what the last request asked, which this may complete. */
export function interpret(request: string, setting: Setting, previous: Intent | null): Intent {
  const text = tidy(request);
  return orUnsure(
    () =>
      readRequest(text, setting) ??
      readFollowUp(text, setting, previous) ??
      readLoosely(text, setting),
  );
}

function readRequest(text: string, setting: Setting): Intent | null {
  const folded = foldInPlace(text);
  const namesInvoice = topics.namesInvoice.test(folded);
  if (
    topics.ordersPayment.test(folded) &&
    !/^(i |we )?(pay|paye)\w* (by|before|in|within|on)\b/.test(folded)
  )
    return {tool: 'decline_transfer'};
  if (topics.ordersChange.test(folded)) return {tool: 'decline_change'};
  if (topics.ordersSending.test(folded) && !namesInvoice && !topics.overview.test(folded))
    return {tool: 'decline_transfer'};

  const hasPrice = /\d/.test(folded);
  const isAboutOldInvoices =
    !hasPrice && (topics.overdue.test(folded) || topics.debts.test(folded));
  if (namesInvoice && !topics.asksQuestion.test(folded) && !isAboutOldInvoices) {
    return {tool: 'draft_invoice', draft: readDraft(text, setting)};
  }
  const question = readQuestion(text, folded, setting.today);
  return (
    question ??
    (namesInvoice && !hasPrice && /\b(how|comment)\b/.test(folded)
      ? {tool: 'draft_invoice', draft: {customerName: null, lines: []}}
      : null)
  );
}

function readQuestion(text: string, folded: string, today: string): Intent | null {
  const period = (): Period => {
    const named = readPeriod(folded, today);
    return named === undefined ? thisMonth(today) : named;
  };
  if (topics.ownDebts.test(folded)) return {tool: 'help'};
  if (topics.overdue.test(folded)) return {tool: 'overdue'};
  const customerName = debtorOf(text, folded);
  if (customerName !== null || topics.debts.test(folded)) return {tool: 'debtors', customerName};
  if (topics.topCustomers.test(folded))
    return {tool: 'top_customers', period: readPeriod(folded, today) ?? null};
  const focus = focusOf(folded);
  if (topics.formalization.test(folded) && !focus) return {tool: 'formalization'};
  if (focus || topics.overview.test(folded))
    return {tool: 'summary', focus: focus ?? 'profit', period: period()};
  return null;
}

function focusOf(folded: string): Focus | null {
  const [sales, expenses] = [topics.sales.test(folded), topics.expenses.test(folded)];
  if (topics.profit.test(folded) || (sales && expenses)) return 'profit';
  if (expenses) return 'expenses';
  return sales ? 'sales' : null;
}

function debtorOf(text: string, folded: string): string | null {
  for (const pattern of topics.debtorName) {
    const name = pattern.exec(folded)?.[1];
    if (name && !topics.nobodyInParticular.test(name)) {
      const start = folded.indexOf(name);
      return text.slice(start, start + name.length).slice(0, 80);
    }
  }
  return null;
}

function readFollowUp(text: string, setting: Setting, previous: Intent | null): Intent | null {
  const folded = foldInPlace(text);
  if (topics.smallTalk.test(folded)) return {tool: 'help'};
  if (previous?.tool === 'draft_invoice' && !topics.asksQuestion.test(folded)) {
    const draft = fillGap(previous.draft, text, setting);
    return draft && {tool: 'draft_invoice', draft};
  }
  // "And last month?"
  if (
    (previous?.tool === 'summary' || previous?.tool === 'top_customers') &&
    folded.split(' ').length <= 6
  ) {
    const period = readPeriod(folded, setting.today);
    return period === undefined ? null : {...previous, period};
  }
  return null;
}

/** "Ama, 3 bags at 2,000" needs no verb. */
function readLoosely(text: string, setting: Setting): Intent {
  const folded = foldInPlace(text);
  if (topics.mentionsPayment.test(folded) && !topics.asksQuestion.test(folded))
    return {tool: 'decline_transfer'};
  const looksLikeSale =
    /\d.*(?:\b(?:at|a|kwa)\b|@).*\d/.test(folded) && !topics.asksQuestion.test(folded);
  return looksLikeSale ? {tool: 'draft_invoice', draft: readDraft(text, setting)} : {tool: 'help'};
}

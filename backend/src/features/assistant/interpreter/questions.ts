import type {Focus, Intent} from '../intent';
import {readPeriod, thisMonth} from './periods';
import * as topics from './topics';

/** Reads a question about the books; null if it is none. */
export function readQuestion(text: string, folded: string, today: string): Intent | null {
  if (topics.ownDebts.test(folded)) return {tool: 'help'};
  if (topics.overdue.test(folded)) return {tool: 'overdue'};
  const customerName = debtorOf(text, folded);
  if (customerName !== null || topics.debts.test(folded)) return {tool: 'debtors', customerName};
  if (topics.topCustomers.test(folded))
    return {tool: 'top_customers', period: readPeriod(folded, today) ?? null};

  const focus = focusOf(folded);
  if (!focus && topics.formalization.test(folded)) return {tool: 'formalization'};
  if (!focus && !topics.overview.test(folded)) return null;
  const named = readPeriod(folded, today);
  return {
    tool: 'summary',
    focus: focus ?? 'profit',
    period: named === undefined ? thisMonth(today) : named,
  };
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

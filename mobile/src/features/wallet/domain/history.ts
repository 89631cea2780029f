import type {Transaction} from '@amps/core';
import {dayOf} from '@utils/dates';

export type HistoryLine =
  | {kind: 'pending'; key: string}
  | {kind: 'day'; key: string}
  | {kind: 'transaction'; key: string; transaction: Transaction};

const lineOf = (transaction: Transaction): HistoryLine => ({
  kind: 'transaction',
  key: transaction.id,
  transaction,
});

/** Pending payments first, then the rest under their days. The list comes newest first. */
export function historyLines(transactions: Transaction[]): HistoryLine[] {
  const pending = transactions.filter(({status}) => status === 'pending').map(lineOf);
  const lines: HistoryLine[] = pending.length
    ? [{kind: 'pending', key: 'pending'}, ...pending]
    : [];
  const days = new Set<string>();
  for (const transaction of transactions.filter(({status}) => status !== 'pending')) {
    const day = dayOf(transaction.createdAt);
    if (!days.has(day)) lines.push({kind: 'day', key: day});
    days.add(day);
    lines.push(lineOf(transaction));
  }
  return lines;
}

export function otherPartyOf({direction, senderName, recipientName}: Transaction): string {
  return direction === 'in' ? senderName : recipientName;
}

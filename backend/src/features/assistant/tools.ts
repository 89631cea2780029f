import {foldText, formalizationChecklist, type Business} from '@amps/core';
import type {Context} from '../../platform/context';
import {listCustomers} from '../business';
import {dashboardOf, debtors, listInvoices, topCustomers} from '../invoices';
import {recordTotals} from '../records';
import type {Focus, Period} from './intent';
import type {Voice} from './replies';

/** Every tool only reads, and only this business. Each returns the lines of its reply. */
export interface Books {
  ctx: Context;
  business: Business;
  voice: Voice;
}

const SHOWN = 5;

export async function summary(
  {ctx, business, voice}: Books,
  focus: Focus,
  period: Period,
): Promise<string[]> {
  const {incomeMinor, expenseMinor, profitMinor, categories} = await recordTotals(
    ctx,
    business,
    period ?? {},
  );
  const figures = {
    period: voice.period(period),
    income: voice.money(incomeMinor),
    expenses: voice.money(expenseMinor),
    profit: voice.money(Math.abs(profitMinor)),
  };
  if (focus === 'profit') {
    if (categories.length === 0) return [voice.say('summary.nothing', figures)];
    return [
      voice.say(profitMinor < 0 ? 'summary.loss' : 'summary.profit', figures),
      voice.say('summary.both', figures),
    ];
  }

  const parts = categories.filter(({kind}) => kind === (focus === 'sales' ? 'income' : 'expense'));
  const nothing = focus === 'sales' ? 'summary.noSales' : 'summary.noExpenses';
  const lines = [
    voice.say(parts.length === 0 ? nothing : `summary.${focus}`, figures),
    ...listed(voice, parts, part =>
      voice.say('row', {name: voice.category(part.category), total: voice.money(part.totalMinor)}),
    ),
  ];
  if (focus === 'expenses') return lines;
  const {outstanding} = await dashboardOf(ctx, business);
  return outstanding.count === 0
    ? lines
    : [...lines, voice.say('summary.unpaid', {total: voice.money(outstanding.totalMinor)})];
}

export async function whoOwes({ctx, business, voice}: Books): Promise<string[]> {
  const {count, totalMinor} = (await dashboardOf(ctx, business)).outstanding;
  if (count === 0) return [voice.say('debtors.none')];
  const rows = await debtors(ctx, business, {limit: SHOWN + 1});
  return [
    voice.say('debtors.some', {count, total: voice.money(totalMinor)}),
    ...customerRows(voice, rows),
  ];
}

export async function owedBy({ctx, business, voice}: Books, name: string): Promise<string[]> {
  const {items} = await listCustomers(ctx, business, {q: name, limit: 200});
  // "Ama" is Ama Mensah, not Kamara.
  const matches = items.filter(customer =>
    ` ${foldText(customer.name)}`.includes(` ${foldText(name)}`),
  );
  if (matches.length === 0) return [voice.say('debtors.unknown', {name})];
  const rows = await debtors(ctx, business, {
    limit: SHOWN + 1,
    customerIds: matches.map(({id}) => id),
  });
  if (rows.length === 0) return [voice.say('debtors.settled', {name})];
  return [voice.say('debtors.named'), ...customerRows(voice, rows)];
}

export async function overdue({ctx, business, voice}: Books): Promise<string[]> {
  const {count, totalMinor} = (await dashboardOf(ctx, business)).overdue;
  if (count === 0) return [voice.say('overdue.none')];
  const {items} = await listInvoices(ctx, business, {status: 'overdue', limit: SHOWN + 1});
  return [
    voice.say('overdue.some', {count, total: voice.money(totalMinor)}),
    ...listed(voice, items, invoice =>
      voice.say('overdue.row', {
        number: invoice.number ?? '',
        name: invoice.customer.name,
        total: voice.money(invoice.totalMinor),
        date: voice.date(invoice.dueDate),
      }),
    ),
  ];
}

export async function bestCustomers(
  {ctx, business, voice}: Books,
  period: Period,
): Promise<string[]> {
  const rows = await topCustomers(ctx, business, {...period, limit: SHOWN});
  const heading = rows.length === 0 ? 'topCustomers.none' : 'topCustomers.some';
  return [voice.say(heading, {period: voice.period(period)}), ...customerRows(voice, rows)];
}

export function leftToFormalize({business, voice}: Books): string[] {
  const {complete, steps} = formalizationChecklist(business);
  if (complete) return [voice.say('formalization.complete')];
  return [
    voice.say('formalization.missing'),
    ...steps.filter(({done}) => !done).map(({field}) => `• ${voice.say(`formalization.${field}`)}`),
    voice.say('formalization.where'),
  ];
}

function customerRows(
  voice: Voice,
  rows: {name: string; count: number; totalMinor: number}[],
): string[] {
  return listed(voice, rows, ({name, count, totalMinor}) =>
    voice.say('customerRow', {name, count, total: voice.money(totalMinor)}),
  );
}

function listed<Row>(voice: Voice, rows: Row[], lineOf: (row: Row) => string): string[] {
  const lines = rows.slice(0, SHOWN).map(lineOf);
  return rows.length > SHOWN ? [...lines, voice.say('more')] : lines;
}

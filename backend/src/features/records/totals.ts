import type {Business, RecordFilter, RecordKind, RecordTotals} from '@amps/core';
import {sql} from 'kysely';
import moment, {type Moment} from 'moment-timezone';
import type {Context} from '../../platform/context';
import type {Span} from './tables';

/** The running totals of one span that start from `from` and before `until`. */
interface Stretch {
  span: Span;
  from: string;
  until: string;
}

const FINER = {year: 'month', month: 'day'} as const;

/** Covers the days with whole years, then months, then days: at most five stretches. */
function stretchesOf(from: Moment, until: Moment, span: Span): Stretch[] {
  if (!from.isBefore(until)) return [];
  const stretch = (start: Moment, end: Moment): Stretch => ({
    span,
    from: start.format('YYYY-MM-DD'),
    until: end.format('YYYY-MM-DD'),
  });
  if (span === 'day') return [stretch(from, until)];
  const start = from.clone().subtract(1, 'day').startOf(span).add(1, span);
  const end = until.clone().startOf(span);
  if (!start.isBefore(end)) return stretchesOf(from, until, FINER[span]);
  return [
    ...stretchesOf(from, start, FINER[span]),
    stretch(start, end),
    ...stretchesOf(end, until, FINER[span]),
  ];
}

export async function recordTotals(
  ctx: Context,
  business: Business,
  {kind, category, from = '1900-01-01', to = '2999-12-31'}: RecordFilter,
): Promise<RecordTotals> {
  const stretches = stretchesOf(moment.utc(from), moment.utc(to).add(1, 'day'), 'year');
  let query = ctx.db
    .selectFrom('recordTotals')
    .select([
      'kind',
      'categoryKey as category',
      sql<number>`sum(count)`.as('count'),
      sql<number>`sum(total_minor)::bigint`.as('totalMinor'),
    ])
    .where('businessId', '=', business.id)
    .where('count', '>', 0)
    .where(where =>
      where.or(
        stretches.map(each =>
          where.and([
            where('span', '=', each.span),
            where('start', '>=', each.from),
            where('start', '<', each.until),
          ]),
        ),
      ),
    );
  if (kind) query = query.where('kind', '=', kind);
  if (category) query = query.where('categoryKey', '=', category.toLowerCase());
  const categories = await query
    .groupBy(['kind', 'categoryKey'])
    .orderBy('totalMinor', 'desc')
    .orderBy('categoryKey')
    .execute();

  const sumOf = (wanted: RecordKind): number =>
    categories.reduce((sum, each) => sum + (each.kind === wanted ? each.totalMinor : 0), 0);
  const [incomeMinor, expenseMinor] = [sumOf('income'), sumOf('expense')];
  return {
    currency: business.currency,
    incomeMinor,
    expenseMinor,
    profitMinor: incomeMinor - expenseMinor,
    categories,
  };
}

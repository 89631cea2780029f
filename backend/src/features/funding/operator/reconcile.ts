import {currencySchema, dateSchema, referenceFromText} from '@amps/core';
import {z} from 'zod';
import type {MobileMoneyProvider, StatementEntry} from '../../../connectors/mobile-money';
import {dateInZone, endOfDay, startOfDay} from '../../../platform/calendar';
import {after, DAY} from '../../../platform/clock';
import type {Context} from '../../../platform/context';
import {inTransaction} from '../../../platform/database';
import type {OperatorCommand} from '../../../platform/operator';
import {Problem} from '../../../platform/problem';
import {reportedText} from '../outcomes';
import {providersOf, requireProvider} from '../rails';
import {lockRequest, promptPoll} from '../requests';
import {isInReview, openReview} from '../reviews';
import type {RequestRow} from '../tables';

const MAX_DAYS = 31;
// A request can reach the provider up to a day after we made it, and its clock is not ours.
const MARGIN = 2 * DAY;
const OURS = [
  'id',
  'kind',
  'state',
  'reference',
  'providerRef',
  'amountMinor',
  'currency',
  'createdAt',
  'finishedAt',
] as const;
type Ours = Pick<RequestRow, (typeof OURS)[number]>;

interface Period {
  from: Date;
  to: Date;
}

interface Finding {
  /** `missing` is booked by us and not on the statement. `extra` is the opposite. */
  kind: 'missing' | 'extra' | 'wrong_amount';
  reference: string | null;
  providerRef: string | null;
  ours: string | null;
  theirs: string | null;
}

function directionOf({kind}: Ours): StatementEntry['direction'] {
  return kind === 'collection' ? 'in' : 'out';
}

/** Our requests that no statement entry has claimed yet. */
class Unmatched {
  readonly left: Set<Ours>;
  private readonly byProviderRef = new Map<string, Ours>();
  private readonly byReference = new Map<string, Ours>();

  constructor(requests: Ours[]) {
    this.left = new Set(requests);
    for (const request of requests) {
      if (request.providerRef) this.byProviderRef.set(request.providerRef, request);
      else this.byReference.set(`${request.reference} ${directionOf(request)}`, request);
    }
  }

  /** Until the provider has told us its reference, only the description identifies an entry. */
  take(entry: StatementEntry): Ours | undefined {
    const reference = referenceFromText(entry.description.split(' ').at(-1) ?? '');
    const request =
      this.byProviderRef.get(entry.providerRef) ??
      this.byReference.get(`${reference} ${entry.direction}`);
    return request && this.left.delete(request) ? request : undefined;
  }
}

function faultOf(entry: StatementEntry, request: Ours | undefined): Finding['kind'] | null {
  if (!request || request.state === 'failed') return 'extra';
  return entry.amountMinor === request.amountMinor && entry.direction === directionOf(request)
    ? null
    : 'wrong_amount';
}

/** Even after an earlier decision, which the statement has now shown to be wrong. */
async function sendToReview(ctx: Context, requestId: string, kind: Finding['kind']): Promise<void> {
  await inTransaction(ctx.db, async tx => {
    const request = await lockRequest(tx, requestId);
    if (await isInReview(tx, requestId)) return;
    const cause = kind === 'wrong_amount' ? 'mismatch' : 'contradiction';
    const detail = `Reconciling at ${ctx.clock.now().toISOString()} found: ${kind}`;
    await openReview(ctx, tx, request, cause, detail);
  });
  // The decision may need the provider's own reference and amount.
  await promptPoll(ctx, 'id', requestId);
}

async function reconcileCurrency(
  ctx: Context,
  currency: string,
  provider: MobileMoneyProvider,
  {from, to}: Period,
): Promise<{checked: number; findings: Finding[]}> {
  const startedAt = ctx.clock.now();
  const entries: StatementEntry[] = [];
  for await (const entry of provider.statement(after(from, -MARGIN), after(to, MARGIN)))
    entries.push(entry);
  // Read second, so that every entry's request exists by now.
  const unmatched = new Unmatched(
    await ctx.db
      .selectFrom('providerRequests')
      .select(OURS)
      .where('provider', '=', provider.name)
      .where('currency', '=', currency)
      .where('createdAt', '>=', after(from, -2 * MARGIN))
      .where('createdAt', '<', after(to, 2 * MARGIN))
      .orderBy('createdAt')
      .execute(),
  );

  const inPeriod = (time: Date | null): boolean => time === null || !(time < from || time >= to);
  const faults: [Finding['kind'], Ours | undefined, StatementEntry | undefined][] = [];
  let checked = 0;
  for (const entry of entries) {
    const request = unmatched.take(entry);
    if (!inPeriod(request?.createdAt ?? entry.at)) continue;
    checked += 1;
    const fault = faultOf(entry, request);
    if (fault) faults.push([fault, request, entry]);
  }
  for (const request of unmatched.left) {
    const bookedBefore =
      request.state === 'completed' &&
      request.finishedAt !== null &&
      request.finishedAt <= startedAt;
    if (bookedBefore && inPeriod(request.createdAt)) faults.push(['missing', request, undefined]);
  }

  for (const [kind, request] of faults) if (request) await sendToReview(ctx, request.id, kind);
  const findings = faults.map(([kind, request, entry]) => ({
    kind,
    reference: request?.reference ?? null,
    providerRef: entry?.providerRef ?? request?.providerRef ?? null,
    ours: request ? `${reportedText(request)} ${directionOf(request)}, ${request.state}` : null,
    theirs: entry ? `${reportedText(entry)} ${entry.direction}` : null,
  }));
  return {checked, findings};
}

const optionsSchema = z.object({from: dateSchema.optional(), to: dateSchema.optional()});

function periodOf(options: unknown, now: Date): Period {
  const days = optionsSchema.parse(options);
  const to = endOfDay(days.to ?? dateInZone(now, 'UTC'), 'UTC');
  const from = days.from ? startOfDay(days.from, 'UTC') : after(to, -2 * DAY);
  if (from >= to || after(from, MAX_DAYS * DAY) < to) {
    throw new Problem('invalid_request', {
      detail: `--from and --to must span 1 to ${MAX_DAYS} days`,
    });
  }
  return {from, to};
}

export const reconcileCommand: OperatorCommand = {
  usage: 'reconcile [currency]',
  summary: "Compare our books with the provider's statement; exits with 0 only if they agree",
  options: [
    ['--from <date>', 'the first day, in UTC (default: the day before the last)'],
    ['--to <date>', 'the last day (default: today)'],
  ],
  async run(ctx, {args: [code], options}) {
    const period = periodOf(options, ctx.clock.now());
    const currencies = code ? [currencySchema.parse(code)] : [...providersOf(ctx).keys()];
    if (currencies.length === 0)
      throw new Problem('no_provider', {detail: 'No provider is connected'});
    let checked = 0;
    let findings: Finding[] = [];
    for (const currency of currencies) {
      const result = await reconcileCurrency(ctx, currency, requireProvider(ctx, currency), period);
      checked += result.checked;
      findings = findings.concat(result.findings);
    }
    return {report: {...period, checked, findings}, foundFaults: findings.length > 0};
  },
};

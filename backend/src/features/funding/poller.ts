import type {
  CheckOutcome,
  MobileMoneyProvider,
  ProviderRequest,
} from '../../connectors/mobile-money';
import {after, SECOND} from '../../platform/clock';
import {perContext, type Context} from '../../platform/context';
import {recordOutcome} from './outcomes';
import {providersOf} from './rails';
import {JOB} from './requests';
import {stuckAt} from './schedule';
import type {RequestRow} from './tables';

export const CALLBACK_PATH = '/provider-callbacks';
const CLAIM_SIZE = 16;
// Counted for each provider, so that one which hangs does not hold up the others.
const CALLS_AT_ONCE = 64;
const CLAIM_MARGIN_MS = 2 * SECOND;

const callsUnderWay = perContext(() => new Map<string, number>());

/** A claim only puts the next poll off, so the work of a process that dies comes due again. */
function claimDue(ctx: Context, now: Date): Promise<RequestRow[]> {
  const slowest = Math.max(0, ...[...providersOf(ctx).values()].map(({timeoutMs}) => timeoutMs));
  const saturated = [...callsUnderWay(ctx)]
    .filter(([, calls]) => calls >= CALLS_AT_ONCE)
    .map(([name]) => name);
  return ctx.db
    .with(
      cte => cte('due').materialized(),
      db =>
        db
          .selectFrom('providerRequests')
          .select('id')
          .where('nextPollAt', '<=', now)
          .$if(saturated.length > 0, query => query.where('provider', 'not in', saturated))
          .orderBy('nextPollAt')
          .limit(CLAIM_SIZE)
          .forNoKeyUpdate()
          .skipLocked(),
    )
    .updateTable('providerRequests')
    .set(eb => ({nextPollAt: after(now, slowest + CLAIM_MARGIN_MS), polls: eb('polls', '+', 1)}))
    .where('id', 'in', eb => eb.selectFrom('due').select('id'))
    .returningAll()
    .execute();
}

/** False if the request was settled, or sent by somebody else, since it was claimed. */
async function countSend(ctx: Context, {id, sends}: RequestRow): Promise<boolean> {
  const {numUpdatedRows} = await ctx.db
    .updateTable('providerRequests')
    .set({sends: sends + 1})
    .where('id', '=', id)
    .where('sends', '=', sends)
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function askProvider(
  ctx: Context,
  provider: MobileMoneyProvider,
  row: RequestRow,
): Promise<CheckOutcome> {
  const request: ProviderRequest = {
    ...row,
    callbackUrl: `${ctx.config.publicUrl}${CALLBACK_PATH}/${row.callbackSecret}`,
  };
  if (row.sends > 0) {
    const outcome = await provider.check(request, row.handle);
    const mayResend = provider.resendIsSafe && ctx.clock.now() < stuckAt(row);
    if (outcome.state !== 'unseen' || !mayResend) return outcome;
  }
  return (await countSend(ctx, row)) ? provider.send(request) : {state: 'unseen'};
}

async function visit(ctx: Context, row: RequestRow): Promise<void> {
  const provider = providersOf(ctx).get(row.currency);
  const outcome: CheckOutcome =
    provider?.name === row.provider
      ? await askProvider(ctx, provider, row)
      : {state: 'unknown', detail: 'The provider is no longer configured for this currency'};
  if (outcome.state === 'unknown') {
    ctx.log.info(
      {provider: row.provider, reference: row.reference, detail: outcome.detail},
      'no answer from a provider',
    );
  }
  await recordOutcome(ctx, row, outcome);
}

/** Starts the calls that are due and does not wait for them. None holds a database connection. */
export async function pollDue(ctx: Context, now: Date): Promise<boolean> {
  const calls = callsUnderWay(ctx);
  const claimed = await claimDue(ctx, now);
  for (const row of claimed) {
    calls.set(row.provider, (calls.get(row.provider) ?? 0) + 1);
    ctx.background.run('provider call', () =>
      visit(ctx, row).finally(() => {
        const underWay = calls.get(row.provider) ?? 1;
        calls.set(row.provider, underWay - 1);
        if (underWay === CALLS_AT_ONCE) ctx.background.wake(JOB);
      }),
    );
  }
  return claimed.length === CLAIM_SIZE;
}

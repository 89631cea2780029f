import {amountToDecimal} from '@amps/core';
import type {CheckOutcome, Outcome, ReportedAmount} from '../../connectors/mobile-money';
import type {Context} from '../../platform/context';
import {inTransaction, type Tx} from '../../platform/database';
import {lockRequest} from './requests';
import {closeReviews, openReview} from './reviews';
import {nextPollAt, retryLookAt, secondLookAt, stuckAt} from './schedule';
import {beginSettling, complete, fail, updateRequest} from './settle';
import type {RequestRow} from './tables';

type Verdict = Extract<Outcome, {state: 'completed' | 'failed'}>;

export function reportedText({amountMinor, currency}: ReportedAmount): string {
  return amountMinor === null
    ? `an unreadable amount of ${JSON.stringify(currency)}`
    : `${currency} ${amountToDecimal(amountMinor, currency)}`;
}

function isVerdict(outcome: CheckOutcome): outcome is Verdict {
  return outcome.state === 'completed' || outcome.state === 'failed';
}

/** Keeps what the provider said, which the operator's decision may need. */
async function noteVerdict(tx: Tx, request: RequestRow, verdict: Verdict): Promise<RequestRow> {
  const paid = verdict.state === 'completed' && verdict.currency === request.currency;
  const noted = {
    providerRef: verdict.providerRef ?? request.providerRef,
    reportedMinor: paid ? verdict.amountMinor : null,
  };
  await updateRequest(tx, request.id, noted);
  return {...request, ...noted};
}

/** Acts on a verdict if it is the first and is what we asked for. Any other goes to the operator. */
async function applyVerdict(
  ctx: Context,
  tx: Tx,
  locked: RequestRow,
  verdict: Verdict,
): Promise<void> {
  const request = await noteVerdict(tx, locked, verdict);
  if (verdict.state === 'completed' && request.reportedMinor !== request.amountMinor) {
    if (request.state === 'open') {
      await updateRequest(tx, request.id, {
        state: 'mismatched',
        finishedAt: ctx.clock.now(),
        nextPollAt: null,
      });
    }
    return openReview(
      ctx,
      tx,
      request,
      'mismatch',
      `The provider reports ${reportedText(verdict)}`,
    );
  }
  if (request.state === verdict.state) return;
  if (request.state !== 'open') {
    const detail = `Booked as ${request.state}, and the provider now reports ${verdict.state}`;
    return openReview(ctx, tx, request, 'contradiction', detail);
  }
  await closeReviews(ctx, tx, request.id, `the provider reported ${verdict.state}`);
  const settling = await beginSettling(ctx, tx, request);
  return verdict.state === 'completed' ? complete(settling) : fail(settling, verdict.reason);
}

function askAgainAt(request: RequestRow, outcome: CheckOutcome, now: Date): Date | null {
  if (!request.finishedAt) return nextPollAt(request, now);
  if (['unknown', 'pending'].includes(outcome.state)) return retryLookAt(request.finishedAt, now);
  return request.state === 'failed' ? secondLookAt(request.finishedAt, now) : null;
}

/**
 * Records one answer from the provider. Answers can come at once and in any order: the lock on
 * the request makes the first verdict the only one that moves money.
 */
export function recordOutcome(
  ctx: Context,
  claimed: RequestRow,
  outcome: CheckOutcome,
): Promise<void> {
  return inTransaction(ctx.db, async tx => {
    const request = await lockRequest(tx, claimed.id);
    const now = ctx.clock.now();

    // If the time has changed since our claim, a callback or a later claim has set it, and it stands.
    if (request.nextPollAt?.getTime() === claimed.nextPollAt?.getTime()) {
      await updateRequest(tx, request.id, {nextPollAt: askAgainAt(request, outcome, now)});
    }
    if (outcome.state === 'pending' && outcome.handle)
      await updateRequest(tx, request.id, {handle: outcome.handle});

    const isRepeatRefused = outcome.state === 'failed' && outcome.atTheDoor && request.sends > 1;
    // The handle may be the repeat's, so the next poll asks by our own id.
    if (isRepeatRefused) await updateRequest(tx, request.id, {handle: null});

    if (isRepeatRefused && request.kind !== 'collection') {
      if (request.state !== 'open') return;
      const detail = `A repeat was refused (${outcome.reason}), but the first attempt may have been paid`;
      await openReview(ctx, tx, request, 'resend_refused', detail);
    } else if (isVerdict(outcome)) {
      await applyVerdict(ctx, tx, request, outcome);
    } else if (request.state === 'open' && now >= stuckAt(request)) {
      await openReview(ctx, tx, request, 'stuck', 'No outcome after 24 hours');
    }
  });
}

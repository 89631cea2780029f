import {maskedDestination, referenceFromText} from '@amps/core';
import {z} from 'zod';
import {readBalances} from '../../../ledger';
import type {Context} from '../../../platform/context';
import {inTransaction} from '../../../platform/database';
import type {OperatorCommand} from '../../../platform/operator';
import {Problem} from '../../../platform/problem';
import {readUser} from '../../people';
import {hostedHooksOf} from '../hosted';
import {reportedText} from '../outcomes';
import {addRequest, lockRequest} from '../requests';
import {closeReviews} from '../reviews';
import {beginSettling, complete, fail, refundCollection, type Settling} from '../settle';

const REVIEWS_SHOWN = 500;
const decisionSchema = z.enum(['completed', 'failed', 'refund', 'dismiss']);
type Decision = z.infer<typeof decisionSchema>;

function refusal(detail: string): Problem {
  return new Problem('invalid_request', {detail});
}

function openReviews(ctx: Context, reference?: string): Promise<OpenReview[]> {
  return ctx.db
    .selectFrom('providerReviews')
    .innerJoin('providerRequests', 'id', 'requestId')
    .selectAll('providerRequests')
    .select(['cause', 'detail', 'openedAt'])
    .where('closedAt', 'is', null)
    .$if(reference !== undefined, query => query.where('reference', '=', reference ?? ''))
    .orderBy('openedAt')
    .orderBy('createdAt')
    .limit(REVIEWS_SHOWN)
    .execute();
}
type OpenReview = Settling['request'] & {cause: string; detail: string; openedAt: Date};

export const listReviewsCommand: OperatorCommand = {
  usage: 'reviews',
  summary: 'List the payments that wait for a decision, oldest first',
  async run(ctx) {
    const report = (await openReviews(ctx)).map(review => {
      const {reference, kind, cause, detail, provider, providerRef, state, openedAt} = review;
      const asked = {
        amount: reportedText(review),
        account: maskedDestination(review.party),
        correlationId: review.id,
      };
      return {reference, kind, cause, detail, ...asked, provider, providerRef, state, openedAt};
    });
    return {report};
  },
};

async function settledByOperatorBefore({tx, request}: Settling): Promise<boolean> {
  const earlier = await tx
    .selectFrom('providerReviews')
    .select('cause')
    .where('requestId', '=', request.id)
    .where('cause', '=', 'contradiction')
    .where('resolution', 'in', ['completed', 'failed', 'refund'])
    .executeTakeFirst();
  return earlier !== undefined;
}

async function confirmsAnotherAmount({tx, request}: Settling): Promise<boolean> {
  const mismatch = await tx
    .selectFrom('providerReviews')
    .select('cause')
    .where('requestId', '=', request.id)
    .where('cause', '=', 'mismatch')
    .executeTakeFirst();
  return mismatch !== undefined && request.reportedMinor !== request.amountMinor;
}

async function bookCompleted(settling: Settling): Promise<void> {
  const {tx, request, payment} = settling;
  if (request.state === 'completed')
    throw refusal('It is already booked as completed. Use dismiss.');
  if (request.kind === 'collection' && (await confirmsAnotherAmount(settling))) {
    throw refusal(
      'The provider confirms another amount, so ours cannot be credited. Use refund or failed.',
    );
  }
  if (payment.action === 'topup' && request.kind === 'collection') {
    const {deletedAt} = await tx
      .selectFrom('users')
      .select('deletedAt')
      .where('id', '=', payment.userId)
      .forShare()
      .executeTakeFirstOrThrow();
    if (deletedAt) throw refusal('The account has been deleted. Use refund.');
  }
  await complete(settling);
}

async function bookFailed(settling: Settling): Promise<void> {
  const {request, payment} = settling;
  if (request.state === 'failed') throw refusal('It is already booked as failed.');
  if (
    request.kind === 'collection' &&
    request.state === 'completed' &&
    payment.status !== 'completed'
  ) {
    throw refusal('It was never credited, and has been sent back. Use dismiss.');
  }
  await fail(settling, 'closed_by_operator');
}

async function refund(settling: Settling): Promise<void> {
  const {ctx, tx, request, payment} = settling;
  const {kind, state, provider, amountMinor, party, refundOf, reportedMinor} = request;
  if (kind === 'refund' && state === 'failed') {
    return addRequest(ctx, tx, payment, {kind, provider, amountMinor, party, refundOf});
  }
  if (kind !== 'collection' || state === 'completed' || !reportedMinor) {
    throw refusal(
      'Only a collection that arrived in our currency and was not credited, or a failed refund, can be refunded.',
    );
  }
  if (payment.action === 'hosted_payment' && payment.status === 'pending')
    await hostedHooksOf(ctx).failed?.(tx, payment);
  await refundCollection(settling, reportedMinor);
}

async function dismiss({request}: Settling): Promise<void> {
  if (request.state === 'open' || request.state === 'mismatched') {
    throw refusal('It is still pending, so it needs an outcome: completed, failed or refund.');
  }
  if (request.kind === 'refund' && request.state === 'failed') {
    throw refusal(
      'The money is still in suspense. Use refund to try again, or completed if it was paid.',
    );
  }
}

const DECISIONS: Record<Decision, (settling: Settling) => Promise<void>> = {
  completed: bookCompleted,
  failed: bookFailed,
  refund,
  dismiss,
};

/** A provider can take back a payout after its account has been deleted. */
async function strandedMoneyWarning(
  ctx: Context,
  userId: string,
  currency: string,
): Promise<string> {
  const {deletedAt} = await readUser(ctx.db, userId);
  const balance = (await readBalances(ctx.db, userId)).find(each => each.currency === currency);
  return deletedAt && balance?.availableMinor
    ? ` The account is deleted and now has money in it. Send it on with: payout ${userId} ${currency}`
    : '';
}

export const settleCommand: OperatorCommand = {
  usage: 'settle <reference> <decision>',
  summary: `Decide a payment in the review queue: ${decisionSchema.options.join(', ')}`,
  async run(ctx, {args: [typed = '', word]}) {
    const decision = decisionSchema.safeParse(word).data;
    if (!decision) throw refusal(`The decision is one of: ${decisionSchema.options.join(', ')}.`);
    const notInQueue = new Problem('not_found', {detail: `${typed} is not in the review queue`});
    const [review] = await openReviews(ctx, referenceFromText(typed) ?? '');
    if (!review) throw notInQueue;

    const {userId} = await inTransaction(ctx.db, async tx => {
      const settling = await beginSettling(ctx, tx, await lockRequest(tx, review.id));
      if (
        decision !== 'dismiss' &&
        review.kind !== 'refund' &&
        (await settledByOperatorBefore(settling))
      ) {
        throw refusal('Its outcome has been overturned once, and cannot be again. Use dismiss.');
      }
      // The provider, or another operator, may have settled it while we waited for the lock.
      if ((await closeReviews(ctx, tx, review.id, decision)) === 0) throw notInQueue;
      await DECISIONS[decision](settling);
      return settling.payment;
    });
    const warning = await strandedMoneyWarning(ctx, userId, review.currency);
    return {report: `Settled the ${review.kind} ${review.reference}: ${decision}.${warning}`};
  },
};

import type {Context} from '../../platform/context';
import {afterCommit, type Tx} from '../../platform/database';
import type {RequestRow, ReviewCause} from './tables';

export async function openReview(
  ctx: Context,
  tx: Tx,
  request: RequestRow,
  cause: ReviewCause,
  detail: string,
): Promise<void> {
  const opened = await tx
    .insertInto('providerReviews')
    .values({requestId: request.id, cause, detail, openedAt: ctx.clock.now()})
    .onConflict(conflict => conflict.doNothing())
    .returning('cause')
    .executeTakeFirst();
  if (opened)
    afterCommit(tx, () =>
      ctx.log.warn({reference: request.reference, cause}, 'a payment needs review'),
    );
}

export async function isInReview(tx: Tx, requestId: string): Promise<boolean> {
  const open = await tx
    .selectFrom('providerReviews')
    .select('cause')
    .where('requestId', '=', requestId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return open !== undefined;
}

/** Returns how many were open. */
export async function closeReviews(
  ctx: Context,
  tx: Tx,
  requestId: string,
  resolution: string,
): Promise<number> {
  const {numUpdatedRows} = await tx
    .updateTable('providerReviews')
    .set({closedAt: ctx.clock.now(), resolution})
    .where('requestId', '=', requestId)
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

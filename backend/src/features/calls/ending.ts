import type {CallEntry} from '@amps/core';
import {SECOND} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {afterCommit, inTransaction, type Tx} from '../../platform/database';
import {announceMessages, postServerMessage} from '../chat';
import {announceCall, lockCall, seatOf, updateCall, type CallRow} from './store';

/** An active call ends when either side has not been heard from for this long. */
export const SILENCE_MS = 60 * SECOND;

interface Ending {
  state: CallEntry['state'];
  endedAt: Date;
  busy?: boolean;
}

async function closeCall(ctx: Context, tx: Tx, id: string, ending: Ending): Promise<CallRow> {
  // The seats hold both parties' network addresses, which are not kept after the call.
  await tx.deleteFrom('callSeats').where('callId', '=', id).execute();
  const closed = await updateCall(tx, id, {...ending, dueAt: null});
  await announceCall(ctx, tx, closed);
  return closed;
}

/** Ends a locked, live call, and leaves its one entry in the conversation. */
export async function finishCall(
  ctx: Context,
  tx: Tx,
  id: string,
  ending: Ending,
): Promise<CallRow> {
  const call = await closeCall(ctx, tx, id, ending);
  const lasted = ending.endedAt.getTime() - (call.startedAt ?? ending.endedAt).getTime();
  const seconds = Math.max(0, Math.floor(lasted / SECOND));
  const entry: CallEntry = {state: ending.state, busy: call.busy, seconds};
  const posted = await postServerMessage(ctx, tx, {
    senderId: call.callerId,
    recipientId: call.calleeId,
    kind: 'call',
    refId: id,
    details: entry,
    silent: ending.state !== 'missed',
  });
  afterCommit(tx, () => announceMessages(ctx, [posted]));
  return call;
}

/** The deadline holds whether or not the ticker has come round yet. */
export async function finishIfDue(
  ctx: Context,
  tx: Tx,
  call: CallRow,
  now: Date,
): Promise<CallRow> {
  const {id, dueAt, state} = call;
  if (!dueAt || dueAt > now) return call;
  return state === 'ringing'
    ? finishCall(ctx, tx, id, {state: 'missed', endedAt: dueAt})
    : finishCall(ctx, tx, id, {state: 'ended', endedAt: new Date(dueAt.getTime() - SILENCE_MS)});
}

export async function finishNextDueCall(ctx: Context, now: Date): Promise<boolean> {
  return inTransaction(ctx.db, async tx => {
    const due = await tx
      .selectFrom('calls')
      .selectAll()
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (due) await finishIfDue(ctx, tx, due, now);
    return due !== undefined;
  });
}

export async function dropCallOf(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const seat = await seatOf(tx, userId);
  const call = seat && (await lockCall(tx, seat.callId, userId));
  if (call?.dueAt) await closeCall(ctx, tx, call.id, {state: 'ended', endedAt: ctx.clock.now()});
}

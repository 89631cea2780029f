import {
  laterSignal,
  RING_SECONDS,
  type Call,
  type CallSync,
  type CallSyncRequest,
} from '@amps/core';
import type {Caller} from '../../platform/caller';
import {after, MINUTE, SECOND} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {afterCommit, inTransaction, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {newId, randomCode} from '../../platform/random';
import {spendRateLimit} from '../../platform/rate-limit';
import {requireContact, requirePeer} from '../chat';
import {finishCall, finishIfDue, SILENCE_MS} from './ending';
import {iceSettings} from './relay';
import {
  announceCall,
  lockCall,
  otherParty,
  seatOf,
  seatsOf,
  updateCall,
  updateSeat,
  viewOf,
  type CallRow,
} from './store';

const CALLS_PLACED = {name: 'calls', max: 30, windowMs: 10 * MINUTE};
const TICKET_LENGTH = 26;

function withCall<Result>(
  ctx: Context,
  {userId}: Caller,
  callId: string,
  work: (tx: Tx, call: CallRow, now: Date) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx.db, async tx => {
    const locked = await lockCall(tx, callId, userId);
    const now = ctx.clock.now();
    return work(tx, await finishIfDue(ctx, tx, locked, now), now);
  });
}

/** The call that this device is on, or could answer. */
export async function currentCall(ctx: Context, caller: Caller): Promise<Call | null> {
  const seat = await seatOf(ctx.db, caller.userId);
  if (!seat) return null;
  const here = seat.sessionId === null || seat.sessionId === caller.sessionId;
  return withCall(ctx, caller, seat.callId, async (tx, call) =>
    call.dueAt && here ? viewOf(ctx, tx, call, caller.userId) : null,
  );
}

export async function placeCall(
  ctx: Context,
  caller: Caller,
  conversationId: string,
): Promise<Call> {
  const {userId, sessionId} = caller;
  const calleeId = await requirePeer(ctx.db, conversationId, userId);
  // A repeat after a lost reply gets the same call.
  const current = await currentCall(ctx, caller);
  if (current?.callerId === userId && current.calleeId === calleeId) return current;
  await requireContact(ctx.db, userId, calleeId);
  await spendRateLimit(ctx, CALLS_PLACED, userId);

  return inTransaction(ctx.db, async tx => {
    const now = ctx.clock.now();
    const call: CallRow = {
      id: newId(),
      conversationId,
      callerId: userId,
      calleeId,
      state: 'ringing',
      busy: false,
      dueAt: after(now, RING_SECONDS * SECOND),
      startedAt: null,
      endedAt: null,
      createdAt: now,
    };
    await tx.insertInto('calls').values(call).execute();
    // In id order, so that two people who call each other at once cannot deadlock.
    const seats = [userId, calleeId].sort().map(id => ({
      userId: id,
      callId: call.id,
      ticket: randomCode(TICKET_LENGTH),
      sessionId: id === userId ? sessionId : null,
      seenAt: now,
    }));
    const seated = await tx
      .insertInto('callSeats')
      .values(seats)
      .onConflict(conflict => conflict.column('userId').doNothing())
      .returning('userId')
      .execute();
    if (!seated.some(seat => seat.userId === userId)) throw new Problem('already_in_call');
    if (seated.length < seats.length) {
      const missed = await finishCall(ctx, tx, call.id, {
        state: 'missed',
        endedAt: now,
        busy: true,
      });
      return viewOf(ctx, tx, missed, userId);
    }
    await announceCall(ctx, tx, call);
    return viewOf(ctx, tx, call, userId);
  });
}

/** Only the callee's first answer changes anything. The reply says how the call stands. */
export function answerCall(ctx: Context, caller: Caller, callId: string): Promise<Call> {
  const {userId, sessionId} = caller;
  return withCall(ctx, caller, callId, async (tx, call, now) => {
    if (call.state !== 'ringing' || call.calleeId !== userId) return viewOf(ctx, tx, call, userId);
    await updateSeat(tx, userId, {sessionId, seenAt: now});
    await updateSeat(tx, call.callerId, {seenAt: now});
    const dueAt = after(now, SILENCE_MS);
    const active = await updateCall(tx, callId, {state: 'active', startedAt: now, dueAt});
    await announceCall(ctx, tx, active);
    return viewOf(ctx, tx, active, userId);
  });
}

/** A device that is not on the call cannot end it, so a late Decline spares an answered call. */
export function hangUp(ctx: Context, caller: Caller, callId: string): Promise<Call> {
  const {userId, sessionId} = caller;
  return withCall(ctx, caller, callId, async (tx, call, now) => {
    const seat = call.dueAt && (await seatOf(tx, userId));
    if (!seat || (seat.sessionId ?? sessionId) !== sessionId) return viewOf(ctx, tx, call, userId);
    const unanswered = userId === call.calleeId ? 'declined' : 'missed';
    const state = call.state === 'active' ? 'ended' : unanswered;
    return viewOf(ctx, tx, await finishCall(ctx, tx, callId, {state, endedAt: now}), userId);
  });
}

/** Keeps an active call alive, and swaps signals between the two devices that are on it. */
export function syncCall(
  ctx: Context,
  caller: Caller,
  callId: string,
  request: CallSyncRequest,
): Promise<CallSync> {
  const {userId, sessionId} = caller;
  return withCall(ctx, caller, callId, async (tx, call, now) => {
    const view = await viewOf(ctx, tx, call, userId);
    const seats = call.state === 'active' ? await seatsOf(tx, callId) : [];
    const own = seats.find(seat => seat.userId === userId && seat.sessionId === sessionId);
    const peer = seats.find(seat => seat.userId === otherParty(call, userId));
    if (!own || !peer) return {call: view, ice: null, peerSignal: null};

    const signal = laterSignal(own.signal, request.signal ?? null);
    await updateSeat(tx, userId, {seenAt: now, signal});
    // This side is here now, so the deadline waits on the other.
    await updateCall(tx, callId, {dueAt: after(peer.seenAt, SILENCE_MS)});
    if (signal && signal !== own.signal) {
      afterCommit(tx, () => ctx.sockets.send(peer.userId, 'call:signal', {callId, signal}));
    }
    const isNews = (peer.signal?.revision ?? 0) > request.knownRevision;
    return {call: view, ice: iceSettings(ctx, callId), peerSignal: isNews ? peer.signal : null};
  });
}

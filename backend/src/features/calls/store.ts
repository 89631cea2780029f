import type {Call, CallSignal, CallState} from '@amps/core';
import type {Context} from '../../platform/context';
import {afterCommit, type Db, type Tx} from '../../platform/database';
import {notFound} from '../../platform/problem';

export interface CallRow {
  id: string;
  conversationId: string;
  callerId: string;
  calleeId: string;
  state: CallState;
  busy: boolean;
  /** When a ringing call is missed, or a silent active one is ended. */
  dueAt: Date | null;
  startedAt: Date | null;
  endedAt: Date | null;
  createdAt: Date;
}

export interface Seat {
  userId: string;
  callId: string;
  ticket: string;
  /** The device that is on the call. The callee has none until she answers. */
  sessionId: string | null;
  signal: CallSignal | null;
  seenAt: Date;
}

declare module '../../platform/database/tables' {
  interface Tables {
    calls: CallRow;
    callSeats: Seat;
  }
}

export const otherParty = (call: CallRow, userId: string): string =>
  userId === call.callerId ? call.calleeId : call.callerId;

/** Every change to a call or its seats is made under this lock. */
export async function lockCall(tx: Tx, callId: string, userId: string): Promise<CallRow> {
  const call = await tx
    .selectFrom('calls')
    .selectAll()
    .where('id', '=', callId)
    .forUpdate()
    .executeTakeFirst();
  if (!call || (call.callerId !== userId && call.calleeId !== userId)) throw notFound();
  return call;
}

export function updateCall(tx: Tx, id: string, change: Partial<CallRow>): Promise<CallRow> {
  return tx
    .updateTable('calls')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function seatOf(db: Db, userId: string): Promise<Seat | undefined> {
  return db.selectFrom('callSeats').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export function seatsOf(db: Db, callId: string): Promise<Seat[]> {
  return db.selectFrom('callSeats').selectAll().where('callId', '=', callId).execute();
}

export async function updateSeat(tx: Tx, userId: string, change: Partial<Seat>): Promise<void> {
  await tx.updateTable('callSeats').set(change).where('userId', '=', userId).execute();
}

export async function viewOf(ctx: Context, db: Db, call: CallRow, userId: string): Promise<Call> {
  const peer = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoUrl'])
    .where('id', '=', otherParty(call, userId))
    .executeTakeFirstOrThrow();
  const seat = await seatOf(db, userId);
  const ticket = seat?.callId === call.id ? seat.ticket : 'closed';
  const {dueAt, startedAt, endedAt, createdAt, ...facts} = call;
  return {
    ...facts,
    peer,
    roomUrl: `${ctx.config.publicUrl}/calls/room/${ticket}`,
    startedAt: startedAt?.toISOString() ?? null,
    endedAt: endedAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  };
}

/** Tells all of both parties' devices, once the transaction commits. */
export async function announceCall(ctx: Context, tx: Tx, call: CallRow): Promise<void> {
  for (const userId of [call.callerId, call.calleeId]) {
    const view = await viewOf(ctx, tx, call, userId);
    const event = call.state === 'ringing' && userId === call.calleeId ? 'call:ring' : 'call:state';
    afterCommit(tx, () => ctx.sockets.send(userId, event, view));
  }
}

import type {SecurityNotice} from '@amps/core';
import type {Context} from '../../platform/context';
import {afterCommit, type Db, type Tx} from '../../platform/database';
import {newId} from '../../platform/random';
import type {Session} from './tables';

const MAX_SHOWN = 20;

type Kind = SecurityNotice['kind'];
type NoticeRow = Omit<SecurityNotice, 'createdAt'> & {createdAt: Date};

function noticeOf(ctx: Context, {deviceLabel}: Session, kind: Kind): NoticeRow {
  return {id: newId(), kind, deviceLabel, createdAt: ctx.clock.now()};
}

/** Each device gets its own row: one that is off hears later, and none can dismiss another's. */
export async function notifyOtherDevices(
  ctx: Context,
  tx: Tx,
  actor: Session,
  kind: Kind,
): Promise<void> {
  const others = await tx
    .selectFrom('sessions')
    .select('id as sessionId')
    .where('userId', '=', actor.userId)
    .where('id', '!=', actor.id)
    .where('endedAt', 'is', null)
    .execute();
  if (others.length === 0) return;
  const notice = noticeOf(ctx, actor, kind);
  await tx
    .insertInto('securityNotices')
    .values(others.map(other => ({...other, ...notice})))
    .execute();
  const event = {...notice, createdAt: notice.createdAt.toISOString()};
  afterCommit(tx, () => ctx.sockets.send(actor.userId, 'security:notice', event, actor.id));
}

/** For a user whose only device this was. The notice waits under the sign-in that has ended. */
export async function notifyNextSignIn(
  ctx: Context,
  tx: Tx,
  ended: Session,
  kind: Kind,
): Promise<void> {
  await tx
    .insertInto('securityNotices')
    .values({sessionId: ended.id, ...noticeOf(ctx, ended, kind)})
    .execute();
}

export async function takeWaitingNotices(tx: Tx, {id, userId}: Session): Promise<void> {
  const ended = tx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('endCause', '=', 'token_reused');
  await tx
    .updateTable('securityNotices')
    .set({sessionId: id})
    .where('sessionId', 'in', ended)
    .execute();
}

export async function listNotices(db: Db, sessionId: string): Promise<SecurityNotice[]> {
  const rows = await db
    .selectFrom('securityNotices')
    .select(['id', 'kind', 'deviceLabel', 'createdAt'])
    .where('sessionId', '=', sessionId)
    .orderBy('id', 'desc')
    .limit(MAX_SHOWN)
    .execute();
  return rows.map(row => ({...row, createdAt: row.createdAt.toISOString()}));
}

export async function dismissNotices(db: Db, sessionId: string, ids: string[]): Promise<void> {
  await db
    .deleteFrom('securityNotices')
    .where('sessionId', '=', sessionId)
    .where('id', 'in', ids)
    .execute();
}

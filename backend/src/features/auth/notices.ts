import type {SecurityNotice} from '@amps/core';
import type {Context} from '../../platform/context';
import {afterCommit, type Db, type Tx} from '../../platform/database';
import {newId} from '../../platform/random';
import type {Session} from './tables';

const MAX_SHOWN = 20;

/** Each device gets its own row: one that is off hears later, and none can dismiss another's. */
export async function notifyOtherDevices(
  ctx: Context,
  tx: Tx,
  actor: Session,
  kind: SecurityNotice['kind'],
): Promise<void> {
  const others = await tx
    .selectFrom('sessions')
    .select('id as sessionId')
    .where('userId', '=', actor.userId)
    .where('id', '!=', actor.id)
    .where('endedAt', 'is', null)
    .execute();
  if (others.length === 0) return;
  const notice = {id: newId(), kind, deviceLabel: actor.deviceLabel, createdAt: ctx.clock.now()};
  await tx
    .insertInto('securityNotices')
    .values(others.map(other => ({...other, ...notice})))
    .execute();
  const event = {...notice, createdAt: notice.createdAt.toISOString()};
  afterCommit(tx, () => ctx.sockets.send(actor.userId, 'security:notice', event, actor.id));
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

import {after, SECOND} from '../../platform/clock';
import {perContext, type Context} from '../../platform/context';
import {prepare} from '../../platform/database';

const EVERY = 30 * SECOND;

const findEnded = prepare<{id: string}>(
  'select id from sessions where id = any($1::uuid[]) and ended_at is not null',
);

const scheduleOf = perContext(ctx => ({dueAt: ctx.clock.now()}));

/** A sign-out's event is lost if its server dies, or loses the database, just after the commit. */
export async function closeEndedSockets(ctx: Context, now: Date): Promise<void> {
  const schedule = scheduleOf(ctx);
  if (now < schedule.dueAt) return;
  schedule.dueAt = after(now, EVERY);
  const connected = ctx.sockets.sessionIds();
  if (connected.length === 0) return;
  for (const {id} of await findEnded(ctx.db, connected)) ctx.sockets.disconnectSession(id);
}

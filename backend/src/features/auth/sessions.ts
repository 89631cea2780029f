import {BatchQueue} from '../../platform/batch-queue';
import type {Caller} from '../../platform/caller';
import {SECOND} from '../../platform/clock';
import {perContext, type Context} from '../../platform/context';
import {prepare} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {readToken} from './tokens';

type LiveSession = Omit<Caller, 'tokenExpiresAt'>;

const findLive = prepare<LiveSession>(`
  select sessions.id as session_id, user_id,
    (select handle is not null from users where users.id = user_id) as has_profile
  from sessions where sessions.id = any($1::uuid[]) and ended_at is null`);

// Every request asks the database, so that a sign-out holds at once on every process.
const liveSessions = perContext(
  ctx =>
    new BatchQueue<string, LiveSession | undefined>(async ids => {
      const found = new Map((await findLive(ctx.db, ids)).map(row => [row.sessionId, row]));
      return ids.map(id => found.get(id));
    }),
);

export async function authenticate(ctx: Context, accessToken: string): Promise<Caller> {
  const {sid, exp} = readToken(ctx, 'access', accessToken);
  const tokenExpiresAt = new Date(exp * SECOND);
  const session = tokenExpiresAt > ctx.clock.now() && (await liveSessions(ctx).add(sid));
  if (!session) throw new Problem('unauthorized');
  return {...session, tokenExpiresAt};
}

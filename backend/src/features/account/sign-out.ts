import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {notFound, Problem} from '../../platform/problem';
import {assertPinUndisputed, isFunded, withPin} from '../approval';
import {endSessions} from '../auth';

export async function signOutDevice(
  ctx: Context,
  caller: Caller,
  deviceId: string,
  pin: string | undefined,
): Promise<void> {
  const {userId, sessionId} = caller;
  await ctx.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', deviceId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);

  await withPin(ctx, caller, pin, async (tx, _session, current) => {
    assertPinUndisputed(ctx, current);
    // Otherwise a thief would first remove the devices that can undo his first PIN.
    if (!current && deviceId < sessionId && (await isFunded(tx, userId)))
      throw new Problem('older_device_protected');
    await endSessions(ctx, tx, userId, ['=', deviceId]);
  });
}

import type {Context} from '../../platform/context';
import {inTransaction, type Tx} from '../../platform/database';
import {deleteFiles} from './files';

const BATCH = 50;

/** Deletes images that nothing holds. Returns true if there may be more. */
export function sweepMedia(ctx: Context, now: Date): Promise<boolean> {
  return inTransaction(ctx.db, async tx => {
    const due = await tx
      .selectFrom('media')
      .select('id')
      .where('sweepAt', '<=', now)
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    if (due.length === 0) return false;
    const ids = due.map(({id}) => id);
    // Files go first: a row without files is swept again, but files without a row never are.
    await Promise.all(ids.map(id => deleteFiles(ctx.config.dataDir, id)));
    await tx.deleteFrom('media').where('id', 'in', ids).execute();
    return ids.length === BATCH;
  });
}

/** Hides the images at once. The sweep deletes the files, since the deletion may yet roll back. */
export async function eraseMedia(ctx: Context, tx: Tx, userId: string): Promise<void> {
  await tx
    .updateTable('media')
    .set({clientId: null, sweepAt: ctx.clock.now()})
    .where('ownerId', '=', userId)
    .execute();
  await tx
    .deleteFrom('mediaAttachments')
    .where('mediaId', 'in', tx.selectFrom('media').select('id').where('ownerId', '=', userId))
    .execute();
}

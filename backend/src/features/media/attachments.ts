import type {Media} from '@amps/core';
import {after, HOUR} from '../../platform/clock';
import type {Db, Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {toMedia} from './tables';

interface Attachment {
  ownerId: string;
  /** Names what holds the images, such as `post:<id>`. */
  subject: string;
  mediaIds: string[];
  /** Who besides the owner may see them. `everyone` is every signed-in user. */
  audience: 'owner' | 'everyone' | {withUserId: string};
  now: Date;
}

// Long enough for an edit that was made offline to bring a replaced image back.
const KEPT_AFTER_RELEASE_MS = HOUR;

/** Makes these the subject's images, in this order, and releases those that it had before. */
export async function setAttachments(
  tx: Tx,
  {ownerId, subject, mediaIds, audience, now}: Attachment,
): Promise<Media[]> {
  const released = await tx
    .deleteFrom('mediaAttachments')
    .where('subject', '=', subject)
    .returning('mediaId')
    .execute();
  const touched = [...mediaIds, ...released.map(({mediaId}) => mediaId)];
  if (touched.length === 0) return [];

  // The lock keeps the sweep, and other subjects of the same images, out until the commit.
  const rows = await tx
    .selectFrom('media')
    .selectAll()
    .where('id', 'in', touched)
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .forUpdate()
    .execute();
  const attached = mediaIds.map(id => {
    const row = rows.find(each => each.id === id && each.clientId !== null);
    if (!row) throw new Problem('image_unavailable');
    return toMedia(row);
  });

  if (mediaIds.length > 0) {
    const viewers = {
      everyone: audience === 'everyone',
      viewerId: typeof audience === 'object' ? audience.withUserId : null,
    };
    await tx
      .insertInto('mediaAttachments')
      .values(mediaIds.map(mediaId => ({subject, mediaId, ...viewers})))
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await tx.updateTable('media').set({sweepAt: null}).where('id', 'in', mediaIds).execute();
  }
  await tx
    .updateTable('media')
    .set({sweepAt: after(now, KEPT_AFTER_RELEASE_MS)})
    .where('id', 'in', touched)
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('mediaAttachments').select('subject').whereRef('mediaId', '=', 'media.id'),
        ),
      ),
    )
    .execute();
  return attached;
}

export async function maySee(db: Db, userId: string, mediaId: string): Promise<boolean> {
  const row = await db
    .selectFrom('media')
    .leftJoin('mediaAttachments', 'mediaId', 'id')
    .select('id')
    .where('id', '=', mediaId)
    .where(where =>
      where.or([
        where('ownerId', '=', userId),
        where('everyone', '=', true),
        where('viewerId', '=', userId),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

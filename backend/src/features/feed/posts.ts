import {FEED_LIMITS, type Likes, type Post, type PostRequest} from '@amps/core';
import {isDeepStrictEqual} from 'node:util';
import {HOUR} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {afterCommit, inTransaction, type Db, type Tx} from '../../platform/database';
import {notFound, Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {spendRateLimit} from '../../platform/rate-limit';
import {findBusiness} from '../business';
import {setAttachments} from '../media';
import {lockUser} from '../people';
import type {PostRow} from './tables';
import {toPosts} from './timeline';

const POSTING = {name: 'post', max: FEED_LIMITS.postsPerHour, windowMs: HOUR};
const FOLLOWERS_AT_A_TIME = 200;

type Content = Pick<PostRow, 'ownerId' | 'clientId' | 'authorId' | 'text' | 'imageIds'>;

function findSent(db: Db, {ownerId, clientId}: Content): Promise<PostRow | undefined> {
  return db
    .selectFrom('posts')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

function says(post: PostRow | undefined, content: Content): post is PostRow {
  return isDeepStrictEqual(post, {...post, ...content});
}

async function attach(
  ctx: Context,
  tx: Tx,
  {id, ownerId}: PostRow,
  mediaIds: string[],
): Promise<void> {
  await setAttachments(tx, {
    ownerId,
    subject: `post:${id}`,
    mediaIds,
    audience: 'everyone',
    now: ctx.clock.now(),
  });
}

async function remove(ctx: Context, tx: Tx, ownerId: string, postId: string): Promise<void> {
  const post = await tx
    .deleteFrom('posts')
    .where('id', '=', postId)
    .where('ownerId', '=', ownerId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  await attach(ctx, tx, post, []);
}

async function announce(ctx: Context, {id: postId, authorId, ownerId}: PostRow): Promise<void> {
  const followers = ctx.db
    .selectFrom('follows')
    .select('followerId')
    .where('followeeOwnerId', '=', ownerId)
    .where('followeeId', '=', authorId)
    .orderBy('followerId')
    .limit(FOLLOWERS_AT_A_TIME);
  let last: string | undefined;
  do {
    const batch = await (last ? followers.where('followerId', '>', last) : followers).execute();
    for (const {followerId} of batch) ctx.sockets.send(followerId, 'feed:new', {postId, authorId});
    last = batch[FOLLOWERS_AT_A_TIME - 1]?.followerId;
  } while (last);
}

async function store(ctx: Context, content: Content): Promise<PostRow> {
  await spendRateLimit(ctx, POSTING, content.ownerId);
  return inTransaction(ctx.db, async tx => {
    await lockUser(tx, content.ownerId);
    const sent = await findSent(tx, content);
    const sentId = sent?.id;
    if (says(sent, content)) return sent;
    // The writer changed her draft after a lost reply: she meant one post, and this is it.
    if (sentId) await remove(ctx, tx, content.ownerId, sentId);
    const post = await tx
      .insertInto('posts')
      .values({...content, id: newId(), createdAt: ctx.clock.now()})
      .returningAll()
      .executeTakeFirstOrThrow();
    await attach(ctx, tx, post, post.imageIds);
    afterCommit(tx, () => ctx.background.run('feed:new', () => announce(ctx, post)));
    return post;
  });
}

export async function publishPost(
  ctx: Context,
  ownerId: string,
  {asBusiness, ...draft}: PostRequest,
): Promise<Post> {
  const authorId = asBusiness ? (await findBusiness(ctx, ownerId))?.id : ownerId;
  if (!authorId) throw new Problem('business_required');
  const content = {...draft, ownerId, authorId};
  const sent = await findSent(ctx.db, content);
  const row = says(sent, content) ? sent : await store(ctx, content);
  const like = await ctx.db
    .selectFrom('postLikes')
    .select('postId')
    .where('postId', '=', row.id)
    .where('userId', '=', ownerId)
    .executeTakeFirst();
  const [post] = await toPosts(ctx, [{...row, liked: like !== undefined}]);
  if (!post) throw notFound();
  return post;
}

export function deletePost(ctx: Context, ownerId: string, postId: string): Promise<void> {
  return inTransaction(ctx.db, tx => remove(ctx, tx, ownerId, postId));
}

export function setLiked(
  ctx: Context,
  userId: string,
  postId: string,
  liked: boolean,
): Promise<Likes> {
  return inTransaction(ctx.db, async tx => {
    await lockUser(tx, userId);
    const post = await tx
      .selectFrom('posts')
      .select('likeCount')
      .where('id', '=', postId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    const changed = liked
      ? await tx
          .insertInto('postLikes')
          .values({postId, userId})
          .onConflict(conflict => conflict.doNothing())
          .returning('postId')
          .executeTakeFirst()
      : await tx
          .deleteFrom('postLikes')
          .where('postId', '=', postId)
          .where('userId', '=', userId)
          .returning('postId')
          .executeTakeFirst();
    if (!changed) return {likeCount: post.likeCount, liked};
    const likeCount = post.likeCount + (liked ? 1 : -1);
    await tx.updateTable('posts').set({likeCount}).where('id', '=', postId).execute();
    return {likeCount, liked};
  });
}

export async function erasePosts(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('posts').where('ownerId', '=', userId).execute();
  await tx
    .with('withdrawn', db =>
      db.deleteFrom('postLikes').where('userId', '=', userId).returning('postId'),
    )
    .updateTable('posts')
    .set(eb => ({likeCount: eb('likeCount', '-', 1)}))
    .where('id', 'in', eb => eb.selectFrom('withdrawn').select('postId'))
    .execute();
}

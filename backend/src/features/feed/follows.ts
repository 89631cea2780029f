import {FEED_LIMITS, type Followable, type Page, type PageQuery} from '@amps/core';
import {sql} from 'kysely';
import type {Context} from '../../platform/context';
import {inTransaction, type Tx} from '../../platform/database';
import {pageOf, readCursor} from '../../platform/paging';
import {notFound, Problem} from '../../platform/problem';
import {newestBusinesses} from '../business';
import {lockUser, searchPeople} from '../people';
import {readAuthors} from './authors';
import {positionSchema} from './timeline';

const SUGGESTIONS = 10;
const POSTS_TO_SUGGEST_FROM = 200;

export async function follow(ctx: Context, followerId: string, followeeId: string): Promise<void> {
  const followee = (await readAuthors(ctx, [followeeId])).get(followeeId);
  if (!followee) throw notFound();
  if (followee.ownerId === followerId) throw new Problem('self_follow');
  await inTransaction(ctx.db, async tx => {
    await lockUser(tx, followerId);
    const {others} = await tx
      .selectFrom('follows')
      .select(eb => eb.fn.countAll<number>().as('others'))
      .where('followerId', '=', followerId)
      .where('followeeId', '!=', followeeId)
      .executeTakeFirstOrThrow();
    if (others >= FEED_LIMITS.follows) throw new Problem('follow_limit');
    await tx
      .insertInto('follows')
      .values({
        followerId,
        followeeId,
        followeeOwnerId: followee.ownerId,
        createdAt: ctx.clock.now(),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

export async function unfollow(
  ctx: Context,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await ctx.db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .execute();
}

/** In the order given, without the user herself or her business. */
async function toFollowables(ctx: Context, userId: string, ids: string[]): Promise<Followable[]> {
  if (ids.length === 0) return [];
  const authors = await readAuthors(ctx, [...new Set(ids)]);
  const rows = await ctx.db
    .selectFrom('follows')
    .select('followeeId')
    .where('followerId', '=', userId)
    .where('followeeId', 'in', ids)
    .execute();
  const followed = new Set(rows.map(row => row.followeeId));
  return [...authors.values()]
    .filter(author => author.ownerId !== userId)
    .map(author => ({...author, following: followed.has(author.id)}));
}

export async function listFollowed(
  ctx: Context,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Followable>> {
  const position = readCursor(cursor, positionSchema);
  let query = ctx.db
    .selectFrom('follows')
    .select(['followeeId', 'createdAt'])
    .where('followerId', '=', userId);
  if (position)
    query = query.where(
      sql<boolean>`(created_at, followee_id) < (${position[0]}::timestamptz, ${position[1]}::uuid)`,
    );
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('followeeId', 'desc')
    .limit(limit + 1)
    .execute();
  const page = pageOf(
    rows,
    limit,
    row => [row.createdAt, row.followeeId],
    row => row.followeeId,
  );
  return {...page, items: await toFollowables(ctx, userId, page.items)};
}

/** Those who posted last, then new businesses. A person who has never posted is never put forward. */
export async function suggestAccounts(ctx: Context, userId: string): Promise<Followable[]> {
  const posts = await ctx.db
    .selectFrom(eb =>
      eb
        .selectFrom('posts')
        .select(['authorId', 'createdAt'])
        .orderBy('createdAt', 'desc')
        .limit(POSTS_TO_SUGGEST_FROM)
        .as('latest'),
    )
    .select('authorId')
    .where('authorId', 'not in', eb =>
      eb.selectFrom('follows').select('followeeId').where('followerId', '=', userId),
    )
    .groupBy('authorId')
    .orderBy(eb => eb.fn.max('createdAt'), 'desc')
    // She and her business may be among them.
    .limit(SUGGESTIONS + 2)
    .execute();
  const businesses = await newestBusinesses(ctx, 2 * SUGGESTIONS);
  const accounts = await toFollowables(ctx, userId, [
    ...posts.map(post => post.authorId),
    ...businesses.map(({id}) => id),
  ]);
  return accounts.filter(account => !account.following).slice(0, SUGGESTIONS);
}

/** Each person found, followed by her business. */
export async function searchAccounts(
  ctx: Context,
  userId: string,
  text: string,
): Promise<Followable[]> {
  const people = (await searchPeople(ctx, userId, text)).map(person => person.id);
  if (people.length === 0) return [];
  const businesses = await ctx.db
    .selectFrom('businesses')
    .select(['id', 'ownerId'])
    .where('ownerId', 'in', people)
    .execute();
  const ids = people.flatMap(id => [
    id,
    ...businesses.filter(({ownerId}) => ownerId === id).map(business => business.id),
  ]);
  return toFollowables(ctx, userId, ids);
}

export async function eraseFollows(tx: Tx, userId: string): Promise<void> {
  await tx
    .deleteFrom('follows')
    .where(eb => eb('followerId', '=', userId).or('followeeOwnerId', '=', userId))
    .execute();
}

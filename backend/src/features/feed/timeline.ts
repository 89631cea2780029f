import {
  idSchema,
  instantSchema,
  mediaUrlOf,
  type Page,
  type PageQuery,
  type Post,
} from '@amps/core';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {pageOf, readCursor} from '../../platform/paging';
import {readAuthors} from './authors';
import type {PostRow} from './tables';

export const positionSchema = z.tuple([instantSchema, idSchema]);

export async function toPosts(ctx: Context, rows: (PostRow & {liked: boolean})[]): Promise<Post[]> {
  const authors = await readAuthors(ctx, [...new Set(rows.map(row => row.authorId))]);
  return rows.flatMap(({id, authorId, text, imageIds, likeCount, liked, createdAt}) => {
    const author = authors.get(authorId);
    if (!author) return [];
    return {
      id,
      authorId,
      author,
      text,
      imageUrls: imageIds.map(mediaUrlOf),
      likeCount,
      liked,
      createdAt: createdAt.toISOString(),
    };
  });
}

/**
 * The user's own posts and those of whom she follows, newest first. A page of n can only hold posts
 * by the n authors who posted last, so each author costs one index probe and only those n are read
 * further. The cost does not grow with the number of posts.
 */
export async function readTimeline(
  ctx: Context,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Post>> {
  const position = readCursor(cursor, positionSchema);
  const older = position
    ? sql`and (created_at, id) < (${position[0]}::timestamptz, ${position[1]}::uuid)`
    : sql``;
  const latestOf = (count: number): ReturnType<typeof sql> => sql`
    select created_at, id from posts where posts.author_id = source.author_id ${older}
    order by created_at desc, id desc limit ${count}`;
  const wanted = limit + 1;

  const {rows} = await sql<PostRow & {liked: boolean}>`
    with authors as (
      select followee_id as author_id from follows where follower_id = ${userId}
      union all select id from businesses where owner_id = ${userId}
      union all select ${userId}::uuid
    ), recent as (
      select source.author_id from authors source, lateral (${latestOf(1)}) post
      order by post.created_at desc, post.id desc limit ${wanted}
    ), page as (
      select post.id from recent source, lateral (${latestOf(wanted)}) post
      order by post.created_at desc, post.id desc limit ${wanted}
    )
    select posts.*,
      (select true from post_likes where post_id = posts.id and user_id = ${userId}) is not null as liked
    from posts where id = any (array(select id from page))
    order by created_at desc, id desc`.execute(ctx.db);

  const page = pageOf(
    rows,
    limit,
    row => [row.createdAt, row.id],
    row => row,
  );
  return {...page, items: await toPosts(ctx, page.items)};
}

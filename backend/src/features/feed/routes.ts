import {
  doneSchema,
  followableSchema,
  followablesSchema,
  idParamsSchema,
  likesSchema,
  pageQuerySchema,
  pageSchema,
  peopleSearchSchema,
  postRequestSchema,
  postSchema,
} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {follow, listFollowed, searchAccounts, suggestAccounts, unfollow} from './follows';
import {deletePost, publishPost, setLiked} from './posts';
import {readTimeline} from './timeline';

const byId = {params: idParamsSchema, response: {200: doneSchema}};
const liking = {params: idParamsSchema, response: {200: likesSchema}};

export function feedRoutes(api: Api, ctx: Context): void {
  api.get(
    '/feed',
    {
      schema: {
        summary: 'Your posts and those of whom you follow',
        querystring: pageQuerySchema,
        response: {200: pageSchema(postSchema)},
      },
    },
    ({caller, query}) => readTimeline(ctx, caller.userId, query),
  );

  api.post(
    '/posts',
    {schema: {summary: 'Publish a post', body: postRequestSchema, response: {200: postSchema}}},
    ({caller, body}) => publishPost(ctx, caller.userId, body),
  );

  api.delete(
    '/posts/:id',
    {schema: {summary: 'Delete your post', ...byId}},
    async ({caller, params}) => {
      await deletePost(ctx, caller.userId, params.id);
      return {};
    },
  );

  api.put('/posts/:id/like', {schema: {summary: 'Like a post', ...liking}}, ({caller, params}) =>
    setLiked(ctx, caller.userId, params.id, true),
  );

  api.delete(
    '/posts/:id/like',
    {schema: {summary: 'Take back a like', ...liking}},
    ({caller, params}) => setLiked(ctx, caller.userId, params.id, false),
  );

  api.get(
    '/feed/accounts',
    {
      schema: {
        summary: 'Accounts to follow: suggested, or found by handle or phone number',
        querystring: peopleSearchSchema.partial(),
        response: {200: followablesSchema},
      },
    },
    async ({caller: {userId}, query: {q}}) => ({
      items: await (q ? searchAccounts(ctx, userId, q) : suggestAccounts(ctx, userId)),
    }),
  );

  api.get(
    '/follows',
    {
      schema: {
        summary: 'Whom you follow',
        querystring: pageQuerySchema,
        response: {200: pageSchema(followableSchema)},
      },
    },
    ({caller, query}) => listFollowed(ctx, caller.userId, query),
  );

  api.put(
    '/follows/:id',
    {schema: {summary: 'Follow a person or a business', ...byId}},
    async ({caller, params}) => {
      await follow(ctx, caller.userId, params.id);
      return {};
    },
  );

  api.delete(
    '/follows/:id',
    {schema: {summary: 'Stop following', ...byId}},
    async ({caller, params}) => {
      await unfollow(ctx, caller.userId, params.id);
      return {};
    },
  );
}

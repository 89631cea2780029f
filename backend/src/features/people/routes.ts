import {
  countryOf,
  idParamsSchema,
  pageSchema,
  peopleSearchSchema,
  personSchema,
  profileRequestSchema,
  userSchema,
  type User,
} from '@amps/core';
import type {Context} from '../../platform/context';
import {violatesUnique} from '../../platform/database';
import type {Api} from '../../platform/http';
import {notFound, Problem} from '../../platform/problem';
import {searchPeople} from './search';
import {readPeople, readUser, toUser} from './views';

// Whoever held one of these could pose as the operator.
const RESERVED_HANDLES = /^(amps|(amps_?)?support)$/;

export function peopleRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me',
    {schema: {summary: 'Your profile', response: {200: userSchema}}},
    async ({caller}) => toUser(await readUser(ctx.db, caller.userId)) as User,
  );

  api.put(
    '/me',
    {
      config: {access: 'before-profile'},
      schema: {
        summary: 'Save your profile',
        body: profileRequestSchema,
        response: {200: userSchema},
      },
    },
    async ({caller, body}) => {
      if (RESERVED_HANDLES.test(body.handle)) throw new Problem('handle_taken');
      const row = await ctx.db
        .updateTable('users')
        .set({...body, defaultCurrency: countryOf(body.country).currency})
        .where('id', '=', caller.userId)
        .where('deletedAt', 'is', null)
        .returningAll()
        .executeTakeFirstOrThrow(notFound)
        .catch((error: unknown) => {
          throw violatesUnique(error, 'users_handle_key') ? new Problem('handle_taken') : error;
        });
      return toUser(row) as User;
    },
  );

  api.get(
    '/users/search',
    {
      schema: {
        summary: 'Find people by handle or phone number',
        querystring: peopleSearchSchema,
        response: {200: pageSchema(personSchema)},
      },
    },
    async ({caller, query}) => ({
      items: await searchPeople(ctx, caller.userId, query.q),
      nextCursor: null,
    }),
  );

  api.get(
    '/users/:id',
    {
      schema: {
        summary: "Someone's public profile",
        params: idParamsSchema,
        response: {200: personSchema},
      },
    },
    async ({params}) => {
      const person = (await readPeople(ctx.db, [params.id])).get(params.id);
      if (!person) throw notFound();
      return person;
    },
  );
}

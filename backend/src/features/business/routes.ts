import {
  businessRequestSchema,
  businessSchema,
  customerFieldsSchema,
  customerListingSchema,
  customerRequestSchema,
  customerSchema,
  doneSchema,
  idParamsSchema,
  logoRequestSchema,
  pageSchema,
  payoutRequestSchema,
} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {notFound} from '../../platform/problem';
import {checkPin} from '../approval';
import {changeBooks} from './books';
import {
  createCustomer,
  deleteCustomer,
  editCustomer,
  findCustomer,
  listCustomers,
} from './customers';
import {requireBusiness} from './lookups';
import {openBusiness, editBusiness, readPayoutAccount, setLogo, setPayoutAccount} from './profile';

export function profileRoutes(api: Api, ctx: Context): void {
  const response = {200: businessSchema};
  api.get('/business', {schema: {summary: "The user's business", response}}, ({caller}) =>
    requireBusiness(ctx, caller.userId),
  );
  api.post(
    '/business',
    {schema: {summary: 'Create the business', body: businessRequestSchema, response}},
    ({caller, body}) => openBusiness(ctx, caller.userId, body),
  );
  api.put(
    '/business',
    {schema: {summary: 'Replace the profile', body: businessRequestSchema, response}},
    ({caller, body}) => editBusiness(ctx, caller.userId, body),
  );
  api.put(
    '/business/logo',
    {schema: {summary: 'Set or remove the logo', body: logoRequestSchema, response}},
    ({caller, body}) => setLogo(ctx, caller.userId, body.mediaId),
  );
  api.put(
    '/business/payout',
    {schema: {summary: 'Set or remove the payout details', body: payoutRequestSchema, response}},
    async ({caller, body}) => {
      const account = readPayoutAccount(
        body.payoutAccount,
        await requireBusiness(ctx, caller.userId),
      );
      await checkPin(ctx, caller, body.pin);
      return setPayoutAccount(ctx, caller.userId, account);
    },
  );
}

export function customerRoutes(api: Api, ctx: Context): void {
  const response = {200: customerSchema};
  const params = idParamsSchema;
  api.get(
    '/customers',
    {
      schema: {
        summary: 'Customers by name',
        querystring: customerListingSchema,
        response: {200: pageSchema(customerSchema)},
      },
    },
    async ({caller, query}) => listCustomers(ctx, await requireBusiness(ctx, caller.userId), query),
  );
  api.post(
    '/customers',
    {schema: {summary: 'Add a customer', body: customerRequestSchema, response}},
    ({caller, body}) =>
      changeBooks(ctx, caller.userId, (tx, business) => createCustomer(ctx, tx, business, body)),
  );
  api.get(
    '/customers/:id',
    {schema: {summary: 'One customer', params, response}},
    async ({caller, params: {id}}) => {
      const customer = await findCustomer(ctx.db, await requireBusiness(ctx, caller.userId), {id});
      if (!customer) throw notFound();
      return customer;
    },
  );
  api.put(
    '/customers/:id',
    {
      schema: {
        summary: "Replace a customer's details",
        params,
        body: customerFieldsSchema,
        response,
      },
    },
    ({caller, params: {id}, body}) =>
      changeBooks(ctx, caller.userId, (tx, business) => editCustomer(tx, business, id, body)),
  );
  api.delete(
    '/customers/:id',
    {
      schema: {
        summary: 'Delete a customer who has no invoices',
        params,
        response: {200: doneSchema},
      },
    },
    async ({caller, params: {id}}) => {
      await changeBooks(ctx, caller.userId, (tx, business) => deleteCustomer(tx, business, id));
      return {};
    },
  );
}

import {afterAll, expect, test} from 'vitest';
import {startModelServer} from '../../../test/model-server';
import {connectLanguageModel} from '../../connectors/language-model';
import type {Setting} from './intent';
import {askModel} from './model';

const server = await startModelServer();
afterAll(server.close);

const model = connectLanguageModel({url: `${server.url}/v1/`, apiKey: 'key'});
const setting: Setting = {language: 'en', locale: 'en-GH', currency: 'GHS', today: '2027-03-17'};
const request = 'Ọlá took three bags, 2,000 a bag, and there is 15% VAT';
const item = {description: 'bags', quantity: '3', unitPrice: '2000'};
const draft = {
  tool: 'draft_invoice',
  customerName: 'ola',
  items: [item],
  taxRatePct: '15',
  dueDate: null,
};

test('a draft is read from the figures and names that the user wrote', async () => {
  server.choose(draft);

  expect(await askModel(model, request, setting)).toEqual({
    tool: 'draft_invoice',
    draft: {
      customerName: 'Ọlá',
      lines: [{description: 'bags', quantity: '3', unitPriceMinor: 200_000}],
      taxRatePct: '15',
    },
  });
  expect(server.requests.at(-1)).toMatchObject({
    path: '/v1/chat/completions',
    headers: {authorization: 'Bearer key'},
    body: {
      messages: [{role: 'system'}, {role: 'user', content: request}],
      response_format: {type: 'json_schema'},
    },
  });
});

test('a question with no period is about this month', async () => {
  server.choose({tool: 'sales', from: null, to: null, businessId: 'another'});
  expect(await askModel(model, 'takings?', setting)).toEqual({
    tool: 'summary',
    focus: 'sales',
    period: {from: '2027-03-01', to: '2027-03-31'},
  });
});

test.each([
  ['an invented price', {...draft, items: [{...item, unitPrice: '6000'}]}],
  ['a price in minor units', {...draft, items: [{...item, unitPrice: '200000'}]}],
  ['a figure used twice', {...draft, items: [item, item]}],
  ['an invented customer', {...draft, customerName: 'Kofi'}],
  ['an invented item', {...draft, items: [{...item, description: 'rice'}]}],
  ['an invented tax rate', {...draft, taxRatePct: '16'}],
  ['a due date in the past', {...draft, dueDate: '2027-03-16'}],
  ['a day that does not exist', {tool: 'sales', from: '2027-02-01', to: '2027-02-30'}],
  ['a period that runs backwards', {tool: 'sales', from: '2027-03-02', to: '2027-03-01'}],
  ['a tool that does not exist', {tool: 'send_money'}],
])('%s is rejected', async (_, choice) => {
  server.choose(choice);
  await expect(askModel(model, request, setting)).rejects.toThrow();
});

test('an ambiguous figure is not settled by the model', async () => {
  server.choose({...draft, taxRatePct: null});
  await expect(askModel(model, 'Ola 3 bags at 2.000', setting)).rejects.toThrow('ambiguous');
});

test('a server that never answers is given up on', async () => {
  server.behave('hang');
  const impatient = connectLanguageModel({url: server.url, timeoutMs: 50});
  await expect(askModel(impatient, request, setting)).rejects.toThrow(/timeout/i);
});

import {INVOICE_WORDS, RECEIPT_WORDS, RECORD_WORDS} from '@amps/core';
import {parse} from 'csv-parse/sync';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {useTestServer} from '.';
import {en} from '../src/features/assistant/replies/en';
import {fr} from '../src/features/assistant/replies/fr';
import {sw} from '../src/features/assistant/replies/sw';
import {CODE_MESSAGES} from '../src/features/auth/code-messages';
import {PAGE_WORDS} from '../src/features/invoices/page/words';
import {STATEMENT_WORDS} from '../src/features/wallet/statement-words';

const CATALOGUES = {
  'assistant replies': {en, fr, sw},
  'code messages': CODE_MESSAGES,
  invoices: INVOICE_WORDS,
  'payment page': PAGE_WORDS,
  receipts: RECEIPT_WORDS,
  records: RECORD_WORDS,
  statements: STATEMENT_WORDS,
};

function flatten(words: object, prefix = ''): [string, string][] {
  return Object.entries(words).flatMap(([key, value]): [string, string][] => {
    if (typeof value === 'object') return flatten(value, `${prefix}${key}.`);
    return [[prefix + key, typeof value === 'function' ? value('{{value}}') : value]];
  });
}

const gapsByKey = (words: object) =>
  Object.fromEntries(flatten(words).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));

describe.each(Object.entries(CATALOGUES))('%s', (_name, catalogue) => {
  test.each(['fr', 'sw'] as const)('%s has every key and gap, and no English', language => {
    expect(gapsByKey(catalogue[language])).toEqual(gapsByKey(catalogue.en));
    const english = new Map(flatten(catalogue.en));
    const isPhrase = (text: string) => /[a-z] [a-z]/i.test(text);
    expect(
      flatten(catalogue[language]).filter(
        ([key, text]) => !text || (text === english.get(key) && isPhrase(text)),
      ),
    ).toEqual([]);
  });
});

const server = useTestServer();

test.each([
  ['fr', ['Montant', 'Dépôt', 'Effectué'], ['Catégorie', 'Dépense', 'Loyer']],
  ['sw', ['Kiasi', 'Kuweka pesa', 'Imekamilika'], ['Kundi', 'Matumizi', 'Kodi ya pango']],
])('both CSV exports are written in %s', async (language, inStatement, inRecords) => {
  const user = await server.signUp({balance: 10_000});
  await user.ok('PUT', '/me', {...(await user.ok('GET', '/me')), language});
  await user.ok('POST', '/business', {name: 'Duka', category: 'retail', invoicePrefix: 'INV'});
  for (const category of ['rent', 'constructor']) {
    const entry = {kind: 'expense', category, amountMinor: 1250, date: '2027-01-02'};
    await user.ok('POST', '/records', {...entry, clientId: randomUUID()});
  }
  const cellsOf = async (path: string) => parse((await user.get(path)).text, {bom: true}).flat();

  expect(await cellsOf('/transactions.csv')).toEqual(expect.arrayContaining(inStatement));
  expect(await cellsOf(`/records.csv?lang=${language}`)).toEqual(
    expect.arrayContaining([...inRecords, 'constructor', '-12.50']),
  );
  expect(await cellsOf('/records.csv')).toEqual(expect.arrayContaining(['category', 'rent']));
});

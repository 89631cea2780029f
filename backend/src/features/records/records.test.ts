import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {useTestServer, type TestUser} from '../../../test';
import {uploadTestImage} from '../../../test/images';
import {openShop} from '../../../test/shop';

const server = useTestServer();
const FIELDS = {kind: 'expense', category: 'transport', amountMinor: 1250, date: '2027-01-10'};

function add(owner: TestUser, changes: object = {}) {
  return owner.ok('POST', '/records', {clientId: randomUUID(), ...FIELDS, ...changes});
}

test('a record that is sent twice arrives once', async () => {
  const {owner} = await openShop(server);
  const clientId = randomUUID();
  const [first, second] = await Promise.all([add(owner, {clientId}), add(owner, {clientId})]);
  expect(second).toEqual(first);
  expect((await owner.ok('GET', '/records/totals')).expenseMinor).toBe(1250);
});

test("a stale edit is refused, but not a repeat or the same writer's next edit", async () => {
  const {owner} = await openShop(server);
  const path = `/records/${(await add(owner)).id}`;
  const edit = {...FIELDS, amountMinor: 2000, version: 1, editId: randomUUID()};
  await owner.ok('PUT', path, edit);
  expect((await owner.ok('PUT', path, edit)).version).toBe(2);
  expect((await owner.ok('PUT', path, {...edit, amountMinor: 2100})).version).toBe(3);
  for (const editId of [randomUUID(), undefined]) {
    expect((await owner.put(path, {...edit, amountMinor: 9, editId})).body.code).toBe(
      'version_conflict',
    );
  }
  expect((await owner.ok('GET', path)).amountMinor).toBe(2100);
});

test('totals and pages match the entries for any filter, after edits and deletions', async () => {
  const {owner} = await openShop(server);
  const edges = [
    '01-01',
    '01-02',
    '01-31',
    '02-01',
    '02-28',
    '03-01',
    '07-15',
    '12-01',
    '12-30',
    '12-31',
  ];
  const date = fc
    .tuple(fc.integer({min: 2023, max: 2026}), fc.constantFrom(...edges))
    .map(parts => parts.join('-'));
  const kind = fc.constantFrom('income', 'expense');
  const category = fc.constantFrom('rent', 'Rent', 'stock');
  const fields = fc.record({kind, category, date, amountMinor: fc.integer({min: 1, max: 1e9})});
  const samples = fc.sample(fields, {seed: 1, numRuns: 80});
  const entries = [];
  for (const sample of samples.slice(0, 70)) entries.push(await add(owner, sample));
  for (const [index, sample] of samples.slice(70).entries()) {
    entries[index] = await owner.ok('PUT', `/records/${entries[index].id}`, {
      ...sample,
      version: 1,
    });
    await owner.ok('DELETE', `/records/${entries.pop().id}`);
  }

  for (const filter of fc.sample(
    fc.record({from: date, to: date, kind, category}, {requiredKeys: []}),
    {seed: 2, numRuns: 80},
  )) {
    const {from = '0', to = '9'} = filter;
    const wanted = entries.filter(
      entry =>
        entry.date >= from &&
        entry.date <= to &&
        entry.kind === (filter.kind ?? entry.kind) &&
        entry.category.toLowerCase() === (filter.category ?? entry.category).toLowerCase(),
    );
    const sum = (of: string) =>
      wanted.reduce((total, entry) => total + (entry.kind === of ? entry.amountMinor : 0), 0);
    const query = new URLSearchParams(filter);
    expect(await owner.ok('GET', `/records/totals?${query}`), `${query}`).toMatchObject({
      incomeMinor: sum('income'),
      expenseMinor: sum('expense'),
      profitMinor: sum('income') - sum('expense'),
    });
    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.ok('GET', `/records?${query}&limit=17&cursor=${cursor}`);
      listed.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(listed).toEqual(wanted.toSorted((a, b) => (a.date + a.id < b.date + b.id ? 1 : -1)));
  }
});

test('the export keeps formulas as text, amounts as numbers and each note in one cell', async () => {
  const {owner} = await openShop(server);
  const awkward = 'Côte d\'Ivoire, ₦ "Ọlá"\nsecond line';
  for (const note of ['=1+1', '+254712345678', '@x', awkward]) await add(owner, {note});
  await add(owner, {kind: 'income', category: '=cmd', amountMinor: 5, date: '2027-02-01'});
  const reply = await fetch(`${server.url}/records.csv`, {
    headers: {authorization: `Bearer ${owner.tokens!.accessToken}`},
  });
  const bytes = Buffer.from(await reply.arrayBuffer());
  expect([...bytes.subarray(0, 3)], 'the mark by which spreadsheets know UTF-8').toEqual([
    0xef, 0xbb, 0xbf,
  ]);
  const rows = parse<Record<string, string>>(bytes, {bom: true, columns: true});
  expect(rows.map(row => row.note)).toEqual(['', awkward, "'@x", "'+254712345678", "'=1+1"]);
  expect(rows.map(row => row.amount)).toEqual(['0.05', '-12.50', '-12.50', '-12.50', '-12.50']);
  expect(rows[0]).toMatchObject({date: '2027-02-01', category: "'=cmd", currency: 'NGN'});
  expect(parse((await owner.get('/records.csv?kind=income')).text, {bom: true})).toHaveLength(2);
});

test('the export keeps the digits of text that looks like a number, and can be empty', async () => {
  const {owner} = await openShop(server);
  const read = async () =>
    parse<Record<string, string>>((await owner.get('/records.csv')).text, {
      bom: true,
      columns: true,
    });
  expect(await read()).toEqual([]);
  const misread = ['0712345678', '12E3', '1234567890123456'];
  for (const note of [...misread, '250']) await add(owner, {note, amountMinor: 1});
  const rows = (await read()).reverse();
  expect(rows.map(row => row.note)).toEqual([...misread.map(note => `'${note}`), '250']);
  expect(rows[0]?.amount).toBe('-0.01');
});

test('a receipt photo is private', async () => {
  const {owner} = await openShop(server);
  const {receiptUrl} = await add(owner, {receiptId: (await uploadTestImage(owner)).id});
  expect((await owner.get(receiptUrl)).status).toBe(200);
  expect((await (await server.signUp()).get(receiptUrl)).status).toBe(404);
});

test.each([
  {amountMinor: 0},
  {amountMinor: 12.5},
  {date: '2027-02-30'},
  {date: '2027-01-10T00:00:00Z'},
  {category: ' '},
])('refuses %j', async change => {
  const {owner} = await openShop(server);
  const reply = await owner.post('/records', {clientId: randomUUID(), ...FIELDS, ...change});
  expect(reply.body.errors[0].field).toBe(Object.keys(change)[0]);
});

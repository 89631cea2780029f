import type {Transaction} from '@amps/core';
import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, test} from 'vitest';
import {credit, useTestServer, type TestUser} from '../../../test';
import {submitPayment} from '../../ledger';

const server = useTestServer({env: {AMPS_HOURLY_LIMIT: '1000'}});
const person = (displayName: string, balance?: number) =>
  server.signUp({displayName, balance, pin: false});

function pay(from: TestUser, to: TestUser, amountMinor: number, note?: string) {
  const parties = {senderId: from.id, recipientId: to.id, target: to.id};
  const terms = {amountMinor, currency: 'NGN', idempotencyKey: randomUUID(), note};
  return submitPayment(server.ctx, {action: 'transfer', ...parties, ...terms});
}

const amountsOf = (items: Transaction[]) => items.map(({amountMinor}) => amountMinor);

async function statementOf(user: TestUser, query = '') {
  const {text} = await user.get(`/transactions.csv?${query}`);
  return text.trimEnd().split('\r\n').slice(1);
}
const balancesOf = (lines: string[]) => lines.map(line => line.split(',').at(-1));

let ada: TestUser;
let reference: string;

// Lagos is an hour ahead of UTC, so its days turn at 23:00Z.
beforeAll(async () => {
  ada = await person('Ada Obi', 10_000);
  const [ola, kofi] = [await person('Ọlá Adéyemí'), await person('Kofi Mensah', 5000)];
  server.clock.set('2027-01-15T22:59:59.999Z');
  await pay(ada, ola, 100);
  server.clock.set('2027-01-15T23:00:00Z');
  ({reference} = await pay(kofi, ada, 200, '=1+1'));
  await pay(ada, kofi, 300, 'Rice, "local"');
  server.clock.set('2027-01-16T23:00:00Z');
  await credit(server.ctx, ada.id, 400, 'XOF');
  await pay(ada, ola, 500);
});

describe('history', () => {
  const found = async (query: Record<string, string>) =>
    amountsOf((await ada.ok('GET', `/transactions?${new URLSearchParams(query)}`)).items);

  test.each<[Record<string, string>, number[]]>([
    [{}, [500, 400, 300, 200, 100, 10_000]],
    [{type: 'transfer_in'}, [200]],
    [{type: 'transfer_out'}, [500, 300, 100]],
    [{type: 'topup', currency: 'xof'}, [400]],
    [{type: 'withdrawal'}, []],
    [{from: '2027-01-16', to: '2027-01-16'}, [300, 200]],
    [{to: '2027-01-15'}, [100, 10_000]],
    [{q: ' OLA  adeyemi'}, [500, 100]],
    [{q: 'kofi', type: 'transfer_out'}, [300]],
    [{q: '%'}, []],
    [{q: '----'}, []],
    [{q: "' or true --"}, []],
  ])('filters by %j', async (query, amounts) => {
    expect(await found(query)).toEqual(amounts);
  });

  test('finds a reference or a part of it, however it is typed', async () => {
    const start = reference.slice(0, 9);
    for (const q of [
      reference,
      reference.toLowerCase().replaceAll('-', ''),
      start,
      start.replace('-', ''),
      start.toLowerCase().replace('-', ' '),
    ]) {
      expect(await found({q}), q).toEqual([200]);
    }
  });

  test('pages through one instant without gaps or repeats, while more arrives', async () => {
    const [one, two] = [await person('One', 1000), await person('Two', 1000)];
    for (let amount = 1; amount <= 7; amount++) {
      await (amount % 3 ? pay(one, two, amount) : pay(two, one, amount));
    }
    const pages = [];
    let cursor = '';
    do {
      const page = await one.ok('GET', `/transactions?limit=4&cursor=${cursor}`);
      pages.push(amountsOf(page.items));
      cursor = page.nextCursor;
      await pay(two, one, 99);
    } while (cursor);
    expect(pages).toEqual([
      [7, 6, 5, 4],
      [3, 2, 1, 1000],
    ]);
  });

  const yearZero = JSON.stringify(['0000-01-01T00:00:00Z', '00000000-0000-0000-0000-000000000000']);

  test.each([
    'limit=0',
    'limit=201',
    'cursor=nonsense',
    `cursor=${Buffer.from(yearZero).toString('base64url')}`,
    'from=2027-02-30',
    'from=2027-01-16&to=2027-01-15',
    'type=gift',
    'q=%00',
  ])('refuses %s', async query => {
    expect((await ada.get(`/transactions?${query}`)).body.code).toBe('invalid_request');
  });
});

describe('a statement', () => {
  test('has opening, running and closing balances for local days, and no formulas', async () => {
    const lines = await statementOf(ada, 'from=2027-01-16&to=2027-01-16');
    expect(balancesOf(lines)).toEqual(['99.00', '101.00', '98.00', '98.00']);
    expect(lines[0]).toContain('Opening balance');
    expect(lines[1]).toBe(
      `"2027-01-16 00:00:00","${reference}","Transfer","Kofi Mensah","'=1+1","Completed","NGN",2.00,101.00`,
    );
    expect(lines[2]).toContain('"Rice, ""local""","Completed","NGN",-3.00,');
    expect(lines[3]).toContain('Closing balance');
  });

  test('keeps to one currency, and carries the balance through quiet days', async () => {
    expect(balancesOf(await statementOf(ada, 'currency=XOF'))).toEqual(['0', '400', '400']);
    expect(balancesOf(await statementOf(ada, 'currency=TND'))).toEqual(['0.000', '0.000']);
    expect(balancesOf(await statementOf(ada, 'from=2027-02-01'))).toEqual(['93.00', '93.00']);
  });

  test('has every line when it is longer than one read', async () => {
    const [payer, payee] = [await person('Payer', 100_000), await person('Payee')];
    await Promise.all(Array.from({length: 501}, () => pay(payer, payee, 100)));
    const running = Array.from({length: 502}, (_, naira) => `${naira}.00`);
    expect(balancesOf(await statementOf(payee))).toEqual([...running, '501.00']);
  });
});

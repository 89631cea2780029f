import {expect, test} from 'vitest';
import {useTestServer} from '../../../test';

const server = useTestServer();

test('a transfer', async () => {
  const a = await server.signUp({balance: 10_000});
  const b = await server.signUp();
  const s = await b.connect();
  const r = await a.send(b, 2500);
  console.log(r.text, (await b.get('/transactions')).text, (await a.get('/transactions.csv')).text, (await a.get('/wallet')).text, (await a.get(r.body.receiptUrl)).status, (await a.get('/openapi.json')).text.slice(0,300));
  expect(await b.balance()).toBe(2500);
  await expect.poll(() => s.received('wallet:update')).toHaveLength(1);
});

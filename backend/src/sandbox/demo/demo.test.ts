import type {Conversation, Invoice, Post} from '@amps/core';
import {expect, test, vi} from 'vitest';
import {addSamples, SAMPLE_SIGN_IN} from '.';
import {useTestServer} from '../../../test';
import {signUp, type TestUser} from '../../../test/client';

const server = useTestServer();

/** The test server has no ticker, so the provider is stepped until the top-ups are in. */
async function runDemo() {
  let finished = false;
  const outcome = addSamples(server.ctx, server.url)
    .catch((error: Error) => error)
    .finally(() => (finished = true));
  while (!finished) {
    const pending = await server.ctx.db
      .selectFrom('payments')
      .select('id')
      .where('status', '=', 'pending')
      .execute();
    if (pending.length > 0) await server.tick(500);
    await new Promise(resolve => setTimeout(resolve, 20));
  }
  await server.tick();
  return outcome;
}

async function everythingOf(user: TestUser) {
  const list = async (path: string) => (await user.ok('GET', path)).items;
  return {
    balance: await user.balance(),
    history: await list('/transactions'),
    chats: await list('/conversations'),
    posts: await list('/feed'),
    customers: await list('/customers'),
    invoices: await list('/invoices'),
    records: await list('/records'),
  };
}

test('the samples are added once, even after an interrupted run', async () => {
  const realFetch = fetch;
  const cutOff = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) =>
      String(url).endsWith('/transfers')
        ? Promise.reject(new Error('cut off'))
        : realFetch(url, init),
    );
  expect((await runDemo())?.message).toBe('cut off');
  cutOff.mockRestore();
  expect(await runDemo()).toBeUndefined();

  const profile = {displayName: 'Ada (sample)', handle: 'sample_ada'};
  const ada = await signUp(server, {...profile, identifier: SAMPLE_SIGN_IN.phone, pin: false});
  const samples = await everythingOf(ada);
  expect(samples.balance).toBe(2_500_000 + 322_500 + 175_000 - 60_000);
  expect(samples.chats.map((chat: Conversation) => chat.peer.displayName).sort()).toEqual([
    'Amina (sample)',
    'Tunde (sample)',
  ]);
  expect(samples.invoices.map((invoice: Invoice) => invoice.status).sort()).toEqual([
    'draft',
    'overdue',
    'paid',
    'sent',
  ]);
  expect(samples.posts).toHaveLength(3);
  expect(samples.records).toHaveLength(5);
  expect(samples.customers).toHaveLength(2);
  for (const {name} of [...samples.customers, ...samples.posts.map((post: Post) => post.author)]) {
    expect(name).toMatch(/sample/i);
  }

  // With the PIN changed, a run that tried to pay again would fail.
  await ada.ok('POST', '/me/pin/change', {pin: SAMPLE_SIGN_IN.pin, newPin: '739154'});
  await ada.ok('DELETE', `/records/${samples.records[0].id}`);
  const changed = await everythingOf(ada);
  expect(await runDemo()).toBeUndefined();
  expect(await everythingOf(ada)).toEqual(changed);
});

import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {expect, onTestFinished} from 'vitest';
import type {Reply, TestUser} from '../client';
import {startChatLoad} from './chat-load';
import {via, type ServerPair} from './pair';

const AMOUNT = 10;
const RETRY_MS = 50;

/** Payers who send without a break, and repeat an unanswered transfer on the other server. Others chat. */
export async function startLoad(pair: ServerPair, payers: TestUser[], payee: TestUser) {
  const balances = () => Promise.all([payee, ...payers].map(user => user.balance()));
  const chat = await startChatLoad(pair);
  const before = await balances();
  const acknowledged: {payer: TestUser; id: string; key: string}[] = [];
  const failures: (Reply | 'no reply')[] = [];
  let stopping = false;
  let abandoned = false;
  onTestFinished(() => void (abandoned = stopping = true));

  async function transfer(payer: TestUser, firstTurn: number) {
    const key = randomUUID();
    const terms = {senderId: payer.id, target: payee.id, amountMinor: AMOUNT, currency: 'NGN'};
    const proof = payer.sign({action: 'transfer', ...terms, idempotencyKey: key});
    for (let turn = firstTurn; !abandoned; turn += 1) {
      const reply = await via(turn % 2 ? pair.second : pair.first, payer)
        .send(payee, AMOUNT, {idempotencyKey: key, proof})
        .catch(() => 'no reply' as const);
      if (reply !== 'no reply' && reply.status < 300) {
        acknowledged.push({payer, id: reply.body.id, key});
        return;
      }
      failures.push(reply);
      await pause(RETRY_MS);
    }
  }

  const workers = payers.flatMap(payer =>
    [0, 1].map(async side => {
      while (!stopping) await transfer(payer, side);
    }),
  );

  return {
    failures,
    async progress() {
      const goal = acknowledged.length + 20;
      await expect.poll(() => acknowledged.length, {timeout: 60_000}).toBeGreaterThan(goal);
      await chat.progress();
    },
    /** Each acknowledged transfer is there, and no money moved besides. */
    async stopAndCheck() {
      stopping = true;
      await Promise.all([...workers, chat.stopAndCheck()]);
      for (const {payer, id, key} of acknowledged) {
        expect(await payer.ok('GET', `/transactions/by-key/${key}`)).toMatchObject({
          id,
          status: 'completed',
        });
      }
      const sent = payers.map(user => acknowledged.filter(({payer}) => payer === user).length);
      const changes = (await balances()).map((balance, index) => balance - before[index]!);
      expect(changes).toEqual([
        acknowledged.length * AMOUNT,
        ...sent.map(count => 0 - count * AMOUNT),
      ]);
    },
  };
}

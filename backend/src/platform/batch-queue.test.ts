import {setImmediate as nextTurn} from 'node:timers/promises';
import {expect, it} from 'vitest';
import {BatchQueue} from './batch-queue';
import {Problem} from './problem';

async function batchesOf(count: number, lanes: number) {
  const sizes: number[] = [];
  const queue = new BatchQueue<number, number>(
    async batch => {
      sizes.push(batch.length);
      await nextTurn();
      return batch.map(each => each * 2);
    },
    {lanes},
  );
  const requests = Array.from({length: count}, (_, index) => index);
  const results = await Promise.all(requests.map(each => queue.add(each)));
  expect(results).toEqual(requests.map(each => each * 2));
  return sizes;
}

it('keeps a few requests in one batch, although a second lane is free', async () => {
  expect(await batchesOf(10, 2)).toEqual([10]);
});

it('shares many requests evenly among its lanes', async () => {
  expect(await batchesOf(64, 1)).toEqual([64]);
  expect(await batchesOf(64, 2)).toEqual([32, 32]);
});

it('fails only the request that spoils a batch', async () => {
  const queue = new BatchQueue<string, string>(async batch => {
    if (batch.includes('bad')) throw new Error('spoilt');
    return batch;
  });
  const outcomes = await Promise.allSettled(['first', 'bad', 'last'].map(each => queue.add(each)));
  expect(outcomes.map(({status}) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

it('refuses all that wait after one try when the database is away, and then goes on', async () => {
  let tries = 0;
  const queue = new BatchQueue<number, number>(
    async batch => {
      if (++tries === 1) throw new Problem('busy');
      return batch;
    },
    {maxBatch: 2},
  );
  const outcomes = await Promise.allSettled([1, 2, 3, 4, 5].map(each => queue.add(each)));
  expect([tries, outcomes.map(({status}) => status)]).toEqual([1, Array(5).fill('rejected')]);
  expect(await queue.add(6)).toBe(6);
});

it('refuses what does not fit in its queue', async () => {
  const queue = new BatchQueue<number, number>(async batch => batch, {maxWaiting: 2});
  const outcomes = await Promise.allSettled([1, 2, 3].map(each => queue.add(each)));
  expect(outcomes).toMatchObject([{value: 1}, {value: 2}, {reason: {code: 'busy'}}]);
});

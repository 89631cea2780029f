import {setImmediate as nextTurn} from 'node:timers/promises';
import {expect, it} from 'vitest';
import {BatchQueue} from './batch-queue';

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

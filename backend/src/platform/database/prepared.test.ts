import {sql} from 'kysely';
import {beforeAll, expect, test} from 'vitest';
import {inBatch, inTransaction, prepare, together} from '.';
import {useTestServer} from '../../../test';

const server = useTestServer();
const add = prepare('insert into tally values ($1)');
const count = prepare<{soFar: number}>('select count(*) as so_far from tally');
const divide = prepare<{quotient: number}>('select 12 / $1::integer as quotient');

beforeAll(() => sql`create table tally (n integer)`.execute(server.ctx.db));

test('statements sent together run in the order of their calls', async () => {
  const seen = await inTransaction(server.ctx.db, tx =>
    together(count(tx), add(tx, 1), count(tx), add(tx, 2), add(tx, 3), count(tx)),
  );
  expect(seen.flat()).toEqual([{soFar: 0}, {soFar: 1}, {soFar: 3}]);
});

test('a failure among them is the one reported, and undoes them all', async () => {
  const {db} = server.ctx;
  const before = await count(db);
  const neverParsed = prepare<{n: number}>('select $1::integer as n');
  await expect(
    inTransaction(db, tx => together(add(tx, 4), divide(tx, 0), neverParsed(tx, 5), add(tx, 6))),
  ).rejects.toThrow('division by zero');
  expect(await count(db)).toEqual(before);
  expect(await inTransaction(db, tx => neverParsed(tx, 5))).toEqual([{n: 5}]);
});

test('a failure waits for the other calls, so that none outlives the rollback', async () => {
  const {db} = server.ctx;
  const before = await count(db);
  let isDone = false;
  const failing = inTransaction(db, tx => {
    const later = async () => {
      for (const n of [7, 8, 9]) await add(tx, n);
      isDone = true;
    };
    return together(Promise.reject(new Error('refused')), later());
  });
  await expect(failing).rejects.toThrow('refused');
  expect(isDone).toBe(true);
  expect(await count(db)).toEqual(before);
});

test("a batch's planner settings reach its first statement, and end with it", async () => {
  const setting = prepare(`select current_setting('enable_hashjoin') as value`);
  expect(await inBatch(server.ctx.db, setting)).toEqual([{value: 'off'}]);
  expect(await setting(server.ctx.db)).toEqual([{value: 'on'}]);
});

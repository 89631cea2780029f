import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {inBatch} from '.';
import {useTestServer} from '../../../test';
import {statementNames} from './prepared';

const server = useTestServer();
// A queue is read from its head.
const QUEUES = ['payment_follow_ups'];

const nodesOf = node => [node, ...(node.Plans ?? []).flatMap(nodesOf)];

/** Each table that a prepared statement would read from end to end. */
function wholeReads() {
  return inBatch(server.ctx.db, async tx => {
    const run = async text => (await sql.raw(text).execute(tx.withoutPlugins())).rows;
    const found = [];
    for (const text of statementNames.keys()) {
      const nulls = [...new Set(text.match(/\$\d+/g))].map(() => 'null').join();
      await run(`prepare probe as ${text}`);
      const [explained] = await run(`explain (format json) execute probe${nulls && `(${nulls})`}`);
      await run('deallocate probe');
      for (const node of nodesOf(explained['QUERY PLAN'][0].Plan)) {
        const {'Relation Name': table, 'Index Name': index, 'Index Cond': condition} = node;
        if (!table || !node['Node Type'].endsWith('Scan') || QUEUES.includes(table)) continue;
        const [first] = condition
          ? await run(`select pg_get_indexdef('${index}'::regclass, 1, true) as name`)
          : [];
        if (!condition?.includes(`(${first.name} `)) found.push({table, index, condition, text});
      }
    }
    return found;
  });
}

// A connection keeps its plans while the tables grow, until their statistics are next renewed.
test('plans that are made while the tables are small still look each row up', async () => {
  expect(statementNames.size).toBeGreaterThan(10);
  expect.soft(await wholeReads()).toEqual([]);
  await sql`vacuum analyze`.execute(server.ctx.db);
  expect.soft(await wholeReads()).toEqual([]);

  const ama = await server.signUp({balance: 1000});
  await ama.send(await server.signUp(), 100);
  await server.tick();
  await sql`vacuum analyze`.execute(server.ctx.db);
  expect(await wholeReads()).toEqual([]);
});

import {sql} from 'kysely';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {onPostgres, PIN, useTestServer} from '..';
import {openShop, payFromWallet} from '../shop';
import {holdLock, untilWaitingOnLocks} from './locks';

// A payment locks the books and then the owner's wallet. A deletion locks them the other way round.
describe.runIf(onPostgres)("an invoice's payment and its owner's deletion, in deadlock", () => {
  const server = useTestServer();

  it('end as if one had come first', async () => {
    const {db} = server.ctx;
    const {owner, sentTo} = await openShop(server);
    const payer = await server.signUp({balance: 10_000});
    const invoice = await sentTo(payer);
    const deadlocks = vi.fn();
    const begin = db.transaction.bind(db);
    const watching = vi.spyOn(db, 'transaction').mockImplementation(() => {
      const builder = begin();
      const execute = builder.execute.bind(builder);
      builder.execute = work =>
        execute(work).catch(error => {
          if (error.code === '40P01') deadlocks();
          throw error;
        });
      return builder;
    });
    onTestFinished(() => watching.mockRestore());

    // The payment stops here, with the books in hand.
    const releasePayer = await holdLock(
      db,
      sql`select from users where id = ${payer.id} for no key update`,
    );
    const paying = payFromWallet(payer, invoice);
    await untilWaitingOnLocks(db, 1);
    const deleting = owner.post('/me/delete', {pin: PIN});
    await untilWaitingOnLocks(db, 2);
    await releasePayer();

    const [paid, deleted] = await Promise.all([paying, deleting]);
    expect(deadlocks).toHaveBeenCalled();
    const outcome = {
      payment: paid.body.code ?? paid.body.status,
      deletion: deleted.body.code ?? 'done',
      invoice: (await payer.ok('GET', `/bills/${invoice.id}`)).status,
      balance: await payer.balance(),
    };
    // PostgreSQL chooses which of the two starts again.
    expect([
      {payment: 'completed', deletion: 'balance_not_zero', invoice: 'paid', balance: 6_700},
      {payment: 'invoice_void', deletion: 'done', invoice: 'void', balance: 10_000},
    ]).toContainEqual(outcome);
  });
});

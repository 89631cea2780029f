import type {Person, Recipient} from '@amps/core';
import {after, MINUTE} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {Problem} from '../../platform/problem';
import {readPeople} from '../people';

const MAX_RECENT = 10;
const TRANSFERS_LOOKED_AT = 100;
const REPEAT_WINDOW = 10 * MINUTE;

/** Leaves out transfers that came back, which were probably to the wrong person. */
export async function recentRecipients(ctx: Context, userId: string): Promise<Person[]> {
  const transfers = await ctx.db
    .selectFrom('payments')
    .select('recipientId')
    .where('senderId', '=', userId)
    .where('action', '=', 'transfer')
    .where('status', '=', 'completed')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(TRANSFERS_LOOKED_AT)
    .execute();
  const ids = [...new Set(transfers.flatMap(({recipientId}) => recipientId ?? []))].slice(
    0,
    MAX_RECENT,
  );
  const people = await readPeople(ctx.db, ids);
  return ids.flatMap(id => people.get(id) ?? []).filter(person => !person.deleted);
}

/** What the confirmation sheet warns of. */
export async function describeRecipient(
  ctx: Context,
  userId: string,
  recipientId: string,
): Promise<Recipient> {
  const person = (await readPeople(ctx.db, [recipientId])).get(recipientId);
  if (!person || person.deleted) throw new Problem('recipient_not_found');
  const sent = ctx.db
    .selectFrom('payments')
    .select(['amountMinor', 'currency', 'createdAt'])
    .where('senderId', '=', userId)
    .where('recipientId', '=', recipientId)
    .where('action', '=', 'transfer')
    .where('status', '=', 'completed')
    .orderBy('createdAt', 'desc');
  const [last, recent] = await Promise.all([
    sent.limit(1).executeTakeFirst(),
    sent
      .where('createdAt', '>', after(ctx.clock.now(), -REPEAT_WINDOW))
      .limit(TRANSFERS_LOOKED_AT)
      .execute(),
  ]);
  return {
    person,
    firstTime: last === undefined,
    recentTransfers: recent.map(row => ({...row, createdAt: row.createdAt.toISOString()})),
  };
}

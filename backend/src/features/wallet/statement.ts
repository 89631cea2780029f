import {countryOf, RECEIPT_WORDS, type StatementQuery} from '@amps/core';
import {account, type Payment} from '../../ledger';
import {formatInZone} from '../../platform/calendar';
import type {Context} from '../../platform/context';
import {prepare, type Db} from '../../platform/database';
import type {CsvCell, CsvFile} from '../../platform/http';
import {readUser} from '../people';
import {periodOf} from './history';
import {STATEMENT_WORDS} from './statement-words';

const ROWS_PER_READ = 250;

interface Line extends Pick<
  Payment,
  'reference' | 'action' | 'note' | 'status' | 'senderId' | 'senderName' | 'recipientName'
> {
  amountMinor: number;
  balanceAfterMinor: number;
  createdAt: Date;
}

const readLines = prepare<Line>(`
  select entries.amount_minor, balance_after_minor, entries.created_at, payment.*
  from entries, lateral (
    select reference, action, note, status, sender_id, sender_name, recipient_name
    from payments where id = payment_id limit 1
  ) as payment
  where account_id = $1 and position > $2 and position <= $3 order by position`);

/** Where the account stood just before an instant, or stands now. */
async function standingAt(
  db: Db,
  accountId: number,
  instant?: Date,
): Promise<{position: number; balanceAfterMinor: number}> {
  let query = db
    .selectFrom('entries')
    .select(['position', 'balanceAfterMinor'])
    .where('accountId', '=', accountId);
  if (instant) query = query.where('createdAt', '<', instant);
  return (
    (await query.orderBy('position', 'desc').limit(1).executeTakeFirst()) ?? {
      position: 0,
      balanceAfterMinor: 0,
    }
  );
}

/** One currency's entries. They never change, so reading in pages still gives one true picture. */
export async function openStatement(
  ctx: Context,
  userId: string,
  query: StatementQuery,
): Promise<CsvFile> {
  const {db} = ctx;
  const user = await readUser(db, userId);
  const {timeZone} = countryOf(user.country);
  const currency = query.currency ?? user.defaultCurrency;
  const {start, end} = periodOf(query, timeZone);
  const {name} = account.available(userId, currency);
  const {id = 0} =
    (await db.selectFrom('accounts').select('id').where('name', '=', name).executeTakeFirst()) ??
    {};
  const opening = await standingAt(db, id, start ?? new Date(0));
  const closing = await standingAt(db, id, end);

  const words = STATEMENT_WORDS[user.language];
  const {actions, statuses} = RECEIPT_WORDS[user.language];
  const balanceRow = (label: string, date: string | undefined, minor: number): CsvCell[] => [
    date ?? null,
    null,
    label,
    null,
    null,
    null,
    currency,
    null,
    minor,
  ];
  const lineRow = (line: Line): CsvCell[] => [
    formatInZone(line.createdAt, timeZone, 'YYYY-MM-DD HH:mm:ss'),
    line.reference,
    actions[line.action],
    line.senderId === userId ? line.recipientName : line.senderName,
    line.note,
    statuses[line.status],
    currency,
    line.amountMinor,
    line.balanceAfterMinor,
  ];

  async function* pages(): AsyncGenerator<CsvCell[][]> {
    yield [words.columns, balanceRow(words.opening, query.from, opening.balanceAfterMinor)];
    for (let done = opening.position; done < closing.position; done += ROWS_PER_READ) {
      const last = Math.min(done + ROWS_PER_READ, closing.position);
      yield (await readLines(db, id, done, last)).map(lineRow);
    }
    yield [balanceRow(words.closing, query.to, closing.balanceAfterMinor)];
  }
  const fileName = ['amps', currency, query.from, query.to].filter(Boolean).join('_');
  return {fileName: `${fileName}.csv`, currency, pages: pages()};
}

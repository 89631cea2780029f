import type {AssistantMessage, Page, PageQuery} from '@amps/core';
import {z} from 'zod';
import {after, HOUR} from '../../platform/clock';
import type {Db, Tx} from '../../platform/database';
import {pageOf, readCursor} from '../../platform/paging';
import {newId} from '../../platform/random';
import type {Intent} from './intent';
import type {Answer} from './proposals';
import type {MessageRow} from './tables';

type Exchange = AssistantMessage & {question: AssistantMessage};

interface ExchangeKey {
  userId: string;
  clientId: string;
}

interface NewExchange {
  request: string;
  intent: Intent;
  currency: string;
  answer: Answer;
  now: Date;
}

// After this, a bare "2000" is no longer taken for the answer to a question.
const REMEMBERED_MS = HOUR;

function toMessage({id, userId, role, text, proposal, createdAt}: MessageRow): AssistantMessage {
  return {
    id,
    userId,
    role,
    text,
    proposal: proposal ?? undefined,
    createdAt: createdAt.toISOString(),
  };
}

export async function listMessages(
  db: Db,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<AssistantMessage>> {
  const lastSeq = readCursor(cursor, z.int());
  let query = db.selectFrom('assistantMessages').selectAll().where('userId', '=', userId);
  if (lastSeq !== undefined) query = query.where('seq', '<', lastSeq);
  const rows = await query
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, row => row.seq, toMessage);
}

export async function findExchange(
  db: Db,
  {userId, clientId}: ExchangeKey,
): Promise<Exchange | null> {
  const [question, answer] = await db
    .selectFrom('assistantMessages')
    .selectAll()
    .where('userId', '=', userId)
    .where('clientId', '=', clientId)
    .orderBy('seq')
    .execute();
  return question && answer ? {...toMessage(answer), question: toMessage(question)} : null;
}

/** Null if the currency has changed since, as its minor units would be misread. */
export async function lastIntent(
  db: Db,
  userId: string,
  now: Date,
  currency: string,
): Promise<Intent | null> {
  const row = await db
    .selectFrom('assistantMessages')
    .select(['intent', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.intent?.currency === currency && after(row.createdAt, REMEMBERED_MS) > now
    ? row.intent
    : null;
}

export async function saveExchange(
  tx: Tx,
  key: ExchangeKey,
  {request, intent, currency, answer, now}: NewExchange,
): Promise<Exchange> {
  const [questionId, answerId] = [newId(), newId()];
  const shared = {...key, createdAt: now};
  await tx
    .insertInto('assistantMessages')
    .values([
      {...shared, id: questionId, role: 'user', text: request},
      {
        ...shared,
        id: answerId,
        role: 'assistant',
        text: answer.text,
        proposal: JSON.stringify(answer.proposal),
        intent: JSON.stringify({...intent, currency}),
      },
    ])
    .execute();
  const message = {userId: key.userId, createdAt: now.toISOString()};
  return {
    ...message,
    ...answer,
    id: answerId,
    role: 'assistant',
    question: {...message, id: questionId, role: 'user', text: request},
  };
}

export async function eraseHistory(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('assistantUsage').where('userId', '=', userId).execute();
  await tx.deleteFrom('assistantMessages').where('userId', '=', userId).execute();
}

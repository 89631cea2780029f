import type {AssistantMessage, Proposal} from '@amps/core';
import type {ColumnType, Generated, Selectable} from 'kysely';
import type {Intent} from './intent';

type Json<Value> = ColumnType<Value | null, string | undefined, never>;

interface MessagesTable {
  id: string;
  seq: Generated<number>;
  userId: string;
  /** A request and its answer share one. */
  clientId: string;
  role: AssistantMessage['role'];
  text: string;
  proposal: Json<Proposal>;
  /** How the request was read, for the next one to build on. */
  intent: Json<Intent & {currency: string}>;
  createdAt: Date;
}
export type MessageRow = Selectable<MessagesTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    assistantMessages: MessagesTable;
    assistantUsage: {userId: string; used: number; resetsAt: Date};
  }
}

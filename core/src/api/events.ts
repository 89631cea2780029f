import type {ApprovalEvents} from './approval';
import type {CallsEvents} from './calls';
import type {ChatEvents} from './chat';
import type {FeedEvents} from './feed';
import type {InvoicesEvents} from './invoices';
import type {WalletEvents} from './wallet';

/** Each socket event that the server sends, with its payload. */
export type ServerEvents = ApprovalEvents &
  CallsEvents &
  ChatEvents &
  FeedEvents &
  InvoicesEvents &
  WalletEvents;
export type ServerEventName = keyof ServerEvents;

import {platform} from './01-platform';
import {ledger} from './02-ledger';
import {signIn} from './03-sign-in';
import {funding} from './04-funding';
import {media} from './05-media';
import {chat} from './06-chat';
import {calls} from './07-calls';
import {business} from './08-business';
import {feed} from './09-feed';
import {assistant} from './10-assistant';
import {knownDevices} from './11-known-devices';
import {entriesOfPayment} from './12-entries-of-payment';
import {bulkTotals} from './13-bulk-totals';
import {joinedForms} from './14-joined-forms';

/** Run in order of name. A released migration never changes: add another. */
export const migrations: Record<string, string> = {
  '01-platform': platform,
  '02-ledger': ledger,
  '03-sign-in': signIn,
  '04-funding': funding,
  '05-media': media,
  '06-chat': chat,
  '07-calls': calls,
  '08-business': business,
  '09-feed': feed,
  '10-assistant': assistant,
  '11-known-devices': knownDevices,
  '12-entries-of-payment': entriesOfPayment,
  '13-bulk-totals': bulkTotals,
  '14-joined-forms': joinedForms,
};

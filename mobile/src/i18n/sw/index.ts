import {assistant} from './assistant';
import {auth} from './auth';
import {business} from './business';
import {calls} from './calls';
import {chat} from './chat';
import {common} from './common';
import {feed} from './feed';
import {funding} from './funding';
import {invoices} from './invoices';
import {media} from './media';
import {notifications} from './notifications';
import {payments} from './payments';
import {records} from './records';
import {settings} from './settings';
import {wallet} from './wallet';

export const sw = {
  assistant,
  auth,
  business,
  calls,
  chat,
  common,
  feed,
  funding,
  invoices,
  media,
  notifications,
  payments,
  records,
  settings,
  wallet,
};
